"""The breach source client, against a local server with the protocol's documented responses."""

import re
import socket
import traceback
from datetime import date

import pytest

from stateside.clients import breach_source
from stateside.clients.breach_source import (
    BreachSource,
    BreachSourceError,
    BreachSourceRateLimitError,
)

EMAIL = "alice@example.com"
ACCOUNT_PATH = f"/api/v3/breachedaccount/{EMAIL}"
BREACH = {
    "Name": "ExampleForum",
    "Title": "Example Forum",
    "BreachDate": "2020-05-01",
    "AddedDate": "2020-06-01T00:00:00Z",
    "DataClasses": ["Passwords"],
    "IsVerified": True,
}


@pytest.fixture
def source(httpserver):
    return BreachSource(base_url=httpserver.url_for("/api/v3/"), api_key="key")


def test_find_breaches_parses_the_response(source, httpserver):
    httpserver.expect_request(
        ACCOUNT_PATH,
        query_string="truncateResponse=false",
        headers={"hibp-api-key": "key", "User-Agent": "Stateside-VPN"},
    ).respond_with_json([BREACH])

    [breach] = source.find_breaches(EMAIL)

    assert breach.model_dump() == {
        "name": "ExampleForum",
        "title": "Example Forum",
        "breach_date": date(2020, 5, 1),
        "data_classes": ["Passwords"],
    }


def test_find_breaches_encodes_url_syntax_in_the_address(source, httpserver):
    email = "a+b/c?d#e%41@example.com"
    httpserver.expect_request(f"/api/v3/breachedaccount/{email}").respond_with_json([BREACH])

    assert len(source.find_breaches(email)) == 1


def test_find_breaches_reads_404_as_no_breaches(source, httpserver):
    httpserver.expect_request(ACCOUNT_PATH).respond_with_data(status=404)
    httpserver.expect_request("/api/v3/latestbreach").respond_with_json(BREACH)

    assert source.find_breaches(EMAIL) == []


def test_find_breaches_fails_when_every_path_answers_404(source, httpserver):
    httpserver.expect_request(re.compile(".*")).respond_with_data(status=404)

    with pytest.raises(BreachSourceError, match="status=404"):
        source.find_breaches(EMAIL)


@pytest.mark.parametrize("status", [204, 302, 400, 401, 403, 500, 503])
def test_find_breaches_fails_on_an_unexpected_status(source, httpserver, status):
    httpserver.expect_request(ACCOUNT_PATH).respond_with_data(
        "[]", status=status, headers={"Location": "/elsewhere"}
    )

    with pytest.raises(BreachSourceError, match=f"status={status}"):
        source.find_breaches(EMAIL)


@pytest.mark.parametrize("body", ["", "<html>", "{}", "null", '[{"Name": "Truncated"}]'])
def test_find_breaches_fails_on_a_malformed_body(source, httpserver, body):
    httpserver.expect_request(ACCOUNT_PATH).respond_with_data(body)

    with pytest.raises(BreachSourceError, match="malformed"):
        source.find_breaches(EMAIL)


@pytest.mark.parametrize(
    ("headers", "expected_seconds"),
    [({"Retry-After": "7"}, 7), ({"Retry-After": "soon"}, 60), ({}, 60)],
)
def test_find_breaches_reports_the_retry_delay(source, httpserver, headers, expected_seconds):
    httpserver.expect_request(ACCOUNT_PATH).respond_with_data(status=429, headers=headers)

    with pytest.raises(BreachSourceRateLimitError) as caught:
        source.find_breaches(EMAIL)

    assert caught.value.retry_after_seconds == expected_seconds


def test_find_breaches_fails_after_the_timeout(monkeypatch):
    monkeypatch.setattr(breach_source, "REQUEST_TIMEOUT_SECONDS", 0.05)

    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        port = silent_server.getsockname()[1]
        source = BreachSource(base_url=f"http://127.0.0.1:{port}", api_key="key")

        with pytest.raises(BreachSourceError, match="Timeout"):
            source.find_breaches(EMAIL)


def test_connection_error_traceback_omits_the_address():
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        port = closed_port.getsockname()[1]
        source = BreachSource(base_url=f"http://127.0.0.1:{port}", api_key="key")

        with pytest.raises(BreachSourceError, match="ConnectionError") as caught:
            source.find_breaches(EMAIL)

    assert "alice" not in "".join(traceback.format_exception(caught.value))
