"""Validation of the settings."""

import re
from pathlib import Path

import pytest

from dev.environment import create_default_environment, create_settings
from stateside.clients.factory import create_clients
from stateside.config import AppStoreSettings, GooglePlaySettings, Settings

DOCS_DIRECTORY = Path(__file__).parents[2] / "docs"


def load_with_overrides(**overrides):
    return create_settings(create_default_environment() | overrides)


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("SECRET_KEY", "", "SECRET_KEY: Field required"),
        ("SECRET_KEY", "too-short", "SECRET_KEY: .* at least 32"),
        ("DATABASE_URL", "sqlite://", "DATABASE_URL: "),
        ("PUBLIC_URL", "example.com", "PUBLIC_URL: "),
        ("TRUSTED_PROXIES", "proxy.example.com", "TRUSTED_PROXIES: "),
        ("BLOCKLIST_SOURCES", "not JSON", "BLOCKLIST_SOURCES: "),
        ("SMTP_USERNAME", "mailer", "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
        ("APP_STORE_KEY_ID", "KEY", "APP_STORE_ISSUER_ID: Field required"),
        ("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", "/missing", "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: "),
    ],
)
def test_invalid_setting_is_named(name, value, expected):
    with pytest.raises(SystemExit, match=expected):
        load_with_overrides(**{name: value})


@pytest.mark.parametrize("content", ["", "[]", "-----BEGIN CERTIFICATE-----"])
@pytest.mark.parametrize(
    "name",
    [
        "APP_STORE_PRIVATE_KEY_FILE",
        "APP_STORE_ROOT_CERTIFICATE_FILES",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE",
        "GEOIP_DATABASE_FILES",
    ],
)
def test_file_in_wrong_format_is_named(name, content, tmp_path):
    path = tmp_path / "file"
    path.write_text(content)

    with pytest.raises(SystemExit, match=f"{name}: .*path={path} is not "):
        load_with_overrides(**{name: str(path)})


def test_error_does_not_quote_secret():
    with pytest.raises(SystemExit) as error_info:
        load_with_overrides(SECRET_KEY="short-secret")

    assert "short-secret" not in str(error_info.value)


def test_public_url_loses_trailing_slash():
    settings = load_with_overrides(PUBLIC_URL="https://api.example.com/")

    assert settings.public_url == "https://api.example.com"


def test_stores_and_breach_source_are_optional():
    clients = create_clients(load_with_overrides())

    assert (clients.stores, clients.breach_source) == ({}, None)


def test_settings_of_deployment_guide_are_sufficient():
    guide = (DOCS_DIRECTORY / "deployment.md").read_text("utf-8")
    variables = dict(re.findall(r"^([A-Z0-9_]+)=(.+)$", guide, re.MULTILINE))

    assert create_settings(variables).public_url == "https://api.example.com"


def test_every_setting_is_documented():
    names = {
        *Settings.model_fields.keys() - {"app_store", "google_play"},
        *(f"app_store_{name}" for name in AppStoreSettings.model_fields),
        *(f"google_play_{name}" for name in GooglePlaySettings.model_fields),
    }
    reference = (DOCS_DIRECTORY / "configuration.md").read_text("utf-8")

    assert [name for name in names if f"`{name.upper()}`" not in reference] == []
