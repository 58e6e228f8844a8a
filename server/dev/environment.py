"""The settings of a local backend."""

import os
import socket
from collections.abc import Mapping
from unittest.mock import patch

from stateside.config import Settings, load_settings

LOOPBACK_HOST = "127.0.0.1"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///stateside_dev"


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or "redis://localhost:6379/0"


def get_api_port() -> int:
    return int(os.environ.get("PORT") or 8000)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def create_environment(
    *, database_url: str, redis_url: str, redis_key_prefix: str, public_url: str
) -> dict[str, str]:
    """Return a complete set of variables, with every external service on a closed local port.

    Each running stand-in yields the variables that override its part.
    """
    closed_port = find_free_port()
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "PUBLIC_URL": public_url,
        "SECRET_KEY": "insecure-key-for-development-and-tests",
        "SUPPORT_EMAIL": "support@example.com",
        "MAIL_SENDER": "no-reply@example.com",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(closed_port),
        "SMTP_SECURITY": "none",
        "S3_ENDPOINT_URL": f"http://{LOOPBACK_HOST}:{closed_port}",
        "S3_BUCKET": "stateside",
        "S3_ACCESS_KEY_ID": "local",
        "S3_SECRET_ACCESS_KEY": "local",
        "BREACH_API_URL": f"http://{LOOPBACK_HOST}:{closed_port}",
        "BLOCKLIST_SOURCES": "[]",
    }


def create_default_environment() -> dict[str, str]:
    """Return the variables of the persistent development backend."""
    return create_environment(
        database_url=get_database_url(),
        redis_url=get_redis_url(),
        redis_key_prefix="stateside-dev",
        public_url=os.environ.get("PUBLIC_URL") or f"http://localhost:{get_api_port()}",
    )


def create_settings(environment: Mapping[str, str]) -> Settings:
    """Read the settings from `environment` alone, ignoring the developer's shell."""
    with patch.object(os, "environ", dict(environment)):
        return load_settings()
