"""Account look-ups and locks that several packages share."""

from uuid import UUID

from sqlalchemy import select

from stateside.accounts.models import User
from stateside.errors import ApiError, ErrorCode
from stateside.extensions import db
from stateside.transactions import acquire_lock


def find_user_by_email(email: str) -> User | None:
    """Find the account of a normalized `email`."""
    return db.session.scalar(select(User).where(User.email == email))


def lock_account(user_id: UUID) -> None:
    """Serialize changes to the account's credentials, sessions and devices until the commit."""
    # FOR NO KEY UPDATE, which lets other transactions insert rows that refer to the user.
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


def reserve_email(email: str) -> None:
    """Keep `email` free until the transaction ends, or raise EMAIL_IN_USE.

    Relying on the unique constraint would write the address to PostgreSQL's error log.
    """
    acquire_lock(f"email:{email}")
    if find_user_by_email(email):
        raise ApiError(ErrorCode.EMAIL_IN_USE)
