"""Checks that a user starts, and their saved results."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from stateside.breach.lookup import fetch_breaches
from stateside.breach.models import BreachCheck, RecheckState, hash_email
from stateside.breach.quota import reserve_check
from stateside.clock import get_today
from stateside.errors import ApiError, ErrorCode
from stateside.extensions import db
from stateside.rate_limits import RateLimit, enforce_rate_limit
from stateside.transactions import acquire_lock

# Each watched address costs one request to the source per new breach.
MAX_WATCHED_CHECK_COUNT = 10
# Failed checks are outside the daily quota, so this limit bounds them.
ATTEMPTS_PER_ACCOUNT = RateLimit("breach-checks-per-account", "30/minute")


def check_email(user_id: UUID, email: str) -> BreachCheck:
    """Query the source for `email`, and save the result over any earlier one."""
    enforce_rate_limit(ATTEMPTS_PER_ACCOUNT, user_id)
    with reserve_check(user_id):
        breaches = fetch_breaches(email)
    result = {
        "breaches": breaches,
        "checked_at": get_today(),
        "recheck_state": RecheckState.IDLE,
    }
    check = db.session.scalars(
        insert(BreachCheck)
        .values(user_id=user_id, email_hash=hash_email(email), **result)
        .on_conflict_do_update(index_elements=["user_id", "email_hash"], set_=result)
        .returning(BreachCheck),
        execution_options={"populate_existing": True},
    ).one()
    db.session.commit()
    return check


def list_checks(user_id: UUID) -> Sequence[BreachCheck]:
    return db.session.scalars(
        select(BreachCheck)
        .filter_by(user_id=user_id)
        .order_by(BreachCheck.checked_at.desc(), BreachCheck.sequence_number.desc())
    ).all()


def lock_check(user_id: UUID, check_id: UUID) -> BreachCheck:
    """Return the user's check, locked until the transaction ends."""
    check = db.session.scalar(
        select(BreachCheck).filter_by(id=check_id, user_id=user_id).with_for_update(),
        execution_options={"populate_existing": True},
    )
    if check is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return check


def set_watch(user_id: UUID, check_id: UUID, watch: bool) -> BreachCheck:
    acquire_lock(f"breach-watch:{user_id}")
    check = lock_check(user_id, check_id)
    if watch and not check.watch:
        if _count_watched_checks(user_id) >= MAX_WATCHED_CHECK_COUNT:
            raise ApiError(ErrorCode.BREACH_WATCH_LIMIT_REACHED)
        # The source may have added a breach while the address was not watched.
        if check.checked_at < get_today():
            check.recheck_state = RecheckState.QUEUED
    if not watch:
        check.recheck_state = RecheckState.IDLE
    check.watch = watch
    db.session.commit()
    return check


def delete_check(user_id: UUID, check_id: UUID) -> None:
    db.session.delete(lock_check(user_id, check_id))
    db.session.commit()


def _count_watched_checks(user_id: UUID) -> int:
    return db.session.scalars(
        select(func.count()).where(BreachCheck.user_id == user_id, BreachCheck.watch)
    ).one()
