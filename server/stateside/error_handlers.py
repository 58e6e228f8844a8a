"""Renders every exception in the API's single error format."""

import logging

import kombu.exceptions
import redis
import sqlalchemy.exc
from apiflask import HTTPError
from flask import Flask, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, NotFound, RequestEntityTooLarge

from stateside.clients.object_storage import ObjectStorageError
from stateside.errors import ApiError, ErrorCode, ErrorDetail, ErrorResponse, FieldErrorCode

logger = logging.getLogger(__name__)

BODY_FIELD = "body"
OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    kombu.exceptions.OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
    ObjectStorageError,
)
FIELD_ERROR_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_LONG,
}


def register_error_handlers(app: Flask) -> None:
    # APIFlask registers its own handler for HTTPError, which would take precedence.
    app.register_error_handler(HTTPError, _render_error)
    app.register_error_handler(Exception, _render_error)


def convert_error(error: Exception) -> ApiError:
    """Return the ApiError that describes `error`, and log it if the server is at fault."""
    match error:
        case ApiError():
            return error
        case HTTPError(__cause__=ValidationError() as cause):
            return convert_validation_error(cause)
        case NotFound():
            return ApiError(ErrorCode.NOT_FOUND)
        case MethodNotAllowed():
            allowed_methods = ", ".join(error.valid_methods or [])
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, headers={"Allow": allowed_methods})
        case RequestEntityTooLarge():
            return ApiError(
                ErrorCode.PAYLOAD_TOO_LARGE,
                f"body must be at most {request.max_content_length} bytes.",
                fields={BODY_FIELD: FieldErrorCode.TOO_LONG},
            )
        case HTTPException(code=400):
            return ApiError(
                ErrorCode.BAD_REQUEST,
                "body must be valid JSON in UTF-8.",
                fields={BODY_FIELD: FieldErrorCode.INVALID},
            )
        case HTTPException(code=int(status_code)) if status_code < 500:
            return ApiError(ErrorCode.BAD_REQUEST, error.description)
    # The endpoint is logged in place of the path, which may hold an identifier or a token.
    logger.error("Request failed: endpoint=%s", request.endpoint, exc_info=error)
    is_outage = isinstance(error, OUTAGE_ERRORS)
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE if is_outage else ErrorCode.INTERNAL_ERROR)


def convert_validation_error(error: ValidationError) -> ApiError:
    fields = {}
    messages = []
    for detail in error.errors():
        field = ".".join(map(str, detail["loc"])) or BODY_FIELD
        fields[field] = FIELD_ERROR_BY_PYDANTIC_TYPE.get(detail["type"], FieldErrorCode.INVALID)
        messages.append(f"{field}: {detail['msg']}")
    return ApiError(ErrorCode.VALIDATION_FAILED, "; ".join(messages), fields=fields)


def _render_error(exception: Exception) -> ResponseReturnValue:
    error = convert_error(exception)
    detail = ErrorDetail(code=error.code, message=error.message, fields=error.fields)
    return ErrorResponse(error=detail).model_dump(mode="json"), error.status_code, error.headers
