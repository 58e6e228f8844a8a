"""Socket.IO events. An event only tells a client to read again, so emit it after the commit."""

from collections.abc import Sequence
from enum import StrEnum, auto
from typing import cast
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO

APP_NAMESPACE = "/"
GATEWAY_NAMESPACE = "/gateway"


class AppEvent(StrEnum):
    ALERTS_CHANGED = auto()
    SUBSCRIPTION_CHANGED = auto()
    DEVICES_CHANGED = auto()
    SERVERS_CHANGED = auto()
    POSTS_CHANGED = auto()


class SignOutReason(StrEnum):
    SESSION_EXPIRED = auto()
    DEVICE_REMOVED = auto()
    PASSWORD_CHANGED = auto()
    ACCOUNT_DELETED = auto()


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_server_room(server_id: UUID) -> str:
    return f"server:{server_id}"


def emit_to_user(user_id: UUID, event: AppEvent) -> None:
    _get_socketio().emit(event, to=get_user_room(user_id), namespace=APP_NAMESPACE)


def emit_to_all_users(event: AppEvent) -> None:
    _get_socketio().emit(event, namespace=APP_NAMESPACE)


def emit_peers_changed(public_keys: Sequence[str]) -> None:
    if public_keys:
        payload = {"public_keys": list(public_keys)}
        _get_socketio().emit("peers_changed", payload, namespace=GATEWAY_NAMESPACE)


def emit_blocklists_changed() -> None:
    _get_socketio().emit("blocklists_changed", namespace=GATEWAY_NAMESPACE)


def disconnect_session(session_id: UUID, reason: SignOutReason | None = None) -> None:
    """Close the session's sockets. `reason` is None if the session itself signed out."""
    room = get_session_room(session_id)
    if reason:
        _get_socketio().emit("signed_out", {"reason": reason}, to=room, namespace=APP_NAMESPACE)
    _get_socketio().close_room(room, namespace=APP_NAMESPACE)


def disconnect_gateway(server_id: UUID) -> None:
    _get_socketio().close_room(get_server_room(server_id), namespace=GATEWAY_NAMESPACE)


def _get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])
