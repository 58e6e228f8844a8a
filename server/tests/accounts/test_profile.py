"""Changes to the profile, password and email."""

import pytest

from stateside.auth.passwords import verify_password
from stateside.languages import Language
from tests.authorization import create_user_headers
from tests.factories import PASSWORD, UserFactory
from tests.responses import get_error, get_field_errors

NEW_PASSWORD = "a-new-password"


@pytest.fixture
def user(app):
    return UserFactory(email="ada@example.com", display_name="Ada", language=Language.FRENCH)


def change_password(client, headers, current_password=PASSWORD):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return client.post("/account/password", json=body, headers=headers)


def change_email(client, headers, email, password=PASSWORD):
    body = {"email": email, "password": password}
    return client.post("/account/email", json=body, headers=headers)


@pytest.mark.parametrize(
    ("update", "expected"),
    [
        ({}, ("Ada", "fr")),
        ({"language": "ja"}, ("Ada", "ja")),
        ({"display_name": "  李 <b> "}, ("李 <b>", "fr")),
        ({"display_name": None}, (None, "fr")),
        ({"display_name": "  "}, (None, "fr")),
    ],
)
def test_update_changes_only_given_fields(client, user, headers, update, expected):
    client.patch("/account", json=update, headers=headers)

    assert (user.display_name, user.language) == expected


def test_update_cannot_change_role_or_email(client, user, headers):
    client.patch("/account", json={"is_editor": True, "email": "b@example.com"}, headers=headers)

    assert (user.is_editor, user.email) == (False, "ada@example.com")


@pytest.mark.parametrize(("name", "expected"), [("a\x00b", "invalid"), ("a" * 65, "too_long")])
def test_update_rejects_invalid_name(client, headers, name, expected):
    response = client.patch("/account", json={"display_name": name}, headers=headers)

    assert get_field_errors(response) == {"display_name": expected}


def test_password_change_replaces_password(client, user, headers):
    change_password(client, headers)

    assert verify_password(user, NEW_PASSWORD)


def test_password_change_ends_only_other_sessions_of_account(client, user, headers):
    other_session_headers = create_user_headers(user)
    other_user_headers = create_user_headers(UserFactory())

    change_password(client, headers)

    ended = client.get("/account", headers=other_session_headers)
    assert get_error(ended) == (401, "password_changed")
    assert client.get("/account", headers=headers).status_code == 200
    assert client.get("/account", headers=other_user_headers).status_code == 200


def test_password_change_requires_current_password(client, user, headers):
    response = change_password(client, headers, "wrong-password")

    assert get_error(response) == (403, "wrong_password")
    assert verify_password(user, PASSWORD)


def test_password_confirmation_is_rate_limited(client, headers):
    for _ in range(10):
        change_password(client, headers, "wrong-password")

    response = change_email(client, headers, "new@example.com")

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("email", "expected"),
    [(" New@Example.com", "new@example.com"), ("ADA@example.com", "ada@example.com")],
)
def test_email_change_stores_normalized_address(client, user, headers, email, expected):
    response = change_email(client, headers, email)

    assert response.json["email"] == user.email == expected


def test_email_change_requires_password(client, user, headers):
    response = change_email(client, headers, "new@example.com", "wrong-password")

    assert get_error(response) == (403, "wrong_password")
    assert user.email == "ada@example.com"


def test_email_change_rejects_address_of_other_account(client, headers):
    response = change_email(client, headers, UserFactory().email)

    assert get_error(response) == (409, "email_in_use")
