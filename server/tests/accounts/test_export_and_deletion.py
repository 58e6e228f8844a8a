"""Export and deletion of an account that has a row in every table."""

import pytest
from sqlalchemy import func, select

from stateside.alerts.schemas import PaymentProblemAlert
from stateside.alerts.service import raise_alert
from stateside.breach.models import BreachCheck, BreachQuota
from stateside.clock import get_today
from stateside.devices.service import save_push_token
from stateside.extensions import db
from tests.authorization import create_user_headers
from tests.factories import PASSWORD, DeviceFactory, SubscriptionFactory, UserFactory
from tests.responses import get_error

EXPORT_KEY_BY_TABLE = {
    "users": "account",
    "subscriptions": "subscriptions",
    "devices": "devices",
    "push_tokens": "push_tokens",
    "auth_sessions": "sessions",
    "breach_checks": "breach_checks",
    "breach_quotas": "breach_quota",
    "alerts": "alerts",
}


@pytest.fixture
def device(app):
    device = DeviceFactory()
    user_id = device.user_id
    SubscriptionFactory(user=device.user)
    raise_alert(user_id, PaymentProblemAlert())
    db.session.add(BreachQuota(user_id=user_id, day=get_today(), check_count=1))
    db.session.add(
        BreachCheck(user_id=user_id, email_hash="0" * 64, checked_at=get_today(), breaches=[])
    )
    save_push_token(user_id, device.id, "push-token")
    return device


@pytest.fixture
def headers(device):
    return create_user_headers(device.user, device)


def delete_account(client, headers, password=PASSWORD):
    return client.delete("/account", json={"password": password}, headers=headers)


def list_nonempty_tables():
    return {
        table.name
        for table in db.metadata.sorted_tables
        if db.session.scalar(select(func.count()).select_from(table))
    }


def test_every_table_that_refers_to_user_data_is_covered_here(app):
    referring_tables = {
        table.name
        for table in db.metadata.sorted_tables
        for key in table.foreign_keys
        if key.column.table.name in EXPORT_KEY_BY_TABLE
    }

    # A post belongs to the blog, and only loses its author.
    assert referring_tables - set(EXPORT_KEY_BY_TABLE) == {"posts"}


def test_export_has_data_of_every_table(client, headers):
    export = client.get("/account/export", headers=headers).json

    assert {key for key, value in export.items() if value} == set(EXPORT_KEY_BY_TABLE.values())


def test_export_omits_password_hash(client, device, headers):
    response = client.get("/account/export", headers=headers)

    assert device.user.email in response.text
    assert device.user.password_hash not in response.text


@pytest.mark.usefixtures("headers")
def test_export_omits_data_of_other_accounts(client):
    export = client.get("/account/export", headers=create_user_headers(UserFactory())).json

    assert {key for key, value in export.items() if value} == {"account", "sessions"}
    assert len(export["sessions"]) == 1


def test_deletion_removes_every_row(client, headers):
    response = delete_account(client, headers)

    assert response.status_code == 204
    assert list_nonempty_tables() == set()


def test_deletion_requires_password(client, headers):
    response = delete_account(client, headers, "wrong-password")

    assert get_error(response) == (403, "wrong_password")
    assert list_nonempty_tables() == set(EXPORT_KEY_BY_TABLE)


@pytest.mark.usefixtures("headers")
def test_deletion_keeps_rows_of_other_accounts(client):
    delete_account(client, create_user_headers(UserFactory()))

    assert list_nonempty_tables() == set(EXPORT_KEY_BY_TABLE)


def test_deletion_notifies_gateways(client, device, headers, emitted_events):
    expected = {"public_keys": [device.wg_public_key]}

    delete_account(client, headers)

    payloads = [event.payload for event in emitted_events if event.name == "peers_changed"]
    assert payloads == [expected]


def test_token_of_deleted_account_is_refused_with_reason(client, headers):
    delete_account(client, headers)

    assert get_error(client.get("/account", headers=headers)) == (401, "account_deleted")
