"""Requests whose session ends after they were authenticated, and before they commit."""

import pytest

from stateside.accounts.queries import lock_account
from stateside.auth import sessions
from stateside.auth.passwords import verify_password
from stateside.devices.service import list_devices
from tests.authorization import create_user_headers
from tests.factories import PASSWORD, DeviceFactory
from tests.responses import get_error


@pytest.fixture
def interleave_request(app, user, monkeypatch):
    """Schedule another session's request for the moment before the next one locks the account."""
    headers = create_user_headers(user)

    def schedule_request(method, path, body=None):
        def send_request_then_lock(user_id):
            monkeypatch.setattr(sessions, "lock_account", lock_account)
            with app.app_context():
                app.test_client().open(path, method=method, json=body, headers=headers)
            lock_account(user_id)

        monkeypatch.setattr(sessions, "lock_account", send_request_then_lock)

    return schedule_request


def create_password_change(new_password):
    return {"current_password": PASSWORD, "new_password": new_password}


def test_registration_does_not_undo_removal_of_device(client, user, interleave_request):
    device = DeviceFactory(user=user)
    body = {"name": "Phone", "platform": "ios", "wg_public_key": device.wg_public_key}
    interleave_request("DELETE", f"/devices/{device.id}")

    response = client.post("/devices", json=body, headers=create_user_headers(user, device))

    assert get_error(response) == (401, "device_removed")
    assert list_devices(user.id) == []


def test_removed_device_does_not_remove_another(client, user, interleave_request):
    device, other_device = DeviceFactory.create_batch(2, user=user)
    interleave_request("DELETE", f"/devices/{device.id}")

    client.delete(f"/devices/{other_device.id}", headers=create_user_headers(user, device))

    assert list_devices(user.id) == [other_device]


def test_old_password_does_not_overwrite_new_one(client, user, interleave_request):
    body = create_password_change("second-password")
    interleave_request("POST", "/account/password", create_password_change("first-password"))

    response = client.post("/account/password", json=body, headers=create_user_headers(user))

    assert get_error(response) == (401, "password_changed")
    assert verify_password(user, "first-password")


def test_email_change_reports_deleted_account(client, user, interleave_request):
    body = {"email": "new@example.com", "password": PASSWORD}
    interleave_request("DELETE", "/account", {"password": PASSWORD})

    response = client.post("/account/email", json=body, headers=create_user_headers(user))

    assert get_error(response) == (401, "account_deleted")
