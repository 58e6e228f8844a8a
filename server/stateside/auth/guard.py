"""Authenticates the app's requests: `@blueprint.auth_required(user_auth)`."""

from typing import cast

from stateside.accounts.models import User
from stateside.auth.models import AuthSession
from stateside.auth.sessions import get_active_session
from stateside.auth.tokens import verify_token
from stateside.bearer_auth import create_bearer_auth
from stateside.errors import ApiError, ErrorCode
from stateside.rate_limits import RateLimit, enforce_rate_limit

REQUESTS_PER_ACCOUNT = RateLimit("requests-per-account", "600/minute")


def authenticate_user(access_token: str) -> AuthSession:
    """Return the token's session. It is read on each request, so revocation is immediate."""
    claims = verify_token(access_token, "access")
    if claims is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    session = get_active_session(claims.session_id, claims.user_id)
    enforce_rate_limit(REQUESTS_PER_ACCOUNT, session.user_id)
    return session


user_auth = create_bearer_auth("AccessToken", authenticate_user)


def get_current_session() -> AuthSession:
    return cast(AuthSession, user_auth.current_user)


def get_current_user() -> User:
    return get_current_session().user
