"""Conditional, size-limited download of one list."""

import codecs
import time
from dataclasses import dataclass
from http import HTTPStatus

import requests

MAX_LIST_SIZE_BYTES = 64 * 1024 * 1024  # Applies after decompression.
CHUNK_SIZE_BYTES = 64 * 1024
# At the expiry of either, the download fails and the previous version stays in use.
SOCKET_TIMEOUT_SECONDS = 15
DOWNLOAD_TIMEOUT_SECONDS = 60


class RejectedListError(Exception):
    """The download failed, or its content must not replace the previous version."""


@dataclass(frozen=True)
class Download:
    content: bytes
    etag: str | None
    last_modified: str | None


def download_list(url: str, etag: str | None, last_modified: str | None) -> Download | None:
    """Return the list at `url`, or None if it is unchanged since `etag` and `last_modified`."""
    conditions = {"If-None-Match": etag, "If-Modified-Since": last_modified}
    try:
        with requests.get(
            url, headers=conditions, timeout=SOCKET_TIMEOUT_SECONDS, stream=True
        ) as response:
            if response.status_code == HTTPStatus.NOT_MODIFIED:
                return None
            if response.status_code != HTTPStatus.OK:
                raise RejectedListError(f"HTTP status is {response.status_code}")
            content = _read_content(response)
    except requests.RequestException as error:
        raise RejectedListError(f"request failed with {type(error).__name__}") from error

    if content.removeprefix(codecs.BOM_UTF8).lstrip().startswith(b"<"):
        raise RejectedListError("content is an HTML page")
    return Download(content, response.headers.get("ETag"), response.headers.get("Last-Modified"))


def _read_content(response: requests.Response) -> bytes:
    deadline = time.monotonic() + DOWNLOAD_TIMEOUT_SECONDS
    content = bytearray()
    for chunk in response.iter_content(CHUNK_SIZE_BYTES):
        content += chunk
        if len(content) > MAX_LIST_SIZE_BYTES:
            raise RejectedListError(f"content exceeds {MAX_LIST_SIZE_BYTES} bytes")
        if time.monotonic() > deadline:
            raise RejectedListError(f"download exceeded {DOWNLOAD_TIMEOUT_SECONDS} seconds")
    return bytes(content)
