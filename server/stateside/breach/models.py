"""Saved breach checks, the daily quota, and the breaches that already triggered a re-check."""

import hashlib
from datetime import date
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stateside.accounts.models import User
from stateside.clock import get_today
from stateside.extensions import Base, UuidPrimaryKey


def hash_email(email: str) -> str:
    return hashlib.sha256(email.encode()).hexdigest()


class RecheckState(StrEnum):
    # No re-check is due.
    IDLE = "idle"
    # The result may be stale; request_rechecks will ask the phone when the rate limit allows.
    QUEUED = "queued"
    # The phone has been asked to submit the address.
    REQUESTED = "requested"


class StoredBreach(TypedDict):
    source_id: str
    name: str
    breach_date: str
    data_classes: list[str]


class BreachCheck(Base):
    """The latest result for one address. The address itself is never stored."""

    __tablename__ = "breach_checks"
    __table_args__ = (
        UniqueConstraint("user_id", "email_hash"),
        Index("ix_breach_checks_recheck_queue", "recheck_state", "recheck_requested_on"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    email_hash: Mapped[str]
    checked_at: Mapped[date]
    breaches: Mapped[list[StoredBreach]] = mapped_column(JSONB)
    watch: Mapped[bool] = mapped_column(default=False)
    recheck_state: Mapped[RecheckState] = mapped_column(default=RecheckState.IDLE)
    # Initially the creation date. Orders the queue, so frequent breaches cannot starve a check.
    recheck_requested_on: Mapped[date] = mapped_column(default=get_today)
    # Orders the checks of one day without storing a time of day.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())

    user: Mapped[User] = relationship()

    @property
    def is_account_email(self) -> bool:
        """True if the address is the account's own, which each of the user's phones knows."""
        return self.email_hash == hash_email(self.user.email)


class BreachQuota(Base):
    """A user's check count on their latest day of use. Deleting results does not affect it."""

    __tablename__ = "breach_quotas"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date]
    check_count: Mapped[int]


class KnownBreach(Base):
    """A breach for which re-checks have been queued."""

    __tablename__ = "known_breaches"

    source_id: Mapped[str] = mapped_column(primary_key=True)
