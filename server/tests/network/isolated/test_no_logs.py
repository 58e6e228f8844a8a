"""The no-log audit: after a whole user journey, no server holds a trace of it."""

import secrets
import socket
import time
from contextlib import closing
from dataclasses import dataclass
from hashlib import sha256

import pytest

from tests.network.isolated.audit import Audit, format_times
from tests.network.isolated.journey import browse_domain, send_bad_requests, use_api
from tests.network.support.device import Device
from tests.network.support.internet import ORIGIN_IPV4, ORIGIN_IPV6, ORIGIN_PORT
from tests.network.support.polling import wait_until
from tests.network.support.wireguard import FALLBACK_PORT, WIREGUARD_PORT

DOMAIN_LABEL = f"audit{secrets.token_hex(8)}"
RFC_5382_IDLE_TIMEOUT_S = 124 * 60


@dataclass
class Journey:
    device: Device
    times: list[str]
    logs_before: dict[str, str]
    logs_after: dict[str, str]


@pytest.fixture(scope="module")
def audit(backend, gateway):
    return Audit(backend, gateway)


@pytest.fixture(scope="module")
def journey(internet, backend, gateway, audit):
    """Sign up, subscribe, use the API, connect, browse and roam, with errors along the way."""
    backend.wait_for_scheduler()
    # Start on a new second, so that no startup message has a time within the journey.
    time.sleep(1)
    logs_before = audit.read_logs()
    start_time = time.time()
    with closing(Device(internet, backend)) as device:
        use_api(backend, device)
        send_bad_requests(backend, device)
        device.connect(gateway)
        browse_domain(device, DOMAIN_LABEL)
        device.account.call("GET", "/network/info")
        device.switch_to_cellular()
    return Journey(device, format_times(start_time, time.time()), logs_before, audit.read_logs())


def get_public_addresses(device):
    return [device.wifi.ipv4, device.cellular.ipv4]


def test_no_store_holds_the_client_address(audit, journey):
    assert audit.find_values(*get_public_addresses(journey.device)) == {}


def test_no_store_holds_a_queried_domain(audit, journey):
    assert audit.find_values(DOMAIN_LABEL) == {}


def test_no_store_holds_a_connection_time(audit, journey, gateway):
    matches = audit.find_values(*journey.times)

    # The gateway's own row has the time of its latest heartbeat.
    lines = [line for lines in matches.values() for line in lines]
    assert [line for line in lines if gateway.public_key not in line] == []


def test_journey_writes_no_log_line_that_the_journal_would_timestamp(journey):
    assert journey.logs_after == journey.logs_before


@pytest.mark.parametrize("outcome", ["", "servfail-", "bogus-"])
@pytest.mark.parametrize("subject", ["queries", "remotes"])
def test_resolver_buffers_no_query_or_client(journey, gateway, outcome, subject):
    report = gateway.namespace.run("rec_control", f"top-{outcome}{subject}")

    assert report.startswith("Over last 0 entries")


@pytest.fixture
def expire_sessions(gateway):
    """Replaces the agent with one whose clock is past the end of every current session."""
    # Otherwise an entry could expire by itself while the test waits for the agent to delete it.
    gateway.namespace.run("sysctl", "net.netfilter.nf_conntrack_udp_timeout=600")
    yield lambda: gateway.restart_agent("tests.network.support.future_agent")
    gateway.restart_agent()


def test_idle_peer_leaves_no_address_in_the_kernel(audit, expire_sessions, device, gateway):
    device.fetch_observed_address(ORIGIN_IPV6)
    device.switch_to_cellular()
    device.close()
    tunnel_addresses = [f"src={device.assigned_ip} ", f"src={device.assigned_ipv6} "]
    addresses = [*get_public_addresses(device), *tunnel_addresses]
    assert all(audit.find_kernel_values(address) for address in addresses)
    assert audit.find_kernel_values(*addresses).keys() == {"wg show", "conntrack"}

    expire_sessions()

    wait_until(lambda: not audit.find_kernel_values(*addresses), "the addresses are erased")
    assert gateway.has_peer(device.public_key)


@pytest.mark.parametrize("port", [WIREGUARD_PORT, FALLBACK_PORT])
def test_ipv6_client_leaves_no_address_in_the_kernel(audit, expire_sessions, client, gateway, port):
    with client.namespace.enter(), socket.socket(socket.AF_INET6, socket.SOCK_DGRAM) as udp_socket:
        udp_socket.sendto(b"handshake", (gateway.ipv6, port))
    wait_until(lambda: audit.find_kernel_values(client.wifi.ipv6), "the datagram has arrived")

    expire_sessions()

    assert wait_until(lambda: not audit.find_kernel_values(client.wifi.ipv6), "it is erased")


def test_unclosed_connection_of_a_connected_peer_expires_within_hours(device, gateway):
    with device.namespace.enter(), socket.create_connection((ORIGIN_IPV4, ORIGIN_PORT)) as stream:
        selector = f"-p tcp --state ESTABLISHED --sport {stream.getsockname()[1]}".split()
        entry = wait_until(
            lambda: gateway.namespace.run("conntrack", "--dump", *selector),
            "the gateway has seen the whole handshake",
        )

    _, _, timeout_s, *_ = entry.split()
    assert int(timeout_s) <= RFC_5382_IDLE_TIMEOUT_S


def test_nothing_of_a_deleted_user_remains(audit, backend, device, client):
    use_api(backend, device)
    account = device.account
    email_hash = sha256(account.email.encode()).hexdigest()
    identifiers = [account.id, account.email, email_hash, device.id, device.public_key]
    assert audit.find_values(*identifiers).keys() >= {"database", "gateway files"}
    account.namespace = client.namespace

    account.call("DELETE", "/account", {"password": account.password})

    wait_until(lambda: "gateway files" not in audit.find_values(*identifiers), "the agent has run")
    assert audit.find_values(*identifiers) == {}


def test_server_error_logs_neither_address_nor_email(audit, backend, create_device):
    device = create_device()
    credentials = {"email": f"{DOMAIN_LABEL}@example.com", "password": device.account.password}
    backend.run_sql("ALTER TABLE users ADD CONSTRAINT failure CHECK (false) NOT VALID")

    response = device.account.send_request("POST", "/auth/sign-up", credentials)

    backend.run_sql("ALTER TABLE users DROP CONSTRAINT failure")
    assert response.status_code == 500
    assert audit.find_values(*credentials.values(), *get_public_addresses(device)) == {}


def test_control_finds_a_value_planted_in_each_store(audit, backend, gateway):
    value = secrets.token_hex(8)
    backend.run_sql(f"CREATE TABLE planted AS SELECT '{value}' AS value")
    backend.namespace.run("redis-cli", "HSET", "planted", "field", value)
    gateway.namespace.run("tee", "/var/log/planted", input_text=value)
    for path in audit.log_paths:
        with path.open("a") as log_file:
            print(value, file=log_file)

    stores = audit.find_values(value).keys()

    assert stores == {"database", "redis", "gateway files", *audit.read_logs()}


def test_control_finds_a_planted_time(audit, backend):
    start_time = time.time()
    backend.run_sql("CREATE TABLE planted_time AS SELECT 'connected_at' AS name, now()")

    matches = audit.find_values(*format_times(start_time, time.time()))

    assert any("connected_at" in line for line in matches["database"])
