"""Which devices receive an alert, and how they acknowledge it."""

import pytest

from stateside.alerts.schemas import NewDeviceAlert, PaymentProblemAlert
from stateside.alerts.service import raise_alert
from stateside.events import get_user_room
from stateside.extensions import db
from tests.authorization import create_user_headers
from tests.factories import DeviceFactory, UserFactory


@pytest.fixture
def device(app):
    return DeviceFactory()


@pytest.fixture
def list_alerts(client):
    return lambda device: client.get("/alerts", headers=create_headers(device)).json["alerts"]


def create_headers(device):
    return create_user_headers(device.user, device)


def commit_alert(user, content, **options):
    raise_alert(user.id, content, **options)
    db.session.commit()


def test_alerts_are_listed_oldest_first(device, list_alerts):
    commit_alert(device.user, NewDeviceAlert(device_name="Tablet"))
    commit_alert(device.user, PaymentProblemAlert())

    assert [alert["content"] for alert in list_alerts(device)] == [
        {"kind": "new_device", "device_name": "Tablet"},
        {"kind": "payment_problem"},
    ]


def test_identical_pending_alert_is_replaced(device, list_alerts):
    commit_alert(device.user, PaymentProblemAlert())
    commit_alert(device.user, PaymentProblemAlert())

    assert len(list_alerts(device)) == 1


def test_excluded_device_receives_no_alert(device, list_alerts):
    commit_alert(device.user, PaymentProblemAlert(), excluded_device_id=device.id)

    assert list_alerts(device) == []


def test_another_user_receives_no_alert(device, list_alerts):
    commit_alert(UserFactory(), PaymentProblemAlert())

    assert list_alerts(device) == []


def test_account_without_devices_receives_the_alert(client):
    user = UserFactory()
    commit_alert(user, PaymentProblemAlert())

    response = client.get("/alerts", headers=create_user_headers(user))

    assert len(response.json["alerts"]) == 1


def test_acknowledgement_removes_only_that_devices_copy(client, device, list_alerts):
    other_device = DeviceFactory(user=device.user)
    commit_alert(device.user, PaymentProblemAlert())
    [alert] = list_alerts(device)

    client.delete(f"/alerts/{alert['id']}", headers=create_headers(device))

    assert (len(list_alerts(device)), len(list_alerts(other_device))) == (0, 1)


def test_acknowledgement_is_idempotent(client, device, list_alerts):
    commit_alert(device.user, PaymentProblemAlert())
    [alert] = list_alerts(device)
    client.delete(f"/alerts/{alert['id']}", headers=create_headers(device))

    response = client.delete(f"/alerts/{alert['id']}", headers=create_headers(device))

    assert response.status_code == 204


def test_another_user_cannot_acknowledge_the_alert(client, device, list_alerts):
    commit_alert(device.user, PaymentProblemAlert())
    [alert] = list_alerts(device)

    client.delete(f"/alerts/{alert['id']}", headers=create_headers(DeviceFactory()))

    assert list_alerts(device) == [alert]


def test_commit_emits_an_event_to_the_user(device, emitted_events):
    commit_alert(device.user, PaymentProblemAlert())

    [event] = emitted_events
    assert (event.name, event.room) == ("alerts_changed", get_user_room(device.user_id))


def test_rollback_discards_the_alert_and_its_event(device, emitted_events, list_alerts):
    raise_alert(device.user_id, PaymentProblemAlert())

    db.session.rollback()

    assert (list_alerts(device), emitted_events) == ([], [])
