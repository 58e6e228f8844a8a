"""Checking an address, and managing the saved results."""

import hashlib

import pytest
from sqlalchemy import text

from stateside.breach.service import MAX_WATCHED_CHECK_COUNT, list_checks
from stateside.clients.breach_source import BreachSourceError, BreachSourceRateLimitError
from stateside.extensions import db
from tests.breach.factories import BreachCheckFactory

EMAIL = "alice@example.com"


def test_check_lists_breaches_newest_first(check_email, source):
    source.add_breach("Forum", [EMAIL], "2020-05-01")
    source.add_breach("Shop", [EMAIL], "2023-11-14")

    response = check_email(EMAIL)

    assert response.json["breaches"] == [
        {"name": "Shop", "breach_date": "2023-11-14", "data_classes": ["Passwords"]},
        {"name": "Forum", "breach_date": "2020-05-01", "data_classes": ["Passwords"]},
    ]


def test_check_of_an_unknown_address_lists_no_breaches(check_email):
    assert check_email(EMAIL).json["breaches"] == []


def test_check_ignores_case_and_surrounding_spaces(check_email, source):
    check_email("  Alice@Example.COM ")

    assert source.queried_emails == [EMAIL]


def test_check_rejects_a_malformed_address(check_email, source):
    response = check_email("alice.example.com")

    assert response.json["error"]["fields"] == {"email": "invalid"}
    assert source.queried_emails == []


def test_check_stores_only_the_hash_of_the_address(check_email):
    check_email(EMAIL)

    row = db.session.scalar(text("SELECT breach_checks::text FROM breach_checks"))
    assert hashlib.sha256(EMAIL.encode()).hexdigest() in row
    assert "alice" not in row


def test_saved_results_mark_the_address_of_the_account(client, headers, user):
    own_check = BreachCheckFactory(user=user, email=user.email)
    BreachCheckFactory(user=user, email=EMAIL)

    checks = client.get("/breach/checks", headers=headers).json["checks"]

    assert [check["id"] for check in checks if check["is_account_email"]] == [str(own_check.id)]


def test_repeated_check_updates_the_saved_result(check_email, source, user):
    check = BreachCheckFactory(user=user, email=EMAIL, watch=True)
    source.add_breach("Forum", [EMAIL])

    result = check_email(EMAIL).json

    assert (result["id"], result["watch"], len(result["breaches"])) == (str(check.id), True, 1)


@pytest.mark.parametrize(
    ("error", "expected_status", "expected_code"),
    [
        (BreachSourceRateLimitError(5), 429, "breach_source_busy"),
        (BreachSourceError(), 503, "breach_source_unavailable"),
    ],
)
def test_source_failure_is_an_error(check_email, source, error, expected_status, expected_code):
    source.error = error

    response = check_email(EMAIL)

    assert response.status_code == expected_status
    assert response.json["error"]["code"] == expected_code


def test_source_failure_keeps_the_saved_result(check_email, source, user):
    source.add_breach("Forum", [EMAIL])
    check_email(EMAIL)
    source.error = BreachSourceError()

    check_email(EMAIL)

    [check] = list_checks(user.id)
    assert [breach["name"] for breach in check.breaches] == ["Forum"]


def test_source_is_not_queried_during_its_retry_delay(check_email, source):
    source.error = BreachSourceRateLimitError(600)
    check_email(EMAIL)

    response = check_email("bob@example.com")

    assert response.json["error"]["code"] == "breach_source_busy"
    assert source.queried_emails == [EMAIL]


@pytest.mark.parametrize("source", [None])
def test_check_fails_when_no_source_is_configured(check_email):
    assert check_email(EMAIL).json["error"]["code"] == "breach_monitor_disabled"


def test_list_returns_only_the_users_checks_newest_first(client, headers, user):
    older, newer = BreachCheckFactory.create_batch(2, user=user)
    BreachCheckFactory()

    checks = client.get("/breach/checks", headers=headers).json["checks"]

    assert [check["id"] for check in checks] == [str(newer.id), str(older.id)]


def test_update_turns_watching_on(client, headers, user):
    check = BreachCheckFactory(user=user)

    client.patch(f"/breach/checks/{check.id}", json={"watch": True}, headers=headers)

    assert check.watch


def test_update_rejects_watching_past_the_limit(client, headers, user):
    BreachCheckFactory.create_batch(MAX_WATCHED_CHECK_COUNT, user=user, watch=True)
    check = BreachCheckFactory(user=user)

    response = client.patch(f"/breach/checks/{check.id}", json={"watch": True}, headers=headers)

    assert response.json["error"]["code"] == "breach_watch_limit_reached"


def test_delete_removes_the_check(client, headers, user):
    check = BreachCheckFactory(user=user)

    client.delete(f"/breach/checks/{check.id}", headers=headers)

    assert list_checks(user.id) == []


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [("PATCH", "", {"watch": True}), ("DELETE", "", None), ("POST", "/recheck", {"email": EMAIL})],
)
def test_another_users_check_is_not_found(client, headers, method, suffix, body):
    check = BreachCheckFactory(email=EMAIL)

    response = client.open(
        f"/breach/checks/{check.id}{suffix}", method=method, json=body, headers=headers
    )

    assert response.status_code == 404
