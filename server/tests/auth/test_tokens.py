"""Access tokens, refresh token rotation and secret key rotation."""

from datetime import timedelta

import jwt
import pytest
import time_machine
from sqlalchemy import select

from dev.environment import create_settings
from stateside.auth.models import AuthSession
from stateside.auth.tasks import delete_expired_sessions
from stateside.auth.tokens import create_token_pair
from stateside.clock import get_now, get_today
from stateside.extensions import db
from tests.authorization import create_bearer_headers
from tests.concurrency import send_concurrently
from tests.factories import AuthSessionFactory, DeviceFactory
from tests.responses import get_error

NEW_SECRET_KEY = "n" * 32


@pytest.fixture
def tokens(app):
    return create_token_pair(AuthSessionFactory())


def get_account(client, token):
    return client.get("/account", headers=create_bearer_headers(token))


def refresh_session(client, refresh_token):
    return client.post("/auth/refresh", json={"refresh_token": refresh_token})


def rotate_token(client, refresh_token):
    return refresh_session(client, refresh_token).json["refresh_token"]


def test_access_token_expires_after_fifteen_minutes(client, tokens):
    with time_machine.travel(get_now() + timedelta(minutes=16)):
        response = get_account(client, tokens.access_token)

    assert get_error(response) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert get_error(get_account(client, tokens.refresh_token)) == (401, "unauthorized")


def test_access_token_is_not_a_refresh_token(client, tokens):
    assert get_error(refresh_session(client, tokens.access_token)) == (401, "session_expired")


@pytest.mark.parametrize(
    ("algorithm", "key"), [("HS256", jwt.Key.from_secret("k" * 32, "HS256")), ("none", None)]
)
def test_token_without_our_signature_is_rejected(client, tokens, algorithm, key):
    claims = jwt.decode(tokens.access_token, options={"verify_signature": False})
    headers = {"kid": jwt.get_unverified_header(tokens.access_token)["kid"]}

    response = get_account(client, jwt.encode(claims, key, algorithm, headers))

    assert get_error(response) == (401, "unauthorized")


def test_refresh_returns_working_access_token(client, tokens):
    response = refresh_session(client, tokens.refresh_token)

    assert get_account(client, response.json["access_token"]).status_code == 200


def test_lost_refresh_responses_do_not_sign_user_out(client, tokens):
    refresh_session(client, tokens.refresh_token)
    refresh_session(client, tokens.refresh_token)

    with time_machine.travel(get_now() + timedelta(days=7)):
        response = refresh_session(client, rotate_token(client, tokens.refresh_token))

    assert response.status_code == 200


def test_concurrent_refreshes_all_return_valid_tokens(app, client, tokens):
    results = send_concurrently(app, 4, lambda client: rotate_token(client, tokens.refresh_token))

    assert [refresh_session(client, token).status_code for token in results] == [200] * 4


def test_superseded_refresh_token_ends_session(client, tokens):
    latest_token = rotate_token(client, rotate_token(client, tokens.refresh_token))

    response = refresh_session(client, tokens.refresh_token)

    assert get_error(response) == (401, "session_expired")
    assert get_error(refresh_session(client, latest_token)) == (401, "session_expired")


def test_idle_session_expires_after_ninety_days(client, tokens):
    with time_machine.travel(get_now() + timedelta(days=91)):
        response = refresh_session(client, tokens.refresh_token)

    assert get_error(response) == (401, "session_expired")


def test_refresh_extends_session(client, tokens):
    with time_machine.travel(get_now() + timedelta(days=60)):
        refresh_token = rotate_token(client, tokens.refresh_token)

    with time_machine.travel(get_now() + timedelta(days=120)):
        response = refresh_session(client, refresh_token)

    assert response.status_code == 200


@time_machine.travel("2030-05-17 12:00 +0000")
def test_refresh_updates_last_seen_date(client):
    device = DeviceFactory(last_seen_date=get_today() - timedelta(days=5))
    tokens = create_token_pair(AuthSessionFactory(user=device.user, device=device))

    refresh_session(client, tokens.refresh_token)

    assert device.last_seen_date.isoformat() == "2030-05-17"


def test_previous_secret_key_keeps_user_signed_in(app, client, environment, tokens):
    app.extensions["settings"] = create_settings(
        environment
        | {"SECRET_KEY": NEW_SECRET_KEY, "PREVIOUS_SECRET_KEYS": environment["SECRET_KEY"]}
    )

    response = refresh_session(client, tokens.refresh_token)

    assert response.status_code == 200


def test_dropped_secret_key_signs_user_out(app, client, environment, tokens):
    app.extensions["settings"] = create_settings(environment | {"SECRET_KEY": NEW_SECRET_KEY})

    response = refresh_session(client, tokens.refresh_token)

    assert get_error(response) == (401, "session_expired")


def test_cleanup_deletes_only_expired_sessions(app):
    AuthSessionFactory(expiry_date=get_today() - timedelta(days=1))
    active_session = AuthSessionFactory()

    delete_expired_sessions.delay()

    assert db.session.scalars(select(AuthSession.id)).all() == [active_session.id]
