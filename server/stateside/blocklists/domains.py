"""Normalization and matching of domain names."""

import re
from collections.abc import Container

import idna
from publicsuffixlist import PublicSuffixList

MAX_DOMAIN_LENGTH = 253

# Underscores occur in real host names. A top-level domain starts with a letter, which excludes
# IPv4 addresses.
_DOMAIN = re.compile(r"(?:[a-z0-9_-]{1,63}\.)+[a-z][a-z0-9-]{1,62}")
_PUBLIC_SUFFIXES = PublicSuffixList()


class InvalidDomainError(ValueError):
    """The text is not a domain that a rule can name."""


def normalize_domain(text: str) -> str:
    """Return `text` in lower-case ASCII, without a leading "*." or a trailing dot."""
    domain = _encode_international_labels(text).lower().removeprefix("*.").removesuffix(".")
    if len(domain) > MAX_DOMAIN_LENGTH or not _DOMAIN.fullmatch(domain):
        raise InvalidDomainError(f"{text!r} is not a domain name")
    return domain


def is_domain(text: str) -> bool:
    try:
        normalize_domain(text)
    except InvalidDomainError:
        return False
    return True


def normalize_rule_domain(text: str) -> str:
    """Normalize `text`, and reject a public suffix: its rule would cover unrelated sites."""
    domain = normalize_domain(text)
    if _PUBLIC_SUFFIXES.is_public(domain):
        raise InvalidDomainError(f"{domain!r} is a public suffix, shared by unrelated sites")
    return domain


def find_covering_domain(domain: str, rule_domains: Container[str]) -> str | None:
    """Return the most specific member of `rule_domains` that is `domain` or a parent of it."""
    while domain:
        if domain in rule_domains:
            return domain
        domain = domain.partition(".")[2]
    return None


def _encode_international_labels(text: str) -> str:
    if text.isascii():
        return text
    try:
        return ".".join(
            label if label.isascii() else idna.encode(label, uts46=True).decode()
            for label in text.split(".")
        )
    except idna.IDNAError as error:
        raise InvalidDomainError(f"{text!r} is not a domain name: {error}") from error
