"""What a peer can and cannot reach through the shipped nftables rules.

Each refused destination is a test host that listens, so only the firewall can refuse it.
"""

import socket

import dns.message
import pytest
from pydantic import HttpUrl

from gateway_agent.addresses import UNFILTERED_RESOLVER
from gateway_agent.firewall import allow_api_addresses
from tests.network.support.backend import BACKEND_IPV4
from tests.network.support.client import REACHABILITY_TIMEOUT_S, REQUEST_TIMEOUT_S
from tests.network.support.internet import (
    ORIGIN_IPV4,
    ORIGIN_IPV6,
    ORIGIN_NAME,
    ORIGIN_PORT,
    start_origin_server,
)
from tests.network.support.nameserver import NAMESERVER_IPV4, NAMESERVER_IPV6
from tests.network.support.wireguard import FALLBACK_PORT, WIREGUARD_PORT

# More than the burst that the kernel's default ICMP rate limit answers.
QUERY_COUNT = 20
TUNNEL_MTU = 1280
TCP_IPV4_HEADER_SIZE = 40


def test_one_peer_cannot_reach_another(shared_device, device):
    start_origin_server(device.namespace, ORIGIN_PORT)

    for address in (device.assigned_ip, device.assigned_ipv6):
        with pytest.raises(ConnectionRefusedError):
            shared_device.fetch_observed_address(address)


@pytest.mark.parametrize(
    ("ipv4", "ipv6"),
    [
        ("10.1.2.3", "fd00:1::3"),
        ("100.64.2.3", "fd00:2::3"),
        ("169.254.2.3", "fd00:3::3"),
        ("172.16.2.3", "fc00:4::3"),
        ("192.168.2.3", "fc00:5::3"),
    ],
)
def test_peer_cannot_reach_a_private_or_link_local_host(internet, shared_device, ipv4, ipv6):
    start_origin_server(internet.create_server("private", ipv4, ipv6), ORIGIN_PORT)

    for address in (ipv4, ipv6):
        with pytest.raises(ConnectionRefusedError):
            shared_device.fetch_observed_address(address)


def test_peer_cannot_connect_to_port_25(internet, shared_device):
    start_origin_server(internet.origin, 25)

    with pytest.raises(ConnectionRefusedError):
        shared_device.fetch_observed_address(ORIGIN_IPV4, 25)


def test_peer_cannot_reach_another_service_of_the_gateway(agentless_gateway, peer):
    start_origin_server(agentless_gateway.namespace, ORIGIN_PORT)

    for address in (UNFILTERED_RESOLVER, agentless_gateway.ipv4, agentless_gateway.ipv6):
        with pytest.raises(ConnectionRefusedError):
            peer.fetch_observed_address(address)


def test_api_on_the_gateway_itself_sees_the_gateway_address(agentless_gateway, peer):
    address = agentless_gateway.ipv4
    start_origin_server(agentless_gateway.namespace, ORIGIN_PORT)

    allow_api_addresses(HttpUrl(f"http://{address}"), agentless_gateway.namespace.run)

    assert peer.fetch_observed_address(address) == address


def test_agent_allows_the_address_of_its_api(gateway):
    api_set = gateway.namespace.run("nft", "list", "set", "inet", "stateside", "api_ipv4")

    assert f"{BACKEND_IPV4} . 443" in api_set


@pytest.mark.parametrize("address", [NAMESERVER_IPV4, NAMESERVER_IPV6])
def test_tcp_query_to_an_outside_dns_server_is_refused(shared_device, address):
    with pytest.raises(ConnectionRefusedError):
        shared_device.query_dns(address, ORIGIN_NAME, use_tcp=True)


@pytest.mark.parametrize(
    ("family", "address"), [(socket.AF_INET, NAMESERVER_IPV4), (socket.AF_INET6, NAMESERVER_IPV6)]
)
def test_every_udp_query_to_an_outside_dns_server_is_refused(shared_device, family, address):
    query = dns.message.make_query(ORIGIN_NAME, "A").to_wire()
    with shared_device.namespace.enter(), socket.socket(family, socket.SOCK_DGRAM) as udp_socket:
        udp_socket.settimeout(REQUEST_TIMEOUT_S)
        udp_socket.connect((address, 53))

        for _ in range(QUERY_COUNT):
            udp_socket.send(query)
            with pytest.raises(ConnectionRefusedError):
                udp_socket.recv(512)


def test_resolver_is_unreachable_from_the_uplink(internet, agentless_gateway, client):
    internet.router.run("ip", "route", "add", UNFILTERED_RESOLVER, "via", agentless_gateway.ipv4)

    with client.namespace.enter(), pytest.raises(TimeoutError):
        socket.create_connection((UNFILTERED_RESOLVER, 53), timeout=REACHABILITY_TIMEOUT_S)


@pytest.mark.parametrize("port", [WIREGUARD_PORT, FALLBACK_PORT])
def test_nat_gives_no_peer_a_wireguard_port(internet, shared_device, port):
    with internet.origin.enter(), socket.socket(type=socket.SOCK_DGRAM) as receiver:
        receiver.settimeout(REQUEST_TIMEOUT_S)
        receiver.bind((ORIGIN_IPV4, 0))
        with shared_device.namespace.enter(), socket.socket(type=socket.SOCK_DGRAM) as sender:
            sender.bind((shared_device.assigned_ip, port))

            sender.sendto(b"datagram", receiver.getsockname())
            _, (_, observed_port) = receiver.recvfrom(512)

    assert observed_port not in (WIREGUARD_PORT, FALLBACK_PORT)


def test_gateway_without_ipv6_rejects_ipv6_at_once(create_device, gateways):
    device = create_device()
    device.connect(gateways[1])

    with pytest.raises(OSError, match="Network is unreachable"):
        device.fetch_observed_address(ORIGIN_IPV6)


def test_gateway_clamps_the_segment_size_of_a_client_with_a_larger_mtu(device):
    device.namespace.run("ip", "link", "set", "wg0", "mtu", "1420")

    with device.namespace.enter(), socket.create_connection((ORIGIN_IPV4, ORIGIN_PORT)) as stream:
        segment_size = stream.getsockopt(socket.IPPROTO_TCP, socket.TCP_MAXSEG)

    assert segment_size <= TUNNEL_MTU - TCP_IPV4_HEADER_SIZE
