"""The portal's pages for a signed-in user."""

from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from stateside.accounts import service as accounts
from stateside.accounts.queries import find_user_by_email
from stateside.auth.passwords import verify_password
from stateside.clients.store import Store, SubscriptionStatus
from stateside.devices.service import list_devices
from stateside.errors import ApiError, ErrorCode
from tests.authorization import create_user_headers
from tests.factories import PASSWORD, DeviceFactory, SubscriptionFactory, UserFactory
from tests.web.browser import is_signed_in, sign_in, submit_form

PERIOD_END = datetime(2100, 3, 1, tzinfo=UTC)


@pytest.fixture(autouse=True)
def user(client):
    user = UserFactory(display_name="Alice")
    sign_in(client, user)
    return user


@pytest.mark.parametrize(
    ("attributes", "expected_text"),
    [
        ({}, "Renews on March 1, 2100"),
        (
            {"status": SubscriptionStatus.CANCELED, "cancel_at_period_end": True},
            "Access ends on March 1, 2100",
        ),
        ({"status": SubscriptionStatus.PAST_DUE}, "Your last payment failed."),
        ({"status": SubscriptionStatus.PENDING, "current_period_end": None}, "Pending"),
        ({"status": SubscriptionStatus.EXPIRED}, "No VPN access"),
        ({"store": Store.COMPLIMENTARY, "plan": None}, "Complimentary access"),
    ],
)
def test_account_page_describes_the_subscription(client, user, attributes, expected_text):
    SubscriptionFactory(user=user, **{"current_period_end": PERIOD_END} | attributes)

    assert expected_text in client.get("/portal/").text


def test_device_name_is_escaped(client, user):
    device = DeviceFactory(user=user, name="<b>Phone</b>")

    html = client.get("/portal/").text + client.get(f"/portal/devices/{device.id}").text

    assert "&lt;b&gt;Phone" in html
    assert "<b>" not in html


@pytest.mark.parametrize(("name", "expected_name"), [(" Bob ", "Bob"), ("  ", None)])
def test_profile_form_saves_the_trimmed_name(client, user, name, expected_name):
    submit_form(client, "/portal/", display_name=name, language="en")

    assert user.display_name == expected_name


def test_profile_form_rejects_a_long_name(client):
    response = submit_form(client, "/portal/", display_name="x" * 65, language="en")

    assert "Use 1 to 64 characters." in response.text


def test_profile_form_confirms_in_the_new_language(client):
    submit_form(client, "/portal/", display_name="Alice", language="de")

    assert "Profil gespeichert." in client.get("/portal/").text


def test_email_form_changes_the_email(client, user):
    submit_form(client, "/portal/email", email="New@Example.com", password=PASSWORD)

    assert user.email == "new@example.com"


def test_email_form_rejects_an_address_in_use(client):
    response = submit_form(client, "/portal/email", email=UserFactory().email, password=PASSWORD)

    assert "Another account uses this email." in response.text


def test_password_change_keeps_this_browser_signed_in(client, user):
    new_fields = {"new_password": "new-password", "confirmation": "new-password"}

    submit_form(client, "/portal/password", password=PASSWORD, **new_fields)

    assert verify_password(user, "new-password")
    assert is_signed_in(client)


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/portal/email", {"email": "new@example.com"}),
        ("/portal/password", {"new_password": "new-password", "confirmation": "new-password"}),
        ("/portal/delete", {}),
    ],
)
def test_form_rejects_a_wrong_password(client, path, fields):
    response = submit_form(client, path, password="wrong-password", **fields)

    assert "Wrong password." in response.text


def test_device_form_renames_the_device(client, user):
    device = DeviceFactory(user=user)

    submit_form(client, f"/portal/devices/{device.id}", name="Work phone")

    assert device.name == "Work phone"


def test_remove_button_removes_the_device(client, user):
    device = DeviceFactory(user=user)

    submit_form(client, f"/portal/devices/{device.id}/remove")

    assert list_devices(user.id) == []


@pytest.mark.parametrize("suffix", ["", "/remove"])
def test_another_users_device_is_not_found(client, suffix):
    device = DeviceFactory()

    response = submit_form(client, f"/portal/devices/{device.id}{suffix}", name="Mine")

    assert response.status_code == 404


def test_export_downloads_the_same_data_as_the_api(client, user):
    expected_data = client.get("/account/export", headers=create_user_headers(user)).json

    response = client.get("/portal/export")

    assert response.json == expected_data
    assert response.headers["Content-Disposition"].startswith("attachment")


def test_export_is_not_cached(client):
    assert client.get("/portal/export").cache_control.no_store


@pytest.mark.parametrize(
    ("store", "expected_text"),
    [
        (Store.APP_STORE, "Apple will keep charging you"),
        (Store.GOOGLE_PLAY, "Your Google Play subscription will be canceled."),
    ],
)
def test_deletion_page_says_what_happens_to_billing(client, user, store, expected_text):
    SubscriptionFactory(user=user, store=store)

    assert expected_text in client.get("/portal/delete").text


def test_deletion_form_deletes_the_account(client, user):
    email = user.email

    submit_form(client, "/portal/delete", password=PASSWORD)

    assert find_user_by_email(email) is None


def test_deletion_form_explains_a_store_outage(client, monkeypatch):
    outage = ApiError(ErrorCode.STORE_UNAVAILABLE)
    monkeypatch.setattr(accounts, "cancel_renewals", Mock(side_effect=outage))

    response = submit_form(client, "/portal/delete", password=PASSWORD)

    assert "nothing was deleted" in response.text


def test_session_that_ends_during_a_request_leads_to_sign_in(client, monkeypatch):
    error = ApiError(ErrorCode.ACCOUNT_DELETED)
    monkeypatch.setattr(accounts, "lock_active_session", Mock(side_effect=error))

    response = submit_form(client, "/portal/delete", password=PASSWORD)

    assert response.location == "/portal/sign-in"
