import gzip
import hashlib

import pytest

from stateside.blocklists.overrides import allow_domain, block_domain
from stateside.blocklists.refresh import refresh_blocklists
from stateside.blocklists.sources import Category
from tests.authorization import create_gateway_headers


def get_as_gateway(client, path=""):
    return client.get(f"/gateway/blocklists{path}", headers=create_gateway_headers())


def test_downloaded_list_has_the_hash_that_the_manifest_names(client):
    refresh_blocklists()
    entry = get_as_gateway(client).json["lists"][0]

    response = get_as_gateway(client, f"/{entry['category']}/{entry['version']}")

    assert hashlib.sha256(gzip.decompress(response.data)).hexdigest() == entry["version"]


def test_download_of_unknown_version_is_not_found(client):
    assert get_as_gateway(client, f"/ads/{'0' * 64}").status_code == 404


def test_manifest_has_blocked_override(client):
    block_domain("example.com", Category.ADULT)

    assert get_as_gateway(client).json["blocked"] == [
        {"domain": "example.com", "category": "adult"}
    ]


def test_manifest_has_allowed_override(client):
    allow_domain("example.com")

    assert "example.com" in get_as_gateway(client).json["allowed"]


@pytest.mark.parametrize(
    "domain", ["api.stateside.example", "play.google.com", "apps.apple.com", "captive.apple.com"]
)
def test_manifest_always_allows_protected_host(client, domain):
    assert domain in get_as_gateway(client).json["allowed"]
