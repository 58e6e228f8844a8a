"""Which connection table entries the agent deletes."""

from ipaddress import IPv4Address

import pytest

from gateway_agent.conntrack import delete_orphaned_connections
from tests.gateway_agent.fakes import FakeCommandRunner, FakeInterface, create_public_key

KEY = create_public_key(1)

DELETIONS_BY_CLIENT_ENTRY = {
    "udp 17 29 src=198.51.100.7 dst=203.0.113.1 sport=5000 dport=443 "
    "src=203.0.113.1 dst=198.51.100.7 sport=51820 dport=5000 mark=0 use=1": (
        "--delete --orig-src 198.51.100.7 -p udp --reply-port-src 51820"
    ),
    "udp 17 29 src=203.0.113.1 dst=198.51.100.7 sport=51820 dport=5000 [UNREPLIED] "
    "src=198.51.100.7 dst=203.0.113.1 sport=5000 dport=51820 mark=0 use=1": (
        "--delete --orig-dst 198.51.100.7 -p udp --orig-port-src 51820"
    ),
    "tcp 6 431999 ESTABLISHED src=10.64.1.0 dst=192.0.2.80 sport=5000 dport=80 "
    "src=192.0.2.80 dst=203.0.113.1 sport=80 dport=5000 [ASSURED] mark=0 use=1": (
        "--delete --orig-src 10.64.1.0"
    ),
    "icmpv6 58 29 src=fd53:7473:6964::a40:100 dst=2001:db8::80 type=128 code=0 id=1 "
    "src=2001:db8::80 dst=2001:db8:3::1 type=129 code=0 id=1 mark=0 use=1": (
        "--delete --orig-src fd53:7473:6964::a40:100"
    ),
}


@pytest.fixture
def interface():
    interface = FakeInterface()
    interface.add_peers({KEY: IPv4Address("10.64.1.0")})
    return interface


def collect_deletions(interface, entry):
    runner = FakeCommandRunner(entry)
    delete_orphaned_connections(interface, runner)
    return "".join(runner.inputs).splitlines()


@pytest.mark.parametrize(("entry", "expected"), DELETIONS_BY_CLIENT_ENTRY.items())
def test_deletes_the_entries_of_an_idle_peer(interface, entry, expected):
    assert collect_deletions(interface, entry) == [expected]


@pytest.mark.parametrize("entry", DELETIONS_BY_CLIENT_ENTRY)
def test_keeps_the_entries_of_a_connected_peer(interface, entry):
    interface.receive_handshake(KEY, "198.51.100.7", completed_at=1)

    assert collect_deletions(interface, entry) == []


def test_keeps_an_entry_that_belongs_to_no_client(interface):
    ssh_entry = (
        "tcp 6 431999 ESTABLISHED src=192.0.2.9 dst=203.0.113.1 sport=51820 dport=22 "
        "src=203.0.113.1 dst=192.0.2.9 sport=22 dport=51820 [ASSURED] mark=0 use=1"
    )

    assert collect_deletions(interface, ssh_entry) == []
