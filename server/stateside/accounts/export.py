"""Everything that the server holds about a user, except password and token secrets."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from stateside.accounts.models import User
from stateside.accounts.schemas import AccountResponse
from stateside.alerts.schemas import AlertResponse
from stateside.alerts.service import list_account_alerts
from stateside.auth.models import AuthSession
from stateside.breach.models import BreachQuota
from stateside.breach.schemas import BreachCheckResponse
from stateside.breach.service import list_checks
from stateside.devices.models import Device, PushToken
from stateside.devices.schemas import DeviceFields
from stateside.devices.service import list_devices
from stateside.events import SignOutReason
from stateside.extensions import db
from stateside.fields import ResponseModel
from stateside.subscriptions.access import list_subscriptions
from stateside.subscriptions.schemas import SubscriptionFields


class ExportedAccount(AccountResponse):
    is_editor: bool


class ExportedSubscription(SubscriptionFields):
    provider_ref: str
    product_id: str | None
    store_grace_end: datetime | None
    last_sync_date: date


class ExportedSession(ResponseModel):
    device_id: UUID | None
    expiry_date: date
    revocation_reason: SignOutReason | None


class ExportedPushToken(ResponseModel):
    device_id: UUID
    token: str
    updated_at: date


class ExportedBreachQuota(ResponseModel):
    day: date
    check_count: int


class AccountExport(ResponseModel):
    account: ExportedAccount
    subscriptions: list[ExportedSubscription]
    devices: list[DeviceFields]
    push_tokens: list[ExportedPushToken]
    sessions: list[ExportedSession]
    breach_checks: list[BreachCheckResponse]
    breach_quota: ExportedBreachQuota | None
    alerts: list[AlertResponse]


def export_account(user: User) -> AccountExport:
    push_tokens = select(PushToken).join(Device).where(Device.user_id == user.id)
    sessions = select(AuthSession).where(AuthSession.user_id == user.id)
    return AccountExport.model_validate(
        {
            "account": user,
            "subscriptions": list_subscriptions(user.id),
            "devices": list_devices(user.id),
            "push_tokens": db.session.scalars(push_tokens).all(),
            "sessions": db.session.scalars(sessions).all(),
            "breach_checks": list_checks(user.id),
            "breach_quota": db.session.get(BreachQuota, user.id),
            "alerts": list_account_alerts(user.id),
        }
    )
