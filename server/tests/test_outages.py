"""The API's replies while PostgreSQL or Redis is unreachable."""

import pytest

from dev.app import create_dev_app
from dev.environment import create_settings
from stateside.extensions import db
from tests.authorization import create_user_headers
from tests.factories import DeviceFactory, UserFactory
from tests.responses import get_error


@pytest.fixture
def client_without_database(app, environment, tmp_path):
    overrides = {"DATABASE_URL": f"postgresql:///missing?host={tmp_path}"}
    return create_dev_app(create_settings(environment | overrides)).test_client()


@pytest.fixture
def client_without_redis(app, environment, tmp_path):
    overrides = {"REDIS_URL": f"unix://{tmp_path}/missing"}
    degraded_app = create_dev_app(create_settings(environment | overrides))
    yield degraded_app.test_client()
    with degraded_app.app_context():
        db.engine.dispose()


def test_health_is_ok_with_both_services(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_reports_database_outage(client_without_database):
    assert get_error(client_without_database.get("/health")) == (503, "service_unavailable")


def test_health_reports_redis_outage(client_without_redis):
    assert get_error(client_without_redis.get("/health")) == (503, "service_unavailable")


def test_database_outage_does_not_sign_user_out(client_without_database):
    response = client_without_database.get("/account", headers=create_user_headers(UserFactory()))

    assert get_error(response) == (503, "service_unavailable")


def test_device_can_be_removed_without_redis(client_without_redis):
    device = DeviceFactory()

    response = client_without_redis.delete(
        f"/devices/{device.id}", headers=create_user_headers(device.user)
    )

    assert response.status_code == 204


def test_sign_in_stays_rate_limited_without_redis(client_without_redis):
    body = {"email": UserFactory().email, "password": "wrong-password"}

    responses = [client_without_redis.post("/auth/sign-in", json=body) for _ in range(21)]

    assert [response.status_code for response in responses] == [401] * 20 + [429]


def test_password_reset_reports_that_email_cannot_be_queued(client_without_redis):
    body = {"email": UserFactory().email}

    response = client_without_redis.post("/auth/password-reset", json=body)

    assert get_error(response) == (503, "service_unavailable")
