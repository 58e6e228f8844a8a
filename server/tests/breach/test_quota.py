"""The limit of ten checks per user per day."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from stateside.breach.quota import get_remaining_check_count, reserve_check
from stateside.clients.breach_source import BreachSourceError, BreachSourceRateLimitError
from stateside.clock import get_now
from tests.factories import UserFactory

EMAIL = "alice@example.com"


def consume_checks(user, check_count):
    for _ in range(check_count):
        with reserve_check(user.id):
            pass


def test_eleventh_check_is_rejected_without_querying_the_source(check_email, source, user):
    consume_checks(user, 10)

    response = check_email(EMAIL)

    assert response.json["error"]["code"] == "breach_quota_exceeded"
    assert source.queried_emails == []


def test_concurrent_requests_get_exactly_ten_checks(app, headers):
    def send_check(index):
        body = {"email": f"user{index % 3}@example.com"}
        return app.test_client().post("/breach/check", json=body, headers=headers).status_code

    with ThreadPoolExecutor(20) as executor:
        status_codes = sorted(executor.map(send_check, range(20)))

    assert status_codes == [200] * 10 + [429] * 10


def test_deleting_a_result_restores_no_check(client, headers, check_email):
    check_id = check_email(EMAIL).json["id"]

    client.delete(f"/breach/checks/{check_id}", headers=headers)

    response = client.get("/breach/checks", headers=headers)
    assert response.json == {"checks": [], "remaining_check_count": 9}


@pytest.mark.parametrize("error", [BreachSourceError(), BreachSourceRateLimitError(5)])
def test_source_failure_costs_no_check(check_email, source, user, error):
    source.error = error

    check_email(EMAIL)

    assert get_remaining_check_count(user.id) == 10


def test_failed_checks_are_rate_limited(check_email, source):
    source.error = BreachSourceError()
    for _ in range(30):
        check_email(EMAIL)

    assert check_email(EMAIL).json["error"]["code"] == "rate_limited"


def test_quota_resets_on_the_next_day(user):
    with time_machine.travel(get_now() - timedelta(days=1)):
        consume_checks(user, 10)

    consume_checks(user, 1)

    assert get_remaining_check_count(user.id) == 9


def test_quota_is_per_user(check_email):
    consume_checks(UserFactory(), 10)

    assert check_email(EMAIL).status_code == 200
