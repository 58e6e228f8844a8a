"""Devices and their push tokens. Removal deletes the row, so every stored device is active."""

from datetime import date
from enum import StrEnum, auto
from ipaddress import IPv4Address
from uuid import UUID

from sqlalchemy import ForeignKey, Sequence
from sqlalchemy.dialects.postgresql import INET
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stateside.accounts.models import User
from stateside.clock import get_today
from stateside.extensions import Base, UuidPrimaryKey
from stateside.wireguard import FIRST_DEVICE_ADDRESS, LAST_DEVICE_ADDRESS

# Yields tunnel addresses as integers. A released address is reused only after a full cycle, long
# after every gateway has dropped its previous peer.
device_address_sequence = Sequence(
    "device_address_sequence",
    minvalue=int(FIRST_DEVICE_ADDRESS),
    maxvalue=int(LAST_DEVICE_ADDRESS),
    cycle=True,
    metadata=Base.metadata,
)


class Platform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    platform: Mapped[Platform]
    wg_public_key: Mapped[str] = mapped_column(unique=True)
    assigned_ip: Mapped[IPv4Address] = mapped_column(INET, unique=True)
    last_seen_date: Mapped[date] = mapped_column(default=get_today)

    user: Mapped[User] = relationship()


class PushToken(Base):
    __tablename__ = "push_tokens"

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id, ondelete="CASCADE"), unique=True)
    token: Mapped[str]
    updated_at: Mapped[date]
