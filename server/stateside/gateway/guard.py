"""Authenticates gateway agents: `@blueprint.auth_required(gateway_auth)`."""

from typing import cast

from stateside.bearer_auth import create_bearer_auth
from stateside.errors import ApiError, ErrorCode
from stateside.servers.models import Server
from stateside.servers.service import find_server_by_token


def authenticate_gateway(token: str) -> Server:
    server = find_server_by_token(token)
    if server is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return server


gateway_auth = create_bearer_auth("ServerToken", authenticate_gateway)


def get_current_server() -> Server:
    return cast(Server, gateway_auth.current_user)
