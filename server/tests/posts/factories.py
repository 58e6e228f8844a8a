"""A factory for posts. Each one is published later than the previous one."""

from datetime import UTC, datetime, timedelta

import factory

from stateside.languages import Language
from stateside.posts.models import Post, PostCategory
from tests.factories import ModelFactory

START_TIME = datetime(2026, 1, 1, tzinfo=UTC)


class PostFactory(ModelFactory):
    class Meta:
        model = Post

    title = factory.Sequence(lambda index: f"Post {index}")
    body_md = "Body"
    category = PostCategory.NEWS
    language = Language.ENGLISH
    published = True
    published_at = factory.Maybe(
        "published", factory.Sequence(lambda index: START_TIME + timedelta(microseconds=index))
    )
