"""POST /auth/sign-in and /auth/sign-out."""

import unicodedata

from stateside.accounts.queries import find_user_by_email
from stateside.accounts.service import replace_password
from stateside.auth.passwords import hash_password, verify_password
from stateside.devices.service import list_devices
from tests.authorization import create_bearer_headers, create_user_headers
from tests.factories import PASSWORD, DeviceFactory, UserFactory
from tests.responses import get_error


def sign_in(client, email, password=PASSWORD, address="198.51.100.1"):
    body = {"email": email, "password": password}
    return client.post("/auth/sign-in", json=body, environ_base={"REMOTE_ADDR": address})


def test_sign_in_ignores_case_and_spaces_of_email(client):
    UserFactory(email="ada@example.com")

    response = sign_in(client, " Ada@Example.com ")

    account = client.get("/account", headers=create_bearer_headers(response.json["access_token"]))
    assert account.json["email"] == "ada@example.com"


def test_sign_in_accepts_other_unicode_form_of_password(client):
    user = UserFactory(password_hash=hash_password("crème brûlée"))

    response = sign_in(client, user.email, unicodedata.normalize("NFD", "crème brûlée"))

    assert response.status_code == 200


def test_sign_in_rejects_wrong_password(client):
    response = sign_in(client, UserFactory().email, "wrong-password")

    assert get_error(response) == (401, "invalid_credentials")


def test_sign_in_answers_unknown_email_like_wrong_password(client):
    expected = sign_in(client, UserFactory().email, "wrong-password")

    response = sign_in(client, "unknown@example.com")

    assert (response.status_code, response.json) == (expected.status_code, expected.json)


def test_sign_in_fails_if_password_changes_during_check(app, client, monkeypatch):
    def verify_and_change_password(user, password):
        with app.app_context():
            replace_password(find_user_by_email(user.email), "new-password", kept_session=None)
        return verify_password(user, password)

    monkeypatch.setattr("stateside.auth.service.verify_password", verify_and_change_password)

    response = sign_in(client, UserFactory().email)

    assert get_error(response) == (401, "invalid_credentials")


def test_sign_in_is_rate_limited_after_twenty_attempts(client):
    email = UserFactory().email
    for _ in range(20):
        sign_in(client, email, "wrong-password")

    response = sign_in(client, email)

    assert get_error(response) == (429, "rate_limited")


def test_one_address_cannot_lock_owner_out(client):
    email = UserFactory().email
    for _ in range(125):
        sign_in(client, email, "wrong-password")

    response = sign_in(client, email, address="198.51.100.2")

    assert response.status_code == 200


def test_limit_of_one_account_spares_others_on_same_address(client):
    limited_email = UserFactory().email
    for _ in range(21):
        sign_in(client, limited_email, "wrong-password")

    response = sign_in(client, UserFactory().email)

    assert response.status_code == 200


def test_sign_out_ends_session(client):
    headers = create_user_headers(UserFactory())

    client.post("/auth/sign-out", headers=headers)

    assert get_error(client.get("/account", headers=headers)) == (401, "session_expired")


def test_sign_out_removes_only_own_device(client):
    user = UserFactory()
    own_device, other_device = DeviceFactory.create_batch(2, user=user)

    response = client.post("/auth/sign-out", headers=create_user_headers(user, own_device))

    assert response.status_code == 204
    assert list_devices(user.id) == [other_device]
