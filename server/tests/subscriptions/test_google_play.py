"""Google Play purchases, through the real client and a local server."""

from datetime import timedelta

import pytest

from stateside.accounts.queries import find_user_by_email
from stateside.subscriptions.access import get_access_summary, list_subscriptions
from stateside.subscriptions.tasks import acknowledge_purchases
from tests.authorization import create_user_headers
from tests.factories import PASSWORD
from tests.responses import get_error
from tests.subscriptions.local_google_play import SERVICE_ACCOUNT_KEY

STORE = "google_play"
TOKEN = "purchase.token-1"
DAY = timedelta(days=1)
UNACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_PENDING"
ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


@pytest.fixture
def subscriber(user, google_play, verify_receipt, now):
    """A user whose paid period has just ended, and whose renewal is due."""
    google_play.set_purchase(TOKEN, user=user, expiry=now)
    verify_receipt(user, STORE, TOKEN)
    return user


def delete_account(client, user):
    return client.delete("/account", json={"password": PASSWORD}, headers=create_user_headers(user))


def test_verified_purchase_is_described(user, google_play, verify_receipt, now):
    google_play.set_purchase(TOKEN, user=user, plan="yearly", expiry=now + DAY, testPurchase={})

    response = verify_receipt(user, STORE, TOKEN)

    assert response.json["subscription"] == {
        "store": "google_play",
        "plan": "yearly",
        "status": "active",
        "current_period_end": f"{now + DAY:%Y-%m-%dT%H:%M:%SZ}",
        "cancel_at_period_end": False,
        "manage_url": "https://play.google.com/store/account/subscriptions"
        "?sku=stateside_vpn&package=com.stateside.vpn",
    }


@pytest.mark.parametrize(
    ("state", "expiry_days", "expected"),
    [
        ("ACTIVE", 1, ("active", True)),
        ("IN_GRACE_PERIOD", 1, ("past_due", True)),
        ("CANCELED", 1, ("canceled", True)),
        ("ON_HOLD", -1, ("past_due", False)),
        ("PAUSED", -1, ("expired", False)),
        ("EXPIRED", -1, ("expired", False)),
        ("PENDING", 0, ("pending", False)),
        ("PENDING_PURCHASE_CANCELED", 0, ("expired", False)),
        ("UNSPECIFIED", 1, ("expired", False)),
    ],
)
def test_state_maps_to_status_and_access(
    user, google_play, verify_receipt, now, state, expiry_days, expected
):
    google_play.set_purchase(TOKEN, state=state, expiry=now + expiry_days * DAY)

    summary = verify_receipt(user, STORE, TOKEN).json

    assert (summary["subscription"]["status"], summary["has_access"]) == expected


@pytest.mark.parametrize(
    ("status_code", "expected"),
    [
        *((code, (422, "invalid_receipt")) for code in (400, 404, 410)),
        *((code, (503, "store_unavailable")) for code in (403, 409, 500, 503)),
    ],
)
def test_store_error_maps_to_api_error(user, google_play, verify_receipt, status_code, expected):
    google_play.failures["read"] = status_code

    assert get_error(verify_receipt(user, STORE, TOKEN)) == expected


def test_rejected_service_account_is_an_outage(user, google_play, verify_receipt):
    google_play.is_service_account_valid = False

    assert get_error(verify_receipt(user, STORE, TOKEN)) == (503, "store_unavailable")


@pytest.mark.parametrize("receipt", ["..", "a/b", "a:cancel", "a\x00"])
def test_malformed_token_is_not_sent_to_store(user, verify_receipt, httpserver, receipt):
    response = verify_receipt(user, STORE, receipt)

    assert get_error(response) == (422, "invalid_receipt")
    assert httpserver.log == []


@pytest.mark.parametrize(
    ("state", "expected"), [("ACTIVE", ACKNOWLEDGED), ("PENDING", UNACKNOWLEDGED)]
)
def test_only_paid_purchase_is_acknowledged(user, google_play, verify_receipt, state, expected):
    google_play.set_purchase(TOKEN, state=state, acknowledgementState=UNACKNOWLEDGED)

    verify_receipt(user, STORE, TOKEN)

    assert google_play.purchases[TOKEN]["acknowledgementState"] == expected


