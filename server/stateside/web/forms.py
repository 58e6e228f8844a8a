"""The base class of HTML forms, and a validator that reuses the API's field rules."""

from typing import Any

from flask_babel.speaklater import LazyString
from flask_wtf import FlaskForm
from pydantic import TypeAdapter
from pydantic import ValidationError as PydanticValidationError
from wtforms import Field, ValidationError
from wtforms.form import BaseForm


class PageForm(FlaskForm):  # type: ignore[misc]
    """FlaskForm has no type annotations; this subclass confines the mypy exemption."""


class MatchesType:
    """Validates and normalizes a required field with a Pydantic type."""

    def __init__(self, field_type: Any, message: LazyString) -> None:
        self._adapter: TypeAdapter[str] = TypeAdapter(field_type)
        self._message = message
        self.field_flags = {"required": True}

    def __call__(self, _form: BaseForm, field: Field) -> None:
        try:
            field.data = self._adapter.validate_python(field.data)
        except PydanticValidationError:
            raise ValidationError(str(self._message)) from None
