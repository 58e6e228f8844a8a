"""Access that an operator grants. An account has at most one such subscription."""

from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import delete

from stateside.clients.store import Store, SubscriptionStatus
from stateside.clock import get_now
from stateside.extensions import db
from stateside.subscriptions.models import Subscription
from stateside.subscriptions.sync import announce_access_change


def grant_access(user_id: UUID, day_count: int) -> datetime:
    """Give access for today and `day_count` more days, replacing an earlier grant."""
    now = get_now()
    end = datetime.combine(now.date() + timedelta(days=day_count + 1), time.min, now.tzinfo)
    _delete_grant(user_id)
    db.session.add(
        Subscription(
            user_id=user_id,
            store=Store.COMPLIMENTARY,
            provider_ref=str(user_id),
            status=SubscriptionStatus.ACTIVE,
            current_period_end=end,
            cancel_at_period_end=True,
        )
    )
    announce_access_change(user_id)
    db.session.commit()
    return end


def revoke_access(user_id: UUID) -> bool:
    """End the grant. Return whether there was one."""
    had_grant = _delete_grant(user_id)
    announce_access_change(user_id)
    db.session.commit()
    return had_grant


def _delete_grant(user_id: UUID) -> bool:
    deleted_id = db.session.scalar(
        delete(Subscription)
        .where(Subscription.user_id == user_id, Subscription.store == Store.COMPLIMENTARY)
        .returning(Subscription.id)
    )
    return deleted_id is not None
