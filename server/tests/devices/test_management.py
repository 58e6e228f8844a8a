"""Listing, renaming and removing devices, and their push tokens."""

import pytest
from sqlalchemy import select

from stateside.devices.models import PushToken
from stateside.extensions import db
from tests.authorization import create_user_headers
from tests.factories import DeviceFactory
from tests.responses import get_error, get_field_errors


@pytest.fixture
def device(app):
    return DeviceFactory(name="Pixel")


@pytest.fixture
def headers(device):
    return create_user_headers(device.user, device)


def test_list_has_own_devices_and_marks_current_one(client, device, headers):
    DeviceFactory(user=device.user, name="Tablet")
    DeviceFactory(name="Device of another account")

    devices = client.get("/devices", headers=headers).json["devices"]

    expected = [("Pixel", True), ("Tablet", False)]
    assert [(item["name"], item["is_current"]) for item in devices] == expected


def test_rename_stores_trimmed_name(client, device, headers):
    client.patch(f"/devices/{device.id}", json={"name": " Work 📱 "}, headers=headers)

    assert device.name == "Work 📱"


def test_rename_rejects_blank_name(client, device, headers):
    response = client.patch(f"/devices/{device.id}", json={"name": " "}, headers=headers)

    assert get_field_errors(response) == {"name": "too_short"}


def test_removed_device_is_signed_out_with_reason(client, device, headers):
    client.delete(f"/devices/{device.id}", headers=create_user_headers(device.user))

    assert get_error(client.get("/account", headers=headers)) == (401, "device_removed")


def test_session_that_removes_own_device_stays_signed_in(client, device, headers):
    client.delete(f"/devices/{device.id}", headers=headers)

    assert client.get("/devices", headers=headers).json["devices"] == []


def test_removal_notifies_gateways_and_account(client, device, headers, emitted_events):
    expected = [
        ("peers_changed", {"public_keys": [device.wg_public_key]}, None),
        ("devices_changed", None, f"user:{device.user_id}"),
    ]

    client.delete(f"/devices/{device.id}", headers=headers)

    assert [(event.name, event.payload, event.room) for event in emitted_events] == expected


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [("PATCH", "", {"name": "Mine"}), ("DELETE", "", None), ("POST", "/push", {"token": "mine"})],
)
def test_device_of_other_account_is_not_found(client, headers, method, suffix, body):
    other_device = DeviceFactory(name="Theirs")

    response = client.open(
        f"/devices/{other_device.id}{suffix}", method=method, json=body, headers=headers
    )

    assert get_error(response) == (404, "not_found")
    assert other_device.name == "Theirs"


def test_push_token_replaces_previous_one(client, device, headers):
    client.post(f"/devices/{device.id}/push", json={"token": "first"}, headers=headers)

    client.post(f"/devices/{device.id}/push", json={"token": "second"}, headers=headers)

    assert db.session.scalars(select(PushToken.token)).all() == ["second"]
