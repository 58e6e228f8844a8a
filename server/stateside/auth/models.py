"""A sign-in of the app or of the portal."""

from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stateside.accounts.models import User
from stateside.clock import get_today
from stateside.devices.models import Device
from stateside.events import SignOutReason
from stateside.extensions import Base, UuidPrimaryKey

# A session that is not refreshed for this long ends, and the user has to sign in again.
SESSION_IDLE_TIMEOUT = timedelta(days=90)


def get_session_expiry_date() -> date:
    return get_today() + SESSION_IDLE_TIMEOUT


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Device.id, ondelete="SET NULL"), index=True
    )
    refresh_token_id: Mapped[UUID] = mapped_column(default=uuid4)
    previous_refresh_token_id: Mapped[UUID | None]
    expiry_date: Mapped[date] = mapped_column(default=get_session_expiry_date)
    # A revoked session is kept until it expires, so that its device can be told the reason.
    revocation_reason: Mapped[SignOutReason | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    device: Mapped[Device | None] = relationship()
