"""App Store purchases, through the real client and a local server."""

from datetime import timedelta

import pytest
from werkzeug import Response

from stateside.subscriptions.access import get_access_summary
from tests.responses import get_error
from tests.subscriptions.local_app_store import SigningChain, create_error

STORE = "app_store"
TRANSACTION_ID = "2000000001"
DAY = timedelta(days=1)


def test_verified_purchase_is_described(user, app_store, verify_receipt, now):
    app_store.set_purchase("2000000000", status=2)
    receipt = app_store.set_purchase(TRANSACTION_ID, user=user, plan="yearly", expiry=now + DAY)

    response = verify_receipt(user, STORE, receipt)

    assert response.json["subscription"] == {
        "store": "app_store",
        "plan": "yearly",
        "status": "active",
        "current_period_end": f"{now + DAY:%Y-%m-%dT%H:%M:%SZ}",
        "cancel_at_period_end": False,
        "manage_url": "https://apps.apple.com/account/subscriptions",
    }


@pytest.mark.parametrize(
    ("status", "auto_renew_status", "expiry_days", "expected"),
    [
        (1, 1, 1, ("active", True)),
        (1, 0, 1, ("canceled", True)),
        (2, 0, -1, ("expired", False)),
        (3, 1, -2, ("past_due", True)),
        (3, 1, -4, ("past_due", False)),
        (5, 1, 1, ("expired", False)),
    ],
)
def test_apple_status_maps_to_status_and_access(
    user, app_store, verify_receipt, now, status, auto_renew_status, expiry_days, expected
):
    receipt = app_store.set_purchase(
        TRANSACTION_ID,
        status=status,
        auto_renew_status=auto_renew_status,
        expiry=now + expiry_days * DAY,
    )

    summary = verify_receipt(user, STORE, receipt).json

    assert (summary["subscription"]["status"], summary["has_access"]) == expected


def test_access_ends_with_grace_period_of_apple(user, app_store, verify_receipt, now):
    receipt = app_store.set_purchase(TRANSACTION_ID, status=4, expiry=now, grace_end=now + 16 * DAY)

    verify_receipt(user, STORE, receipt)

    assert get_access_summary(user.id).access_expires_at == now + 16 * DAY


def test_sandbox_purchase_is_read_from_sandbox_host(user, app_store, verify_receipt, httpserver):
    receipt = app_store.set_purchase(TRANSACTION_ID, environment="Sandbox")

    response = verify_receipt(user, STORE, receipt)

    assert response.json["has_access"]
    assert [request.path.split("/")[1] for request, _ in httpserver.log] == ["Sandbox"]


def test_receipt_from_before_refund_gives_no_access(user, app_store, verify_receipt):
    receipt = app_store.set_purchase(TRANSACTION_ID)
    app_store.set_purchase(TRANSACTION_ID, status=5)

    assert not verify_receipt(user, STORE, receipt).json["has_access"]


def test_unsigned_transaction_id_is_rejected(user, app_store, verify_receipt):
    app_store.set_purchase(TRANSACTION_ID)

    assert get_error(verify_receipt(user, STORE, TRANSACTION_ID)) == (422, "invalid_receipt")


def test_receipt_under_other_root_certificate_is_rejected(user, app_store, verify_receipt):
    app_store.chain = SigningChain()
    receipt = app_store.set_purchase(TRANSACTION_ID)

    assert get_error(verify_receipt(user, STORE, receipt)) == (422, "invalid_receipt")


@pytest.mark.parametrize("fields", [{"bundle_id": "com.example.other"}, {"environment": "Xcode"}])
def test_receipt_of_other_app_or_environment_is_rejected(user, app_store, verify_receipt, fields):
    receipt = app_store.set_purchase(TRANSACTION_ID, **fields)

    assert get_error(verify_receipt(user, STORE, receipt)) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    ("failure", "expected"),
    [
        (create_error(400, 4000006), (422, "invalid_receipt")),
        (create_error(404, 4040010), (422, "invalid_receipt")),
        (create_error(404, 4040002), (503, "store_unavailable")),
        (create_error(404, 4040006), (503, "store_unavailable")),
        (create_error(429, 4290000), (503, "store_unavailable")),
        (create_error(500, 5000001), (503, "store_unavailable")),
        (Response("Unauthenticated", 401), (503, "store_unavailable")),
        (Response("<html>", 200), (503, "store_unavailable")),
    ],
)
def test_store_error_maps_to_api_error(user, app_store, verify_receipt, failure, expected):
    receipt = app_store.set_purchase(TRANSACTION_ID)
    app_store.failure = failure

    assert get_error(verify_receipt(user, STORE, receipt)) == expected


def test_notification_gives_access_before_app_sends_receipt(client, user, app_store):
    transaction = app_store.set_purchase(TRANSACTION_ID, user=user)

    response = app_store.send_notification(client, transaction, "SUBSCRIBED")

    assert response.status_code == 204
    assert get_access_summary(user.id).has_access


def test_late_renewal_notification_does_not_undo_refund(client, user, app_store):
    renewal = app_store.set_purchase(TRANSACTION_ID, user=user)
    refund = app_store.set_purchase(TRANSACTION_ID, user=user, status=5)
    app_store.send_notification(client, refund, "REFUND")

    app_store.send_notification(client, renewal, "DID_RENEW")

    assert get_access_summary(user.id).subscription.status == "expired"


def test_notification_without_transaction_is_accepted(client, app_store):
    assert app_store.send_notification(client, None, "TEST").status_code == 204


def test_notification_under_other_root_certificate_is_refused(client, user, app_store):
    transaction = app_store.set_purchase(TRANSACTION_ID, user=user)
    app_store.chain = SigningChain()

    response = app_store.send_notification(client, transaction)

    assert get_error(response) == (401, "unauthorized")
