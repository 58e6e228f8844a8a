"""The error format for malformed requests and server faults."""

import pytest

from tests.responses import get_error, get_field_errors


def post_body(client, body):
    return client.post("/auth/sign-in", data=body, content_type="application/json")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b'{"email": "\xff"}', id="not UTF-8"),
        pytest.param(b'{"email": "\\ud800"}', id="lone surrogate"),
        pytest.param(b"[" * 50_000, id="deeply nested"),
    ],
)
def test_malformed_json_is_rejected(client, body):
    response = post_body(client, body)

    assert get_error(response) == (400, "bad_request")
    assert get_field_errors(response) == {"body": "invalid"}


def test_body_that_is_no_object_is_rejected(client):
    assert get_field_errors(post_body(client, b"[]")) == {"body": "invalid"}


def test_every_missing_field_is_named(client):
    response = post_body(client, b"{}")

    assert get_field_errors(response) == {"email": "required", "password": "required"}


def test_oversized_body_is_rejected_with_limit(client):
    response = post_body(client, b" " * 65_537)

    assert response.status_code == 413
    assert response.json["error"] == {
        "code": "payload_too_large",
        "message": "body must be at most 65536 bytes.",
        "fields": {"body": "too_long"},
    }


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer é", "Bearer a=b", "Basic YTpi"])
def test_missing_or_malformed_token_is_unauthorized(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_unknown_path_is_not_found(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_wrong_method_lists_allowed_methods(client):
    response = client.get("/auth/sign-in")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow


def test_unsatisfiable_range_is_no_server_fault(client, caplog):
    response = client.get("/assets/theme.css", headers={"Range": "bytes=999999-"})

    assert get_error(response) == (400, "bad_request")
    assert caplog.records == []


def test_unexpected_exception_reveals_no_detail(app, client):
    @app.get("/failing")
    def raise_error():
        raise RuntimeError("internal detail")

    response = client.get("/failing")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
