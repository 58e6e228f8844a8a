"""Creates the test logins of dev/logins.json, placeholder servers and sample posts."""

import secrets
from base64 import b64encode
from datetime import timedelta
from ipaddress import IPv4Network
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from dev.posts import seed_posts
from dev.store import create_receipt
from stateside.accounts.models import User
from stateside.accounts.queries import find_user_by_email
from stateside.auth.passwords import hash_password
from stateside.clients.store import Plan, PurchaseReference, Store
from stateside.clock import get_now
from stateside.devices.models import Device, Platform
from stateside.devices.service import allocate_address
from stateside.extensions import db
from stateside.servers.schemas import NewServer
from stateside.servers.service import add_server, list_servers, record_heartbeat
from stateside.subscriptions.sync import sync_purchase

LOGINS_PATH = Path(__file__).parents[2] / "dev/logins.json"
# Loopback addresses, so a phone that tries a placeholder server sends nothing to the internet.
PLACEHOLDER_NETWORK = IPv4Network("127.0.10.0/24")
LOAD_PCT_BY_CITY = {
    "New York": 46,
    "Chicago": 23,
    "Dallas": 31,
    "Los Angeles": 72,
    "Miami": 88,
    "Seattle": 12,
}


class Login(BaseModel):
    email: str
    password: str
    plan: Plan | None = None
    devices: dict[str, Platform] = {}
    is_editor: bool = False


def seed_database(*, include_posts: bool) -> None:
    """Add whatever is missing. Existing rows are left as they are."""
    if not list_servers():
        _add_placeholder_servers()
    for login in TypeAdapter(dict[str, Login]).validate_json(LOGINS_PATH.read_bytes()).values():
        user = find_user_by_email(login.email) or _create_user(login)
        if login.is_editor and include_posts:
            seed_posts(user.id)


def send_placeholder_heartbeats() -> None:
    """Keep the placeholder servers online until a real one has been added."""
    servers = list_servers()
    if all(server.host in PLACEHOLDER_NETWORK for server in servers):
        for server in servers:
            record_heartbeat(server, LOAD_PCT_BY_CITY.get(server.city, 0))


def generate_public_key() -> str:
    """Return a well-formed WireGuard public key that has no known private key."""
    return b64encode(secrets.token_bytes(32)).decode()


def _add_placeholder_servers() -> None:
    for city, host in zip(LOAD_PCT_BY_CITY, PLACEHOLDER_NETWORK.hosts(), strict=False):
        add_server(NewServer(city=city, host=host, public_key=generate_public_key()))


def _create_user(login: Login) -> User:
    user = User(
        email=login.email, password_hash=hash_password(login.password), is_editor=login.is_editor
    )
    db.session.add(user)
    for name, platform in login.devices.items():
        db.session.add(
            Device(
                user=user,
                name=name,
                platform=platform,
                wg_public_key=generate_public_key(),
                assigned_ip=allocate_address(),
            )
        )
    db.session.commit()
    if login.plan:
        receipt = create_receipt(login.plan, user.id, get_now() - timedelta(days=1))
        sync_purchase(Store.APP_STORE, PurchaseReference(receipt))
    return user
