"""The daily wipe of the resolver's caches."""

from gateway_agent.addresses import UNFILTERED_RESOLVER
from tests.network.support.internet import ORIGIN_IPV4, ORIGIN_NAME


def find_cached_names(gateway, names):
    dump = gateway.namespace.run("rec_control", "dump-cache", "-")
    return [name for name in names if name in dump]


def test_cache_wipe_erases_existing_and_nonexistent_names(agentless_gateway, peer):
    names = ["mail.google.com", "missing.example.net"]
    for name in names:
        peer.query_dns(UNFILTERED_RESOLVER, name)
    assert find_cached_names(agentless_gateway, names) == names

    agentless_gateway.wipe_resolver_caches()

    assert find_cached_names(agentless_gateway, names) == []


def test_resolver_answers_after_a_cache_wipe(agentless_gateway, peer):
    peer.query_dns(UNFILTERED_RESOLVER, ORIGIN_NAME)

    agentless_gateway.wipe_resolver_caches()

    assert peer.resolve_name(UNFILTERED_RESOLVER, ORIGIN_NAME) == [ORIGIN_IPV4]
