"""Factories that commit valid rows."""

from datetime import timedelta
from ipaddress import IPv4Address

import factory
from werkzeug.security import generate_password_hash

from dev.seed import generate_public_key
from stateside.accounts.models import User
from stateside.auth.models import AuthSession
from stateside.clients.store import Plan, Store, SubscriptionStatus
from stateside.clock import get_now
from stateside.devices.models import Device, Platform
from stateside.devices.service import allocate_address
from stateside.extensions import db
from stateside.servers.models import Server
from stateside.servers.schemas import DEFAULT_FALLBACK_PORT, DEFAULT_PORT
from stateside.subscriptions.models import Subscription

PASSWORD = "correct-password"
# The lowest scrypt cost, to keep the tests fast.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="scrypt:1024:8:1")


class ModelFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password_hash = PASSWORD_HASH


class AuthSessionFactory(ModelFactory):
    class Meta:
        model = AuthSession

    user = factory.SubFactory(UserFactory)


class DeviceFactory(ModelFactory):
    class Meta:
        model = Device

    user = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"Phone {index}")
    platform = Platform.ANDROID
    wg_public_key = factory.LazyFunction(generate_public_key)
    assigned_ip = factory.LazyFunction(allocate_address)


class SubscriptionFactory(ModelFactory):
    class Meta:
        model = Subscription

    user = factory.SubFactory(UserFactory)
    store = Store.APP_STORE
    provider_ref = factory.Sequence(lambda index: f"purchase-{index}")
    product_id = "com.stateside.vpn.monthly"
    plan = Plan.MONTHLY
    status = SubscriptionStatus.ACTIVE
    current_period_end = factory.LazyFunction(lambda: get_now() + timedelta(days=30))
    cancel_at_period_end = False


class ServerFactory(ModelFactory):
    class Meta:
        model = Server

    city = "Chicago"
    host = factory.Sequence(lambda index: IPv4Address("192.0.2.1") + index % 250)
    exit_addresses = factory.LazyAttribute(lambda server: [server.host])
    port = DEFAULT_PORT
    fallback_port = DEFAULT_FALLBACK_PORT
    public_key = factory.LazyFunction(generate_public_key)
    token_hash = factory.Sequence(lambda index: f"token-hash-{index}")
