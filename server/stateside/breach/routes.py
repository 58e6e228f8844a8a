"""Routes of the breach monitor. An address travels only in a request body, never in a URL."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from stateside.auth.guard import get_current_user, user_auth
from stateside.breach import rechecks, service
from stateside.breach.quota import get_remaining_check_count
from stateside.breach.schemas import (
    BreachCheckListResponse,
    BreachCheckRequest,
    BreachCheckResponse,
    BreachCheckUpdate,
)

blueprint = APIBlueprint("breach", __name__, url_prefix="/breach")


@blueprint.post("/check")
@blueprint.auth_required(user_auth)
@blueprint.input(BreachCheckRequest, arg_name="body")
@blueprint.output(BreachCheckResponse)
def check_email(body: BreachCheckRequest) -> BreachCheckResponse:
    """Check an address, and save the result under its hash."""
    check = service.check_email(get_current_user().id, body.email)
    return BreachCheckResponse.model_validate(check)


@blueprint.get("/checks")
@blueprint.auth_required(user_auth)
@blueprint.output(BreachCheckListResponse)
def list_checks() -> BreachCheckListResponse:
    """List the saved results, newest first."""
    user_id = get_current_user().id
    return BreachCheckListResponse(
        checks=service.list_checks(user_id),
        remaining_check_count=get_remaining_check_count(user_id),
    )


@blueprint.patch("/checks/<uuid:check_id>")
@blueprint.auth_required(user_auth)
@blueprint.input(BreachCheckUpdate, arg_name="body")
@blueprint.output(BreachCheckResponse)
def update_check(check_id: UUID, body: BreachCheckUpdate) -> BreachCheckResponse:
    """Turn re-check alerts on or off."""
    check = service.set_watch(get_current_user().id, check_id, body.watch)
    return BreachCheckResponse.model_validate(check)


@blueprint.delete("/checks/<uuid:check_id>")
@blueprint.auth_required(user_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_check(check_id: UUID) -> str:
    """Delete a saved result."""
    service.delete_check(get_current_user().id, check_id)
    return ""


@blueprint.post("/checks/<uuid:check_id>/recheck")
@blueprint.auth_required(user_auth)
@blueprint.input(BreachCheckRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def recheck_email(check_id: UUID, body: BreachCheckRequest) -> str:
    """Answer a breach_recheck alert with the watched address."""
    rechecks.recheck_email(get_current_user().id, check_id, body.email)
    return ""
