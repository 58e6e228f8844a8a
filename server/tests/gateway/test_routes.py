"""The peer list and the heartbeat."""

import pytest

from dev.seed import generate_public_key
from tests.authorization import create_gateway_headers, create_user_headers
from tests.factories import DeviceFactory, SubscriptionFactory, UserFactory
from tests.responses import get_field_errors


@pytest.fixture
def headers(app):
    return create_gateway_headers()


def get_peers(client, headers, public_keys=()):
    return client.get("/gateway/peers", query_string={"public_key": public_keys}, headers=headers)


def send_heartbeat(client, headers, load_pct):
    return client.post("/gateway/heartbeat", json={"load_pct": load_pct}, headers=headers)


def test_peers_are_devices_with_access(client, headers):
    device = DeviceFactory()
    SubscriptionFactory.create_batch(2, user=device.user)
    DeviceFactory()

    response = get_peers(client, headers)

    assert response.json == {
        "peers": [{"public_key": device.wg_public_key, "assigned_ip": str(device.assigned_ip)}]
    }


def test_filter_returns_only_requested_keys_that_have_access(client, headers):
    devices = DeviceFactory.create_batch(3, user=SubscriptionFactory().user)
    expected = {device.wg_public_key for device in devices[:2]}

    response = get_peers(client, headers, [*expected, DeviceFactory().wg_public_key])

    assert {peer["public_key"] for peer in response.json["peers"]} == expected


def test_filter_rejects_more_than_fifty_keys(client, headers):
    response = get_peers(client, headers, [generate_public_key() for _ in range(51)])

    assert get_field_errors(response) == {"public_key": "too_long"}


def test_heartbeat_lists_server_as_online_with_its_load(client, headers):
    send_heartbeat(client, headers, 42)

    [server] = client.get("/servers", headers=create_user_headers(UserFactory())).json["servers"]
    assert (server["online"], server["load_pct"]) == (True, 42)


def test_only_first_heartbeat_notifies_apps(client, headers, emitted_events):
    send_heartbeat(client, headers, 1)
    send_heartbeat(client, headers, 2)

    assert [event.name for event in emitted_events] == ["servers_changed"]


@pytest.mark.parametrize("load_pct", [-1, 101, "5", True])
def test_heartbeat_rejects_invalid_load(client, headers, load_pct):
    assert get_field_errors(send_heartbeat(client, headers, load_pct)) == {"load_pct": "invalid"}
