"""The API's error codes. Clients translate the code; the message is for developers."""

from collections.abc import Mapping
from enum import StrEnum, auto

from pydantic import BaseModel


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    INVALID_RESET_TOKEN = auto()
    UNAUTHORIZED = auto()
    SESSION_EXPIRED = auto()
    DEVICE_REMOVED = auto()
    PASSWORD_CHANGED = auto()
    ACCOUNT_DELETED = auto()
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EMAIL_IN_USE = auto()
    DEVICE_LIMIT_REACHED = auto()
    PUBLIC_KEY_IN_USE = auto()
    PURCHASE_IN_USE = auto()
    BREACH_WATCH_LIMIT_REACHED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    INVALID_RECEIPT = auto()
    RATE_LIMITED = auto()
    BREACH_QUOTA_EXCEEDED = auto()
    BREACH_SOURCE_BUSY = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    STORE_UNAVAILABLE = auto()
    BREACH_SOURCE_UNAVAILABLE = auto()
    BREACH_MONITOR_DISABLED = auto()


STATUS_AND_MESSAGE_BY_CODE = {
    ErrorCode.BAD_REQUEST: (400, "The request is malformed."),
    ErrorCode.INVALID_RESET_TOKEN: (400, "The reset token is invalid, expired or already used."),
    ErrorCode.UNAUTHORIZED: (401, "The bearer token is missing, invalid or expired."),
    ErrorCode.SESSION_EXPIRED: (401, "The session has ended."),
    ErrorCode.DEVICE_REMOVED: (401, "The session ended because its device was removed."),
    ErrorCode.PASSWORD_CHANGED: (401, "The session ended because the password was changed."),
    ErrorCode.ACCOUNT_DELETED: (401, "The session ended because the account was deleted."),
    ErrorCode.INVALID_CREDENTIALS: (401, "No account matches email and password."),
    ErrorCode.WRONG_PASSWORD: (403, "The password is not the account's current password."),
    ErrorCode.NOT_FOUND: (404, "The resource does not exist."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The resource does not support this method."),
    ErrorCode.EMAIL_IN_USE: (409, "email belongs to another account."),
    ErrorCode.DEVICE_LIMIT_REACHED: (409, "The account has the maximum number of devices."),
    ErrorCode.PUBLIC_KEY_IN_USE: (409, "wg_public_key belongs to another account."),
    ErrorCode.PURCHASE_IN_USE: (409, "The purchase in receipt belongs to another account."),
    ErrorCode.BREACH_WATCH_LIMIT_REACHED: (409, "The account watches too many addresses."),
    ErrorCode.PAYLOAD_TOO_LARGE: (413, "The request body is too large."),
    ErrorCode.VALIDATION_FAILED: (422, "The request has invalid fields."),
    ErrorCode.INVALID_RECEIPT: (422, "The store does not recognize receipt."),
    ErrorCode.RATE_LIMITED: (429, "Too many requests."),
    ErrorCode.BREACH_QUOTA_EXCEEDED: (429, "The account has used today's breach checks."),
    ErrorCode.BREACH_SOURCE_BUSY: (429, "The breach source is rate limited."),
    ErrorCode.INTERNAL_ERROR: (500, "The server failed to handle the request."),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "A service that the server depends on is unavailable."),
    ErrorCode.STORE_UNAVAILABLE: (503, "The store is unavailable or not configured."),
    ErrorCode.BREACH_SOURCE_UNAVAILABLE: (503, "The breach source is unavailable."),
    ErrorCode.BREACH_MONITOR_DISABLED: (503, "No breach source is configured."),
}


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()


class ErrorDetail(BaseModel):
    code: ErrorCode
    message: str
    fields: dict[str, FieldErrorCode]


class ErrorResponse(BaseModel):
    error: ErrorDetail


class ApiError(Exception):
    """A refused request. Services raise it; the API renders it as JSON and the portal as text."""

    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        fields: Mapping[str, FieldErrorCode] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        self.status_code, default_message = STATUS_AND_MESSAGE_BY_CODE[code]
        self.code = code
        self.message = message or default_message
        self.fields = dict(fields or {})
        self.headers = dict(headers or {})
        super().__init__(self.message)
