"""The state of each source, the published version of each category, and operator overrides."""

from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from stateside.blocklists.sources import Category
from stateside.extensions import Base


class BlocklistDownload(Base):
    """The last accepted download of one source."""

    __tablename__ = "blocklist_downloads"

    url: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[str]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    domain_count: Mapped[int]
    skipped_line_count: Mapped[int]
    checked_date: Mapped[date]


class PublishedBlocklist(Base):
    __tablename__ = "published_blocklists"

    category: Mapped[Category] = mapped_column(primary_key=True)
    version: Mapped[str]


class DomainOverride(Base):
    """An operator's decision about a domain and its subdomains."""

    __tablename__ = "domain_overrides"

    domain: Mapped[str] = mapped_column(primary_key=True)
    blocked_category: Mapped[Category | None]  # None allows the domain.
