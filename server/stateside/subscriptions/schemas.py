"""Request and response bodies of /subscription and /webhooks."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import BaseModel, Field, StringConstraints

from stateside.clients.store import Plan, Store, SubscriptionStatus
from stateside.fields import ResponseModel

MAX_RECEIPT_LENGTH = 16 * 1024


class ReceiptRequest(BaseModel):
    store: Literal[Store.APP_STORE, Store.GOOGLE_PLAY]
    receipt: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_RECEIPT_LENGTH),
        Field(description="A StoreKit 2 signed transaction, or a Google Play purchase token."),
    ]


class SubscriptionFields(ResponseModel):
    store: Store
    plan: Plan | None
    status: SubscriptionStatus
    current_period_end: datetime | None
    cancel_at_period_end: bool


class SubscriptionResponse(SubscriptionFields):
    manage_url: str | None


class AccessSummary(BaseModel):
    has_access: bool
    access_expires_at: datetime | None
    subscription: SubscriptionResponse | None = Field(
        description="The subscription that gives the longest access, else the most recent one."
    )
    renewing_stores: list[Store] = Field(description="The stores that will charge the user again.")


class AppStoreNotification(BaseModel):
    signed_payload: str = Field(alias="signedPayload")


class PubSubMessage(BaseModel):
    data: str


class GooglePlayNotification(BaseModel):
    message: PubSubMessage
