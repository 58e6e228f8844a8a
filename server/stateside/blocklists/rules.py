"""A set of domain rules, and the text format in which gateways receive it."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from stateside.blocklists.domains import find_covering_domain

EXCEPTION_PREFIX = "@@"


@dataclass
class RuleSet:
    """Each rule covers its subdomains, and the most specific rule decides."""

    blocked: set[str] = field(default_factory=set)
    exceptions: set[str] = field(default_factory=set)

    def find_blocking_rule(self, domain: str) -> str | None:
        block = find_covering_domain(domain, self.blocked)
        exception = find_covering_domain(domain, self.exceptions)
        if block and exception and len(exception) > len(block):
            return None
        return block


def merge_rule_sets(rule_sets: Sequence[RuleSet]) -> RuleSet:
    """Return a rule set that blocks a domain if any of `rule_sets` does."""
    return RuleSet(
        blocked={domain for rule_set in rule_sets for domain in rule_set.blocked},
        exceptions={
            domain
            for rule_set in rule_sets
            for domain in rule_set.exceptions
            if not any(other.find_blocking_rule(domain) for other in rule_sets)
        },
    )


def serialize_rule_set(rule_set: RuleSet) -> bytes:
    """Return one rule per line, sorted so that equal rule sets have equal bytes."""
    exception_lines = [EXCEPTION_PREFIX + domain for domain in rule_set.exceptions]
    return "".join(f"{line}\n" for line in sorted([*rule_set.blocked, *exception_lines])).encode()


def deserialize_rule_set(content: bytes) -> RuleSet:
    rule_set = RuleSet()
    for line in content.decode().splitlines():
        if line.startswith(EXCEPTION_PREFIX):
            rule_set.exceptions.add(line.removeprefix(EXCEPTION_PREFIX))
        else:
            rule_set.blocked.add(line)
    return rule_set
