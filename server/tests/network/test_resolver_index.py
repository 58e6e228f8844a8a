"""How the resolver reads the domain index, on a gateway whose index the test writes."""

import re

import dns.rcode
import pytest

from gateway_agent.addresses import RESOLVERS, STANDARD_RESOLVER
from gateway_agent.errors import AgentError
from gateway_agent.heartbeat import LoadMeter, send_heartbeat
from gateway_agent.peers import PeerSynchronizer
from gateway_agent.wireguard import WireGuardInterface
from tests.gateway_agent.fakes import FakeApi
from tests.network.support.internet import ORIGIN_IPV4, ORIGIN_NAME


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        pytest.param("a.cdn.example.com", "ads.blocked.invalid.", id="no exception"),
        pytest.param("a.shop.cdn.example.com", ORIGIN_IPV4, id="exception"),
        pytest.param("ad.shop.cdn.example.com", "ads.blocked.invalid.", id="more specific entry"),
        pytest.param("a.fraud.example.com", "phishing.blocked.invalid.", id="other category"),
        pytest.param("a.forced.example.com", "ads.blocked.invalid.", id="operator override"),
    ],
)
def test_exception_cancels_only_less_specific_entries_of_its_list(
    agentless_gateway, peer, name, expected
):
    agentless_gateway.install_records(
        "cdn.example.com list:ads",
        "shop.cdn.example.com exception:ads",
        "ad.shop.cdn.example.com list:ads",
        "fraud.example.com list:phishing",
        "a.fraud.example.com exception:ads",
        "forced.example.com override:ads",
        "a.forced.example.com exception:ads",
    )

    assert peer.resolve_name(STANDARD_RESOLVER, name) == [expected]


def test_standard_blocks_an_adult_domain_that_is_also_on_another_list(agentless_gateway, peer):
    agentless_gateway.install_records("both.example.com list:adult", "both.example.com list:ads")

    assert peer.resolve_name(STANDARD_RESOLVER, "both.example.com") == ["ads.blocked.invalid."]


def test_shield_modes_fail_closed_without_an_index(peer):
    response_codes = [peer.query_dns(resolver, ORIGIN_NAME).rcode().name for resolver in RESOLVERS]

    assert response_codes == ["NOERROR", "SERVFAIL", "SERVFAIL"]


def test_script_error_fails_closed_and_logs_neither_name_nor_client(agentless_gateway, peer):
    agentless_gateway.install_records("secret.example.com malformed-rule")

    response = peer.query_dns(STANDARD_RESOLVER, "secret.example.com")

    log = agentless_gateway.resolver.log_path.read_text()
    assert response.rcode() == dns.rcode.SERVFAIL
    assert "shield script failed at" in log
    assert not re.search(r"secret|10\.64\.", log)


def test_resolver_does_not_start_without_its_script(agentless_gateway):
    agentless_gateway.resolver.stop()
    agentless_gateway.namespace.write_file("/etc/powerdns/family.lua", "syntax error")

    with pytest.raises(RuntimeError, match=r"status 99:\n.*Failed to load Lua script"):
        agentless_gateway.namespace.run("pdns_recursor")


@pytest.fixture
def api():
    return FakeApi()


@pytest.fixture
def report_load(agentless_gateway, api, tmp_path):
    """Runs the agent's heartbeat once, against the gateway's resolver and interface."""
    namespace = agentless_gateway.namespace
    peers = PeerSynchronizer(api, WireGuardInterface(namespace.run), tmp_path)
    peers.reconcile_peers()

    def report_load():
        with namespace.enter():
            send_heartbeat(api, peers, LoadMeter(1000, namespace.run))

    return report_load


def test_gateway_without_lists_sends_no_heartbeat(report_load, api):
    with pytest.raises(AgentError, match="it has no lists"):
        report_load()

    assert api.heartbeats == []


def test_gateway_with_a_stopped_resolver_sends_no_heartbeat(agentless_gateway, report_load, api):
    agentless_gateway.install_records()
    agentless_gateway.resolver.stop()

    with pytest.raises(AgentError, match="did not answer"):
        report_load()

    assert api.heartbeats == []
