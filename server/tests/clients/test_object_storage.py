"""The object storage client, against a local S3 server."""

import socket
from uuid import uuid4

import pytest

from stateside.clients.object_storage import (
    CHUNK_SIZE_BYTES,
    ObjectNotFoundError,
    ObjectStorage,
    ObjectStorageError,
)


def create_storage(environment):
    return ObjectStorage(
        endpoint_url=environment["S3_ENDPOINT_URL"],
        region=environment["S3_REGION"],
        bucket=environment["S3_BUCKET"],
        access_key_id=environment["S3_ACCESS_KEY_ID"],
        secret_access_key=environment["S3_SECRET_ACCESS_KEY"],
    )


@pytest.fixture
def storage(storage_environment):
    return create_storage(storage_environment)


@pytest.fixture
def key():
    return f"tests/{uuid4()}"


def test_open_object_streams_the_stored_content(storage, key):
    content = b"x" * (CHUNK_SIZE_BYTES + 1)
    storage.put_object(key, content, "text/plain")

    stored = storage.open_object(key)

    assert b"".join(stored.chunks) == content
    assert (stored.content_type, stored.size) == ("text/plain", len(content))


def test_open_object_fails_after_deletion(storage, key):
    storage.put_object(key, b"content", "text/plain")

    storage.delete_object(key)

    with pytest.raises(ObjectNotFoundError):
        storage.open_object(key)


def test_missing_bucket_is_not_reported_as_a_missing_object(storage_environment, key):
    storage = create_storage(storage_environment | {"S3_BUCKET": "missing"})

    with pytest.raises(ObjectStorageError, match="NoSuchBucket"):
        storage.open_object(key)


def test_put_object_fails_when_the_server_is_down(storage_environment, key):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        endpoint_url = f"http://127.0.0.1:{closed_port.getsockname()[1]}"
        storage = create_storage(storage_environment | {"S3_ENDPOINT_URL": endpoint_url})

        with pytest.raises(ObjectStorageError, match="failed"):
            storage.put_object(key, b"content", "text/plain")
