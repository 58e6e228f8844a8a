"""The firewall exception for the API's address."""

import pytest
from pydantic import HttpUrl

from gateway_agent.firewall import allow_api_addresses
from tests.gateway_agent.fakes import FakeCommandRunner


@pytest.mark.parametrize(
    ("api_url", "expected_element"),
    [
        ("https://192.0.2.10", "api_ipv4 { 192.0.2.10 . 443 }"),
        ("https://[2001:db8::10]:8443", "api_ipv6 { 2001:db8::10 . 8443 }"),
    ],
)
def test_allow_api_addresses_replaces_the_sets_in_one_transaction(api_url, expected_element):
    runner = FakeCommandRunner()

    allow_api_addresses(HttpUrl(api_url), runner)

    assert runner.inputs == [
        "flush set inet stateside api_ipv4\n"
        "flush set inet stateside api_ipv6\n"
        f"add element inet stateside {expected_element}\n"
    ]
