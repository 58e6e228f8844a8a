"""Access to the settings and clients of the current application."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import cast

from flask import Flask, current_app
from redis import Redis

from stateside.clients.breach_source import BreachSource
from stateside.clients.geoip import GeoIpDatabase
from stateside.clients.object_storage import ObjectStorage
from stateside.clients.store import Store, StoreClient
from stateside.config import Settings

# At expiry the Redis command raises redis.TimeoutError.
REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Clients:
    """Clients of external services. An unconfigured store is absent from `stores`."""

    stores: Mapping[Store, StoreClient]
    object_storage: ObjectStorage
    breach_source: BreachSource | None
    geoip: GeoIpDatabase


def init_context(app: Flask, settings: Settings, clients: Clients) -> None:
    app.extensions["settings"] = settings
    app.extensions["clients"] = clients
    app.extensions["redis"] = Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_clients() -> Clients:
    return cast(Clients, current_app.extensions["clients"])


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])


def get_redis_key(name: str) -> str:
    return f"{get_settings().redis_key_prefix}:{name}"
