"""Each app's traffic takes the route that the split settings give its UID, as on Android."""

import pytest

BROWSER, BROWSER_UID = "com.example.browser", 10001
MAIL, MAIL_UID = "com.example.mail", 10002
REINSTALLED_BROWSER_UID = 10003
OWN_UID = 0


@pytest.fixture(autouse=True)
def install_apps(phone):
    phone.call_engine("set_installed_apps", uids={BROWSER: BROWSER_UID, MAIL: MAIL_UID})


def test_acceptance_06_excluded_browser_shows_home_address(phone, first_gateway):
    phone.connect()
    phone.configure(split_mode="exclude_selected", split_apps=[BROWSER])

    phone.call_engine("reconnect")

    assert phone.fetch_app_address(BROWSER_UID) == phone.wifi.ipv4
    assert phone.fetch_app_address(MAIL_UID) == first_gateway.ipv4


def test_only_selected_app_and_own_app_are_tunneled(phone, first_gateway):
    phone.connect(split_mode="only_selected", split_apps=[BROWSER])

    addresses = [phone.fetch_app_address(uid) for uid in (BROWSER_UID, OWN_UID, MAIL_UID)]

    assert addresses == [first_gateway.ipv4, first_gateway.ipv4, phone.wifi.ipv4]


def test_reinstalled_app_is_tunneled_under_its_new_uid(phone, first_gateway):
    phone.connect(split_mode="only_selected", split_apps=[BROWSER])

    phone.call_engine("set_installed_apps", uids={})
    phone.call_engine("set_installed_apps", uids={BROWSER: REINSTALLED_BROWSER_UID})

    assert phone.fetch_app_address(REINSTALLED_BROWSER_UID) == first_gateway.ipv4
