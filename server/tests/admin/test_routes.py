"""Writing, publishing, translating and deleting posts."""

import re
from uuid import uuid4

import pytest
from sqlalchemy import select

from stateside.extensions import db
from stateside.languages import Language
from stateside.posts.models import Post
from stateside.posts.service import PAGE_SIZE
from tests.factories import UserFactory
from tests.posts.factories import START_TIME, PostFactory
from tests.web.browser import sign_in, submit_form


def list_posts():
    return db.session.scalars(select(Post).order_by(Post.created_at)).all()


def test_every_route_requires_the_editor_role(app, client):
    sign_in(client, UserFactory())

    status_codes = {
        client.open(re.sub("<.+?>", str(uuid4()), rule.rule), method=method).status_code
        for rule in app.url_map.iter_rules()
        for method in rule.methods
        if rule.rule.startswith("/admin")
    }

    assert status_codes == {403}


def test_new_post_is_saved_as_a_draft(submit_post, editor, emitted_events):
    submit_post()

    [post] = list_posts()
    assert (post.published, post.author_id, emitted_events) == (False, editor.id, [])


def test_resubmitted_form_creates_one_post(client, submit_post):
    html = client.get("/admin/posts/new").text
    new_post_id = re.search(r'name="new_post_id".*?value="(.+?)"', html)[1]

    submit_post(new_post_id=new_post_id)
    response = submit_post(new_post_id=new_post_id)

    assert (response.status_code, len(list_posts())) == (200, 1)


def test_pasted_text_is_normalized(submit_post):
    submit_post(title="  Title ", body_md="One\r\nTwo\0\r\n")

    [post] = list_posts()
    assert (post.title, post.body_md) == ("Title", "One\nTwo")


def test_longest_body_is_accepted_in_any_script(submit_post):
    submit_post(body_md="語" * 20_000)

    assert len(list_posts()) == 1


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"title": " "}, "Enter a title."),
        ({"title": "x" * 121}, "Use at most 120 characters."),
        ({"body_md": ""}, "Write the body of the post."),
        ({"body_md": "x" * 20_001}, "Use at most 20000 characters."),
        ({"category": "other"}, "category-error"),
        ({"language": "xx"}, "language-error"),
        ({"cover_url": "http://example.com/a.jpg"}, "starts with https://"),
        ({"cover_url": "javascript:run()"}, "starts with https://"),
    ],
)
def test_invalid_field_shows_its_error(submit_post, fields, expected_error):
    response = submit_post(**fields)

    assert expected_error in response.text
    assert list_posts() == []


def test_failed_validation_keeps_the_typed_text(submit_post):
    response = submit_post(title="", body_md="An hour of work", category="guide")

    assert "An hour of work</textarea>" in response.text
    assert '<option selected value="guide">' in response.text


def test_saving_a_published_post_keeps_it_published(submit_post):
    post = PostFactory()

    submit_post(post.id, post.revision, title="Corrected")

    assert (post.title, post.published) == ("Corrected", True)


def test_save_from_a_stale_form_is_refused(submit_post):
    post = PostFactory(revision=2, title="Their title")

    response = submit_post(post.id, revision=1, title="My title")

    assert "changed or deleted while you were editing" in response.text
    assert post.title == "Their title"


def test_save_of_a_deleted_post_keeps_the_typed_text(submit_post):
    response = submit_post(uuid4(), revision=1, body_md="An hour of work")

    assert "changed or deleted while you were editing" in response.text
    assert "An hour of work</textarea>" in response.text


def test_refused_save_can_be_repeated(submit_post):
    post = PostFactory(revision=2)
    html = submit_post(post.id, revision=1).text

    submit_post(post.id, re.search(r'name="revision".*?value="(\d+)"', html)[1], title="My title")

    assert post.title == "My title"


@pytest.mark.parametrize(("status", "was_published"), [("published", False), ("draft", True)])
def test_status_change_notifies_the_apps(client, editor, emitted_events, status, was_published):
    post = PostFactory(published=was_published)

    submit_form(client, f"/admin/posts/{post.id}/status", status=status)

    assert post.published is not was_published
    assert [event.name for event in emitted_events] == ["posts_changed"]


def test_publishing_again_keeps_the_first_publication_time(client, editor):
    post = PostFactory(published=False, published_at=START_TIME)

    submit_form(client, f"/admin/posts/{post.id}/status", status="published")

    assert post.published_at == START_TIME


def test_translation_is_linked_to_its_original(submit_post):
    original = PostFactory()

    submit_post(f"{original.id}/translate", language="de")

    assert list_posts()[-1].original_id == original.id


@pytest.mark.parametrize("language", ["en", "de"])
def test_translation_cannot_repeat_a_language(submit_post, language):
    original = PostFactory()
    PostFactory(original_id=original.id, language=Language.GERMAN)

    assert "language-error" in submit_post(f"{original.id}/translate", language=language).text


def test_translated_original_must_stay_english(submit_post):
    original = PostFactory()
    PostFactory(original_id=original.id, language=Language.GERMAN)

    assert "language-error" in submit_post(original.id, original.revision, language="fr").text


def test_deleting_an_original_keeps_its_translation(client, editor):
    original = PostFactory()
    translation = PostFactory(original_id=original.id, language=Language.GERMAN)

    submit_form(client, f"/admin/posts/{original.id}/delete")

    assert list_posts() == [translation]


def test_translation_is_saved_if_its_original_was_deleted_meanwhile(submit_post):
    submit_post(f"{uuid4()}/translate", language="de", body_md="Eine Stunde Arbeit")

    assert [post.body_md for post in list_posts()] == ["Eine Stunde Arbeit"]


def test_search_treats_wildcards_as_text(client, editor):
    PostFactory(title="Save 100% today")
    PostFactory(title="Save 1000 today")

    html = client.get("/admin/", query_string={"q": "save 100%"}).text

    assert "Save 100% today" in html
    assert "Save 1000 today" not in html


def test_second_page_has_the_oldest_post(client, editor):
    PostFactory(title="Oldest")
    PostFactory.create_batch(PAGE_SIZE)

    assert "Oldest" not in client.get("/admin/").text
    assert "Oldest" in client.get("/admin/?page=2").text


@pytest.mark.parametrize("query", ["page=0", "page=x", f"page={10**30}", "status=x", "q=%00"])
def test_list_tolerates_an_invalid_parameter(client, editor, query):
    assert client.get(f"/admin/?{query}").status_code == 200
