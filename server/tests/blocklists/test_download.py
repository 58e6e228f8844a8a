import gzip

import pytest

from stateside.blocklists import download
from stateside.blocklists.download import RejectedListError, download_list

LAST_MODIFIED = "Fri, 01 Jan 2027 00:00:00 GMT"


def test_download_list_sends_both_conditions(httpserver):
    httpserver.expect_request(
        "/", headers={"If-None-Match": '"v1"', "If-Modified-Since": LAST_MODIFIED}
    ).respond_with_data(status=304)

    assert download_list(httpserver.url_for("/"), '"v1"', LAST_MODIFIED) is None


def test_download_list_rejects_content_that_exceeds_the_limit_after_decompression(httpserver):
    compressed = gzip.compress(bytes(download.MAX_LIST_SIZE_BYTES + 1), compresslevel=1)
    httpserver.expect_request("/").respond_with_data(
        compressed, headers={"Content-Encoding": "gzip"}
    )

    with pytest.raises(RejectedListError, match="content exceeds"):
        download_list(httpserver.url_for("/"), None, None)


def test_download_list_rejects_truncated_response(httpserver):
    httpserver.expect_request("/").respond_with_data(
        iter([b"ads.example.co"]), headers={"Content-Length": "100"}
    )

    with pytest.raises(RejectedListError, match="request failed"):
        download_list(httpserver.url_for("/"), None, None)


def test_download_list_rejects_download_past_its_deadline(httpserver, monkeypatch):
    monkeypatch.setattr(download, "DOWNLOAD_TIMEOUT_SECONDS", -1)
    httpserver.expect_request("/").respond_with_data("ads.example.com")

    with pytest.raises(RejectedListError, match="download exceeded"):
        download_list(httpserver.url_for("/"), None, None)
