"""Access for every status at its time boundaries, as the API and the peer list report it."""

from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from stateside.clients.store import Store, SubscriptionStatus
from stateside.subscriptions.access import get_access_summary
from tests.authorization import create_gateway_headers, create_user_headers
from tests.factories import DeviceFactory, SubscriptionFactory

# The grace period after this time spans the start of daylight saving time in the United States.
PERIOD_END = datetime(2030, 3, 9, 12, tzinfo=UTC)
DAY = timedelta(days=1)
SECOND = timedelta(seconds=1)

# Status, cancel_at_period_end, the store's grace in days, days of access after PERIOD_END.
EXPIRING_CASES = [
    ("active", False, None, 3),
    ("active", True, None, 0),
    ("canceled", True, None, 0),
    ("past_due", False, None, 3),
    ("past_due", False, 1, 3),
    ("past_due", False, 16, 16),
]


def create_subscription(user, status, **fields):
    fields.setdefault("current_period_end", PERIOD_END)
    return SubscriptionFactory(user=user, status=SubscriptionStatus(status), **fields)


def read_access(client, user, time):
    """Return the API's has_access, and whether the user's device is in the peer list."""
    with time_machine.travel(time, tick=False):
        summary = client.get("/subscription", headers=create_user_headers(user)).json
        peers = client.get("/gateway/peers", headers=create_gateway_headers()).json["peers"]
    return summary["has_access"], bool(peers)


@pytest.mark.parametrize(("status", "is_ending", "store_grace_days", "access_days"), EXPIRING_CASES)
def test_api_and_peer_list_end_access_at_same_second(
    client, user, status, is_ending, store_grace_days, access_days
):
    DeviceFactory(user=user)
    grace_end = PERIOD_END + store_grace_days * DAY if store_grace_days else None
    create_subscription(user, status, cancel_at_period_end=is_ending, store_grace_end=grace_end)
    expected_end = PERIOD_END + access_days * DAY

    assert get_access_summary(user.id).access_expires_at == expected_end
    assert read_access(client, user, PERIOD_END - SECOND) == (True, True)
    assert read_access(client, user, expected_end - SECOND) == (True, True)
    assert read_access(client, user, expected_end) == (False, False)


@pytest.mark.parametrize("status", ["pending", "expired"])
def test_status_gives_no_access_at_any_time(client, user, status):
    DeviceFactory(user=user)
    create_subscription(user, status)

    assert read_access(client, user, PERIOD_END - SECOND) == (False, False)
    assert read_access(client, user, PERIOD_END) == (False, False)


def test_account_without_subscription_has_no_access(client, user):
    assert client.get("/subscription", headers=create_user_headers(user)).json == {
        "has_access": False,
        "access_expires_at": None,
        "subscription": None,
        "renewing_stores": [],
    }


def test_subscription_with_longest_access_is_reported(user, now):
    create_subscription(user, "expired", current_period_end=now + 90 * DAY)
    create_subscription(user, "active", current_period_end=now + DAY)
    create_subscription(user, "canceled", current_period_end=now + 20 * DAY)

    summary = get_access_summary(user.id)

    assert (summary.subscription.status, summary.access_expires_at) == ("canceled", now + 20 * DAY)


def test_pending_purchase_is_reported_before_expired_one(user, now):
    create_subscription(user, "expired", current_period_end=now - DAY)
    create_subscription(user, "pending", current_period_end=None)

    assert get_access_summary(user.id).subscription.status == "pending"


def test_lapsed_subscription_reads_as_expired_before_store_says_so(user, now):
    create_subscription(user, "canceled", current_period_end=now - SECOND)

    assert get_access_summary(user.id).subscription.status == "expired"


def test_renewing_store_is_listed_behind_longer_complimentary_access(user, now):
    create_subscription(user, "active", current_period_end=now + DAY)
    create_subscription(
        user,
        "active",
        store=Store.COMPLIMENTARY,
        current_period_end=now + 90 * DAY,
        cancel_at_period_end=True,
    )

    assert get_access_summary(user.id).renewing_stores == ["app_store"]
