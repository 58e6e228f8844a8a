"""Handles receipts, store notifications and cancellation."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore
from uuid import UUID

from stateside.clients.store import (
    InvalidNotificationError,
    PurchaseNotFoundError,
    Store,
    StoreUnavailableError,
    SubscriptionStatus,
)
from stateside.errors import ApiError, ErrorCode, FieldErrorCode
from stateside.rate_limits import RateLimit, enforce_rate_limit
from stateside.subscriptions.access import list_subscriptions
from stateside.subscriptions.models import Subscription
from stateside.subscriptions.sync import get_store_client, sync_purchase

logger = logging.getLogger(__name__)

RECEIPTS_PER_ACCOUNT = RateLimit("receipts-per-account", "20/minute")
# A store call holds a database connection, so a slow store must not get all of a process's pool.
MAX_CONCURRENT_STORE_CALL_COUNT = 4
# At expiry a request that still waits for a slot is answered with `store_unavailable`.
STORE_CALL_SLOT_TIMEOUT_SECONDS = 2

_store_call_slots = BoundedSemaphore(MAX_CONCURRENT_STORE_CALL_COUNT)


def verify_receipt(user_id: UUID, store: Store, receipt: str) -> None:
    """Attach the purchase that `receipt` points to, unless another account owns it."""
    enforce_rate_limit(RECEIPTS_PER_ACCOUNT, user_id)
    try:
        with _guard_store_call():
            reference = get_store_client(store).parse_receipt(receipt)
            subscription = sync_purchase(store, reference, claimant_id=user_id)
    except PurchaseNotFoundError as error:
        fields = {"receipt": FieldErrorCode.INVALID}
        raise ApiError(ErrorCode.INVALID_RECEIPT, fields=fields) from error
    if subscription is None or subscription.user_id != user_id:
        raise ApiError(ErrorCode.PURCHASE_IN_USE)


def handle_notification(store: Store, payload: str, bearer_token: str = "") -> None:
    """Re-read the purchase that the notification names. After an error the store resends it."""
    try:
        with _guard_store_call():
            reference = get_store_client(store).parse_notification(payload, bearer_token)
            if reference:
                sync_purchase(store, reference)
    except InvalidNotificationError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The notification is not authentic.") from error
    except PurchaseNotFoundError as error:
        logger.warning("Ignored a notification for an unknown purchase: %s", error)


def cancel_renewals(user_id: UUID) -> None:
    """Stop the user's Google Play renewals. The App Store has no such call."""
    for subscription in list_subscriptions(user_id):
        if subscription.store is Store.GOOGLE_PLAY and _may_renew(subscription):
            with _guard_store_call():
                get_store_client(subscription.store).cancel_renewal(subscription.reference)


def _may_renew(subscription: Subscription) -> bool:
    """A canceled purchase counts: the user may have restored it since the last notification."""
    has_ended = (
        subscription.status is SubscriptionStatus.EXPIRED and subscription.cancel_at_period_end
    )
    return not (has_ended or subscription.is_replaced)


@contextmanager
def _guard_store_call() -> Iterator[None]:
    """Limit the number of concurrent store calls, and convert an outage into an ApiError."""
    if not _store_call_slots.acquire(timeout=STORE_CALL_SLOT_TIMEOUT_SECONDS):
        raise ApiError(ErrorCode.STORE_UNAVAILABLE)
    try:
        yield
    except StoreUnavailableError as error:
        logger.warning("Store request failed: %s", error)
        raise ApiError(ErrorCode.STORE_UNAVAILABLE) from error
    finally:
        _store_call_slots.release()
