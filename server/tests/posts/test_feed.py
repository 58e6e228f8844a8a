"""The cost of the feed's query."""

from uuid import uuid4

from sqlalchemy import text

from stateside.extensions import db
from stateside.languages import Language
from stateside.posts.feed import get_feed_page
from tests.posts.factories import PostFactory

READ_ROW_COUNT_SQL = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'posts'"
)


def insert_translated_posts(original_count):
    original_ids = [uuid4() for _ in range(original_count)]
    db.session.add_all(
        post
        for original_id in original_ids
        for post in (
            PostFactory.build(id=original_id),
            PostFactory.build(original_id=original_id, language=Language.GERMAN),
        )
    )
    db.session.flush()
    db.session.execute(text("ANALYZE posts"))


def test_page_does_not_read_every_translation(app):
    insert_translated_posts(original_count=1_000)
    initial_row_count = db.session.scalar(READ_ROW_COUNT_SQL)

    get_feed_page(Language.GERMAN, category=None, cursor=None, limit=20)

    assert db.session.scalar(READ_ROW_COUNT_SQL) - initial_row_count < 200
