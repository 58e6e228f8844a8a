"""Parser for lists in hosts, plain, Adblock and wildcard format, mixed freely."""

import re
from dataclasses import dataclass

from stateside.blocklists.domains import (
    InvalidDomainError,
    find_covering_domain,
    is_domain,
    normalize_rule_domain,
)
from stateside.blocklists.rules import RuleSet

# A hosts line with any other address redirects its names and does not block them.
_SINKHOLE_ADDRESSES = {"0.0.0.0", "127.0.0.1", "0", "::", "::1"}
_LOCAL_HOST_NAMES = {"localhost.localdomain", "localhost4.localdomain4", "localhost6.localdomain6"}

# Other options, such as $third-party, narrow a rule to requests that DNS cannot distinguish.
_ADBLOCK_DOMAIN_RULE = re.compile(
    r"(?:@@)?\|\|(?P<name>[^^]+)\^\|?(?:[$,](?:important|all|document|doc))*"
)
# "example.com##.banner" and "##.banner" hide page elements; their "#" starts no comment.
_COSMETIC_RULE = re.compile(r"[^\s#]+#[@?$%]*#|#[@?$%]*##?[^\s#]")
_COMMENT_PREFIXES = ("#", "!", "[Adblock")


@dataclass(frozen=True)
class ParsedList:
    rule_set: RuleSet
    skipped_line_count: int  # Lines that are neither blank, a comment nor a domain rule.


def parse_list(content: bytes) -> ParsedList:
    blocked: set[str] = set()
    exceptions: set[str] = set()
    skipped_line_count = 0
    for raw_line in content.decode("utf-8-sig", errors="replace").splitlines():
        line = raw_line.strip()
        if _COSMETIC_RULE.match(line):
            skipped_line_count += 1
            continue
        if not line or line.startswith(_COMMENT_PREFIXES):
            continue
        domains = _parse_domains(line)
        if not domains:
            skipped_line_count += 1
        elif line.startswith("@@"):
            exceptions.update(domains)
        else:
            blocked.update(domains)
    return ParsedList(_apply_exceptions(blocked, exceptions), skipped_line_count)


def _parse_domains(line: str) -> list[str]:
    domains = []
    for name in _extract_names(line):
        try:
            domain = normalize_rule_domain(name)
        except InvalidDomainError:
            continue
        if domain not in _LOCAL_HOST_NAMES:
            domains.append(domain)
    return domains


def _extract_names(line: str) -> list[str]:
    tokens = line.partition("#")[0].split()
    if tokens[0] in _SINKHOLE_ADDRESSES:
        return tokens[1:]
    if adblock_rule := _ADBLOCK_DOMAIN_RULE.fullmatch(tokens[0]):
        return [adblock_rule["name"]]
    # Prose that mentions a domain, or a hosts line that redirects one, must not block it.
    if len(tokens) == 1 or all(is_domain(token) for token in tokens):
        return tokens
    return []


def _apply_exceptions(blocked: set[str], exceptions: set[str]) -> RuleSet:
    """Convert Adblock precedence, where an exception always wins, to RuleSet precedence."""
    remaining = {domain for domain in blocked if not find_covering_domain(domain, exceptions)}
    return RuleSet(
        blocked=remaining,
        exceptions={domain for domain in exceptions if find_covering_domain(domain, remaining)},
    )
