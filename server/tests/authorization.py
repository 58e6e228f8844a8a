"""Creates the Authorization headers of users and gateways."""

import secrets

from stateside.auth.tokens import create_token_pair
from stateside.servers.service import hash_token
from tests.factories import AuthSessionFactory, ServerFactory


def create_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_user_headers(user, device=None):
    session = AuthSessionFactory(user=user, device=device)
    return create_bearer_headers(create_token_pair(session).access_token)


def create_gateway_headers():
    token = secrets.token_hex()
    ServerFactory(token_hash=hash_token(token))
    return create_bearer_headers(token)
