"""The feed that the Blog tab reads."""

from uuid import uuid4

import pytest

from stateside.languages import Language
from stateside.posts.models import PostCategory
from stateside.posts.service import delete_post
from tests.authorization import create_user_headers
from tests.factories import UserFactory
from tests.posts.factories import START_TIME, PostFactory


@pytest.fixture
def headers(app):
    return create_user_headers(UserFactory(language=Language.GERMAN))


@pytest.fixture
def get_feed(client, headers):
    return lambda **query: client.get("/posts", query_string=query, headers=headers).json


def list_titles(page):
    return [post["title"] for post in page["posts"]]


def test_feed_lists_published_posts_newest_first(get_feed):
    PostFactory(title="Older")
    PostFactory(title="Draft", published=False)
    PostFactory(title="Newer")

    assert list_titles(get_feed()) == ["Newer", "Older"]


def test_feed_filters_by_category(get_feed):
    PostFactory(title="News", category=PostCategory.NEWS)
    PostFactory(title="Tip", category=PostCategory.TIP)

    assert list_titles(get_feed(category="tip")) == ["Tip"]


def test_feed_defaults_to_the_accounts_language(get_feed):
    PostFactory(title="German", language=Language.GERMAN)
    PostFactory(title="French", language=Language.FRENCH)

    assert list_titles(get_feed()) == ["German"]


@pytest.mark.parametrize(
    ("language", "expected_title"), [("de", "Translation"), ("fr", "Original"), ("en", "Original")]
)
def test_translation_replaces_its_original_in_its_language(get_feed, language, expected_title):
    PostFactory(title="Untranslated")
    original = PostFactory(title="Original")
    PostFactory(title="Translation", language=Language.GERMAN, original_id=original.id)

    assert list_titles(get_feed(language=language)) == [expected_title, "Untranslated"]


def test_draft_translation_does_not_hide_its_original(get_feed):
    original = PostFactory(title="Original")
    PostFactory(language=Language.GERMAN, original_id=original.id, published=False)

    assert list_titles(get_feed(language="de")) == ["Original"]


def test_pages_cover_posts_with_equal_times_exactly_once(get_feed):
    posts = PostFactory.create_batch(4, published_at=START_TIME)

    first_page = get_feed(limit=2)
    last_page = get_feed(limit=2, cursor=first_page["next_cursor"])

    titles = list_titles(first_page) + list_titles(last_page)
    assert sorted(titles) == sorted(post.title for post in posts)
    assert last_page["next_cursor"] is None


def test_cursor_stays_valid_after_its_post_is_deleted(get_feed):
    older, newer = PostFactory.create_batch(2)
    cursor = get_feed(limit=1)["next_cursor"]

    delete_post(newer)

    assert list_titles(get_feed(cursor=cursor)) == [older.title]


def test_largest_well_formed_cursor_is_accepted(get_feed):
    post = PostFactory()

    assert list_titles(get_feed(cursor=f"{'9' * 17}_{'f' * 32}")) == [post.title]


@pytest.mark.parametrize(
    ("name", "value"),
    [("language", "xx"), ("category", "x"), ("cursor", "x"), ("limit", "0"), ("limit", "51")],
)
def test_invalid_parameter_is_named_in_the_error(get_feed, name, value):
    assert get_feed(**{name: value})["error"]["fields"] == {name: "invalid"}


def test_get_post_returns_its_fields(client, headers):
    post = PostFactory(title="Title", cover_id=uuid4(), published_at=START_TIME)

    response = client.get(f"/posts/{post.id}", headers=headers)

    assert response.json == {
        "id": str(post.id),
        "title": "Title",
        "body_md": "Body",
        "category": "news",
        "language": "en",
        "cover_url": f"http://localhost/covers/{post.cover_id}.jpg",
        "published_at": "2026-01-01T00:00:00Z",
    }


def test_unpublished_post_is_not_found(client, headers):
    post = PostFactory(published=False, published_at=START_TIME)

    assert client.get(f"/posts/{post.id}", headers=headers).status_code == 404
