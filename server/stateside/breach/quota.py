"""The limit on breach checks per user per UTC day."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from uuid import UUID

from sqlalchemy import case, select, update
from sqlalchemy.dialects.postgresql import insert

from stateside.breach.models import BreachQuota
from stateside.clock import get_today
from stateside.errors import ApiError, ErrorCode
from stateside.extensions import db

MAX_DAILY_CHECK_COUNT = 10


def get_remaining_check_count(user_id: UUID) -> int:
    check_count = db.session.scalar(
        select(BreachQuota.check_count).filter_by(user_id=user_id, day=get_today())
    )
    return MAX_DAILY_CHECK_COUNT - (check_count or 0)


@contextmanager
def reserve_check(user_id: UUID) -> Iterator[None]:
    """Count one check against today's quota, and release it if the block raises.

    The reservation is committed first, so no lock or connection is held while the block runs.
    """
    today = get_today()
    _increment_check_count(user_id, today)
    try:
        yield
    except Exception:
        _decrement_check_count(user_id, today)
        raise


def _increment_check_count(user_id: UUID, day: date) -> None:
    # A single statement, so concurrent requests cannot both take the last check.
    next_count = case((BreachQuota.day == day, BreachQuota.check_count + 1), else_=1)
    check_count = db.session.scalar(
        insert(BreachQuota)
        .values(user_id=user_id, day=day, check_count=1)
        .on_conflict_do_update(
            index_elements=[BreachQuota.user_id],
            set_={"day": day, "check_count": next_count},
            where=next_count <= MAX_DAILY_CHECK_COUNT,
        )
        .returning(BreachQuota.check_count)
    )
    db.session.commit()
    if check_count is None:
        raise ApiError(ErrorCode.BREACH_QUOTA_EXCEEDED)


def _decrement_check_count(user_id: UUID, day: date) -> None:
    db.session.execute(
        update(BreachQuota)
        .filter_by(user_id=user_id, day=day)
        .values(check_count=BreachQuota.check_count - 1)
    )
    db.session.commit()
