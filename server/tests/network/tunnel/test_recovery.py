"""The tunnel connects and recovers on changing, slow, lossy and filtered networks."""

import random
import socket
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest

from tests.network.phone import describe_gateway
from tests.network.support.internet import ORIGIN_IPV4, ORIGIN_IPV6
from tests.network.support.wireguard import WIREGUARD_PORT

RELAY_IPV4 = "203.0.113.50"
DISCARD_PORT = 9
ROUND_TRIP_TIME_S = 1.5
# Longer than the engine's 15 s handshake timeout, so that a false timeout would show.
OBSERVATION_S = 20
# At expiry the upload raises TimeoutError.
UPLOAD_TIMEOUT_S = 60


def test_acceptance_05_switch_to_cellular_continues_session(phone, first_gateway):
    session_id = phone.connect()["session"]["id"]
    phone.statuses.clear()

    phone.switch_network(phone.cellular)
    status = phone.wait_for_state("connected")

    # The attempts last 20 s in all, so a slower reconnect would have passed through Blocked.
    assert phone.list_states() == ["reconnecting", "connected"]
    assert status["session"]["id"] == session_id
    assert phone.call_engine("read_journal") is None
    assert phone.fetch_observed_address() == first_gateway.ipv4


def test_ipv6_traffic_exits_at_gateway(phone, first_gateway):
    phone.connect()

    assert phone.fetch_observed_address(ORIGIN_IPV6) == first_gateway.ipv6


def test_filtered_port_falls_back_to_443(internet, phone, first_gateway):
    internet.drop_packets(f"udp dport {WIREGUARD_PORT}")

    phone.connect()

    assert phone.fetch_observed_address() == first_gateway.ipv4


def test_automatic_fails_over_from_gateway_with_dead_resolver(
    phone, agentless_gateway, second_gateway
):
    agentless_gateway.resolver.stop()
    phone.join_gateways(agentless_gateway, second_gateway)

    phone.connect(shield_enabled=False)

    assert phone.fetch_observed_address() == second_gateway.ipv4


def test_gateway_restart_does_not_change_state(phone, first_gateway):
    phone.connect()
    phone.statuses.clear()

    first_gateway.wireguard.stop()
    first_gateway.start_wireguard()
    phone.join_gateways(first_gateway)

    assert phone.fetch_observed_address() == first_gateway.ipv4
    assert phone.statuses == []


def test_ipv6_only_network_connects_through_nat64_prefix(internet, phone, agentless_gateway):
    # The gateway takes the synthesized address itself, instead of a carrier's translator.
    address = f"64:ff9b::{agentless_gateway.ipv4}"
    agentless_gateway.namespace.run("ip", "address", "add", address, "dev", "eth0")
    internet.router.run("ip", "route", "replace", address, "via", agentless_gateway.ipv6)
    phone.join_gateways(agentless_gateway)
    phone.switch_network(phone.cellular)
    phone.namespace.run("ip", "-4", "address", "flush", "dev", phone.cellular.interface)
    phone.report_network(phone.cellular, has_ipv4=False, nat64_prefix="64:ff9b::/96")

    phone.connect(shield_enabled=False)

    assert phone.fetch_observed_address() == agentless_gateway.ipv4


@pytest.mark.parametrize("uplink_mtu", [1500, 1280], ids=["segmented", "fragmented"])
def test_upload_arrives_intact(internet, phone, uplink_mtu):
    payload = random.Random(0).randbytes(5_000_000)
    phone.namespace.run("ip", "link", "set", phone.wifi.interface, "mtu", str(uplink_mtu))
    phone.connect()
    with internet.origin.enter(), socket.create_server((ORIGIN_IPV4, 0)) as listener:
        with phone.namespace.enter():
            sender = socket.create_connection(listener.getsockname(), UPLOAD_TIMEOUT_S)
        receiver, _ = listener.accept()
    receiver.settimeout(UPLOAD_TIMEOUT_S)

    with sender, receiver, receiver.makefile("rb") as stream, ThreadPoolExecutor() as executor:
        received = executor.submit(stream.read, len(payload))
        sender.sendall(payload)

    assert received.result() == payload


def saturate_wifi(phone, rate, packet_count):
    """Limit Wi-Fi to `rate`, and send more than the queues between the apps and Wi-Fi hold."""
    shaper = f"qdisc add dev {phone.wifi.interface} root tbf rate {rate} burst 64k limit 10m"
    phone.namespace.run("tc", *shaper.split())
    with phone.namespace.enter(), socket.socket(type=socket.SOCK_DGRAM) as connection:
        for _ in range(packet_count):
            connection.sendto(bytes(1200), (ORIGIN_IPV4, DISCARD_PORT))


def test_backlog_on_slow_uplink_does_not_fail_reconnect(phone, first_gateway):
    phone.connect(selected_server_id=first_gateway.ipv4)
    saturate_wifi(phone, "2mbit", packet_count=50_000)
    phone.statuses.clear()

    phone.call_engine("reconnect")
    phone.wait_for_state("connected")

    assert phone.list_states() == ["reconnecting", "connected"]


def test_backlog_on_stalled_uplink_does_not_prevent_roaming(phone, first_gateway):
    phone.connect(selected_server_id=first_gateway.ipv4)
    saturate_wifi(phone, "1kbit", packet_count=2000)
    phone.statuses.clear()

    # Wi-Fi stays up, because taking it down would empty its queue.
    phone.namespace.run("ip", "route", "delete", "default", "dev", phone.wifi.interface)
    phone.report_network(phone.cellular)
    phone.wait_for_state("connected")

    assert phone.list_states() == ["reconnecting", "connected"]
    assert phone.fetch_observed_address() == first_gateway.ipv4


def test_backlog_on_stalled_uplink_does_not_prevent_disconnect(phone):
    phone.connect()
    saturate_wifi(phone, "1kbit", packet_count=2000)

    assert phone.call_engine("disconnect")["state"] == "disconnected"


@pytest.fixture
def distant_server(internet, first_gateway):
    with closing(internet.create_server("relay", RELAY_IPV4, None)) as host:
        arguments = map(str, (first_gateway.ipv4, WIREGUARD_PORT, ROUND_TRIP_TIME_S / 2))
        module = "tests.network.tunnel.delay_relay"
        relay = host.start("relay", sys.executable, "-m", module, *arguments)
        host.wait_for_port(relay, WIREGUARD_PORT)
        yield {**describe_gateway(first_gateway), "host": RELAY_IPV4}


def test_tunnel_connects_at_1500_ms_round_trip_time(phone, distant_server, first_gateway):
    phone.statuses.clear()

    phone.connect(servers=[distant_server])

    assert phone.fetch_observed_address() == first_gateway.ipv4
    assert phone.list_states() == ["connecting", "connected"]


def test_tunnel_stays_connected_at_10_percent_loss(internet, phone):
    phone.connect()
    phone.statuses.clear()
    internet.drop_packets(
        *(f"udp {port} {WIREGUARD_PORT} numgen random mod 10 == 0" for port in ("sport", "dport"))
    )

    deadline = time.monotonic() + OBSERVATION_S
    results = []
    while time.monotonic() < deadline:
        results.append(phone.can_reach())

    assert any(results)
    assert phone.statuses == []


def test_sticky_restart_reconnects_without_app(phone, first_gateway):
    phone.connect()
    phone.kill_process()
    phone.start_process()

    phone.call_engine("handle_event", event="sticky_restart")

    assert phone.fetch_observed_address() == first_gateway.ipv4
