"""Signs and verifies the app's access and refresh tokens."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import InvalidSignatureError, Key, PyJWTError

from stateside.auth.models import SESSION_IDLE_TIMEOUT, AuthSession
from stateside.auth.schemas import TokenPair
from stateside.context import get_settings
from stateside.keys import derive_key

# At expiry the API answers 401 `unauthorized`, and the app refreshes the token.
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Tolerated difference between the clocks of two API hosts.
CLOCK_SKEW = timedelta(seconds=5)

jwt_manager = JWTManager()


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    token_id: UUID


def init_tokens(app: Flask) -> None:
    app.config.update(
        JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME,
        JWT_REFRESH_TOKEN_EXPIRES=SESSION_IDLE_TIMEOUT,
        JWT_DECODE_LEEWAY=CLOCK_SKEW,
        # Tokens never travel in cookies, so they need no CSRF claim.
        JWT_COOKIE_CSRF_PROTECT=False,
    )
    jwt_manager.init_app(app)


def create_token_pair(session: AuthSession) -> TokenPair:
    subject = str(session.user_id)
    claims = {"sid": str(session.id)}
    refresh_claims = {**claims, "jti": str(session.refresh_token_id)}
    return TokenPair(
        access_token=create_access_token(subject, additional_claims=claims),
        refresh_token=create_refresh_token(subject, additional_claims=refresh_claims),
    )


def verify_token(token: str, expected_type: Literal["access", "refresh"]) -> TokenClaims | None:
    """Return the claims of `token`, or None if it is malformed, forged or expired."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    if claims["type"] != expected_type:
        return None
    return TokenClaims(
        user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]), token_id=UUID(claims["jti"])
    )


@jwt_manager.additional_headers_loader
def _get_headers(_subject: str) -> dict[str, str]:
    return {"kid": _get_key_id(get_settings().secret_keys[0])}


@jwt_manager.encode_key_loader
def _get_signing_key(_subject: str) -> Key:
    return _derive_token_key(get_settings().secret_keys[0])


@jwt_manager.decode_key_loader
def _get_verification_key(headers: dict[str, Any], _claims: dict[str, Any]) -> Key:
    for secret_key in get_settings().secret_keys:
        if headers.get("kid") == _get_key_id(secret_key):
            return _derive_token_key(secret_key)
    raise InvalidSignatureError("kid matches neither SECRET_KEY nor PREVIOUS_SECRET_KEYS")


def _derive_token_key(secret_key: str) -> Key:
    return Key.from_secret(derive_key(secret_key, "jwt"), "HS256")


def _get_key_id(secret_key: str) -> str:
    return derive_key(secret_key, "jwt-key-id")[:8]
