"""Starts, refreshes and ends sessions."""

from uuid import uuid4

from sqlalchemy import delete, select

from stateside.accounts.models import User
from stateside.accounts.queries import find_user_by_email, lock_account, reserve_email
from stateside.auth.models import AuthSession, get_session_expiry_date
from stateside.auth.passwords import hash_password, verify_password
from stateside.auth.sessions import get_active_session, lock_active_session, revoke_sessions
from stateside.auth.tokens import verify_token
from stateside.client_address import get_client_network
from stateside.clock import get_today
from stateside.devices.service import delete_device
from stateside.errors import ApiError, ErrorCode
from stateside.events import SignOutReason, disconnect_session
from stateside.extensions import db
from stateside.languages import Language
from stateside.rate_limits import RateLimit, enforce_rate_limit

# Limits per address are generous, because all users of a gateway share its address.
SIGN_UPS_PER_ADDRESS = RateLimit("sign-ups-per-address", "60/minute")
SIGN_INS_PER_ADDRESS = RateLimit("sign-ins-per-address", "120/minute")
# One address cannot exhaust the limit per email, so it cannot lock the account's owner out.
SIGN_INS_PER_EMAIL_AND_ADDRESS = RateLimit("sign-ins-per-email-and-address", "20/15 minutes")
SIGN_INS_PER_EMAIL = RateLimit("sign-ins-per-email", "120/hour")
REFRESHES_PER_SESSION = RateLimit("refreshes-per-session", "60/minute")


def sign_up(email: str, password: str, language: Language) -> AuthSession:
    enforce_rate_limit(SIGN_UPS_PER_ADDRESS, get_client_network())
    password_hash = hash_password(password)
    reserve_email(email)
    return _start_session(User(email=email, password_hash=password_hash, language=language))


def sign_in(email: str, password: str) -> AuthSession:
    client_network = get_client_network()
    enforce_rate_limit(SIGN_INS_PER_ADDRESS, client_network)
    enforce_rate_limit(SIGN_INS_PER_EMAIL_AND_ADDRESS, (email, client_network))
    enforce_rate_limit(SIGN_INS_PER_EMAIL, email)
    user = find_user_by_email(email)
    # Returns the connection to the pool for the duration of the hash.
    db.session.commit()
    is_password_correct = verify_password(user, password)
    if user is None or not is_password_correct or not _lock_unchanged_password(user):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    return _start_session(user)


def refresh_session(refresh_token: str) -> AuthSession:
    """Rotate the session's refresh token.

    The previous token stays valid until its successor is used, and yields that same successor, so
    a lost response or two concurrent refreshes sign nobody out. An older token can only be a
    copy, and ends the session.
    """
    claims = verify_token(refresh_token, "refresh")
    if claims is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    enforce_rate_limit(REFRESHES_PER_SESSION, claims.session_id)
    lock_account(claims.user_id)
    session = get_active_session(claims.session_id, claims.user_id)

    if claims.token_id == session.refresh_token_id:
        session.previous_refresh_token_id = session.refresh_token_id
        session.refresh_token_id = uuid4()
    elif claims.token_id != session.previous_refresh_token_id:
        revoke_sessions(AuthSession.id == session.id, SignOutReason.SESSION_EXPIRED)
        db.session.commit()
        raise ApiError(ErrorCode.SESSION_EXPIRED)

    session.expiry_date = get_session_expiry_date()
    if session.device:
        session.device.last_seen_date = get_today()
    db.session.commit()
    return session


def sign_out(session: AuthSession) -> None:
    """End the session and remove its device."""
    lock_active_session(session)
    if session.device:
        delete_device(session, session.device)
    db.session.execute(delete(AuthSession).where(AuthSession.id == session.id))
    db.session.commit()
    disconnect_session(session.id)


def _lock_unchanged_password(user: User) -> bool:
    """Block password changes until the commit. Return False if one happened since the read.

    Otherwise a session started with the old password could outlive the change.
    """
    query = select(User.id).where(User.id == user.id, User.password_hash == user.password_hash)
    return db.session.scalar(query.with_for_update(read=True)) is not None


def _start_session(user: User) -> AuthSession:
    session = AuthSession(user=user)
    db.session.add(session)
    db.session.commit()
    return session
