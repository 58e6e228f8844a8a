"""Client for the S3-compatible bucket that holds post covers and blocklists."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody

# At expiry the attempt fails; after MAX_ATTEMPT_COUNT attempts ObjectStorageError is raised.
CONNECT_TIMEOUT_SECONDS = 2
READ_TIMEOUT_SECONDS = 15
MAX_ATTEMPT_COUNT = 2
CHUNK_SIZE_BYTES = 64 * 1024


class ObjectStorageError(Exception):
    """The storage server is unreachable or rejected the request."""


class ObjectNotFoundError(ObjectStorageError):
    """The bucket has no object with the requested key."""


@dataclass(frozen=True)
class StoredObject:
    """An object whose content is streamed from the storage server."""

    chunks: Iterator[bytes]
    content_type: str
    size: int


class ObjectStorage:
    def __init__(
        self,
        *,
        endpoint_url: str,
        region: str,
        bucket: str,
        access_key_id: str,
        secret_access_key: str,
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=Config(
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                read_timeout=READ_TIMEOUT_SECONDS,
                retries={"mode": "standard", "total_max_attempts": MAX_ATTEMPT_COUNT},
            ),
        )

    def put_object(self, key: str, content: bytes, content_type: str) -> None:
        with _translate_errors(key):
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    def open_object(self, key: str) -> StoredObject:
        with _translate_errors(key):
            response = self._client.get_object(Bucket=self._bucket, Key=key)
        return StoredObject(
            chunks=_read_chunks(key, response["Body"]),
            content_type=response["ContentType"],
            size=response["ContentLength"],
        )

    def delete_object(self, key: str) -> None:
        """Delete the object at `key`. A missing object is not an error."""
        with _translate_errors(key):
            self._client.delete_object(Bucket=self._bucket, Key=key)


def _read_chunks(key: str, body: StreamingBody) -> Iterator[bytes]:
    with _translate_errors(key), closing(body):
        yield from body.iter_chunks(CHUNK_SIZE_BYTES)


@contextmanager
def _translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        if error.response.get("Error", {}).get("Code") == "NoSuchKey":
            raise ObjectNotFoundError(f"no object with key={key!r}") from error
        raise ObjectStorageError(f"request for key={key!r} was rejected: {error}") from error
    except BotoCoreError as error:
        raise ObjectStorageError(f"request for key={key!r} failed: {error}") from error
