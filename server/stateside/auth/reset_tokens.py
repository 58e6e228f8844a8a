"""Password reset tokens.

Nothing is stored. A token holds a fingerprint of the account's credentials, so it stops working
once it has been used, or the password or email has changed in any other way.
"""

import hashlib
from datetime import timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from stateside.accounts.models import User
from stateside.context import get_settings
from stateside.extensions import db

# At expiry the link is refused. The email in tasks.py states this duration.
RESET_TOKEN_LIFETIME = timedelta(hours=1)


def create_reset_token(user: User) -> str:
    return _create_serializer().dumps([user.id.hex, _get_fingerprint(user)])


def find_reset_user(token: str) -> User | None:
    """Return the account that a valid `token` resets, locked until the transaction ends."""
    try:
        user_id, fingerprint = _create_serializer().loads(
            token, max_age=int(RESET_TOKEN_LIFETIME.total_seconds())
        )
    except BadData:
        return None
    user = db.session.get(User, UUID(user_id), with_for_update=True, populate_existing=True)
    return user if user and _get_fingerprint(user) == fingerprint else None


def _get_fingerprint(user: User) -> str:
    return hashlib.sha256(f"{user.email} {user.password_hash}".encode()).hexdigest()[:32]


def _create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(
        # itsdangerous signs with the last key of the list.
        list(reversed(get_settings().secret_keys)),
        salt="password-reset",
        signer_kwargs={"digest_method": hashlib.sha256},
    )
