"""The API client, against a local HTTP server."""

from ipaddress import IPv4Address

import pytest
from pydantic import ValidationError

from gateway_agent.api import ApiClient
from gateway_agent.errors import AgentError

# Each of its special characters needs escaping in a query string.
KEY = "+/" * 21 + "A="


@pytest.fixture
def api(httpserver):
    return ApiClient(httpserver.url_for("/"), "server-token")


def test_fetch_peers_sends_the_token_and_the_escaped_keys(api, httpserver):
    httpserver.expect_request(
        "/gateway/peers",
        headers={"Authorization": "Bearer server-token"},
        query_string={"public_key": KEY},
    ).respond_with_json({"peers": [{"public_key": KEY, "assigned_ip": "10.64.1.0"}]})

    assert api.fetch_peers([KEY]) == {KEY: IPv4Address("10.64.1.0")}


def test_fetch_peers_reports_a_failure_without_naming_the_device(api, httpserver):
    httpserver.expect_request("/gateway/peers").respond_with_data(status=503)

    with pytest.raises(AgentError, match=r"^GET /gateway/peers returned status 503$"):
        api.fetch_peers([KEY])


@pytest.mark.parametrize(
    "body",
    [
        "<html>Maintenance</html>",
        "{}",
        '{"peers": [{"public_key": "key\\n[Interface]", "assigned_ip": "10.64.1.0"}]}',
    ],
)
def test_fetch_peers_rejects_a_malformed_reply(api, httpserver, body):
    httpserver.expect_request("/gateway/peers").respond_with_data(body)

    with pytest.raises(ValidationError):
        api.fetch_peers()


def test_fetch_manifest_rejects_a_domain_that_would_add_a_record(api, httpserver):
    manifest = {"lists": [], "blocked": [], "allowed": ["example.com\ncom"]}
    httpserver.expect_request("/gateway/blocklists").respond_with_json(manifest)

    with pytest.raises(ValidationError):
        api.fetch_manifest()
