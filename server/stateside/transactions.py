"""Locks and callbacks that are bound to the current database transaction."""

import hashlib
from collections.abc import Callable

from sqlalchemy import BigInteger, event, func, literal, select
from sqlalchemy.orm import Session

from stateside.extensions import db

CALLBACKS_KEY = "after_commit_callbacks"


def acquire_lock(name: str) -> None:
    """Wait for the lock called `name`, and hold it until the transaction ends."""
    # The name may hold an email address, so only its hash is sent to PostgreSQL.
    lock_id = int.from_bytes(hashlib.sha256(name.encode()).digest()[:8], signed=True)
    db.session.execute(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))


def call_after_commit(callback: Callable[[], None]) -> None:
    """Call `callback` once the transaction has committed. A rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    for callback in session.info.pop(CALLBACKS_KEY, []):
        callback()


@event.listens_for(Session, "after_rollback")
def _discard_callbacks(session: Session) -> None:
    session.info.pop(CALLBACKS_KEY, None)
