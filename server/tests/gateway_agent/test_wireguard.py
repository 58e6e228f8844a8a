"""The agent's use of the `wg` tool."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gateway_agent.wireguard import PeerStatus, WireGuardInterface
from tests.gateway_agent.fakes import FakeCommandRunner, create_public_key

KEY = create_public_key(1)


def read_peer(endpoint, allowed_ips, latest_handshake):
    peer_line = f"{KEY}\t(none)\t{endpoint}\t{allowed_ips}\t{latest_handshake}\t0\t0\toff"
    runner = FakeCommandRunner(f"private\tpublic\t51820\toff\n{peer_line}\n")
    return WireGuardInterface(runner).read_status().peers[KEY]


def test_read_status_parses_a_peer_that_never_connected():
    assert read_peer("(none)", "10.64.1.0/32", 0) == PeerStatus(None, {"10.64.1.0/32"}, None)


@settings(derandomize=True, deadline=None)
@given(address=st.ip_addresses(), port=st.integers(1, 65535))
def test_read_status_extracts_the_address_of_any_endpoint(address, port):
    endpoint = f"{address}:{port}" if address.version == 4 else f"[{address}]:{port}"

    assert read_peer(endpoint, "10.64.1.0/32", 1).endpoint_address == str(address)


@pytest.mark.parametrize(("key_count", "expected_batch_sizes"), [(0, []), (1001, [1000, 1])])
def test_remove_peers_splits_the_keys_into_bounded_commands(key_count, expected_batch_sizes):
    runner = FakeCommandRunner()

    WireGuardInterface(runner).remove_peers([create_public_key(n) for n in range(key_count)])

    assert [command.count("remove") for command in runner.commands] == expected_batch_sizes
