"""The agent's settings, read from the environment."""

from ipaddress import ip_address
from pathlib import Path

from pydantic import HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

# The files in deploy/gateway/ use the same two values.
INTERFACE = "wg0"
STATE_DIRECTORY = Path("/var/lib/stateside-gateway")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    api_url: HttpUrl
    server_token: SecretStr
    link_capacity_mbit_s: PositiveInt

    @field_validator("api_url")
    @classmethod
    def require_https(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https" and not _is_private_host(url.host or ""):
            raise ValueError("API_URL must use https, unless its host is a private IP address")
        return url


def _is_private_host(host: str) -> bool:
    try:
        return ip_address(host.strip("[]")).is_private
    except ValueError:
        return host == "localhost"
