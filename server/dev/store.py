"""A stand-in for both app stores, matching the app's fake Billing.

A receipt is `dev:<plan>:<account id>:<purchase time in epoch milliseconds>`. The purchase is
pending for APPROVAL_DELAY, then active, and renews forever. `POST /dev/store/status` overrides
the status. Overrides are kept in Redis, so that the API and the worker agree. The payload of a
notification is the receipt.
"""

import re
import threading
from datetime import UTC, datetime, timedelta

from apiflask import APIBlueprint
from flask import current_app
from pydantic import BaseModel

from stateside.clients.store import (
    Plan,
    Purchase,
    PurchaseNotFoundError,
    PurchaseReference,
    Store,
    SubscriptionStatus,
)
from stateside.clock import get_now
from stateside.context import get_redis, get_redis_key, get_settings
from stateside.subscriptions.sync import sync_purchase

RECEIPT_PATTERN = re.compile(r"dev:(monthly|yearly):([0-9a-f-]{36}):([0-9]{1,13})")
APPROVAL_DELAY = timedelta(seconds=2)
PERIOD_BY_PLAN = {Plan.MONTHLY: timedelta(days=30), Plan.YEARLY: timedelta(days=365)}

blueprint = APIBlueprint("dev_store", __name__, enable_openapi=False)


def create_receipt(plan: Plan, account_id: object, purchase_time: datetime) -> str:
    return f"dev:{plan}:{account_id}:{int(purchase_time.timestamp() * 1000)}"


class FakeStore:
    def __init__(self, store: Store) -> None:
        self._store = store

    def parse_receipt(self, receipt: str) -> PurchaseReference:
        reference = PurchaseReference(receipt)
        if self.fetch_purchase(reference).status is SubscriptionStatus.PENDING:
            self._schedule_notification(reference)
        return reference

    def parse_notification(self, payload: str, bearer_token: str) -> PurchaseReference | None:
        return PurchaseReference(payload)

    def fetch_purchase(self, reference: PurchaseReference) -> Purchase:
        match = RECEIPT_PATTERN.fullmatch(reference.provider_ref)
        if match is None:
            raise PurchaseNotFoundError(f"receipt does not match {RECEIPT_PATTERN.pattern}")
        plan = Plan(match[1])
        purchase_time = datetime.fromtimestamp(int(match[3]) / 1000, UTC)
        status = _get_status(reference, purchase_time)
        return Purchase(
            status=status,
            product_id=plan,
            plan=plan,
            paid_period_end=_get_period_end(status, purchase_time, PERIOD_BY_PLAN[plan]),
            will_renew=status not in (SubscriptionStatus.CANCELED, SubscriptionStatus.EXPIRED),
            account_id=match[2],
        )

    def acknowledge_purchase(self, reference: PurchaseReference, product_id: str) -> None:
        """Do nothing: no fake purchase needs an acknowledgement."""

    def cancel_renewal(self, reference: PurchaseReference) -> None:
        get_redis().set(_get_override_key(reference), SubscriptionStatus.CANCELED)

    def get_manage_url(self, product_id: str) -> str:
        return f"{get_settings().public_url}/portal"

    def _schedule_notification(self, reference: PurchaseReference) -> None:
        app_context = current_app.app_context()

        def notify_server() -> None:
            with app_context:
                # The phone's clock may be ahead, so the purchase time alone does not approve it.
                get_redis().set(_get_override_key(reference), SubscriptionStatus.ACTIVE, nx=True)
                sync_purchase(self._store, reference)

        timer = threading.Timer(APPROVAL_DELAY.total_seconds(), notify_server)
        timer.daemon = True
        timer.start()


class StatusOverride(BaseModel):
    store: Store
    receipt: str
    status: SubscriptionStatus


@blueprint.post("/dev/store/status")
@blueprint.input(StatusOverride, arg_name="body")
def override_status(body: StatusOverride) -> tuple[str, int]:
    reference = PurchaseReference(body.receipt)
    get_redis().set(_get_override_key(reference), body.status)
    sync_purchase(body.store, reference)
    return "", 204


def _get_override_key(reference: PurchaseReference) -> str:
    return get_redis_key(f"fake-store:{reference.provider_ref}")


def _get_status(reference: PurchaseReference, purchase_time: datetime) -> SubscriptionStatus:
    override = get_redis().get(_get_override_key(reference))
    if isinstance(override, bytes):
        return SubscriptionStatus(override.decode())
    is_approved = get_now() >= purchase_time + APPROVAL_DELAY
    return SubscriptionStatus.ACTIVE if is_approved else SubscriptionStatus.PENDING


def _get_period_end(
    status: SubscriptionStatus, purchase_time: datetime, period: timedelta
) -> datetime | None:
    if status is SubscriptionStatus.PENDING:
        return None
    if status in (SubscriptionStatus.PAST_DUE, SubscriptionStatus.EXPIRED):
        return get_now()
    renewal_count = max(0, (get_now() - purchase_time) // period)
    return purchase_time + (renewal_count + 1) * period
