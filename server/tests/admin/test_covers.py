"""Uploading, serving and deleting covers, against a local S3 server."""

import re
from io import BytesIO
from random import Random
from unittest.mock import Mock

import pytest
from PIL import Image

from stateside.clients.object_storage import ObjectStorageError
from stateside.posts.cover_images import COVER_SIZE, MAX_UPLOAD_BYTES
from stateside.posts.covers import store_cover
from tests.posts.factories import PostFactory
from tests.posts.images import create_image_file, encode_image
from tests.web.browser import submit_form


@pytest.fixture
def environment(environment, storage_environment):
    return environment | storage_environment


@pytest.fixture
def cover_id(app):
    return store_cover(create_image_file().getvalue())


@pytest.fixture
def post(cover_id):
    return PostFactory(cover_id=cover_id)


@pytest.fixture
def get_cover(client):
    return lambda cover_id: client.get(f"/covers/{cover_id}.jpg", buffered=True)


def get_pending_cover(response):
    return re.search(r'name="pending_cover".*?value="(.+?)"', response.text)[1]


def test_upload_is_resized_and_served(submit_post, get_cover):
    post = PostFactory()

    submit_post(post.id, post.revision, cover_file=(create_image_file(), "photo.jpg"))

    assert Image.open(BytesIO(get_cover(post.cover_id).data)).size == COVER_SIZE


def test_cover_is_public_and_cacheable(cover_id, get_cover):
    response = get_cover(cover_id)

    assert (response.mimetype, response.cache_control.immutable) == ("image/jpeg", True)


@pytest.mark.parametrize(
    ("byte_count", "expected_error"),
    [(100, "This file can&#39;t be read"), (MAX_UPLOAD_BYTES + 1, "Choose an image of at most")],
)
def test_rejected_upload_keeps_the_typed_text(submit_post, byte_count, expected_error):
    upload = (BytesIO(bytes(byte_count)), "photo.jpg")

    response = submit_post(body_md="An hour of work", cover_file=upload)

    assert f'role="alert">{expected_error}' in response.text
    assert "An hour of work</textarea>" in response.text


def test_storage_outage_keeps_the_typed_text(submit_post, clients, monkeypatch):
    monkeypatch.setattr(clients.object_storage, "put_object", Mock(side_effect=ObjectStorageError))

    response = submit_post(body_md="An hour of work", cover_file=(create_image_file(), "a.jpg"))

    assert "be stored. Try again later." in response.text
    assert "An hour of work</textarea>" in response.text


def test_upload_survives_a_failed_validation(submit_post, get_cover):
    post = PostFactory()
    # Noise compresses worst, so this is as large as a pending cover gets.
    noise = Image.frombytes("RGB", COVER_SIZE, Random(0).randbytes(1200 * 675 * 3))
    upload = (encode_image(noise, "PNG"), "photo.png")
    response = submit_post(post.id, post.revision, title="", cover_file=upload)
    empty_file_input = (BytesIO(), "")

    submit_post(
        post.id,
        post.revision,
        pending_cover=get_pending_cover(response),
        cover_file=empty_file_input,
    )

    assert get_cover(post.cover_id).status_code == 200


def test_failed_validation_stores_no_cover(submit_post, clients, monkeypatch):
    monkeypatch.setattr(clients.object_storage, "put_object", Mock())

    submit_post(title="", cover_file=(create_image_file(), "photo.jpg"))

    clients.object_storage.put_object.assert_not_called()


def test_cover_url_replaces_a_pending_upload(submit_post):
    post = PostFactory()
    pending_cover = get_pending_cover(
        submit_post(title="", cover_file=(create_image_file(), "photo.jpg"))
    )
    url = "https://example.com/a.jpg"

    submit_post(post.id, post.revision, pending_cover=pending_cover, cover_url=url)

    assert (post.cover_id, post.cover_url) == (None, url)


def test_upload_replaces_the_cover_url(submit_post, get_cover):
    post = PostFactory(cover_url="https://example.com/a.jpg")
    upload = (create_image_file(), "photo.jpg")

    submit_post(post.id, post.revision, cover_url=post.cover_url, cover_file=upload)

    assert (post.cover_url, get_cover(post.cover_id).status_code) == (None, 200)


def test_text_edit_keeps_the_cover(submit_post, post, get_cover):
    submit_post(post.id, post.revision, title="Corrected")

    assert get_cover(post.cover_id).status_code == 200


def test_cover_url_replaces_the_upload(submit_post, post):
    submit_post(post.id, post.revision, cover_url=" https://example.com/a b.jpg ")

    assert (post.cover_id, post.cover_url) == (None, "https://example.com/a%20b.jpg")


def test_removed_cover_is_deleted(submit_post, post, cover_id, get_cover):
    submit_post(post.id, post.revision, remove_cover="y")

    assert get_cover(cover_id).status_code == 404


def test_cover_is_deleted_with_its_post(client, editor, post, cover_id, get_cover):
    submit_form(client, f"/admin/posts/{post.id}/delete")

    assert get_cover(cover_id).status_code == 404


def test_cover_that_another_post_uses_is_kept(client, editor, post, cover_id, get_cover):
    PostFactory(cover_id=cover_id)

    submit_form(client, f"/admin/posts/{post.id}/delete")

    assert get_cover(cover_id).status_code == 200
