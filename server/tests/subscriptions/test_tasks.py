"""The repair job and the alert before access ends."""

from datetime import timedelta

import pytest

from stateside.alerts.service import list_account_alerts
from stateside.clients.store import Store, SubscriptionStatus
from stateside.clock import get_today
from stateside.extensions import db
from stateside.subscriptions.tasks import alert_ending_access, repair_subscriptions
from tests.factories import SubscriptionFactory

TOKEN = "purchase-token"
DAY = timedelta(days=1)

pytestmark = pytest.mark.usefixtures("app")


def create_play_subscription(**fields):
    return SubscriptionFactory(store=Store.GOOGLE_PLAY, provider_ref=TOKEN, **fields)


def create_ending_subscription(user, end):
    return SubscriptionFactory(
        user=user,
        status=SubscriptionStatus.CANCELED,
        cancel_at_period_end=True,
        current_period_end=end,
    )


def run_task(task):
    task.delay()
    db.session.expire_all()


def test_repair_finds_missed_renewal(google_play, now):
    subscription = create_play_subscription(current_period_end=now - DAY)
    google_play.set_purchase(TOKEN, expiry=now + 29 * DAY)

    run_task(repair_subscriptions)

    assert subscription.current_period_end == now + 29 * DAY


def test_repair_finds_missed_approval(google_play):
    subscription = create_play_subscription(
        status=SubscriptionStatus.PENDING, current_period_end=None
    )
    google_play.set_purchase(TOKEN)

    run_task(repair_subscriptions)

    assert subscription.has_access


def test_repair_finds_missed_refund_on_next_day(google_play):
    subscription = create_play_subscription(last_sync_date=get_today() - DAY)
    google_play.set_purchase(TOKEN, state="EXPIRED")

    run_task(repair_subscriptions)

    assert not subscription.has_access


def test_repair_finds_missed_end_of_pause(google_play, now):
    subscription = create_play_subscription(
        status=SubscriptionStatus.EXPIRED,
        current_period_end=now - 90 * DAY,
        last_sync_date=get_today() - DAY,
    )
    google_play.set_purchase(TOKEN)

    run_task(repair_subscriptions)

    assert subscription.has_access


def test_repair_skips_subscriptions_that_need_no_read(httpserver, now):
    create_play_subscription(last_sync_date=get_today())
    SubscriptionFactory(store=Store.COMPLIMENTARY, last_sync_date=get_today() - DAY)
    SubscriptionFactory(current_period_end=now - 101 * DAY, last_sync_date=get_today() - DAY)

    run_task(repair_subscriptions)

    assert httpserver.log == []


@pytest.mark.parametrize("status_code", [403, 404, 500])
def test_store_failure_never_revokes_access(google_play, status_code):
    subscription = create_play_subscription(last_sync_date=get_today() - DAY)
    google_play.failures["read"] = status_code

    run_task(repair_subscriptions)

    assert subscription.has_access


def test_outage_of_one_store_does_not_stop_repair_of_other(google_play, app_store, now):
    SubscriptionFactory.create_batch(5, store=Store.GOOGLE_PLAY, current_period_end=now - DAY)
    google_play.failures["read"] = 500
    subscription = SubscriptionFactory(provider_ref="2000000001", current_period_end=now - DAY)
    app_store.set_purchase("2000000001", expiry=now + 29 * DAY)

    run_task(repair_subscriptions)

    assert subscription.current_period_end == now + 29 * DAY


@pytest.mark.parametrize(("end_days", "expected"), [(-1, []), (2, ["access_ending"]), (4, [])])
def test_alert_is_raised_in_last_three_days_of_access(user, now, end_days, expected):
    create_ending_subscription(user, now + end_days * DAY)

    run_task(alert_ending_access)

    assert [alert.content["kind"] for alert in list_account_alerts(user.id)] == expected


def test_alert_is_raised_once(user, now, emitted_events):
    create_ending_subscription(user, now + DAY)

    run_task(alert_ending_access)
    run_task(alert_ending_access)

    assert [event.name for event in emitted_events] == ["alerts_changed"]


def test_renewing_subscription_raises_no_alert(user, now):
    SubscriptionFactory(user=user, current_period_end=now - DAY)

    run_task(alert_ending_access)

    assert list_account_alerts(user.id) == []


def test_no_alert_is_raised_if_other_subscription_continues(user, now):
    create_ending_subscription(user, now + DAY)
    SubscriptionFactory(user=user)

    run_task(alert_ending_access)

    assert list_account_alerts(user.id) == []
