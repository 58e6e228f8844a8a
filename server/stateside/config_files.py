"""Types of the settings that name a file. An unusable file is reported at the start."""

from collections.abc import Callable
from pathlib import Path
from ssl import PROTOCOL_TLS_CLIENT, SSLContext
from typing import Annotated

import jwt
import maxminddb
from google.oauth2.service_account import Credentials
from pydantic import AfterValidator, FilePath


def _create_validator(format_name: str, load_file: Callable[[Path], object]) -> AfterValidator:
    def validate_file(path: Path) -> Path:
        try:
            load_file(path)
        except PermissionError:
            raise ValueError(f"path={path} is not readable by the service's user") from None
        # The parsers share no exception type, and their messages may quote a secret key.
        except Exception:
            raise ValueError(f"path={path} is not {format_name}") from None
        return path

    return AfterValidator(validate_file)


def _load_certificate(path: Path) -> None:
    SSLContext(PROTOCOL_TLS_CLIENT).load_verify_locations(cadata=path.read_bytes())


def _load_private_key(path: Path) -> jwt.Key:
    return jwt.Key.load(path.read_bytes(), "ES256")


DerCertificateFile = Annotated[
    FilePath, _create_validator("a certificate in DER format", _load_certificate)
]
PrivateKeyFile = Annotated[FilePath, _create_validator("a .p8 private key", _load_private_key)]
ServiceAccountFile = Annotated[
    FilePath,
    _create_validator("a service account's JSON key", Credentials.from_service_account_file),
]
MmdbFile = Annotated[FilePath, _create_validator("an MMDB database", maxminddb.open_database)]
