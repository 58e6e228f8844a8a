"""Copies a purchase's state from its store.

Receipts, notifications and the repair job all end here. They only name the purchase, and the
state always comes from the store's API, so their order and repetition do not matter.
"""

import logging
from functools import partial
from uuid import UUID

from sqlalchemy import select

from stateside.accounts.models import User
from stateside.alerts.schemas import PaymentProblemAlert
from stateside.alerts.service import raise_alert
from stateside.clients.store import (
    Purchase,
    PurchaseReference,
    Store,
    StoreClient,
    StoreUnavailableError,
    SubscriptionStatus,
)
from stateside.clock import get_today
from stateside.context import get_clients
from stateside.devices.service import list_public_keys
from stateside.events import AppEvent, emit_peers_changed, emit_to_user
from stateside.extensions import db
from stateside.subscriptions.models import Subscription
from stateside.transactions import acquire_lock, call_after_commit

logger = logging.getLogger(__name__)


def get_store_client(store: Store) -> StoreClient:
    client = get_clients().stores.get(store)
    if client is None:
        raise StoreUnavailableError(f"store={store} is not configured")
    return client


def sync_purchase(
    store: Store, reference: PurchaseReference, claimant_id: UUID | None = None
) -> Subscription | None:
    """Read the purchase and save it under its owner. Return None if it has no owner.

    `claimant_id` becomes the owner only of a purchase that belongs to no existing account.
    """
    # Taken before the read, so that an older reply can never overwrite a newer one.
    acquire_lock(f"purchase:{store}:{reference.provider_ref}")
    purchase = get_store_client(store).fetch_purchase(reference)
    subscription = _find_subscription(store, reference.provider_ref)
    replaced = _find_subscription(store, purchase.replaced_provider_ref)
    owner_id = _find_owner_id(purchase, subscription or replaced) or claimant_id
    if owner_id is None:
        db.session.rollback()
        return None

    if subscription is None:
        subscription = Subscription(
            store=store, provider_ref=reference.provider_ref, is_sandbox=reference.is_sandbox
        )
    _update_subscription(subscription, purchase, owner_id)
    if replaced and not replaced.is_replaced and subscription.has_access:
        replaced.is_replaced = True
        replaced.status = SubscriptionStatus.EXPIRED
        announce_access_change(replaced.user_id)
    db.session.commit()

    if subscription.needs_acknowledgement:
        _acknowledge_purchase(subscription, purchase.product_id)
    return subscription


def announce_access_change(user_id: UUID) -> None:
    """Notify the gateways and the user's devices once the transaction has committed."""
    call_after_commit(partial(emit_peers_changed, list_public_keys(user_id)))
    call_after_commit(partial(emit_to_user, user_id, AppEvent.SUBSCRIPTION_CHANGED))


def _find_subscription(store: Store, provider_ref: str | None) -> Subscription | None:
    if provider_ref is None:
        return None
    return db.session.scalar(
        select(Subscription)
        .where(Subscription.store == store, Subscription.provider_ref == provider_ref)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def _find_owner_id(purchase: Purchase, known_subscription: Subscription | None) -> UUID | None:
    """The account that paid most recently owns the purchase, else the one that holds it."""
    payer = _find_payer(purchase)
    if payer:
        return payer.id
    return known_subscription.user_id if known_subscription else None


def _find_payer(purchase: Purchase) -> User | None:
    try:
        payer_id = UUID(purchase.account_id or "")
    except ValueError:
        return None
    return db.session.get(User, payer_id)


def _update_subscription(subscription: Subscription, purchase: Purchase, owner_id: UUID) -> None:
    affected_user_ids = {owner_id, subscription.user_id or owner_id}
    was_past_due = subscription.status is SubscriptionStatus.PAST_DUE

    subscription.user_id = owner_id
    subscription.product_id = purchase.product_id
    subscription.plan = purchase.plan
    # Google Play can keep reporting a replaced purchase as active.
    if not subscription.is_replaced:
        subscription.status = purchase.status
    subscription.current_period_end = purchase.paid_period_end or subscription.current_period_end
    subscription.store_grace_end = purchase.store_grace_end
    subscription.cancel_at_period_end = not purchase.will_renew
    has_changed = db.session.is_modified(subscription)
    subscription.needs_acknowledgement = purchase.needs_acknowledgement
    subscription.last_sync_date = get_today()
    db.session.add(subscription)
    db.session.flush()

    if has_changed:
        for user_id in affected_user_ids:
            announce_access_change(user_id)
    if subscription.status is SubscriptionStatus.PAST_DUE and not was_past_due:
        raise_alert(owner_id, PaymentProblemAlert())


def _acknowledge_purchase(subscription: Subscription, product_id: str) -> None:
    """On failure `needs_acknowledgement` stays set, and a periodic task tries again."""
    client = get_store_client(subscription.store)
    try:
        client.acknowledge_purchase(subscription.reference, product_id)
    except StoreUnavailableError as error:
        logger.warning("Acknowledgement failed and will be retried: %s", error)
        return
    subscription.needs_acknowledgement = False
    db.session.commit()
