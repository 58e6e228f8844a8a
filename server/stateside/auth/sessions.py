"""Finds, validates and revokes sessions."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, update

from stateside.accounts.models import User
from stateside.accounts.queries import lock_account
from stateside.auth.models import AuthSession
from stateside.clock import get_today
from stateside.errors import ApiError, ErrorCode
from stateside.events import SignOutReason, disconnect_session
from stateside.extensions import db
from stateside.transactions import call_after_commit


def find_active_session(session_id: UUID) -> AuthSession | None:
    session = db.session.get(AuthSession, session_id)
    return session if session and _is_active(session) else None


def get_active_session(session_id: UUID, user_id: UUID) -> AuthSession:
    """Read the session, or raise the ApiError that says why it has ended."""
    session = db.session.get(AuthSession, session_id, populate_existing=True)
    if session and _is_active(session):
        return session
    if session and session.revocation_reason:
        raise ApiError(ErrorCode(session.revocation_reason))
    if db.session.get(User, user_id, populate_existing=True) is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    raise ApiError(ErrorCode.SESSION_EXPIRED)


def lock_active_session(session: AuthSession) -> None:
    """Lock the session's account. Raise ApiError if the session has ended since it was read.

    Otherwise a request in progress could undo the removal or password change that ended it.
    """
    lock_account(session.user_id)
    get_active_session(session.id, session.user_id)


def revoke_sessions(condition: ColumnElement[bool], reason: SignOutReason) -> None:
    """Revoke the sessions that match `condition`. The caller commits."""
    session_ids = db.session.scalars(
        update(AuthSession)
        .where(condition, AuthSession.revocation_reason.is_(None))
        .values(revocation_reason=reason)
        .returning(AuthSession.id)
    )
    for session_id in session_ids:
        call_after_commit(partial(disconnect_session, session_id, reason))


def _is_active(session: AuthSession) -> bool:
    return session.revocation_reason is None and get_today() <= session.expiry_date