def test_failed_acknowledgement_still_gives_access(user, google_play, verify_receipt):
    google_play.set_purchase(TOKEN, acknowledgementState=UNACKNOWLEDGED)
    google_play.failures["acknowledge"] = 503

    assert verify_receipt(user, STORE, TOKEN).json["has_access"]


def test_failed_acknowledgement_is_retried_until_it_succeeds(user, google_play, verify_receipt):
    google_play.set_purchase(TOKEN, acknowledgementState=UNACKNOWLEDGED)
    google_play.failures["acknowledge"] = 409
    verify_receipt(user, STORE, TOKEN)
    acknowledge_purchases.delay()
    google_play.failures.clear()

    acknowledge_purchases.delay()

    assert google_play.purchases[TOKEN]["acknowledgementState"] == ACKNOWLEDGED


def test_renewal_notification_extends_period(client, subscriber, google_play, now):
    google_play.set_purchase(TOKEN, expiry=now + 30 * DAY)

    response = google_play.send_notification(client, TOKEN)

    assert response.status_code == 204
    assert get_access_summary(subscriber.id).subscription.current_period_end == now + 30 * DAY


@pytest.mark.parametrize(
    ("state", "store_grace_days", "expected_days"), [("IN_GRACE_PERIOD", 7, 7), ("ON_HOLD", 0, 3)]
)
def test_grace_is_not_added_to_grace_of_play(
    client, subscriber, google_play, now, state, store_grace_days, expected_days
):
    google_play.set_purchase(TOKEN, state=state, expiry=now + store_grace_days * DAY)

    google_play.send_notification(client, TOKEN)

    assert get_access_summary(subscriber.id).access_expires_at == now + expected_days * DAY


def test_refund_ends_access(client, subscriber, google_play, now):
    google_play.set_purchase(TOKEN, state="EXPIRED", expiry=now)

    google_play.push_message(client, {"voidedPurchaseNotification": {"purchaseToken": TOKEN}})

    assert not get_access_summary(subscriber.id).has_access


def test_plan_change_replaces_old_purchase_permanently(client, subscriber, google_play):
    google_play.set_purchase("token-2", plan="yearly", linkedPurchaseToken=TOKEN)

    google_play.send_notification(client, "token-2")
    google_play.send_notification(client, TOKEN)

    statuses = {item.plan: item.status for item in list_subscriptions(subscriber.id)}
    assert statuses == {"monthly": "expired", "yearly": "active"}


def test_unpaid_plan_change_keeps_old_purchase(client, subscriber, google_play):
    google_play.set_purchase("token-2", state="PENDING", linkedPurchaseToken=TOKEN)

    google_play.send_notification(client, "token-2")

    assert get_access_summary(subscriber.id).has_access


def test_deferred_plan_change_reports_current_plan_as_renewing(user, google_play, verify_receipt):
    google_play.set_purchase(TOKEN, plan="yearly")
    items = google_play.purchases[TOKEN]["lineItems"]
    items.insert(0, {"productId": "monthly", "autoRenewingPlan": items[0].pop("autoRenewingPlan")})

    subscription = verify_receipt(user, STORE, TOKEN).json["subscription"]

    assert (subscription["plan"], subscription["cancel_at_period_end"]) == ("yearly", False)


def test_resubscription_in_store_is_linked_by_expired_token(client, subscriber, google_play, now):
    context = {"expiredPurchaseToken": TOKEN}
    google_play.set_purchase("token-2", expiry=now + 30 * DAY, outOfAppPurchaseContext=context)

    google_play.send_notification(client, "token-2")

    assert get_access_summary(subscriber.id).subscription.current_period_end == now + 30 * DAY


