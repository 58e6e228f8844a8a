"""The interface that the App Store and Google Play clients implement."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol

# At expiry StoreUnavailableError is raised. Two calls fit in the app's 10 s request timeout.
STORE_TIMEOUT_SECONDS = 4


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()
    COMPLIMENTARY = auto()


class Plan(StrEnum):
    MONTHLY = auto()
    YEARLY = auto()


class SubscriptionStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    PAST_DUE = auto()
    CANCELED = auto()
    EXPIRED = auto()


class StoreUnavailableError(Exception):
    """The store gave no usable answer. The message is safe to log."""


class PurchaseNotFoundError(Exception):
    """The store does not know the purchase, or the receipt is not authentic."""


class InvalidNotificationError(Exception):
    """The notification does not come from the store."""


@dataclass(frozen=True)
class PurchaseReference:
    """Identifies a purchase: a Play purchase token, or an App Store original transaction id."""

    provider_ref: str
    is_sandbox: bool = False


@dataclass(frozen=True)
class Purchase:
    """The current state of a purchase, as its store reports it."""

    status: SubscriptionStatus
    product_id: str
    plan: Plan | None
    # None if the store does not report the end of the paid period in this status.
    paid_period_end: datetime | None
    will_renew: bool
    store_grace_end: datetime | None = None
    # The account id that the app attached to the purchase.
    account_id: str | None = None
    # The provider_ref of the purchase that this one replaces.
    replaced_provider_ref: str | None = None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    """Every method may raise StoreUnavailableError."""

    def parse_receipt(self, receipt: str) -> PurchaseReference:
        """Return the purchase that `receipt` points to, or raise PurchaseNotFoundError."""

    def parse_notification(self, payload: str, bearer_token: str) -> PurchaseReference | None:
        """Return the purchase that changed, if any, or raise InvalidNotificationError."""

    def fetch_purchase(self, reference: PurchaseReference) -> Purchase:
        """Read the purchase from the store, or raise PurchaseNotFoundError."""

    def acknowledge_purchase(self, reference: PurchaseReference, product_id: str) -> None:
        """Confirm delivery, if the store expects the server to."""

    def cancel_renewal(self, reference: PurchaseReference) -> None:
        """Stop future charges, if the store lets the server do so."""

    def get_manage_url(self, product_id: str) -> str:
        """Return the store's page on which the user changes or cancels the subscription."""


def find_plan(identifier: str) -> Plan | None:
    """Return the plan named by the last dot-separated part of a product or base plan id."""
    return next((plan for plan in Plan if identifier.rpartition(".")[2] == plan), None)
