"""Listens to the API's Socket.IO events. An event only says what to fetch."""

from collections.abc import Callable
from dataclasses import dataclass

import socketio
from pydantic import BaseModel

from gateway_agent.api import REQUEST_TIMEOUT_S, PublicKey
from gateway_agent.errors import AgentError

NAMESPACE = "/gateway"


class PeersChanged(BaseModel):
    public_keys: list[PublicKey]


@dataclass(frozen=True)
class EventHandlers:
    on_connect: Callable[[], None]
    on_peers_changed: Callable[[list[str]], None]
    on_blocklists_changed: Callable[[], None]


def receive_events(api_url: str, server_token: str, handlers: EventHandlers) -> None:
    """Connect, and call `handlers` from other threads until the connection ends."""

    def handle_peers_changed(payload: object) -> None:
        handlers.on_peers_changed(PeersChanged.model_validate(payload).public_keys)

    client = socketio.Client(reconnection=False, handle_sigint=False)
    client.on("connect", handlers.on_connect, NAMESPACE)
    client.on("peers_changed", handle_peers_changed, NAMESPACE)
    client.on("blocklists_changed", handlers.on_blocklists_changed, NAMESPACE)
    try:
        client.connect(
            api_url,
            auth={"token": server_token},
            namespaces=[NAMESPACE],
            transports=["websocket"],
            wait_timeout=REQUEST_TIMEOUT_S,
        )
    except socketio.exceptions.ConnectionError as error:
        raise AgentError(f"Socket.IO connection failed: {error}") from None
    client.wait()
