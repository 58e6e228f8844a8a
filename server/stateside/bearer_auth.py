"""Creates the authentication objects that `@blueprint.auth_required` takes."""

from collections.abc import Callable
from typing import NoReturn

from apiflask import HTTPError, HTTPTokenAuth

from stateside.errors import ApiError, ErrorCode


def create_bearer_auth(name: str, authenticate: Callable[[str], object]) -> HTTPTokenAuth:
    """`authenticate` returns the token's principal or raises ApiError."""
    auth = HTTPTokenAuth(name=name)
    auth.verify_token(authenticate)
    auth.error_processor(_reject_missing_token)
    return auth


def _reject_missing_token(_error: HTTPError) -> NoReturn:
    raise ApiError(ErrorCode.UNAUTHORIZED)
