"""Validation of the agent's settings."""

import pytest
from pydantic import ValidationError

from gateway_agent.config import Settings


def create_settings(api_url):
    return Settings(api_url=api_url, server_token="server-token", link_capacity_mbit_s=1000)


@pytest.mark.parametrize(
    "api_url", ["https://api.example.com/", "http://192.168.1.10:8000/", "http://[::1]:8000/"]
)
def test_settings_accept_https_or_a_private_address(api_url):
    assert str(create_settings(api_url).api_url) == api_url


def test_settings_reject_plain_http_to_a_public_host():
    with pytest.raises(ValidationError, match="API_URL must use https"):
        create_settings("http://api.example.com")


def test_settings_error_does_not_show_the_token():
    with pytest.raises(ValidationError) as error:
        Settings(server_token="server-token")

    assert "server-token" not in str(error.value)
