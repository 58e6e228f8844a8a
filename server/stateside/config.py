"""Settings, read from environment variables of the same name. See docs/configuration.md."""

import json
from ipaddress import ip_network
from itertools import takewhile
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    EmailStr,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from stateside.blocklists.sources import DEFAULT_SOURCES, BlocklistSource
from stateside.config_files import (
    DerCertificateFile,
    MmdbFile,
    PrivateKeyFile,
    ServiceAccountFile,
)

APPLICATION_ID = "com.stateside.vpn"


def _split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def _parse_json(value: object) -> object:
    return json.loads(value) if isinstance(value, str) else value


def _normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


CommaSeparated = BeforeValidator(_split_commas)
JsonEncoded = BeforeValidator(_parse_json)
BaseUrl = Annotated[str, AfterValidator(_normalize_base_url)]
SecretKey = Annotated[SecretStr, Field(min_length=32)]


class GooglePlaySettings(BaseModel):
    service_account_file: ServiceAccountFile
    push_service_account: EmailStr
    package_name: str = APPLICATION_ID


class AppStoreSettings(BaseModel):
    issuer_id: str
    key_id: str
    private_key_file: PrivateKeyFile
    app_apple_id: int
    root_certificate_files: Annotated[
        list[DerCertificateFile], NoDecode, CommaSeparated, Field(min_length=1)
    ]
    bundle_id: str = APPLICATION_ID


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_nested_delimiter="_",
        env_nested_max_split=1,
        env_ignore_empty=True,
        hide_input_in_errors=True,
        frozen=True,
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^(rediss?|unix)://", repr=False)
    redis_key_prefix: str = Field(default="stateside", pattern=r"^[\w:-]+$")
    secret_key: SecretKey
    previous_secret_keys: Annotated[list[SecretKey], NoDecode, CommaSeparated] = []
    public_url: BaseUrl
    support_email: EmailStr
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, CommaSeparated] = [
        ip_network("127.0.0.1"),
        ip_network("::1"),
    ]

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: EmailStr

    s3_endpoint_url: BaseUrl
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    breach_api_url: BaseUrl = "https://haveibeenpwned.com/api/v3"
    breach_api_key: SecretStr | None = None
    breach_requests_per_minute: int = Field(default=10, ge=2)

    google_play: GooglePlaySettings | None = None
    app_store: AppStoreSettings | None = None

    blocklist_sources: Annotated[list[BlocklistSource], NoDecode, JsonEncoded] = DEFAULT_SOURCES
    geoip_database_files: Annotated[list[MmdbFile], NoDecode, CommaSeparated] = []

    @model_validator(mode="after")
    def _check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self

    @property
    def secret_keys(self) -> list[str]:
        """The key that signs, followed by the keys that only verify."""
        return [key.get_secret_value() for key in (self.secret_key, *self.previous_secret_keys)]


def load_settings() -> Settings:
    """Read the environment, or exit with one line per invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"  {_get_variable_name(item['loc'])}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None


def _get_variable_name(location: tuple[int | str, ...]) -> str:
    field_names = takewhile(lambda part: isinstance(part, str), location)
    return "_".join(map(str, field_names)).upper() or "Settings"
