"""POST /devices."""

from collections import Counter
from ipaddress import ip_address

import pytest
from sqlalchemy import func, select

from dev.seed import generate_public_key
from stateside.alerts.service import list_account_alerts
from stateside.devices.models import device_address_sequence
from stateside.devices.service import list_devices
from stateside.extensions import db
from stateside.wireguard import FIRST_DEVICE_ADDRESS, LAST_DEVICE_ADDRESS
from tests.concurrency import send_concurrently
from tests.factories import DeviceFactory
from tests.responses import get_error, get_field_errors


def register_device(client, headers, **overrides):
    body = {"name": "Pixel", "platform": "android", "wg_public_key": generate_public_key()}
    return client.post("/devices", json=body | overrides, headers=headers)


def set_last_allocated_address(address):
    db.session.execute(select(func.setval(device_address_sequence.name, int(address))))


def test_register_device_assigns_ipv4_and_derived_ipv6_address(client, headers):
    set_last_allocated_address(ip_address("10.64.1.4"))

    response = register_device(client, headers)

    assert response.status_code == 201
    assert response.json["assigned_ip"] == "10.64.1.5"
    assert response.json["assigned_ipv6"] == "fd53:7473:6964::a40:105"


def test_allocation_wraps_around_and_skips_assigned_addresses(client, headers):
    DeviceFactory(assigned_ip=FIRST_DEVICE_ADDRESS)
    set_last_allocated_address(LAST_DEVICE_ADDRESS)

    response = register_device(client, headers)

    assert response.json["assigned_ip"] == "10.64.1.1"


def test_register_device_notifies_gateways(client, headers, emitted_events):
    public_key = register_device(client, headers).json["wg_public_key"]

    payloads = [event.payload for event in emitted_events if event.name == "peers_changed"]
    assert payloads == [{"public_keys": [public_key]}]


def test_register_device_alerts_only_other_devices(client, user, headers):
    other_device = DeviceFactory(user=user)

    register_device(client, headers)

    assert [(alert.device_id, alert.content) for alert in list_account_alerts(user.id)] == [
        (other_device.id, {"kind": "new_device", "device_name": "Pixel"})
    ]


def test_acceptance_08_register_device_rejects_sixth_device(client, user, headers):
    DeviceFactory.create_batch(5, user=user)

    response = register_device(client, headers)

    assert get_error(response) == (409, "device_limit_reached")


def test_removal_frees_a_slot(client, user, headers):
    devices = DeviceFactory.create_batch(5, user=user)
    client.delete(f"/devices/{devices[0].id}", headers=headers)

    response = register_device(client, headers)

    assert response.status_code == 201


def test_concurrent_registrations_leave_five_devices_with_distinct_addresses(app, user, headers):
    responses = send_concurrently(app, 20, lambda client: register_device(client, headers))

    assert Counter(response.status_code for response in responses) == {201: 5, 409: 15}
    assert len({device.assigned_ip for device in list_devices(user.id)}) == 5


def test_same_key_returns_same_device_even_at_limit(client, user, headers):
    device = DeviceFactory.create_batch(5, user=user, name="Renamed")[0]

    response = register_device(client, headers, wg_public_key=device.wg_public_key)

    assert (response.json["id"], response.json["name"]) == (str(device.id), "Renamed")


def test_same_key_emits_no_event(client, user, headers, emitted_events):
    device = DeviceFactory(user=user)

    register_device(client, headers, wg_public_key=device.wg_public_key)

    assert emitted_events == []


def test_concurrent_registrations_of_one_key_create_one_device(app, headers):
    public_key = generate_public_key()

    responses = send_concurrently(
        app, 5, lambda client: register_device(client, headers, wg_public_key=public_key)
    )

    assert len({response.json["id"] for response in responses}) == 1


def test_key_of_other_account_is_rejected(client, headers):
    response = register_device(client, headers, wg_public_key=DeviceFactory().wg_public_key)

    assert get_error(response) == (409, "public_key_in_use")


@pytest.mark.parametrize(
    "public_key",
    [
        pytest.param("", id="empty"),
        pytest.param("B" * 42 + "==", id="31 bytes"),
        pytest.param("B" * 43 + "=", id="non-canonical base64"),
        pytest.param("-" * 42 + "A=", id="URL-safe base64"),
        pytest.param("A" * 43 + "=", id="all zero"),
        pytest.param("B" * 42 + "A=\nsecond line", id="trailing text"),
        pytest.param(None, id="null"),
    ],
)
def test_invalid_key_is_rejected(client, headers, public_key):
    response = register_device(client, headers, wg_public_key=public_key)

    assert get_field_errors(response) == {"wg_public_key": "invalid"}
