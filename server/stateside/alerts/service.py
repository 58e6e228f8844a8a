"""Stores one copy of an alert per device, until that device acknowledges it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select

from stateside.alerts.models import Alert
from stateside.alerts.schemas import AlertContent
from stateside.devices.models import Device
from stateside.events import AppEvent, emit_to_user
from stateside.extensions import db
from stateside.transactions import call_after_commit


def raise_alert(
    user_id: UUID, content: AlertContent, excluded_device_id: UUID | None = None
) -> None:
    """Add the alert to the caller's transaction, and notify the user's devices when it commits.

    The alert replaces an identical pending one, so duplicates do not accumulate while a device
    is offline.
    """
    serialized_content = content.model_dump(mode="json")
    for device_id in _list_recipient_ids(user_id, excluded_device_id):
        values = {"user_id": user_id, "device_id": device_id, "content": serialized_content}
        db.session.execute(delete(Alert).filter_by(**values))
        db.session.add(Alert(**values))
    call_after_commit(lambda: emit_to_user(user_id, AppEvent.ALERTS_CHANGED))


def list_device_alerts(user_id: UUID, device_id: UUID | None) -> Sequence[Alert]:
    return _list_alerts(_build_recipient_filter(user_id, device_id))


def list_account_alerts(user_id: UUID) -> Sequence[Alert]:
    return _list_alerts(Alert.user_id == user_id)


def acknowledge_alert(user_id: UUID, device_id: UUID | None, alert_id: UUID) -> None:
    """Delete the device's copy of the alert. An unknown `alert_id` is not an error."""
    db.session.execute(
        delete(Alert).where(Alert.id == alert_id, _build_recipient_filter(user_id, device_id))
    )
    db.session.commit()


def _list_recipient_ids(user_id: UUID, excluded_device_id: UUID | None) -> list[UUID | None]:
    # FOR KEY SHARE blocks the removal of a device until its alert is committed.
    device_ids = db.session.scalars(
        select(Device.id).filter_by(user_id=user_id).with_for_update(read=True, key_share=True)
    ).all()
    if not device_ids:
        return [None]
    return [device_id for device_id in device_ids if device_id != excluded_device_id]


def _list_alerts(condition: ColumnElement[bool]) -> Sequence[Alert]:
    return db.session.scalars(select(Alert).where(condition).order_by(Alert.sequence_number)).all()


def _build_recipient_filter(user_id: UUID, device_id: UUID | None) -> ColumnElement[bool]:
    return and_(
        Alert.user_id == user_id, or_(Alert.device_id == device_id, Alert.device_id.is_(None))
    )
