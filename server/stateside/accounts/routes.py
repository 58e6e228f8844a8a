"""Routes under /account."""

from apiflask import APIBlueprint, EmptySchema

from stateside.accounts import service
from stateside.accounts.export import AccountExport, export_account
from stateside.accounts.schemas import (
    AccountDeletionRequest,
    AccountResponse,
    EmailChangeRequest,
    PasswordChangeRequest,
    ProfileUpdate,
)
from stateside.auth.guard import get_current_session, get_current_user, user_auth

blueprint = APIBlueprint("account", __name__, url_prefix="/account")


@blueprint.get("")
@blueprint.auth_required(user_auth)
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    """Read the profile."""
    return AccountResponse.model_validate(get_current_user())


@blueprint.patch("")
@blueprint.auth_required(user_auth)
@blueprint.input(ProfileUpdate, arg_name="body")
@blueprint.output(AccountResponse)
def update_profile(body: ProfileUpdate) -> AccountResponse:
    """Change the display name or language."""
    service.update_profile(get_current_user(), body)
    return AccountResponse.model_validate(get_current_user())


@blueprint.delete("")
@blueprint.auth_required(user_auth)
@blueprint.input(AccountDeletionRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def delete_account(body: AccountDeletionRequest) -> str:
    """Cancel Google Play renewals, then delete the account and all its data."""
    service.delete_account(get_current_session(), body.password)
    return ""


@blueprint.post("/password")
@blueprint.auth_required(user_auth)
@blueprint.input(PasswordChangeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def change_password(body: PasswordChangeRequest) -> str:
    """Change the password and end the account's other sessions."""
    service.change_password(get_current_session(), body.current_password, body.new_password)
    return ""


@blueprint.post("/email")
@blueprint.auth_required(user_auth)
@blueprint.input(EmailChangeRequest, arg_name="body")
@blueprint.output(AccountResponse)
def change_email(body: EmailChangeRequest) -> AccountResponse:
    """Change the email address."""
    service.change_email(get_current_session(), body.password, body.email)
    return AccountResponse.model_validate(get_current_user())


@blueprint.get("/export")
@blueprint.auth_required(user_auth)
@blueprint.output(AccountExport)
def get_export() -> AccountExport:
    """Read everything that the server holds about the account."""
    return export_account(get_current_user())
