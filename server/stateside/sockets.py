"""The Socket.IO server: authenticates each connection and assigns its rooms."""

import logging
from abc import ABC, abstractmethod
from typing import Literal

from flask import Flask
from flask_socketio import Namespace, SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from stateside import events
from stateside.auth.guard import authenticate_user
from stateside.context import get_redis, get_redis_key
from stateside.error_handlers import convert_error
from stateside.gateway.guard import authenticate_gateway
from stateside.socket_manager import SocketManager

AsyncMode = Literal["gevent", "threading"]

# A client sends nothing but its token. A larger message closes the connection.
MAX_MESSAGE_SIZE_BYTES = 4096


class AuthenticatedNamespace(Namespace, ABC):
    def on_connect(self, auth: object = None) -> None:
        try:
            rooms = self.authorize_rooms(_extract_token(auth))
        except Exception as error:
            raise SocketRefusedError(convert_error(error).code) from error
        for room in rooms:
            join_room(room)

    @abstractmethod
    def authorize_rooms(self, token: str) -> list[str]:
        """Return the rooms that `token` may join, or raise ApiError."""


class AppNamespace(AuthenticatedNamespace):
    def authorize_rooms(self, token: str) -> list[str]:
        session = authenticate_user(token)
        return [events.get_user_room(session.user_id), events.get_session_room(session.id)]


class GatewayNamespace(AuthenticatedNamespace):
    def authorize_rooms(self, token: str) -> list[str]:
        return [events.get_server_room(authenticate_gateway(token).id)]


def init_sockets(app: Flask, async_mode: AsyncMode) -> None:
    with app.app_context():
        manager = SocketManager(get_redis(), channel=get_redis_key("socketio"))
    # Engine.IO logs a client's protocol errors, and so the time at which that client connected.
    transport_logger = logging.getLogger("engineio.server")
    transport_logger.disabled = True
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode=async_mode,
        client_manager=manager,
        engineio_logger=transport_logger,
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # The token is not sent automatically as a cookie is, so the origin is irrelevant.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_SIZE_BYTES,
    )
    socketio.on_namespace(AppNamespace(events.APP_NAMESPACE))
    socketio.on_namespace(GatewayNamespace(events.GATEWAY_NAMESPACE))


def _extract_token(auth: object) -> str:
    match auth:
        case {"token": str(token)} if token.isascii():
            return token
    return ""
