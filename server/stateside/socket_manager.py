"""Carries Socket.IO events between processes through Redis."""

import json
import logging
from collections.abc import Iterator
from typing import Any

from redis import Redis, RedisError
from socketio import PubSubManager

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1
# At expiry the idle subscription is pinged, which reveals a connection that died silently.
IDLE_TIMEOUT_SECONDS = 10


class SocketManager(PubSubManager):  # type: ignore[misc]
    """Unlike socketio.RedisManager, it publishes with a timeout and recovers missed events."""

    def __init__(self, redis: Redis, channel: str) -> None:
        super().__init__(channel=channel)
        self._redis = redis

    def basic_close_room(self, room: str, namespace: str) -> None:
        """Disconnect the room's members. Every process runs this when one closes a room."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)

    def _publish(self, data: dict[str, Any]) -> None:
        try:
            self._redis.publish(self.channel, json.dumps(data))
        except RedisError:
            # The change is committed, and clients read it when they reconnect.
            logger.warning("Redis is unavailable; an event was not published")

    def _listen(self) -> Iterator[bytes]:
        was_subscribed = False
        while True:
            try:
                for message in self._receive_messages():
                    if message["type"] == "message":
                        yield message["data"]
                    elif message["type"] == "subscribe":
                        if was_subscribed:
                            self._close_transports()
                        was_subscribed = True
            except RedisError:
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _receive_messages(self) -> Iterator[dict[str, Any]]:
        with self._redis.pubsub() as subscription:  # type: ignore[no-untyped-call]
            subscription.subscribe(self.channel)
            while True:
                if message := subscription.get_message(timeout=IDLE_TIMEOUT_SECONDS):
                    yield message
                else:
                    subscription.ping()

    def _close_transports(self) -> None:
        """Make this process's clients reconnect, upon which they read everything again."""
        logger.warning("Resubscribed to Redis after an outage; clients are made to reconnect")
        for namespace in list(self.get_namespaces()):
            for _, transport_id in list(self.get_participants(namespace, None)):
                self.server.start_background_task(self.server.eio.disconnect, transport_id)
