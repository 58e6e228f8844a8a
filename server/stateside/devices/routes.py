"""Routes under /devices."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from stateside.auth.guard import get_current_session, get_current_user, user_auth
from stateside.devices import service
from stateside.devices.models import Device
from stateside.devices.schemas import (
    DeviceFields,
    DeviceList,
    DeviceRegistration,
    DeviceResponse,
    DeviceUpdate,
    PushTokenRequest,
)
from stateside.wireguard import derive_ipv6_address

blueprint = APIBlueprint("devices", __name__, url_prefix="/devices")


@blueprint.get("")
@blueprint.auth_required(user_auth)
@blueprint.output(DeviceList)
def list_devices() -> DeviceList:
    """List the account's devices."""
    devices = service.list_devices(get_current_user().id)
    return DeviceList(
        devices=[_create_response(device) for device in devices],
        max_device_count=service.MAX_DEVICE_COUNT,
    )


@blueprint.post("")
@blueprint.auth_required(user_auth)
@blueprint.input(DeviceRegistration, arg_name="body")
@blueprint.output(DeviceResponse, status_code=201)
def register_device(body: DeviceRegistration) -> DeviceResponse:
    """Register the session's device. The same key always returns the same device."""
    return _create_response(service.register_device(get_current_session(), body))


@blueprint.patch("/<uuid:device_id>")
@blueprint.auth_required(user_auth)
@blueprint.input(DeviceUpdate, arg_name="body")
@blueprint.output(DeviceResponse)
def rename_device(device_id: UUID, body: DeviceUpdate) -> DeviceResponse:
    """Rename a device."""
    return _create_response(service.rename_device(get_current_user().id, device_id, body.name))


@blueprint.delete("/<uuid:device_id>")
@blueprint.auth_required(user_auth)
@blueprint.output(EmptySchema, status_code=204)
def remove_device(device_id: UUID) -> str:
    """Remove a device and sign it out. The requesting session stays signed in."""
    service.remove_device(get_current_session(), device_id)
    return ""


@blueprint.post("/<uuid:device_id>/push")
@blueprint.auth_required(user_auth)
@blueprint.input(PushTokenRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def save_push_token(device_id: UUID, body: PushTokenRequest) -> str:
    """Store or replace a device's push token."""
    service.save_push_token(get_current_user().id, device_id, body.token)
    return ""


def _create_response(device: Device) -> DeviceResponse:
    return DeviceResponse(
        **DeviceFields.model_validate(device).model_dump(),
        assigned_ipv6=derive_ipv6_address(device.assigned_ip),
        is_current=device.id == get_current_session().device_id,
    )
