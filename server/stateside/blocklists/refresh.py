"""Downloads the sources that are due and publishes one rule set per category."""

import logging
import math

from sqlalchemy import select

from stateside.blocklists.download import Download, RejectedListError, download_list
from stateside.blocklists.models import BlocklistDownload, PublishedBlocklist
from stateside.blocklists.parser import parse_list
from stateside.blocklists.rules import merge_rule_sets
from stateside.blocklists.sources import BlocklistSource, Category
from stateside.blocklists.storage import delete_version, has_version, load_rule_set, save_rule_set
from stateside.clock import get_today
from stateside.context import get_settings
from stateside.events import emit_blocklists_changed
from stateside.extensions import db
from stateside.transactions import acquire_lock

# A download with less than this share of the previous domain count is treated as truncated.
MIN_RETAINED_RATIO = 0.5

logger = logging.getLogger(__name__)


def refresh_blocklists(*, force: bool = False) -> list[BlocklistSource]:
    """Update and publish the lists, and return the sources whose download was rejected.

    Phishing sources are due on every call and the others once a day. `force` makes every source
    due and accepts a shrunken download.
    """
    acquire_lock("refresh-blocklists")
    previous_versions = _list_referenced_versions()
    sources = get_settings().blocklist_sources
    _delete_obsolete_downloads(sources)

    rejected_sources = []
    for source in sources:
        try:
            _refresh_source(source, force=force)
        except RejectedListError as error:
            logger.warning("Rejected the download of source=%r: %s", source.name, error)
            rejected_sources.append(source)

    previous_publication = get_published_versions()
    for category in Category:
        _publish_category(category, sources)
    has_changed = get_published_versions() != previous_publication
    unused_versions = previous_versions - _list_referenced_versions()
    db.session.commit()

    if has_changed:
        emit_blocklists_changed()
    for version in unused_versions:
        delete_version(version)
    return rejected_sources


def get_published_versions() -> dict[Category, str]:
    rows = db.session.scalars(select(PublishedBlocklist).order_by(PublishedBlocklist.category))
    return {row.category: row.version for row in rows}


def _refresh_source(source: BlocklistSource, *, force: bool) -> None:
    previous = db.session.get(BlocklistDownload, source.url)
    if previous is None:
        download = download_list(source.url, etag=None, last_modified=None)
        if download is None:
            raise RejectedListError("HTTP status is 304 for an unconditional request")
        _accept_download(source, download, min_domain_count=1)
        return

    is_due = source.category is Category.PHISHING or previous.checked_date < get_today()
    if not (is_due or force):
        return
    download = download_list(source.url, previous.etag, previous.last_modified)
    if download is None:
        previous.checked_date = get_today()
        return
    min_domain_count = 1 if force else math.ceil(previous.domain_count * MIN_RETAINED_RATIO)
    _accept_download(source, download, min_domain_count)


def _accept_download(source: BlocklistSource, download: Download, min_domain_count: int) -> None:
    parsed = parse_list(download.content)
    domain_count = len(parsed.rule_set.blocked)
    if domain_count < min_domain_count:
        raise RejectedListError(f"domain_count={domain_count} is below {min_domain_count}")
    db.session.merge(
        BlocklistDownload(
            url=source.url,
            version=save_rule_set(parsed.rule_set),
            etag=download.etag,
            last_modified=download.last_modified,
            domain_count=domain_count,
            skipped_line_count=parsed.skipped_line_count,
            checked_date=get_today(),
        )
    )


def _publish_category(category: Category, sources: list[BlocklistSource]) -> None:
    urls = [source.url for source in sources if source.category is category]
    versions = db.session.scalars(
        select(BlocklistDownload.version).where(BlocklistDownload.url.in_(urls))
    ).all()
    # Before the first accepted download, an empty list would put gateways online unfiltered.
    if urls and not versions:
        return
    rule_set = merge_rule_sets([load_rule_set(version) for version in versions])
    db.session.merge(PublishedBlocklist(category=category, version=save_rule_set(rule_set)))


def _delete_obsolete_downloads(sources: list[BlocklistSource]) -> None:
    """Delete the rows of removed sources, and rows that a restored backup left without a file."""
    urls = {source.url for source in sources}
    for download in db.session.scalars(select(BlocklistDownload)).all():
        if download.url not in urls or not has_version(download.version):
            db.session.delete(download)
    db.session.flush()


def _list_referenced_versions() -> set[str]:
    query = select(BlocklistDownload.version).union(select(PublishedBlocklist.version))
    return set(db.session.scalars(query))
