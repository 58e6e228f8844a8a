"""Routes that list and acknowledge the calling device's alerts."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from stateside.alerts import service
from stateside.alerts.schemas import AlertListResponse
from stateside.auth.guard import get_current_session, user_auth

blueprint = APIBlueprint("alerts", __name__, url_prefix="/alerts")


@blueprint.get("")
@blueprint.auth_required(user_auth)
@blueprint.output(AlertListResponse)
def list_alerts() -> AlertListResponse:
    """List the alerts that this device has not acknowledged, oldest first."""
    session = get_current_session()
    return AlertListResponse(alerts=service.list_device_alerts(session.user_id, session.device_id))


@blueprint.delete("/<uuid:alert_id>")
@blueprint.auth_required(user_auth)
@blueprint.output(EmptySchema, status_code=204)
def acknowledge_alert(alert_id: UUID) -> str:
    """Acknowledge an alert. Repeating the request has no effect."""
    session = get_current_session()
    service.acknowledge_alert(session.user_id, session.device_id, alert_id)
    return ""
