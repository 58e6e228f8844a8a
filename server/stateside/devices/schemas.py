"""Request and response bodies of /devices."""

from datetime import date
from ipaddress import IPv4Address, IPv6Address
from uuid import UUID

from pydantic import BaseModel, Field

from stateside.devices.models import Platform
from stateside.fields import Name, ResponseModel
from stateside.wireguard import PublicKey

MAX_PUSH_TOKEN_LENGTH = 512


class DeviceRegistration(BaseModel):
    name: Name
    platform: Platform
    wg_public_key: PublicKey


class DeviceUpdate(BaseModel):
    name: Name


class PushTokenRequest(BaseModel):
    token: str = Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=r"^[!-~]+$")


class DeviceFields(ResponseModel):
    id: UUID
    name: str
    platform: Platform
    wg_public_key: str
    assigned_ip: IPv4Address
    last_seen_date: date


class DeviceResponse(DeviceFields):
    assigned_ipv6: IPv6Address
    is_current: bool = Field(description="Whether the requesting session registered this device.")


class DeviceList(BaseModel):
    devices: list[DeviceResponse]
    max_device_count: int
