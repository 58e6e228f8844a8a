"""Creates local databases and Redis key prefixes."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import redis
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.environment import get_database_url, get_redis_url

# At expiry the server is reported as unreachable.
CONNECT_TIMEOUT_SECONDS = 5


def create_missing_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Create an empty database on the server of DATABASE_URL, and yield its URL."""
    name = f"stateside_test_{secrets.token_hex(6)}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    create_missing_database(url)
    try:
        yield url
    finally:
        with _connect_to_server(url) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))


@contextmanager
def create_temporary_key_prefix() -> Iterator[str]:
    """Yield an unused Redis key prefix, and delete its keys afterwards."""
    prefix = f"stateside-test-{secrets.token_hex(6)}"
    with connect_to_redis() as client:
        try:
            yield prefix
        finally:
            for key in client.scan_iter(f"{prefix}:*", count=1000):
                client.delete(key)


def connect_to_redis() -> redis.Redis:
    client = redis.Redis.from_url(get_redis_url(), socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        client.ping()
    except redis.RedisError as error:
        raise SystemExit(
            f"Cannot use Redis ({error}). Start it, or set REDIS_URL=redis://:PASSWORD@HOST:6379/0"
        ) from None
    return client


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        with psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            yield connection
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot use PostgreSQL ({str(error).splitlines()[0]}). Start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/stateside_dev "
            "with a role that may create databases."
        ) from None
