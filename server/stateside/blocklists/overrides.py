"""Domains that an operator blocks or allows, and the hosts that nothing can block."""

from urllib.parse import urlsplit

from sqlalchemy import select

from stateside.blocklists.domains import find_covering_domain, is_domain, normalize_domain
from stateside.blocklists.models import DomainOverride
from stateside.blocklists.sources import Category
from stateside.context import get_settings
from stateside.events import emit_blocklists_changed
from stateside.extensions import db

STORE_DOMAINS = (
    "android.clients.google.com",
    "apps.apple.com",
    "gvt1.com",
    "itunes.apple.com",
    "mzstatic.com",
    "play-fe.googleapis.com",
    "play-lh.googleusercontent.com",
    "play.google.com",
    "play.googleapis.com",
    "storekit.apple.com",
)
# A phone that cannot resolve these reports that its network has no internet access.
CONNECTIVITY_CHECK_DOMAINS = (
    "captive.apple.com",
    "clients3.google.com",
    "connect.rom.miui.com",
    "connectivitycheck.android.com",
    "connectivitycheck.gstatic.com",
    "connectivitycheck.platform.hicloud.com",
    "www.google.com",
)


class OverrideError(Exception):
    """The requested change would have no effect."""


def list_protected_domains() -> set[str]:
    own_host = urlsplit(get_settings().public_url).hostname or ""
    own_domains = [normalize_domain(own_host)] if is_domain(own_host) else []
    return {*own_domains, *STORE_DOMAINS, *CONNECTIVITY_CHECK_DOMAINS}


def list_allowed_domains() -> set[str]:
    query = select(DomainOverride.domain).where(DomainOverride.blocked_category.is_(None))
    return set(db.session.scalars(query))


def list_blocked_domains() -> dict[str, Category]:
    return {
        override.domain: override.blocked_category
        for override in db.session.scalars(select(DomainOverride).order_by(DomainOverride.domain))
        if override.blocked_category is not None
    }


def block_domain(domain: str, category: Category) -> None:
    if protected := find_covering_domain(domain, list_protected_domains()):
        raise OverrideError(f"{protected} is protected and cannot be blocked")
    if allowed := find_covering_domain(domain, list_allowed_domains() - {domain}):
        raise OverrideError(f"the parent domain {allowed} is allowed; reset it first")
    db.session.merge(DomainOverride(domain=domain, blocked_category=category))
    _publish_overrides()


def allow_domain(domain: str) -> None:
    db.session.merge(DomainOverride(domain=domain, blocked_category=None))
    _publish_overrides()


def reset_domain(domain: str) -> None:
    override = db.session.get(DomainOverride, domain)
    if override is None:
        raise OverrideError(f"{domain} has no override")
    db.session.delete(override)
    _publish_overrides()


def _publish_overrides() -> None:
    db.session.commit()
    emit_blocklists_changed()
