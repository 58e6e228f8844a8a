"""Changes and deletes an account."""

from sqlalchemy import delete

from stateside.accounts.models import User
from stateside.accounts.queries import reserve_email
from stateside.accounts.schemas import ProfileUpdate
from stateside.auth.models import AuthSession
from stateside.auth.passwords import hash_password, verify_password
from stateside.auth.sessions import revoke_sessions
from stateside.devices.service import list_public_keys, lock_devices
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


def change_email(user: User, password: str, email: str) -> None:
    _confirm_password(user, password)
    if email != user.email:
        reserve_email(email)
        user.email = email
        db.session.commit()


def change_password(session: AuthSession, current_password: str, new_password: str) -> None:
    _confirm_password(session.user, current_password)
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


def delete_account(user: User, password: str) -> None:
    """Delete every row of the user. If a renewal cannot be canceled, nothing is deleted."""
    _confirm_password(user, password)
    cancel_renewals(user.id)
    lock_devices(user.id)
    public_keys = list_public_keys(user.id)
    revoke_sessions(AuthSession.user_id == user.id, SignOutReason.ACCOUNT_DELETED)
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()
    emit_peers_changed(public_keys)


def _confirm_password(user: User, password: str) -> None:
    enforce_rate_limit(PASSWORD_CHECKS_PER_ACCOUNT, user.id)
    if not verify_password(user, password):
        raise ApiError(ErrorCode.WRONG_PASSWORD)
