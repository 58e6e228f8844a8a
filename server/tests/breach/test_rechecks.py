"""Re-checks of watched addresses after the source adds a breach."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from stateside.alerts.service import list_account_alerts
from stateside.breach.models import RecheckState
from stateside.breach.quota import get_remaining_check_count
from stateside.breach.service import set_watch
from stateside.breach.tasks import detect_new_breach, request_rechecks
from stateside.clients.breach_source import BreachSourceError
from stateside.clock import get_today
from tests.breach.factories import BreachCheckFactory

EMAIL = "alice@example.com"
# Half of the default BREACH_REQUESTS_PER_MINUTE.
RECHECKS_PER_MINUTE = 5


@pytest.fixture
def requested_check(user):
    return BreachCheckFactory(
        user=user, email=EMAIL, watch=True, recheck_state=RecheckState.REQUESTED
    )


@pytest.fixture
def recheck_email(client, headers):
    return lambda check, email=EMAIL: client.post(
        f"/breach/checks/{check.id}/recheck", json={"email": email}, headers=headers
    )


def run_periodic_tasks():
    detect_new_breach.run()
    request_rechecks.run()


def list_alert_contents(user):
    return [alert.content for alert in list_account_alerts(user.id)]


def test_new_breach_requests_a_recheck_of_watched_addresses_only(source, user):
    watched = BreachCheckFactory(user=user, watch=True)
    BreachCheckFactory(user=user, watch=False)
    source.add_breach("Shop", [])

    run_periodic_tasks()

    assert list_alert_contents(user) == [{"kind": "breach_recheck", "check_id": str(watched.id)}]


def test_known_breach_requests_no_recheck(source, user):
    source.add_breach("Shop", [])
    run_periodic_tasks()
    BreachCheckFactory(user=user, watch=True)

    run_periodic_tasks()

    assert list_alert_contents(user) == []


@pytest.mark.parametrize("source", [None])
def test_no_recheck_is_requested_without_a_source(user):
    BreachCheckFactory(user=user, watch=True)

    run_periodic_tasks()

    assert list_alert_contents(user) == []


@pytest.mark.parametrize(("run_count", "expected_count"), [(1, RECHECKS_PER_MINUTE), (2, 7)])
def test_requests_are_spread_over_several_runs(source, user, run_count, expected_count):
    BreachCheckFactory.create_batch(7, user=user, watch=True)
    source.add_breach("Shop", [])

    for _ in range(run_count):
        run_periodic_tasks()

    assert len(list_alert_contents(user)) == expected_count


def test_watching_an_old_result_queues_a_recheck(user):
    check = BreachCheckFactory(user=user, checked_at=get_today() - timedelta(days=1))

    set_watch(user.id, check.id, watch=True)

    assert check.recheck_state is RecheckState.QUEUED


def test_turning_watching_off_cancels_the_recheck(user, requested_check):
    set_watch(user.id, requested_check.id, watch=False)

    assert requested_check.recheck_state is RecheckState.IDLE


def test_recheck_alerts_about_new_breaches_only(source, user, check_email, recheck_email):
    source.add_breach("Forum", [EMAIL])
    check = set_watch(user.id, check_email(EMAIL).json["id"], watch=True)
    source.add_breach("Shop", [EMAIL])
    run_periodic_tasks()

    recheck_email(check)

    assert list_alert_contents(user)[-1] == {
        "kind": "new_breach",
        "check_id": str(check.id),
        "breach_names": ["Shop"],
    }


def test_recheck_raises_no_alert_for_an_unaffected_address(user, requested_check, recheck_email):
    response = recheck_email(requested_check)

    assert (response.status_code, list_alert_contents(user)) == (204, [])


def test_recheck_does_not_count_toward_the_quota(user, requested_check, recheck_email):
    recheck_email(requested_check)

    assert get_remaining_check_count(user.id) == 10


def test_repeated_recheck_queries_the_source_once(source, requested_check, recheck_email):
    recheck_email(requested_check)
    recheck_email(requested_check)

    assert source.queried_emails == [EMAIL]


def test_concurrent_rechecks_raise_one_alert(app, headers, source, requested_check, emitted_events):
    source.add_breach("Shop", [EMAIL])
    path = f"/breach/checks/{requested_check.id}/recheck"

    def send_recheck(_index):
        return app.test_client().post(path, json={"email": EMAIL}, headers=headers).status_code

    with ThreadPoolExecutor(4) as executor:
        status_codes = set(executor.map(send_recheck, range(4)))

    assert (status_codes, len(emitted_events)) == ({204}, 1)


def test_recheck_rejects_a_different_address(source, requested_check, recheck_email):
    response = recheck_email(requested_check, "bob@example.com")

    assert (response.status_code, source.queried_emails) == (404, [])


def test_failed_recheck_stays_due(source, requested_check, recheck_email):
    source.error = BreachSourceError()

    recheck_email(requested_check)

    assert requested_check.recheck_state is RecheckState.REQUESTED


def test_burst_of_rechecks_is_rate_limited(user, recheck_email):
    emails = [f"watched{index}@example.com" for index in range(RECHECKS_PER_MINUTE + 1)]
    check_by_email = {
        email: BreachCheckFactory(user=user, email=email, recheck_state=RecheckState.REQUESTED)
        for email in emails
    }

    responses = [recheck_email(check, email) for email, check in check_by_email.items()]

    assert [response.status_code for response in responses] == [204] * RECHECKS_PER_MINUTE + [429]
