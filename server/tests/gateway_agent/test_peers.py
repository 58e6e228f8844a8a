"""The peer list follows the API, survives outages, and forgets idle clients."""

import time
from ipaddress import IPv4Address

import pytest

from gateway_agent.errors import AgentError
from gateway_agent.peers import PeerSynchronizer
from tests.gateway_agent.fakes import FakeApi, FakeInterface, create_public_key

KEY = create_public_key(1)
OTHER_KEY = create_public_key(2)
ADDRESS = IPv4Address("10.64.1.0")
ENDPOINT = "198.51.100.7"


@pytest.fixture
def api():
    api = FakeApi()
    api.peers = {KEY: ADDRESS}
    return api


@pytest.fixture
def interface():
    return FakeInterface()


@pytest.fixture
def synchronizer(api, interface, tmp_path):
    synchronizer = PeerSynchronizer(api, interface, tmp_path)
    synchronizer.reconcile_peers()
    return synchronizer


def test_reconcile_peers_allows_both_addresses_of_a_device(synchronizer, interface):
    assert interface.peers[KEY].allowed_ips == {"10.64.1.0/32", "fd53:7473:6964::a40:100/128"}


def test_reconcile_peers_removes_a_peer_that_the_api_does_not_list(synchronizer, interface):
    interface.add_peers({OTHER_KEY: ADDRESS + 1})

    synchronizer.reconcile_peers()

    assert list(interface.peers) == [KEY]


def test_reconcile_peers_corrects_a_changed_address(synchronizer, api, interface):
    api.peers[KEY] = ADDRESS + 1

    synchronizer.reconcile_peers()

    assert "10.64.1.1/32" in interface.peers[KEY].allowed_ips


def test_reconcile_peers_keeps_a_running_session(synchronizer, interface):
    interface.receive_handshake(KEY, ENDPOINT, time.time())

    synchronizer.reconcile_peers()

    assert interface.peers[KEY].endpoint_address == ENDPOINT


def test_reconcile_peers_keeps_every_peer_while_the_api_fails(synchronizer, api, interface):
    api.is_available = False

    with pytest.raises(AgentError):
        synchronizer.reconcile_peers()

    assert list(interface.peers) == [KEY]


def test_apply_changes_moves_an_address_to_its_new_device(synchronizer, api, interface):
    api.peers = {OTHER_KEY: ADDRESS}
    synchronizer.mark_changed([KEY, OTHER_KEY])

    synchronizer.apply_changes()

    assert list(interface.peers) == [OTHER_KEY]


def test_apply_changes_retries_the_keys_of_a_failed_attempt(synchronizer, api, interface):
    api.peers, api.is_available = {}, False
    synchronizer.mark_changed([KEY])
    with pytest.raises(AgentError):
        synchronizer.apply_changes()
    api.is_available = True

    synchronizer.apply_changes()

    assert interface.peers == {}


def test_apply_changes_handles_more_keys_than_one_request_takes(synchronizer, api, interface):
    api.peers = {create_public_key(number): ADDRESS + number for number in range(51)}
    synchronizer.mark_changed(api.peers)

    synchronizer.apply_changes()

    assert interface.peers.keys() == api.peers.keys()


def test_restore_peers_recreates_the_latest_list_without_the_api(synchronizer, api, tmp_path):
    api.peers = {OTHER_KEY: ADDRESS + 1}
    synchronizer.mark_changed([KEY, OTHER_KEY])
    synchronizer.apply_changes()
    api.is_available = False
    rebooted_interface = FakeInterface()

    PeerSynchronizer(api, rebooted_interface, tmp_path).restore_peers()

    assert list(rebooted_interface.peers) == [OTHER_KEY]


def test_restore_peers_keeps_running_peers_if_the_file_is_corrupt(api, interface, tmp_path):
    interface.add_peers({KEY: ADDRESS})
    (tmp_path / "peers.json").write_bytes(b"\x00{")

    PeerSynchronizer(api, interface, tmp_path).restore_peers()

    assert list(interface.peers) == [KEY]


@pytest.mark.parametrize(("handshake_age_s", "expected_endpoint"), [(150, ENDPOINT), (181, None)])
def test_reset_idle_peers_erases_an_endpoint_once_its_session_expired(
    synchronizer, interface, handshake_age_s, expected_endpoint
):
    interface.receive_handshake(KEY, ENDPOINT, time.time() - handshake_age_s)

    synchronizer.reset_idle_peers()

    assert interface.peers[KEY].endpoint_address == expected_endpoint


@pytest.mark.parametrize(("call_count", "expected_endpoint"), [(1, ENDPOINT), (2, None)])
def test_reset_idle_peers_erases_an_incomplete_handshake_on_the_second_call(
    synchronizer, interface, call_count, expected_endpoint
):
    interface.receive_handshake(KEY, ENDPOINT, completed_at=None)

    for _ in range(call_count):
        synchronizer.reset_idle_peers()

    assert interface.peers[KEY].endpoint_address == expected_endpoint
