"""POST /auth/sign-up."""

from datetime import time

import pytest

from stateside.accounts.queries import find_user_by_email
from tests.authorization import create_bearer_headers
from tests.concurrency import send_concurrently
from tests.factories import PASSWORD, UserFactory
from tests.responses import get_error, get_field_errors

EMAIL = "new@example.com"


def sign_up(client, **overrides):
    return client.post("/auth/sign-up", json={"email": EMAIL, "password": PASSWORD, **overrides})


def test_sign_up_returns_access_token_of_new_account(client):
    response = sign_up(client, language="de")

    account = client.get("/account", headers=create_bearer_headers(response.json["access_token"]))
    assert response.status_code == 201
    assert (account.json["email"], account.json["language"]) == (EMAIL, "de")


def test_sign_up_stores_password_as_scrypt_hash(client):
    sign_up(client)

    assert find_user_by_email(EMAIL).password_hash.startswith("scrypt:")


def test_sign_up_stores_no_time_of_day(client):
    sign_up(client)

    assert find_user_by_email(EMAIL).created_at.time() == time.min


@pytest.mark.parametrize("email", [EMAIL, "NEW@Example.COM", f"  {EMAIL}\n", f"{EMAIL}\u00a0"])
def test_sign_up_rejects_every_spelling_of_registered_email(client, email):
    UserFactory(email=EMAIL)

    response = sign_up(client, email=email)

    assert get_error(response) == (409, "email_in_use")


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("email", "example.com", "invalid"),
        ("email", "a@example.com\r\nBcc: b@example.com", "invalid"),
        ("email", "a\x00@example.com", "invalid"),
        ("email", "a" * 300 + "@example.com", "too_long"),
        ("email", 5, "invalid"),
        ("password", "1234567", "too_short"),
        ("password", "x" * 129, "too_long"),
        ("language", "xx", "invalid"),
    ],
)
def test_sign_up_names_invalid_field(client, field, value, expected):
    response = sign_up(client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert get_field_errors(response) == {field: expected}


def test_concurrent_sign_ups_create_one_account(app):
    responses = send_concurrently(app, 4, sign_up)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
