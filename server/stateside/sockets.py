"""The Socket.IO server: authenticates each connection and assigns its rooms."""

from abc import ABC, abstractmethod
from typing import Literal

from flask import Flask
from flask_socketio import Namespace, SocketIO, join_room
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from stateside import events
from stateside.auth.guard import authenticate_user
from stateside.config import Settings
from stateside.context import REDIS_TIMEOUT_SECONDS
from stateside.error_handlers import convert_error
from stateside.gateway.guard import authenticate_gateway

AsyncMode = Literal["gevent", "threading"]

# A client sends nothing but its token. A larger message closes the connection.
MAX_MESSAGE_SIZE_BYTES = 4096


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Disconnects the members of a room when any process closes that room."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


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


def init_sockets(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode=async_mode,
        client_manager=DisconnectingRedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:socketio",
            redis_options={"socket_connect_timeout": REDIS_TIMEOUT_SECONDS},
        ),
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
