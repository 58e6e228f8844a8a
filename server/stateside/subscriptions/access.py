"""Summarizes the access that an account's subscriptions give."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from stateside.clients.store import SubscriptionStatus
from stateside.context import get_clients
from stateside.extensions import db
from stateside.subscriptions.models import Subscription
from stateside.subscriptions.schemas import AccessSummary, SubscriptionResponse


def list_subscriptions(user_id: UUID) -> Sequence[Subscription]:
    return db.session.scalars(
        select(Subscription).where(Subscription.user_id == user_id).order_by(Subscription.id)
    ).all()


def get_access_summary(user_id: UUID) -> AccessSummary:
    subscriptions = list_subscriptions(user_id)
    expiry_times = [item.access_expires_at for item in subscriptions if item.access_expires_at]
    primary = max(subscriptions, key=_rank_subscription, default=None)
    return AccessSummary(
        has_access=any(item.has_access for item in subscriptions),
        access_expires_at=max(expiry_times, default=None),
        subscription=_create_response(primary) if primary else None,
        renewing_stores=sorted({item.store for item in subscriptions if item.is_renewing}),
    )


def _rank_subscription(subscription: Subscription) -> tuple[bool, bool, float]:
    is_pending = subscription.status is SubscriptionStatus.PENDING
    end = subscription.access_expires_at or subscription.current_period_end
    return subscription.has_access, is_pending, end.timestamp() if end else 0


def _create_response(subscription: Subscription) -> SubscriptionResponse:
    return SubscriptionResponse(
        store=subscription.store,
        plan=subscription.plan,
        status=_get_current_status(subscription),
        current_period_end=subscription.current_period_end,
        cancel_at_period_end=subscription.cancel_at_period_end,
        manage_url=_find_manage_url(subscription),
    )


def _get_current_status(subscription: Subscription) -> SubscriptionStatus:
    """Report a lapsed subscription as expired even before the store says so."""
    was_paid = subscription.status in (SubscriptionStatus.ACTIVE, SubscriptionStatus.CANCELED)
    if was_paid and not subscription.has_access:
        return SubscriptionStatus.EXPIRED
    return subscription.status


def _find_manage_url(subscription: Subscription) -> str | None:
    client = get_clients().stores.get(subscription.store)
    if client is None or subscription.product_id is None:
        return None
    return client.get_manage_url(subscription.product_id)
