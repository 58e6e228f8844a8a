"""The portal's forms. Their rules come from the API's field types."""

from collections.abc import Iterator
from contextlib import contextmanager

from flask_babel import gettext, lazy_gettext
from wtforms import EmailField, PasswordField, SelectField, StringField
from wtforms.validators import EqualTo, Optional

from stateside.errors import ApiError, ErrorCode
from stateside.fields import (
    MAX_NAME_LENGTH,
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    Email,
    Name,
    NewPassword,
    Password,
)
from stateside.languages import Language
from stateside.web.forms import MatchesType, PageForm
from stateside.web.i18n import LANGUAGE_NAMES

NEW_PASSWORD_RULE = lazy_gettext(
    "Use %(min)d to %(max)d characters.", min=MIN_PASSWORD_LENGTH, max=MAX_PASSWORD_LENGTH
)
NAME_RULE = lazy_gettext("Use %(min)d to %(max)d characters.", min=1, max=MAX_NAME_LENGTH)
EMAIL_VALIDATOR = MatchesType(Email, lazy_gettext("Enter a valid email address."))
PASSWORD_VALIDATOR = MatchesType(Password, lazy_gettext("Enter your password."))


class EmailForm(PageForm):
    email = EmailField(lazy_gettext("Email"), [EMAIL_VALIDATOR])


class PasswordForm(PageForm):
    password = PasswordField(lazy_gettext("Password"), [PASSWORD_VALIDATOR])


class SignInForm(EmailForm, PasswordForm):
    pass


class ChangeEmailForm(PasswordForm):
    email = EmailField(lazy_gettext("New email"), [EMAIL_VALIDATOR])


class NewPasswordForm(PageForm):
    new_password = PasswordField(
        lazy_gettext("New password"),
        [MatchesType(NewPassword, NEW_PASSWORD_RULE)],
        description=NEW_PASSWORD_RULE,
    )
    confirmation = PasswordField(
        lazy_gettext("Repeat the new password"),
        [EqualTo("new_password", lazy_gettext("The passwords don't match."))],
    )


class ChangePasswordForm(NewPasswordForm):
    password = PasswordField(lazy_gettext("Current password"), [PASSWORD_VALIDATOR])


class ProfileForm(PageForm):
    display_name = StringField(lazy_gettext("Name"), [Optional(), MatchesType(Name, NAME_RULE)])
    language = SelectField(lazy_gettext("Language"), choices=LANGUAGE_NAMES, coerce=Language)


class DeviceForm(PageForm):
    name = StringField(lazy_gettext("Device name"), [MatchesType(Name, NAME_RULE)])


@contextmanager
def capture_errors(form: PageForm) -> Iterator[None]:
    """Convert a service's ApiError into an error on `form`, if the user can correct it."""
    try:
        yield
    except ApiError as error:
        match error.code:
            case ErrorCode.INVALID_CREDENTIALS:
                form.form_errors.append(gettext("Wrong email or password."))
            case ErrorCode.RATE_LIMITED:
                form.form_errors.append(gettext("Too many attempts. Try again later."))
            case ErrorCode.WRONG_PASSWORD:
                form.password.errors.append(gettext("Wrong password."))
            case ErrorCode.EMAIL_IN_USE:
                form.email.errors.append(gettext("Another account uses this email."))
            case ErrorCode.STORE_UNAVAILABLE:
                form.form_errors.append(
                    gettext("We couldn't reach the store, so nothing was deleted. Try again later.")
                )
            case _:
                raise
