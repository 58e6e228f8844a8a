"""Operations that editors perform on posts."""

from collections.abc import Sequence
from uuid import UUID

from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import select

from stateside.clock import get_now
from stateside.events import AppEvent, emit_to_all_users
from stateside.extensions import db
from stateside.languages import Language
from stateside.posts.covers import delete_cover_if_unused
from stateside.posts.models import Post
from stateside.transactions import call_after_commit

PAGE_SIZE = 20


def search_posts(title_query: str, published: bool | None, page_number: int) -> Pagination:
    """Return one page of the posts whose title contains `title_query`, newest first."""
    query = select(Post).order_by(Post.created_at.desc(), Post.id)
    if title_query:
        query = query.where(Post.title.icontains(title_query, autoescape=True))
    if published is not None:
        query = query.filter_by(published=published)
    return db.paginate(query, page=page_number, per_page=PAGE_SIZE, error_out=False)


def list_translations(original_id: UUID) -> Sequence[Post]:
    return db.session.scalars(
        select(Post).filter_by(original_id=original_id).order_by(Post.language)
    ).all()


def list_available_languages(post: Post) -> list[Language]:
    """Return the languages that `post` may have.

    An original stays English, and has at most one translation per language.
    """
    if post.original_id is None:
        is_original = post.id is not None and bool(list_translations(post.id))
        return [Language.ENGLISH] if is_original else list(Language)
    siblings = [other for other in list_translations(post.original_id) if other is not post]
    used_languages = {Language.ENGLISH, *(sibling.language for sibling in siblings)}
    return [language for language in Language if language not in used_languages]


def build_translation(original: Post, author_id: UUID) -> Post:
    """Return an unsaved copy of `original`, as the starting point of a translation."""
    return Post(
        original_id=original.id,
        author_id=author_id,
        title=original.title,
        body_md=original.body_md,
        category=original.category,
        cover_id=original.cover_id,
        cover_url=original.cover_url,
        revision=0,
    )


def save_post(post: Post, published: bool) -> None:
    """Commit `post` with the given visibility, and notify the apps if readers are affected."""
    db.session.add(post)
    if published or post.published:
        call_after_commit(_emit_posts_changed)
    post.published = published
    if published and post.published_at is None:
        post.published_at = get_now()
    db.session.commit()


def delete_post(post: Post) -> None:
    if post.published:
        call_after_commit(_emit_posts_changed)
    db.session.delete(post)
    db.session.commit()
    if post.cover_id is not None:
        delete_cover_if_unused(post.cover_id)


def _emit_posts_changed() -> None:
    emit_to_all_users(AppEvent.POSTS_CHANGED)
