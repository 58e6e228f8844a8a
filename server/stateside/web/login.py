"""Browser sign-in. The cookie holds an AuthSession id, so the server can end it at any time."""

from dataclasses import dataclass
from typing import cast
from uuid import UUID

from flask import abort
from flask_login import LoginManager, UserMixin, current_user

from stateside.auth.models import AuthSession
from stateside.auth.sessions import find_active_session


@dataclass
class BrowserLogin(UserMixin):  # type: ignore[misc]
    """Adapts an AuthSession to Flask-Login's user interface."""

    auth_session: AuthSession

    def get_id(self) -> str:
        return str(self.auth_session.id)


def _load_login(session_id: str) -> BrowserLogin | None:
    auth_session = find_active_session(UUID(session_id))
    return BrowserLogin(auth_session) if auth_session else None


login_manager = LoginManager()
login_manager.user_loader(_load_login)
login_manager.login_view = "portal.auth.sign_in"
login_manager.login_message = None
# Session protection compares client IP addresses, which change whenever the VPN connects.
login_manager.session_protection = None


def require_login() -> None:
    """Redirect to the sign-in page unless the browser is signed in."""
    if not current_user.is_authenticated:
        abort(login_manager.unauthorized())


def get_auth_session() -> AuthSession:
    return cast(BrowserLogin, current_user).auth_session
