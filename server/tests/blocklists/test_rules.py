from stateside.blocklists.rules import (
    RuleSet,
    deserialize_rule_set,
    merge_rule_sets,
    serialize_rule_set,
)

RULES_WITH_EXCEPTION = RuleSet(blocked={"example.com"}, exceptions={"cdn.example.com"})


def test_rule_covers_subdomain():
    assert RuleSet({"example.com"}).find_blocking_rule("a.b.example.com") == "example.com"


def test_rule_does_not_cover_name_with_the_same_ending():
    assert RuleSet({"example.com"}).find_blocking_rule("myexample.com") is None


def test_merge_keeps_exception_that_no_other_list_blocks():
    merged = merge_rule_sets([RULES_WITH_EXCEPTION, RuleSet({"example.org"})])

    assert merged.find_blocking_rule("cdn.example.com") is None


def test_merge_drops_exception_that_another_list_blocks():
    merged = merge_rule_sets([RULES_WITH_EXCEPTION, RuleSet({"example.com"})])

    assert merged.find_blocking_rule("cdn.example.com") == "example.com"


def test_merge_keeps_another_lists_rule_below_an_exception():
    merged = merge_rule_sets([RULES_WITH_EXCEPTION, RuleSet({"ads.cdn.example.com"})])

    assert merged.find_blocking_rule("ads.cdn.example.com") == "ads.cdn.example.com"


def test_serialization_round_trips():
    assert deserialize_rule_set(serialize_rule_set(RULES_WITH_EXCEPTION)) == RULES_WITH_EXCEPTION
