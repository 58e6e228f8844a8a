"""Who can use a gateway, and how their traffic appears to the internet."""

import pytest

from gateway_agent.addresses import UNFILTERED_RESOLVER
from tests.network.support.account import Account
from tests.network.support.internet import ORIGIN_IPV4, ORIGIN_IPV6, ORIGIN_NAME
from tests.network.support.polling import wait_until
from tests.network.support.wireguard import FALLBACK_PORT, WIREGUARD_PORT, generate_key_pair


def test_origin_sees_the_home_address_without_a_tunnel(client):
    assert client.fetch_observed_address() == client.wifi.ipv4


def test_stock_wireguard_client_with_a_registered_key_connects(shared_device, gateway):
    assert shared_device.fetch_observed_address() == gateway.ipv4


def test_origin_sees_the_gateway_ipv6_address(shared_device, gateway):
    assert shared_device.fetch_observed_address(ORIGIN_IPV6) == gateway.ipv6


def test_name_resolves_through_the_tunnel(shared_device):
    assert shared_device.resolve_name(UNFILTERED_RESOLVER, ORIGIN_NAME) == [ORIGIN_IPV4]


def test_api_reports_the_exit_city_through_the_tunnel(shared_device, gateway, exit_city):
    info = shared_device.account.call("GET", "/network/info")

    assert (info["ip_address"], info["city"], info["country"]) == (gateway.ipv4, exit_city, "US")


@pytest.mark.parametrize(
    "endpoint_format",
    [f"{{ipv4}}:{FALLBACK_PORT}", f"[{{ipv6}}]:{WIREGUARD_PORT}", f"[{{ipv6}}]:{FALLBACK_PORT}"],
)
def test_gateway_accepts_each_port_and_address_family(client, agentless_gateway, endpoint_format):
    # Each case has a new gateway: wireguard-go misaddresses IPv6 packets after sending over IPv4.
    gateway = agentless_gateway

    gateway.connect_client(client, endpoint_format.format(ipv4=gateway.ipv4, ipv6=gateway.ipv6))

    assert client.fetch_observed_address() == gateway.ipv4


def test_device_without_a_subscription_is_no_peer(backend, gateway, client, create_device):
    public_key = generate_key_pair().public_key

    Account(backend, client.namespace).register_device(public_key)
    # Once a later registration has arrived, the agent has also handled this one.
    gateway.wait_for_peer(create_device().public_key)

    assert not gateway.has_peer(public_key)


def test_removed_device_stops_carrying_traffic(device, gateway, client):
    device.account.namespace = client.namespace

    device.account.call("DELETE", f"/devices/{device.id}")

    wait_until(lambda: not gateway.has_peer(device.public_key), "the peer is removed")
    assert not device.can_reach()


def test_expired_subscription_stops_carrying_traffic(device, gateway, client):
    device.account.namespace = client.namespace

    device.account.set_store_status("expired")

    wait_until(lambda: not gateway.has_peer(device.public_key), "the peer is removed")
    assert not device.can_reach()
