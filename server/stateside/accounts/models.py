"""The user account."""

from datetime import UTC, datetime, time

from sqlalchemy.orm import Mapped, mapped_column

from stateside.clock import get_today
from stateside.extensions import Base, UuidPrimaryKey
from stateside.languages import Language


def _get_start_of_today() -> datetime:
    return datetime.combine(get_today(), time.min, UTC)


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    is_editor: Mapped[bool] = mapped_column(default=False)
    # Truncated to the day, because the time of sign-up is a time of use.
    created_at: Mapped[datetime] = mapped_column(default=_get_start_of_today)
