"""Adds, lists and retires servers, and manages their tokens."""

import hashlib
import secrets
from collections.abc import Sequence
from ipaddress import IPv4Address, IPv6Address

from sqlalchemy import select

from stateside.clock import get_now
from stateside.events import AppEvent, disconnect_gateway, emit_to_all_users
from stateside.extensions import db
from stateside.servers.models import Server
from stateside.servers.schemas import NewServer


class DuplicateServerError(Exception):
    """Another server has the same public key."""


def list_servers() -> Sequence[Server]:
    return db.session.scalars(select(Server).order_by(Server.city, Server.host)).all()


def list_offered_servers() -> list[Server]:
    return [server for server in list_servers() if not server.is_draining]


def find_server_by_token(token: str) -> Server | None:
    return db.session.scalar(select(Server).where(Server.token_hash == hash_token(token)))


def find_server_by_exit_address(address: IPv4Address | IPv6Address) -> Server | None:
    return db.session.scalar(select(Server).where(Server.exit_addresses.contains([address])))


def add_server(new_server: NewServer) -> tuple[Server, str]:
    """Create the server. Return it with its token, of which only a hash is stored."""
    if db.session.scalar(select(Server).where(Server.public_key == new_server.public_key)):
        raise DuplicateServerError(f"a server with public_key={new_server.public_key} exists")
    token = secrets.token_hex()
    server = Server(
        **new_server.model_dump(exclude={"exit_addresses"}),
        exit_addresses=[new_server.host, *new_server.exit_addresses],
        token_hash=hash_token(token),
    )
    db.session.add(server)
    _commit_list_change()
    return server, token


def set_draining(server: Server, *, is_draining: bool) -> None:
    server.is_draining = is_draining
    _commit_list_change()


def remove_server(server: Server) -> None:
    db.session.delete(server)
    _commit_list_change()
    disconnect_gateway(server.id)


def rotate_token(server: Server) -> str:
    token = secrets.token_hex()
    server.token_hash = hash_token(token)
    db.session.commit()
    disconnect_gateway(server.id)
    return token


def record_heartbeat(server: Server, load_pct: int) -> None:
    was_online = server.online
    server.load_pct = load_pct
    server.last_heartbeat_at = get_now()
    db.session.commit()
    if not was_online:
        emit_to_all_users(AppEvent.SERVERS_CHANGED)


def hash_token(token: str) -> str:
    # A token has 256 random bits, so it needs no salt or slow hash.
    return hashlib.sha256(token.encode()).hexdigest()


def _commit_list_change() -> None:
    db.session.commit()
    emit_to_all_users(AppEvent.SERVERS_CHANGED)
