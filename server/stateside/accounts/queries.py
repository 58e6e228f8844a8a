"""Account look-ups that several packages share."""

from sqlalchemy import select

from stateside.accounts.models import User
from stateside.errors import ApiError, ErrorCode
from stateside.extensions import db
from stateside.transactions import acquire_lock


def find_user_by_email(email: str) -> User | None:
    """Find the account of a normalized `email`."""
    return db.session.scalar(select(User).where(User.email == email))


def reserve_email(email: str) -> None:
    """Keep `email` free until the transaction ends, or raise EMAIL_IN_USE.

    Relying on the unique constraint would write the address to PostgreSQL's error log.
    """
    acquire_lock(f"email:{email}")
    if find_user_by_email(email):
        raise ApiError(ErrorCode.EMAIL_IN_USE)
