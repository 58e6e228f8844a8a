"""Seeds the development database with the sample posts in posts.toml."""

import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from dev.covers import draw_cover
from stateside.clock import get_now
from stateside.extensions import db
from stateside.languages import Language
from stateside.posts.cover_images import convert_cover
from stateside.posts.covers import store_cover
from stateside.posts.models import Post, PostCategory

POSTS_PATH = Path(__file__).with_name("posts.toml")
PUBLICATION_INTERVAL = timedelta(days=4)


def seed_posts(author_id: UUID) -> None:
    """Publish the sample posts, unless the database already has a post."""
    if db.session.scalar(select(Post.id).limit(1)):
        return
    for index, sample in enumerate(tomllib.loads(POSTS_PATH.read_text("utf-8"))["posts"]):
        published_at = get_now() - index * PUBLICATION_INTERVAL
        db.session.add(
            Post(
                title=sample["title"],
                body_md=sample["body_md"].strip(),
                category=PostCategory(sample["category"]),
                language=Language.ENGLISH,
                cover_id=store_cover(convert_cover(draw_cover(sample["cover"]))),
                published=True,
                published_at=published_at,
                created_at=published_at,
                author_id=author_id,
            )
        )
    db.session.commit()
