"""A blog post."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stateside.clock import get_now
from stateside.extensions import Base, UuidPrimaryKey
from stateside.languages import Language


class PostCategory(StrEnum):
    NEWS = "news"
    TIP = "tip"
    GUIDE = "guide"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("original_id", "language"),
        Index("ix_posts_feed", "published_at", "id", postgresql_where="published"),
        Index(
            "ix_posts_category_feed", "category", "published_at", "id", postgresql_where="published"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    body_md: Mapped[str]
    category: Mapped[PostCategory]
    language: Mapped[Language]
    # The English post that this post translates, and replaces for readers of its language.
    original_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="SET NULL"))
    # An uploaded cover. Translations share it with their original.
    cover_id: Mapped[UUID | None] = mapped_column(index=True)
    # A cover on another host. At most one of cover_id and cover_url is set.
    cover_url: Mapped[str | None]
    published: Mapped[bool] = mapped_column(default=False)
    # The time of first publication; publishing again keeps the post's position in the feed.
    published_at: Mapped[datetime | None]
    # Incremented on each save, so that the editor detects a concurrent edit.
    revision: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
