"""Authenticates gateway agents: `@blueprint.auth_required(gateway_auth)`."""

from typing import cast

from apiflask import HTTPTokenAuth

from stateside.errors import ApiError, ErrorCode
from stateside.servers.models import Server
from stateside.servers.service import find_server_by_token

gateway_auth = HTTPTokenAuth(name="ServerToken")


def authenticate_gateway(token: str) -> Server:
    server = find_server_by_token(token) if token else None
    if server is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return server


gateway_auth.verify_token(authenticate_gateway)


def get_current_server() -> Server:
    return cast(Server, gateway_auth.current_user)
