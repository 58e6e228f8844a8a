"""Password reset by email. The portal's tests cover the page that the link opens."""

import re
from datetime import timedelta

import pytest
import time_machine

from stateside.auth.password_reset import reset_password
from stateside.auth.passwords import verify_password
from stateside.auth.reset_tokens import create_reset_token, find_reset_user
from stateside.clock import get_now
from stateside.errors import ApiError
from stateside.languages import Language
from tests.authorization import create_user_headers
from tests.factories import PASSWORD, UserFactory
from tests.responses import get_error

NEW_PASSWORD = "a-new-password"


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def test_emailed_link_resets_password(client, outbox, user):
    request_reset(client, user.email.upper())
    token = re.search(r"http://localhost/portal/reset-password/([^?]+)", outbox[0].body)[1]

    reset_password(token, NEW_PASSWORD)

    assert outbox[0].recipients == [user.email]
    assert verify_password(user, NEW_PASSWORD)


def test_email_is_in_language_of_account(client, outbox):
    request_reset(client, UserFactory(language=Language.GERMAN).email)

    assert "Passwort" in outbox[0].subject


def test_email_goes_to_exact_international_domain(client, outbox):
    user = UserFactory(email="ada@straße.example.com")

    client.post("/auth/password-reset", json={"email": user.email})

    assert outbox[0].recipients == ["ada@xn--strae-oqa.example.com"]


def test_unknown_address_gets_same_reply_and_no_email(client, outbox, user):
    expected = request_reset(client, user.email)

    response = request_reset(client, "unknown@example.com")

    assert (response.status_code, response.data) == (expected.status_code, expected.data)
    assert len(outbox) == 1


def test_sixth_request_in_an_hour_sends_no_email(client, outbox, user):
    responses = [request_reset(client, user.email) for _ in range(6)]

    assert get_error(responses[-1]) == (429, "rate_limited")
    assert len(outbox) == 5


def test_token_works_once(user):
    token = create_reset_token(user)
    reset_password(token, NEW_PASSWORD)

    with pytest.raises(ApiError, match="already used"):
        reset_password(token, "another-password")


@pytest.mark.parametrize(("age_minutes", "is_valid"), [(55, True), (61, False)])
def test_token_expires_after_one_hour(user, age_minutes, is_valid):
    token = create_reset_token(user)

    with time_machine.travel(get_now() + timedelta(minutes=age_minutes)):
        assert (find_reset_user(token) is user) == is_valid


def test_email_change_invalidates_token(client, user):
    token = create_reset_token(user)
    body = {"email": "other@example.com", "password": PASSWORD}

    client.post("/account/email", json=body, headers=create_user_headers(user))

    assert find_reset_user(token) is None


def test_truncated_token_is_invalid(user):
    assert find_reset_user(create_reset_token(user)[:-5]) is None


def test_reset_ends_every_session(client, user):
    headers = create_user_headers(user)

    reset_password(create_reset_token(user), NEW_PASSWORD)

    assert get_error(client.get("/account", headers=headers)) == (401, "password_changed")
