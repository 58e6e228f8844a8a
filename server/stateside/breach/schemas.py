"""Request and response bodies of the breach monitor."""

from datetime import date
from uuid import UUID

from pydantic import BaseModel, StrictBool

from stateside.fields import Email, ResponseModel


class BreachCheckRequest(BaseModel):
    email: Email


class BreachCheckUpdate(BaseModel):
    watch: StrictBool


class BreachResponse(ResponseModel):
    name: str
    breach_date: date
    data_classes: list[str]


class BreachCheckResponse(ResponseModel):
    id: UUID
    email_hash: str
    is_account_email: bool
    checked_at: date
    watch: bool
    breaches: list[BreachResponse]


class BreachCheckListResponse(ResponseModel):
    checks: list[BreachCheckResponse]
    remaining_check_count: int
