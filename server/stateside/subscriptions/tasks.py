"""Periodic tasks. Their work is derived from the database, so a killed worker loses none."""

import logging
from datetime import timedelta

from celery import shared_task
from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.orm import aliased

from stateside.alerts.schemas import AccessEndingAlert
from stateside.alerts.service import raise_alert
from stateside.clients.store import (
    PurchaseNotFoundError,
    PurchaseReference,
    Store,
    StoreUnavailableError,
    SubscriptionStatus,
)
from stateside.clock import get_now, get_today
from stateside.context import get_clients
from stateside.extensions import db
from stateside.subscriptions.models import Subscription
from stateside.subscriptions.sync import sync_purchase

logger = logging.getLogger(__name__)

# At expiry the remaining purchases are left to the next run.
ACKNOWLEDGEMENT_RUN_TIMEOUT = timedelta(seconds=30)
REPAIR_RUN_TIMEOUT = timedelta(minutes=5)
MAX_BATCH_SIZE = 2000
# After this long, neither a pause (3 months) nor a billing retry (60 days) can resume a purchase.
MAX_RESUMABLE_AGE = timedelta(days=100)
ACCESS_ENDING_NOTICE = timedelta(days=3)


@shared_task
def acknowledge_purchases() -> None:
    """Retry failed acknowledgements. Google Play refunds an unacknowledged purchase."""
    _sync_purchases(Subscription.needs_acknowledgement.is_(True), ACKNOWLEDGEMENT_RUN_TIMEOUT)


@shared_task
def repair_subscriptions() -> None:
    """Recover from missed notifications: overdue renewals on each run, the rest once a day."""
    now = get_now()
    is_pending = Subscription.status == SubscriptionStatus.PENDING
    is_overdue = (Subscription.current_period_end <= now) & (Subscription.access_expires_at > now)
    _sync_purchases(is_pending | is_overdue, REPAIR_RUN_TIMEOUT)

    last_end = func.greatest(Subscription.current_period_end, Subscription.store_grace_end)
    can_change = ~Subscription.is_replaced & (last_end > now - MAX_RESUMABLE_AGE)
    _sync_purchases(can_change & (Subscription.last_sync_date < get_today()), REPAIR_RUN_TIMEOUT)


@shared_task
def alert_ending_access() -> None:
    """Alert, once per end date, each user whose access is about to end without a renewal."""
    now = get_now()
    other = aliased(Subscription)
    has_longer_access = exists().where(
        other.user_id == Subscription.user_id,
        other.access_expires_at > Subscription.access_expires_at,
    )
    rows = db.session.execute(
        select(Subscription, Subscription.access_expires_at)
        .where(
            Subscription.cancel_at_period_end,
            Subscription.access_expires_at.between(now, now + ACCESS_ENDING_NOTICE),
            Subscription.access_expires_at.is_distinct_from(Subscription.alerted_access_end),
            ~has_longer_access,
        )
        .with_for_update(skip_locked=True)
    ).all()
    for subscription, access_expires_at in rows:
        subscription.alerted_access_end = access_expires_at
        raise_alert(subscription.user_id, AccessEndingAlert(access_expires_at=access_expires_at))
    db.session.commit()


def _sync_purchases(condition: ColumnElement[bool], timeout: timedelta) -> None:
    deadline = get_now() + timeout
    rows = db.session.execute(
        select(Subscription.store, Subscription.provider_ref, Subscription.is_sandbox)
        .where(condition, Subscription.store.in_(list(get_clients().stores)))
        # In a fixed order, purchases that keep failing could starve the others.
        .order_by(func.random())
        .limit(MAX_BATCH_SIZE)
    ).all()
    for store, provider_ref, is_sandbox in rows:
        if get_now() >= deadline:
            return
        _try_sync_purchase(store, PurchaseReference(provider_ref, is_sandbox))


def _try_sync_purchase(store: Store, reference: PurchaseReference) -> None:
    """Neither failure changes access: a wrong setting also makes a store answer "not found"."""
    try:
        sync_purchase(store, reference)
    except StoreUnavailableError as error:
        db.session.rollback()
        logger.warning("Purchase was not synced and will be retried: %s", error)
    except PurchaseNotFoundError:
        db.session.execute(
            update(Subscription)
            .where(Subscription.store == store, Subscription.provider_ref == reference.provider_ref)
            .values(last_sync_date=get_today())
        )
        db.session.commit()
