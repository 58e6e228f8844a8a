"""Fixtures that give each test an application on real PostgreSQL and Redis."""

from dataclasses import dataclass

import flask_migrate
import pytest
from flask.testing import FlaskClient

from dev.app import create_dev_app, create_dev_clients
from dev.database import create_temporary_database, create_temporary_key_prefix
from dev.environment import (
    create_default_environment,
    create_environment,
    create_settings,
    get_redis_url,
)
from dev.object_storage import run_object_storage
from stateside.app import create_app
from stateside.extensions import db
from tests.authorization import create_user_headers
from tests.factories import UserFactory


@dataclass(frozen=True)
class EmittedEvent:
    name: str
    payload: object
    room: str | None
    namespace: str


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, so a test sees only what was committed."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        settings = create_settings(create_default_environment() | {"DATABASE_URL": url})
        with create_dev_app(settings).app_context():
            flask_migrate.upgrade()
            db.engine.dispose()
        yield url


@pytest.fixture(scope="module")
def storage_environment():
    with run_object_storage() as environment:
        yield environment


@pytest.fixture
def environment(database_url):
    with create_temporary_key_prefix() as redis_key_prefix:
        yield create_environment(
            database_url=database_url,
            redis_url=get_redis_url(),
            redis_key_prefix=redis_key_prefix,
            public_url="http://localhost",
        )


@pytest.fixture
def settings(environment):
    return create_settings(environment)


@pytest.fixture
def clients(settings):
    return create_dev_clients(settings)


@pytest.fixture
def app(settings, clients):
    app = create_app(settings, clients)
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        yield app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def client(app):
    return IsolatedClient(app, app.response_class)


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def headers(user):
    return create_user_headers(user)


@pytest.fixture
def outbox(app):
    """The Flask-Mail messages that the test sends. None reaches an SMTP server."""
    mail = app.extensions["mail"]
    mail.suppress = True
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def emitted_events(app, monkeypatch):
    """The Socket.IO events that the test emits. None reaches Redis."""
    events = []

    def record_event(name, payload=None, *, to=None, namespace):
        events.append(EmittedEvent(name, payload, to, namespace))

    monkeypatch.setattr(app.extensions["socketio"], "emit", record_event)
    return events
