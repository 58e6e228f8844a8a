"""Seeds the development database with the sample posts in posts.toml."""

import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from dev.covers import draw_cover
from stateside.clients.object_storage import ObjectNotFoundError
from stateside.clock import get_now
from stateside.extensions import db
from stateside.languages import Language
from stateside.posts.cover_images import convert_cover
from stateside.posts.covers import open_cover, store_cover
from stateside.posts.models import Post, PostCategory

POSTS_PATH = Path(__file__).with_name("posts.toml")
PUBLICATION_INTERVAL = timedelta(days=4)


def seed_posts(author_id: UUID) -> None:
    """Publish each missing sample post, and draw each cover that the local bucket lacks."""
    for index, sample in enumerate(tomllib.loads(POSTS_PATH.read_text("utf-8"))["posts"]):
        post_id = uuid5(NAMESPACE_URL, sample["title"])
        published_at = get_now() - index * PUBLICATION_INTERVAL
        post = db.session.get(Post, post_id) or Post(
            id=post_id,
            title=sample["title"],
            body_md=sample["body_md"].strip(),
            category=PostCategory(sample["category"]),
            language=Language.ENGLISH,
            published=True,
            published_at=published_at,
            created_at=published_at,
            author_id=author_id,
        )
        if not _has_cover(post):
            post.cover_id = store_cover(convert_cover(draw_cover(sample["cover"])))
        db.session.add(post)
    db.session.commit()


def _has_cover(post: Post) -> bool:
    if post.cover_id is None:
        return post.cover_url is not None
    try:
        open_cover(post.cover_id)
    except ObjectNotFoundError:
        return False
    return True
