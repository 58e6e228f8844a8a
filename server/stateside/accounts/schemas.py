"""Request and response bodies of /account."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field, field_validator

from stateside.fields import Email, Name, NewPassword, Password, ResponseModel
from stateside.languages import Language


class AccountResponse(ResponseModel):
    id: UUID
    email: str
    display_name: str | None
    language: Language
    created_at: datetime


class ProfileUpdate(BaseModel):
    """An absent field keeps its value. A null or blank `display_name` clears the name."""

    # A plain default would appear in OpenAPI, and make the field required in the generated types.
    display_name: Name | None = Field(default_factory=lambda: None)
    language: Language | None = Field(default_factory=lambda: None)

    @field_validator("display_name", mode="before")
    @classmethod
    def _convert_blank_to_none(cls, value: object) -> object:
        return None if isinstance(value, str) and not value.strip() else value


class PasswordChangeRequest(BaseModel):
    current_password: Password
    new_password: NewPassword


class EmailChangeRequest(BaseModel):
    email: Email
    password: Password


class AccountDeletionRequest(BaseModel):
    password: Password
