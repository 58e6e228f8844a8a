"""A security alert that a device has not acknowledged yet."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from stateside.clock import get_today
from stateside.extensions import Base, UuidPrimaryKey


class Alert(Base):
    __tablename__ = "alerts"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # None if the account had no device; any session of the account then receives the alert.
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    # A serialized schemas.AlertContent.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_on: Mapped[date] = mapped_column(default=get_today)
    # Orders alerts without storing a time of day.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
