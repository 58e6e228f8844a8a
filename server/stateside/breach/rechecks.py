"""Re-checks watched addresses when the source adds a breach.

The server has only a hash of each address, so it asks the user's phones to submit it again.
"""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from stateside.alerts.schemas import BreachRecheckAlert, NewBreachAlert
from stateside.alerts.service import raise_alert
from stateside.breach.lookup import fetch_breaches
from stateside.breach.models import BreachCheck, KnownBreach, RecheckState, StoredBreach, hash_email
from stateside.breach.service import lock_check
from stateside.clock import get_today
from stateside.context import get_settings
from stateside.errors import ApiError, ErrorCode
from stateside.extensions import db
from stateside.rate_limits import RateLimit, enforce_rate_limit


def get_rechecks_per_minute() -> int:
    """Return half of the source's rate limit; the other half is left for interactive checks."""
    return get_settings().breach_requests_per_minute // 2


def queue_rechecks(source_id: str) -> None:
    """Queue every watched check, unless that was already done for the breach `source_id`."""
    is_new_breach = db.session.scalar(
        insert(KnownBreach)
        .values(source_id=source_id)
        .on_conflict_do_nothing()
        .returning(KnownBreach.source_id)
    )
    if is_new_breach:
        db.session.execute(
            update(BreachCheck).where(BreachCheck.watch).values(recheck_state=RecheckState.QUEUED)
        )
    db.session.commit()


def request_next_recheck() -> bool:
    """Ask the phones for the address of one queued check. Return False if none is queued."""
    check = db.session.scalar(
        select(BreachCheck)
        .filter_by(recheck_state=RecheckState.QUEUED)
        .order_by(BreachCheck.recheck_requested_on)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if check is None:
        return False
    check.recheck_state = RecheckState.REQUESTED
    check.recheck_requested_on = get_today()
    raise_alert(check.user_id, BreachRecheckAlert(check_id=check.id))
    db.session.commit()
    return True


def recheck_email(user_id: UUID, check_id: UUID, email: str) -> None:
    """Run the check's due re-check outside the daily quota. Do nothing if none is due."""
    check = lock_check(user_id, check_id)
    # Release the lock and the connection before waiting for the source.
    db.session.commit()
    if check.email_hash != hash_email(email):
        raise ApiError(ErrorCode.NOT_FOUND)
    if check.recheck_state is RecheckState.IDLE:
        return
    enforce_rate_limit(RateLimit("breach-recheck", f"{get_rechecks_per_minute()}/minute"), "all")
    _save_recheck(user_id, check_id, fetch_breaches(email))


def _save_recheck(user_id: UUID, check_id: UUID, breaches: list[StoredBreach]) -> None:
    # With the row locked, only one of several phones that answer at once sees a breach as new.
    check = lock_check(user_id, check_id)
    known_ids = {breach["source_id"] for breach in check.breaches}
    new_names = [breach["name"] for breach in breaches if breach["source_id"] not in known_ids]
    check.breaches = breaches
    check.checked_at = get_today()
    check.recheck_state = RecheckState.IDLE
    if new_names:
        raise_alert(user_id, NewBreachAlert(check_id=check.id, breach_names=new_names))
    db.session.commit()
