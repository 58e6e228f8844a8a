"""Keeps uploaded covers in object storage, and builds the URLs that serve them."""

import logging
from uuid import UUID, uuid4

from flask import url_for
from sqlalchemy import exists, select

from stateside.clients.object_storage import ObjectStorageError, StoredObject
from stateside.context import get_clients
from stateside.extensions import db
from stateside.posts.models import Post

COVER_CONTENT_TYPE = "image/jpeg"

logger = logging.getLogger(__name__)


def store_cover(jpeg: bytes) -> UUID:
    cover_id = uuid4()
    get_clients().object_storage.put_object(get_object_key(cover_id), jpeg, COVER_CONTENT_TYPE)
    return cover_id


def open_cover(cover_id: UUID) -> StoredObject:
    return get_clients().object_storage.open_object(get_object_key(cover_id))


def delete_cover_if_unused(cover_id: UUID) -> None:
    if db.session.scalar(select(exists().where(Post.cover_id == cover_id))):
        return
    try:
        get_clients().object_storage.delete_object(get_object_key(cover_id))
    except ObjectStorageError:
        # The post's change is already committed, and an orphaned object does not invalidate it.
        logger.exception("failed to delete unused cover: cover_id=%s", cover_id)


def get_cover_url(post: Post) -> str | None:
    if post.cover_id is None:
        return post.cover_url
    return url_for("covers.get_cover", cover_id=post.cover_id, _external=True)


def get_object_key(cover_id: UUID) -> str:
    return f"covers/{cover_id}.jpg"