def test_resubscription_in_store_is_linked_by_account_id(client, user, google_play):
    context = {"expiredExternalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user.id)}}
    google_play.set_purchase(TOKEN, outOfAppPurchaseContext=context)

    google_play.send_notification(client, TOKEN)

    assert get_access_summary(user.id).has_access


def test_purchase_without_owner_is_left_unacknowledged(client, google_play):
    google_play.set_purchase(TOKEN, acknowledgementState=UNACKNOWLEDGED)

    response = google_play.send_notification(client, TOKEN)

    assert response.status_code == 204
    assert google_play.purchases[TOKEN]["acknowledgementState"] == UNACKNOWLEDGED


def test_outage_keeps_access_and_asks_for_redelivery(client, subscriber, google_play):
    google_play.failures["read"] = 500

    response = google_play.send_notification(client, TOKEN)

    assert response.status_code == 503
    assert get_access_summary(subscriber.id).has_access


@pytest.mark.parametrize("fields", [{"lineItems": []}, {"state": "NOT_YET_DEFINED"}])
def test_unexpected_reply_keeps_access(client, subscriber, google_play, fields):
    google_play.set_purchase(TOKEN, **fields)

    response = google_play.send_notification(client, TOKEN)

    assert response.status_code == 503
    assert get_access_summary(subscriber.id).has_access


@pytest.mark.parametrize(
    "payload",
    [
        {"testNotification": {"version": "1.0"}},
        {"subscriptionNotification": {"purchaseToken": "unknown"}},
        {"packageName": "com.example.other", "subscriptionNotification": {"purchaseToken": TOKEN}},
    ],
)
def test_irrelevant_notification_is_not_redelivered(client, google_play, payload):
    assert google_play.push_message(client, payload).status_code == 204


@pytest.mark.parametrize(
    "overrides",
    [
        {"signing_key": SERVICE_ACCOUNT_KEY},
        {"iss": "https://example.com"},
        {"aud": "https://example.com/webhook"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"exp": 1},
    ],
)
def test_notification_with_invalid_push_token_is_refused(client, google_play, overrides):
    response = google_play.push_message(client, {"testNotification": {}}, **overrides)

    assert get_error(response) == (401, "unauthorized")


def test_notification_without_push_token_is_refused(client):
    response = client.post("/webhooks/google-play", json={"message": {"data": ""}})

    assert get_error(response) == (401, "unauthorized")


def test_account_deletion_cancels_renewal(client, subscriber, google_play):
    delete_account(client, subscriber)

    assert google_play.purchases[TOKEN]["subscriptionState"] == "SUBSCRIPTION_STATE_CANCELED"


def test_account_deletion_cancels_renewal_restored_unnoticed(client, subscriber, google_play):
    google_play.set_purchase(TOKEN, state="CANCELED")
    google_play.send_notification(client, TOKEN)
    google_play.set_purchase(TOKEN, state="ACTIVE")

    delete_account(client, subscriber)

    assert google_play.purchases[TOKEN]["subscriptionState"] == "SUBSCRIPTION_STATE_CANCELED"


def test_account_deletion_cancels_paused_purchase(client, subscriber, google_play):
    google_play.set_purchase(TOKEN, state="PAUSED")
    google_play.send_notification(client, TOKEN)

    delete_account(client, subscriber)

    assert google_play.purchases[TOKEN]["subscriptionState"] == "SUBSCRIPTION_STATE_CANCELED"


def test_replaced_purchase_does_not_block_account_deletion(client, subscriber, google_play):
    for state in ("ACTIVE", "EXPIRED"):
        google_play.set_purchase("new-token", state=state, linkedPurchaseToken=TOKEN)
        google_play.send_notification(client, "new-token")
    google_play.failures["cancel"] = 400

    assert delete_account(client, subscriber).status_code == 204


def test_account_is_kept_if_renewal_cannot_be_canceled(client, subscriber, google_play):
    google_play.failures["cancel"] = 503

    response = delete_account(client, subscriber)

    assert get_error(response) == (503, "store_unavailable")
    assert find_user_by_email(subscriber.email) is subscriber


def test_account_is_deleted_if_purchase_has_expired_unnoticed(client, subscriber, google_play):
    google_play.set_purchase(TOKEN, state="EXPIRED")

    assert delete_account(client, subscriber).status_code == 204
