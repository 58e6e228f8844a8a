import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stateside.blocklists.domains import normalize_rule_domain
from stateside.blocklists.parser import parse_list

LINE_TEMPLATES = ["{}", "0.0.0.0 {}", "127.0.0.1\t{} # comment", "||{}^", "*.{}", "  {}.  "]

domains = st.from_regex(r"[a-z][a-z0-9]{0,9}\.example\.com", fullmatch=True)


@pytest.mark.parametrize(
    "text",
    [
        "ads.example.com",
        "0.0.0.0 ads.example.com",
        "127.0.0.1\tads.example.com",
        ":: ads.example.com",
        "0.0.0.0 ads.example.com # see other.example.com",
        "0.0.0.0 ads.example.com#comment",
        "||ads.example.com^",
        "||ads.example.com^$important",
        "*.ads.example.com",
        "ADS.Example.COM",
        "ads.example.com.",
        "  ads.example.com  \r\n",
        "\ufeffads.example.com",
    ],
)
def test_parse_list_reads_domain_rule(text):
    assert parse_list(text.encode()).rule_set.blocked == {"ads.example.com"}


@pytest.mark.parametrize("prefix", ["0.0.0.0 ", ""])
def test_parse_list_reads_several_names_on_one_line(prefix):
    parsed = parse_list(f"{prefix}a.example.com\tb.example.com".encode())

    assert parsed.rule_set.blocked == {"a.example.com", "b.example.com"}


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("BÜCHER.example", "xn--bcher-kva.example"),
        ("faß.de", "xn--fa-hia.de"),
        ("пример.рф", "xn--e1afmkfd.xn--p1ai"),
        ("xn--bcher-kva.example", "xn--bcher-kva.example"),
        ("ad_server.bücher.example", "ad_server.xn--bcher-kva.example"),
    ],
)
def test_parse_list_encodes_international_name(name, expected):
    assert parse_list(name.encode()).rule_set.blocked == {expected}


@pytest.mark.parametrize(
    "line",
    [
        "||example.com/ads/banner.js",
        "||example.com^*/ads",
        "||example.com^$third-party",
        "||example.com^$badfilter",
        "example.com/ads",
        "https://example.com/login",
        "example.com##.banner",
        "example.com,example.org#@#.banner",
        "example.com#?#div:has(> .banner)",
        "example.com#$#abort-on-property-read ads",
        "##.banner",
        "###banner",
        "/ads[0-9]+\\.example\\.com/",
        "ads*.example.com",
        "192.0.2.1",
        "0.0.0.0 0.0.0.0",
        "192.0.2.1 example.com",
        "127.0.0.1 localhost localhost.localdomain",
        "This list has moved to example.com",
        "a" * 64 + ".example.com",
    ],
)
def test_parse_list_skips_and_counts_line_that_is_no_domain_rule(line):
    parsed = parse_list(line.encode())

    assert (parsed.rule_set.blocked, parsed.skipped_line_count) == (set(), 1)


@pytest.mark.parametrize("line", ["biz.ua", "0.0.0.0 co.uk", "||github.io^", "*.com"])
def test_parse_list_drops_public_suffix(line):
    assert parse_list(line.encode()).rule_set.blocked == set()


def test_parse_list_does_not_count_comments_or_blank_lines():
    content = b"[Adblock Plus 2.0]\n! Title\n\n# comment\n######\n## Section\n#0.0.0.0 example.com"

    assert parse_list(content).skipped_line_count == 0


def test_parse_list_reads_rules_after_invalid_utf8():
    assert parse_list(b"# caf\xe9\nads.example.com").rule_set.blocked == {"ads.example.com"}


def test_exception_removes_the_rules_that_it_covers():
    parsed = parse_list(b"||example.com^\n||ads.example.com^\n@@||example.com^")

    assert parsed.rule_set.blocked == set()


def test_exception_allows_subdomain_of_blocked_domain():
    parsed = parse_list(b"||example.com^\n@@||cdn.example.com^")

    assert parsed.rule_set.find_blocking_rule("images.cdn.example.com") is None


@settings(derandomize=True, deadline=None)
@given(st.dictionaries(domains, st.sampled_from(LINE_TEMPLATES)), st.sampled_from(["\n", "\r\n"]))
def test_parse_list_result_is_independent_of_format(templates_by_domain, line_ending):
    lines = [template.format(domain) for domain, template in templates_by_domain.items()]

    parsed = parse_list(line_ending.join(lines).encode())

    assert parsed.rule_set.blocked == set(templates_by_domain)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.sampled_from([*"|^@#!*.$/ \t\n", "0.0.0.0", "example.com"]) | st.text()))
def test_parse_list_returns_only_normalized_domains_for_any_text(fragments):
    blocked = parse_list("".join(fragments).encode()).rule_set.blocked

    assert blocked == {normalize_rule_domain(domain) for domain in blocked}
