"""Explains to an operator why the shield blocks or allows a domain."""

from stateside.blocklists.domains import find_covering_domain
from stateside.blocklists.models import BlocklistDownload
from stateside.blocklists.overrides import (
    list_allowed_domains,
    list_blocked_domains,
    list_protected_domains,
)
from stateside.blocklists.storage import load_rule_set
from stateside.context import get_settings
from stateside.extensions import db


def explain_domain(domain: str) -> list[str]:
    """Return the result for `domain`, followed by one line for each rule that matches it."""
    block_lines = _describe_blocks(domain)
    if protected := find_covering_domain(domain, list_protected_domains()):
        return [f"{domain} is allowed: {protected} is protected.", *block_lines]
    if allowed := find_covering_domain(domain, list_allowed_domains()):
        return [f"{domain} is allowed: an operator allowed {allowed}.", *block_lines]
    if block_lines:
        return [f"{domain} is blocked.", *block_lines]
    return [f"{domain} is on no list. If it is an alias, explain its CNAME target too."]


def _describe_blocks(domain: str) -> list[str]:
    lines = []
    blocked_domains = list_blocked_domains()
    if rule := find_covering_domain(domain, blocked_domains):
        lines.append(f"{blocked_domains[rule]}: an operator blocked {rule}")
    for source in get_settings().blocklist_sources:
        download = db.session.get(BlocklistDownload, source.url)
        if download and (rule := load_rule_set(download.version).find_blocking_rule(domain)):
            lines.append(f"{source.category}: {source.name} lists {rule}")
    return lines
