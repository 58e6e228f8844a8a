import pytest

from stateside.blocklists.overrides import list_allowed_domains, list_blocked_domains
from stateside.blocklists.refresh import refresh_blocklists
from stateside.blocklists.sources import Category


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["blocklists", *arguments])


@pytest.mark.parametrize(
    "argument", ["example.com", " Example.COM. ", "*.example.com", "https://example.com:8443/login"]
)
def test_block_normalizes_its_argument(run_command, argument):
    run_command("block", argument)

    assert list_blocked_domains() == {"example.com": Category.PHISHING}


def test_block_notifies_gateways(run_command, emitted_events):
    run_command("block", "example.com")

    assert [event.name for event in emitted_events] == ["blocklists_changed"]


@pytest.mark.parametrize(
    ("argument", "expected_message"),
    [
        ("not a domain", "is not a domain name"),
        ("co.uk", "is a public suffix"),
        ("api.stateside.example", "is protected"),
        ("buy.itunes.apple.com", "itunes.apple.com is protected"),
    ],
)
def test_block_refuses_argument_with_its_cause(run_command, argument, expected_message):
    result = run_command("block", argument)

    assert result.exit_code != 0
    assert expected_message in result.output


def test_block_refuses_subdomain_of_allowed_domain(run_command):
    run_command("allow", "example.com")

    result = run_command("block", "ads.example.com")

    assert "the parent domain example.com is allowed" in result.output


def test_allow_replaces_block(run_command):
    run_command("block", "example.com")

    run_command("allow", "example.com")

    assert (list_blocked_domains(), list_allowed_domains()) == ({}, {"example.com"})


def test_reset_removes_override(run_command):
    run_command("block", "example.com")

    run_command("reset", "example.com")

    assert list_blocked_domains() == {}


def test_explain_names_the_list_and_its_rule(run_command):
    refresh_blocklists()

    result = run_command("explain", "video.ads.example.org")

    assert result.output.splitlines() == [
        "video.ads.example.org is blocked.",
        "  ads: more-ads lists ads.example.org",
    ]


def test_explain_reports_that_an_override_allows_a_listed_domain(run_command):
    refresh_blocklists()
    run_command("allow", "example.org")

    result = run_command("explain", "ads.example.org")

    assert result.output.startswith("ads.example.org is allowed: an operator allowed example.org.")


def test_explain_reports_unlisted_domain(run_command):
    refresh_blocklists()

    assert "example.net is on no list" in run_command("explain", "example.net").output


def test_refresh_prints_domain_and_skipped_line_counts(run_command, served_lists):
    served_lists["phishing"] = "a.example\nb.example\nexample.com##.banner"

    assert "phishing (phishing): 2 domains, 1 skipped" in run_command("refresh").output


def test_refresh_fails_if_a_download_is_rejected(run_command, served_lists):
    del served_lists["more-ads"]

    result = run_command("refresh")

    assert result.exit_code == 1
    assert "rejected the download of more-ads" in result.output
