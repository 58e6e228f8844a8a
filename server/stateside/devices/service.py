"""Registers, renames and removes devices."""

from collections.abc import Sequence
from functools import partial
from ipaddress import IPv4Address
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from stateside.accounts.queries import lock_account
from stateside.alerts.schemas import NewDeviceAlert
from stateside.alerts.service import raise_alert
from stateside.auth.models import AuthSession
from stateside.auth.sessions import lock_active_session, revoke_sessions
from stateside.clock import get_today
from stateside.devices.models import Device, PushToken, device_address_sequence
from stateside.devices.schemas import DeviceRegistration
from stateside.errors import ApiError, ErrorCode
from stateside.events import AppEvent, SignOutReason, emit_peers_changed, emit_to_user
from stateside.extensions import db
from stateside.rate_limits import RateLimit, enforce_rate_limit
from stateside.transactions import acquire_lock, call_after_commit
from stateside.wireguard import DEVICE_NETWORK

MAX_DEVICE_COUNT = 5
# Each new device makes every gateway fetch and apply a change.
NEW_DEVICES_PER_ACCOUNT = RateLimit("new-devices-per-account", "30/hour")


def list_devices(user_id: UUID) -> Sequence[Device]:
    return db.session.scalars(
        select(Device).where(Device.user_id == user_id).order_by(Device.name, Device.id)
    ).all()


def get_device(user_id: UUID, device_id: UUID) -> Device:
    device = db.session.scalar(
        select(Device).where(Device.id == device_id, Device.user_id == user_id)
    )
    if device is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return device


def list_public_keys(user_id: UUID) -> list[str]:
    return [device.wg_public_key for device in list_devices(user_id)]


def register_device(session: AuthSession, registration: DeviceRegistration) -> Device:
    """Create the device unless its key is registered, and bind `session` to it."""
    lock_active_session(session)
    acquire_lock(f"public-key:{registration.wg_public_key}")
    device = db.session.scalar(
        select(Device).where(Device.wg_public_key == registration.wg_public_key)
    )
    if device is None:
        device = _create_device(session.user_id, registration)
    elif device.user_id != session.user_id:
        raise ApiError(ErrorCode.PUBLIC_KEY_IN_USE)
    device.last_seen_date = get_today()
    session.device = device
    db.session.commit()
    return device


def rename_device(user_id: UUID, device_id: UUID, name: str) -> Device:
    device = _get_locked_device(user_id, device_id)
    device.name = name
    db.session.commit()
    emit_to_user(user_id, AppEvent.DEVICES_CHANGED)
    return device


def remove_device(session: AuthSession, device_id: UUID) -> None:
    lock_active_session(session)
    delete_device(session, get_device(session.user_id, device_id))
    db.session.commit()


def delete_device(acting_session: AuthSession, device: Device) -> None:
    """Delete the device and end its sessions, except `acting_session`. The caller commits."""
    revoke_sessions(
        (AuthSession.device_id == device.id) & (AuthSession.id != acting_session.id),
        SignOutReason.DEVICE_REMOVED,
    )
    db.session.execute(delete(Device).where(Device.id == device.id))
    _announce_change(device)


def save_push_token(user_id: UUID, device_id: UUID, token: str) -> None:
    device = _get_locked_device(user_id, device_id)
    values = {"token": token, "updated_at": get_today()}
    db.session.execute(
        insert(PushToken)
        .values(device_id=device.id, **values)
        .on_conflict_do_update(index_elements=[PushToken.device_id], set_=values)
    )
    db.session.commit()


def allocate_address() -> IPv4Address:
    for _ in range(DEVICE_NETWORK.num_addresses):
        address = IPv4Address(db.session.scalar(device_address_sequence.next_value()))
        if not db.session.scalar(select(exists().where(Device.assigned_ip == address))):
            return address
    raise RuntimeError(f"every address in network={DEVICE_NETWORK} is assigned")


def _create_device(user_id: UUID, registration: DeviceRegistration) -> Device:
    if len(list_devices(user_id)) >= MAX_DEVICE_COUNT:
        raise ApiError(ErrorCode.DEVICE_LIMIT_REACHED)
    enforce_rate_limit(NEW_DEVICES_PER_ACCOUNT, user_id)
    device = Device(user_id=user_id, assigned_ip=allocate_address(), **registration.model_dump())
    db.session.add(device)
    db.session.flush()
    _announce_change(device)
    raise_alert(user_id, NewDeviceAlert(device_name=device.name), excluded_device_id=device.id)
    return device


def _get_locked_device(user_id: UUID, device_id: UUID) -> Device:
    lock_account(user_id)
    return get_device(user_id, device_id)


def _announce_change(device: Device) -> None:
    call_after_commit(partial(emit_peers_changed, [device.wg_public_key]))
    call_after_commit(partial(emit_to_user, device.user_id, AppEvent.DEVICES_CHANGED))
