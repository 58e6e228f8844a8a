"""Changes and deletes an account."""

from sqlalchemy import delete

from stateside.accounts.models import User
from stateside.accounts.queries import reserve_email
from stateside.accounts.schemas import ProfileUpdate
from stateside.auth.models import AuthSession
from stateside.auth.passwords import hash_password, verify_password
from stateside.auth.sessions import lock_active_session, revoke_sessions
from stateside.devices.service import list_public_keys
from stateside.errors import ApiError, ErrorCode
from stateside.events import SignOutReason, emit_peers_changed
from stateside.extensions import db
from stateside.rate_limits import RateLimit, enforce_rate_limit
from stateside.subscriptions.service import cancel_renewals

PASSWORD_CHECKS_PER_ACCOUNT = RateLimit("password-checks-per-account", "10/15 minutes")


def update_profile(user: User, update: ProfileUpdate) -> None:
    if "display_name" in update.model_fields_set:
        user.display_name = update.display_name
    if update.language:
        user.language = update.language
    db.session.commit()


def change_email(session: AuthSession, password: str, email: str) -> None:
    _authorize_change(session, password)
    if email != session.user.email:
        reserve_email(email)
        session.user.email = email
        db.session.commit()


def change_password(session: AuthSession, current_password: str, new_password: str) -> None:
    _authorize_change(session, current_password)
    replace_password(session.user, new_password, kept_session=session)


def replace_password(user: User, new_password: str, kept_session: AuthSession | None) -> None:
    """Set the password, and end every session but `kept_session`.

    An ended session cannot read alerts, so the app shows its sign-out reason as the alert.
    """
    user.password_hash = hash_password(new_password)
    ended_sessions = AuthSession.user_id == user.id
    if kept_session:
        ended_sessions &= AuthSession.id != kept_session.id
    revoke_sessions(ended_sessions, SignOutReason.PASSWORD_CHANGED)
    db.session.commit()


def delete_account(session: AuthSession, password: str) -> None:
    """Delete every row of the user. If a renewal cannot be canceled, nothing is deleted."""
    _authorize_change(session, password)
    user = session.user
    cancel_renewals(user.id)
    public_keys = list_public_keys(user.id)
    revoke_sessions(AuthSession.user_id == user.id, SignOutReason.ACCOUNT_DELETED)
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()
    emit_peers_changed(public_keys)


def _authorize_change(session: AuthSession, password: str) -> None:
    """Check `password`, then lock the account until the transaction ends."""
    enforce_rate_limit(PASSWORD_CHECKS_PER_ACCOUNT, session.user_id)
    if not verify_password(session.user, password):
        raise ApiError(ErrorCode.WRONG_PASSWORD)
    lock_active_session(session)
