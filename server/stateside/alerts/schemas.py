"""The kinds of alert. An alert carries data only; the app writes the text in its own language."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from stateside.fields import ResponseModel


class NewBreachAlert(ResponseModel):
    kind: Literal["new_breach"] = "new_breach"
    check_id: UUID
    breach_names: list[str]


class BreachRecheckAlert(ResponseModel):
    """Asks the app to submit a watched address again. It is not shown to the user."""

    kind: Literal["breach_recheck"] = "breach_recheck"
    check_id: UUID


class NewDeviceAlert(ResponseModel):
    kind: Literal["new_device"] = "new_device"
    device_name: str


class PaymentProblemAlert(ResponseModel):
    kind: Literal["payment_problem"] = "payment_problem"


class AccessEndingAlert(ResponseModel):
    kind: Literal["access_ending"] = "access_ending"
    access_expires_at: datetime


AlertContent = (
    NewBreachAlert | BreachRecheckAlert | NewDeviceAlert | PaymentProblemAlert | AccessEndingAlert
)


class AlertResponse(ResponseModel):
    id: UUID
    created_on: date
    content: AlertContent = Field(discriminator="kind")


class AlertListResponse(ResponseModel):
    alerts: list[AlertResponse]
