"""DNS filtering through the tunnel, with lists that the real worker published to the real agent.

The lists are in dev/blocklist_source.py, and the names in support/root.zone.
"""

import dns.rcode
import pytest

from gateway_agent.addresses import (
    FAMILY_RESOLVER,
    RESOLVERS,
    STANDARD_RESOLVER,
)
from gateway_agent.heartbeat import PROBE_NAME
from tests.network.support.internet import ORIGIN_IPV4
from tests.network.support.polling import wait_until

SAFE_SEARCH_IPV4 = "192.0.2.81"

RESOLVED = [ORIGIN_IPV4]
ADS = ["ads.blocked.invalid."]
TRACKERS = ["trackers.blocked.invalid."]
PHISHING = ["phishing.blocked.invalid."]
ADULT = ["adult.blocked.invalid."]


@pytest.mark.parametrize(
    ("name", "expected_by_mode"),
    [
        ("origin.example.com", [RESOLVED, RESOLVED, RESOLVED]),
        ("ads.example.com", [RESOLVED, ADS, ADS]),
        ("tracker.example.com", [RESOLVED, TRACKERS, TRACKERS]),
        ("phishing.example.com", [RESOLVED, PHISHING, PHISHING]),
        ("adult.example.com", [RESOLVED, RESOLVED, ADULT]),
        pytest.param("a.b.ads.example.com", [RESOLVED, ADS, ADS], id="subdomain"),
        pytest.param("ADS.Example.COM", [RESOLVED, ADS, ADS], id="upper case"),
        pytest.param("roads.example.com", [RESOLVED, RESOLVED, RESOLVED], id="same ending"),
        pytest.param("cloaked.example.org", [RESOLVED, TRACKERS, TRACKERS], id="tracker alias"),
        pytest.param("video.example.org", [RESOLVED, RESOLVED, ADULT], id="adult alias"),
    ],
)
@pytest.mark.parametrize("use_tcp", [False, True], ids=["udp", "tcp"])
def test_each_mode_blocks_its_categories_also_when_cached(
    shared_device, name, expected_by_mode, use_tcp
):
    answers = [
        shared_device.resolve_name(resolver, name, use_tcp=use_tcp)[-1:]
        for resolver in RESOLVERS * 2
    ]

    assert answers == expected_by_mode * 2


@pytest.mark.parametrize("record_type", ["A", "AAAA", "HTTPS", "SVCB", "MX", "TXT"])
@pytest.mark.parametrize("name", ["tracker.example.com", "cloaked.example.org"])
def test_blocked_answer_holds_only_the_marker_for_every_type(shared_device, name, record_type):
    assert shared_device.resolve_name(STANDARD_RESOLVER, name, record_type) == TRACKERS


@pytest.mark.parametrize("resolver", RESOLVERS)
def test_forged_record_fails_dnssec_validation(shared_device, resolver):
    response = shared_device.query_dns(resolver, "a.bogus.example.org", "TXT")

    assert response.rcode() == dns.rcode.SERVFAIL


@pytest.mark.parametrize("resolver", RESOLVERS)
def test_probe_is_answered_locally(shared_device, resolver):
    assert shared_device.resolve_name(resolver, PROBE_NAME) == [resolver]


@pytest.mark.parametrize(
    ("name", "expected_by_mode"),
    [
        ("use-application-dns.net", ["NOERROR", "NXDOMAIN", "NXDOMAIN"]),
        ("dns.google", ["NOERROR", "NOERROR", "NXDOMAIN"]),
        ("mozilla.cloudflare-dns.com", ["NOERROR", "NOERROR", "NXDOMAIN"]),
    ],
)
def test_shield_modes_prevent_dns_over_https(shared_device, name, expected_by_mode):
    response_codes = [shared_device.query_dns(resolver, name).rcode() for resolver in RESOLVERS]

    assert [code.name for code in response_codes] == expected_by_mode


@pytest.mark.parametrize(
    ("name", "safe_search_host"),
    [
        ("www.google.com", "forcesafesearch.google.com."),
        ("www.google.co.uk", "forcesafesearch.google.com."),
        ("google.de", "forcesafesearch.google.com."),
        ("www.bing.com", "strict.bing.com."),
        ("duckduckgo.com", "safe.duckduckgo.com."),
        ("www.youtube.com", "restrict.youtube.com."),
    ],
)
def test_family_forces_safe_search(shared_device, name, safe_search_host):
    assert shared_device.resolve_name(FAMILY_RESOLVER, name) == [safe_search_host, SAFE_SEARCH_IPV4]


def test_family_leaves_other_google_services_unchanged(shared_device):
    assert shared_device.resolve_name(FAMILY_RESOLVER, "mail.google.com") == RESOLVED


def test_standard_does_not_force_safe_search(shared_device):
    assert shared_device.resolve_name(STANDARD_RESOLVER, "www.google.com") == RESOLVED


def wait_for_answer(device, name, expected):
    wait_until(
        lambda: device.resolve_name(STANDARD_RESOLVER, name)[-1:] == expected,
        f"{name} resolves to {expected}",
    )


def test_operator_block_also_applies_to_a_cached_alias(shared_device, backend):
    wait_for_answer(shared_device, "alias.example.org", RESOLVED)

    backend.run_flask("blocklists", "block", "aliased.example.com")

    wait_for_answer(shared_device, "alias.example.org", PHISHING)


@pytest.mark.parametrize("name", ["banners.example.com", "permitted.example.org"])
def test_operator_allow_unblocks_a_listed_name_or_an_alias_of_one(shared_device, backend, name):
    wait_for_answer(shared_device, name, ADS)

    backend.run_flask("blocklists", "allow", name)

    wait_for_answer(shared_device, name, RESOLVED)
