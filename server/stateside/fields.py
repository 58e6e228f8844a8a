"""Field types that the API's schemas and the portal's forms share."""

import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_NAME_LENGTH = 64


def normalize_email(email: str) -> str:
    """Return the form in which `email` is stored and compared. Raise ValueError if invalid."""
    # Flask-Mail does not implement SMTPUTF8, so a non-ASCII local part could get no reset link.
    address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    return address.normalized.lower()


def _reject_control_characters(text: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValueError("control characters are not allowed")
    return text


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(_reject_control_characters),
]


class ResponseModel(BaseModel):
    """A response body that can be read from the attributes of a database model."""

    model_config = ConfigDict(from_attributes=True)
