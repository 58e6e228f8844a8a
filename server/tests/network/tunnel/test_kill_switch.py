"""Blocked stops all traffic, and ends when it should."""

import pytest

PORTAL_APP = "com.android.captiveportallogin"
PORTAL_APP_UID = 10050


@pytest.fixture
def blocked_phone(phone):
    phone.connect(auto_reconnect=False)
    phone.switch_network(None)
    phone.switch_network(phone.wifi)
    phone.wait_for_state("blocked")
    return phone


def test_acceptance_04_three_failed_attempts_block_a_page_load(phone, cut_off_gateways):
    phone.connect()
    phone.statuses.clear()

    cut_off_gateways()
    assert not phone.can_reach()
    phone.wait_for_state("blocked")

    attempts = [status["attempt"] for status in phone.statuses if status["state"] == "reconnecting"]
    assert attempts == [1, 2, 3]
    assert not phone.can_reach()


def test_retry_action_ends_block(blocked_phone, first_gateway):
    blocked_phone.call_engine("handle_event", event="retry_action")

    assert blocked_phone.fetch_observed_address() == first_gateway.ipv4


def test_automatic_retry_ends_block(blocked_phone, first_gateway):
    blocked_phone.configure(auto_reconnect=True)

    blocked_phone.wait_for_state("connected")
    assert blocked_phone.fetch_observed_address() == first_gateway.ipv4


def test_disconnect_ends_block(blocked_phone):
    blocked_phone.call_engine("disconnect")

    assert blocked_phone.fetch_observed_address() == blocked_phone.wifi.ipv4


@pytest.fixture
def phone_in_portal_sign_in(blocked_phone):
    blocked_phone.call_engine("set_installed_apps", uids={PORTAL_APP: PORTAL_APP_UID})
    blocked_phone.report_network(blocked_phone.wifi, has_captive_portal=True)
    blocked_phone.call_engine("begin_portal_sign_in")
    return blocked_phone


def test_only_sign_in_app_passes_block_during_portal_sign_in(phone_in_portal_sign_in):
    phone = phone_in_portal_sign_in

    assert phone.fetch_app_address(PORTAL_APP_UID) == phone.wifi.ipv4
    assert not phone.can_reach()


def test_tunnel_resumes_after_portal_sign_in(phone_in_portal_sign_in, first_gateway):
    phone = phone_in_portal_sign_in

    phone.report_network(phone.wifi, has_captive_portal=False)

    assert phone.fetch_app_address(PORTAL_APP_UID) == first_gateway.ipv4
