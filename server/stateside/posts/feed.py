"""Reads published posts for the app, with keyset pagination."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select, tuple_
from sqlalchemy.orm import aliased

from stateside.errors import ApiError, ErrorCode
from stateside.extensions import db
from stateside.languages import Language
from stateside.posts.models import Post, PostCategory

# A cursor is the sort key of a page's last post: published_at in epoch microseconds, then id.
# It stays valid when that post is unpublished or deleted.
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"
EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


@dataclass(frozen=True)
class FeedPage:
    posts: Sequence[Post]
    next_cursor: str | None


def get_feed_page(
    language: Language, category: PostCategory | None, cursor: str | None, limit: int
) -> FeedPage:
    """Return up to `limit` posts after `cursor`, newest first."""
    query = (
        select(Post)
        .where(Post.published, _build_language_filter(language))
        .order_by(Post.published_at.desc(), Post.id.desc())
        .limit(limit + 1)
    )
    if category is not None:
        query = query.where(Post.category == category)
    if cursor is not None:
        query = query.where(tuple_(Post.published_at, Post.id) < _decode_cursor(cursor))
    posts = db.session.scalars(query).all()
    next_cursor = _encode_cursor(posts[limit - 1]) if len(posts) > limit else None
    return FeedPage(posts[:limit], next_cursor)


def get_published_post(post_id: UUID) -> Post:
    post = db.session.scalar(select(Post).where(Post.id == post_id, Post.published))
    if post is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return post


def _build_language_filter(language: Language) -> ColumnElement[bool]:
    """Match posts in `language`, and English posts with no published translation into it."""
    translation = aliased(Post)
    is_translated = exists().where(
        translation.original_id == Post.id, translation.language == language, translation.published
    )
    # Inside an OR, the subquery cannot become an anti-join, and PostgreSQL scans every post.
    return and_(Post.language.in_([language, Language.ENGLISH]), ~is_translated)


def _encode_cursor(post: Post) -> str:
    assert post.published_at is not None, "a published post has published_at"
    return f"{(post.published_at - EPOCH) // MICROSECOND}_{post.id.hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, post_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(post_id)
