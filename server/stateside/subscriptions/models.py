"""One row per purchase, and the single definition of the access that a row gives."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, UniqueConstraint, case, func
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from stateside.accounts.models import User
from stateside.clients.store import Plan, PurchaseReference, Store, SubscriptionStatus
from stateside.clock import get_now, get_today
from stateside.extensions import Base, UuidPrimaryKey

# Counts from the end of the paid period. At expiry, access ends unless the store has renewed.
GRACE_PERIOD = timedelta(days=3)


class Subscription(Base):
    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "provider_ref"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    store: Mapped[Store]
    provider_ref: Mapped[str]
    is_sandbox: Mapped[bool] = mapped_column(default=False)
    product_id: Mapped[str | None]
    plan: Mapped[Plan | None]
    status: Mapped[SubscriptionStatus] = mapped_column()
    current_period_end: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    cancel_at_period_end: Mapped[bool] = mapped_column()
    store_grace_end: Mapped[datetime | None] = mapped_column()
    needs_acknowledgement: Mapped[bool] = mapped_column(default=False)
    # A later purchase has taken over, so this one never gives access again.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    last_sync_date: Mapped[date] = mapped_column(default=get_today)
    # The value of access_expires_at that the user was last alerted about.
    alerted_access_end: Mapped[datetime | None]

    user: Mapped[User] = relationship()

    # A SQL expression, so that the API and the peer list cannot disagree. NULL means no access.
    access_expires_at: Mapped[datetime | None] = column_property(
        case(
            (
                (status == SubscriptionStatus.ACTIVE) & ~cancel_at_period_end,
                current_period_end + GRACE_PERIOD,
            ),
            (
                status.in_([SubscriptionStatus.ACTIVE, SubscriptionStatus.CANCELED]),
                current_period_end,
            ),
            (
                status == SubscriptionStatus.PAST_DUE,
                func.greatest(current_period_end + GRACE_PERIOD, store_grace_end),
            ),
        )
    )

    @property
    def has_access(self) -> bool:
        return self.access_expires_at is not None and self.access_expires_at > get_now()

    @property
    def is_renewing(self) -> bool:
        """Whether the store will try to charge the user again."""
        return self.status is not SubscriptionStatus.EXPIRED and not self.cancel_at_period_end

    @property
    def reference(self) -> PurchaseReference:
        return PurchaseReference(self.provider_ref, self.is_sandbox)
