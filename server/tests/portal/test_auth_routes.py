"""Signing in to the portal, and resetting a password."""

from urllib.parse import urlencode

import pytest

from stateside.accounts.service import replace_password
from stateside.auth.passwords import verify_password
from stateside.auth.reset_tokens import create_reset_token
from tests.factories import PASSWORD
from tests.web.browser import is_signed_in, sign_in, submit_form

NEW_PASSWORD = "new-password"


@pytest.fixture
def reset_path(user):
    return f"/portal/reset-password/{create_reset_token(user)}"


def test_sign_in_ignores_case_and_surrounding_spaces(client, user):
    submit_form(client, "/portal/sign-in", email=f" {user.email.upper()} ", password=PASSWORD)

    assert is_signed_in(client)


def test_wrong_password_shows_an_error_and_keeps_the_email(client, user):
    response = sign_in(client, user, password="wrong-password")

    assert "Wrong email or password." in response.text
    assert f'value="{user.email}"' in response.text


def test_empty_sign_in_form_shows_an_error_per_field(client):
    response = submit_form(client, "/portal/sign-in")

    assert "Enter a valid email address." in response.text
    assert "Enter your password." in response.text


@pytest.mark.parametrize(
    ("next_path", "expected_location"),
    [
        ("/admin/?status=draft", "/admin/?status=draft"),
        ("https://other.example/portal/", "/portal/"),
        ("//other.example", "/portal/"),
        ("/portal/\nX: y", "/portal/"),
    ],
)
def test_sign_in_redirects_only_within_the_site(client, user, next_path, expected_location):
    response = sign_in(client, user, path=f"/portal/sign-in?{urlencode({'next': next_path})}")

    assert response.location == expected_location


def test_sign_out_invalidates_a_copy_of_the_cookie(client, user):
    sign_in(client, user)
    cookie = client.get_cookie("stateside_session")

    submit_form(client, "/portal/sign-out")
    client.set_cookie(cookie.key, cookie.value)

    assert not is_signed_in(client)


def test_password_change_elsewhere_signs_the_browser_out(client, user):
    sign_in(client, user)

    replace_password(user, NEW_PASSWORD, kept_session=None)

    assert not is_signed_in(client)


def test_reset_request_is_confirmed_for_an_unknown_address(client, outbox):
    response = submit_form(client, "/portal/forgot-password", email="unknown@example.com")

    assert "a reset link is on its way" in client.get(response.location).text


def test_rate_limited_reset_request_shows_an_error(client, user, outbox):
    for _ in range(5):
        submit_form(client, "/portal/forgot-password", email=user.email)

    response = submit_form(client, "/portal/forgot-password", email=user.email)

    assert "Too many attempts." in response.text


def test_reset_link_works_after_being_opened(client, user, reset_path):
    client.get(reset_path)

    submit_form(client, reset_path, new_password=NEW_PASSWORD, confirmation=NEW_PASSWORD)

    assert verify_password(user, NEW_PASSWORD)


def test_used_reset_link_offers_a_new_one(client, reset_path):
    submit_form(client, reset_path, new_password=NEW_PASSWORD, confirmation=NEW_PASSWORD)

    response = client.get(reset_path)

    assert response.status_code == 410
    assert "Get a new link" in response.text


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_error"),
    [
        ("short", "short", "Use 8 to 128 characters."),
        (NEW_PASSWORD, "other", "The passwords don&#39;t match."),
    ],
)
def test_reset_rejects_an_invalid_password(
    client, reset_path, password, confirmation, expected_error
):
    response = submit_form(client, reset_path, new_password=password, confirmation=confirmation)

    assert f'role="alert">{expected_error}' in response.text
