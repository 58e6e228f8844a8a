"""Ownership of a purchase, and the side effects of reading it. Both stores share this logic."""

from datetime import timedelta
from threading import Event

import pytest

from stateside.alerts.service import list_account_alerts
from stateside.clients.store import StoreUnavailableError
from stateside.subscriptions.access import get_access_summary, list_subscriptions
from tests.authorization import create_user_headers
from tests.concurrency import send_concurrently
from tests.factories import PASSWORD, DeviceFactory, UserFactory
from tests.responses import get_error

STORE = "app_store"
TRANSACTION_ID = "2000000001"
# At expiry a stalled store call fails by itself.
STALL_TIMEOUT_SECONDS = 60


@pytest.fixture
def receipt(user, app_store, verify_receipt):
    """The receipt of a purchase that `user` has verified."""
    receipt = app_store.set_purchase(TRANSACTION_ID, user=user)
    verify_receipt(user, STORE, receipt)
    return receipt


def delete_account(client, user):
    client.delete("/account", json={"password": PASSWORD}, headers=create_user_headers(user))


def test_other_account_cannot_claim_purchase(receipt, verify_receipt):
    assert get_error(verify_receipt(UserFactory(), STORE, receipt)) == (409, "purchase_in_use")


def test_unverified_purchase_goes_to_account_that_paid(user, app_store, verify_receipt):
    receipt = app_store.set_purchase(TRANSACTION_ID, user=user)

    response = verify_receipt(UserFactory(), STORE, receipt)

    assert get_error(response) == (409, "purchase_in_use")
    assert get_access_summary(user.id).has_access


def test_one_account_can_claim_purchase_of_deleted_account(client, user, receipt, verify_receipt):
    delete_account(client, user)

    first, second = (verify_receipt(UserFactory(), STORE, receipt) for _ in range(2))

    assert first.json["has_access"]
    assert get_error(second) == (409, "purchase_in_use")


@pytest.mark.usefixtures("receipt")
def test_purchase_moves_to_account_that_pays_again(user, app_store, verify_receipt):
    new_user = UserFactory()
    new_receipt = app_store.set_purchase(TRANSACTION_ID, user=new_user)

    response = verify_receipt(new_user, STORE, new_receipt)

    assert response.json["has_access"]
    assert list_subscriptions(user.id) == []


def test_concurrent_claims_have_one_winner(app, app_store):
    body = {"store": STORE, "receipt": app_store.set_purchase(TRANSACTION_ID)}
    claimants = [create_user_headers(UserFactory()) for _ in range(4)]

    responses = send_concurrently(
        app,
        4,
        lambda client: client.post("/subscription/verify", json=body, headers=claimants.pop()),
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.usefixtures("receipt")
def test_change_notifies_gateways_and_account(client, user, app_store, emitted_events):
    device = DeviceFactory(user=user)
    emitted_events.clear()

    app_store.send_notification(client, app_store.set_purchase(TRANSACTION_ID, status=5))

    assert [(event.name, event.payload, event.room) for event in emitted_events] == [
        ("peers_changed", {"public_keys": [device.wg_public_key]}, None),
        ("subscription_changed", None, f"user:{user.id}"),
    ]


@pytest.mark.usefixtures("receipt")
def test_failed_payment_raises_alert(client, user, app_store):
    app_store.send_notification(client, app_store.set_purchase(TRANSACTION_ID, status=3))

    assert [alert.content["kind"] for alert in list_account_alerts(user.id)] == ["payment_problem"]


@pytest.mark.usefixtures("receipt")
def test_repeated_notification_has_no_effect(client, app_store, emitted_events, now):
    transaction = app_store.set_purchase(
        TRANSACTION_ID, status=4, grace_end=now + timedelta(days=6)
    )
    app_store.send_notification(client, transaction)
    emitted_events.clear()

    response = app_store.send_notification(client, transaction)

    assert response.status_code == 204
    assert emitted_events == []


def test_unconfigured_store_is_unavailable(clients, user, verify_receipt):
    clients.stores.clear()

    assert get_error(verify_receipt(user, STORE, "receipt")) == (503, "store_unavailable")


def test_stalled_store_gets_at_most_four_calls_at_a_time(app, app_store, monkeypatch):
    stalled_receipts = []
    has_refused_request = Event()

    def stall_call(receipt):
        stalled_receipts.append(receipt)
        has_refused_request.wait(STALL_TIMEOUT_SECONDS)
        raise StoreUnavailableError("timeout")

    def send_receipt(client):
        client.post("/subscription/verify", json={"store": STORE, "receipt": "r"}, headers=headers)
        has_refused_request.set()

    monkeypatch.setattr(app_store.client, "parse_receipt", stall_call)
    headers = create_user_headers(UserFactory())

    send_concurrently(app, 5, send_receipt)

    assert len(stalled_receipts) == 4
