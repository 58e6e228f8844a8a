"""Logs hold no client address and no email address."""

import logging
from urllib.parse import quote

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stateside.logs import redact_text
from tests.authorization import create_user_headers
from tests.factories import UserFactory

EMAIL = "distinctive@example.com"


@settings(derandomize=True, deadline=None, database=None)
@given(
    value=st.ip_addresses().map(str)
    | st.from_regex(r"[a-z+.]{1,9}@[a-z]{1,9}\.com", fullmatch=True),
    template=st.sampled_from(["{}", "ip={}:443", "('{}',", "[{}]", "/path/{}?query"]),
    encode=st.sampled_from([str, str.upper, quote]),
)
def test_redaction_removes_any_address(value, template, encode):
    assert redact_text(f"from {template.format(encode(value))} failed") == "from [redacted] failed"


def test_redaction_keeps_other_text():
    text = "Worker (pid:123) exited with status=3 after 1.5 s"

    assert redact_text(text) == text


@pytest.mark.usefixtures("app")
def test_record_of_library_logger_is_redacted(caplog):
    logging.getLogger("some.library").error("Invalid request from ip=%s", "198.51.100.7")

    assert caplog.messages == ["Invalid request from [redacted]"]


def test_database_error_is_logged_without_its_values(app, client, caplog):
    @app.get("/failing/<token>")
    def insert_duplicate_user(token):
        UserFactory(email=EMAIL, display_name=token)

    UserFactory(email=EMAIL)

    client.get("/failing/distinctive-token")

    assert "psycopg.errors.UniqueViolation" in caplog.text
    assert "insert_duplicate_user" in caplog.text
    assert "distinctive" not in caplog.text


def test_normal_use_and_client_errors_log_nothing(client, caplog):
    client.get("/account", headers=create_user_headers(UserFactory()))
    client.get("/account")
    client.post("/auth/sign-in", json={"email": EMAIL})

    assert caplog.text == ""
