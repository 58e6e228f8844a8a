"""Fixtures of the tunnel tests: the real engine, and two gateways that need no backend."""

from contextlib import closing

import pytest

from tests.network.phone import Phone
from tests.network.support.gateway import Gateway
from tests.network.tunnel.leaks import AppTraffic, UplinkCapture


def start_gateway(internet, number):
    gateway = Gateway(internet, number)
    gateway.install_records("ads.example.com list:ads", "phishing.example.com list:phishing")
    return gateway


@pytest.fixture(scope="session")
def first_gateway(internet):
    return start_gateway(internet, 5)


@pytest.fixture(scope="session")
def second_gateway(internet):
    return start_gateway(internet, 6)


@pytest.fixture
def phone(internet, first_gateway, second_gateway):
    """A Disconnected phone on Wi-Fi, for which Automatic chooses `first_gateway`."""
    with closing(Phone(internet)) as phone:
        phone.join_gateways(first_gateway, second_gateway)
        yield phone
    internet.clear_faults()
    assert phone.log_path.read_text() == ""


@pytest.fixture
def cut_off_gateways(internet, first_gateway, second_gateway):
    addresses = f"{first_gateway.ipv4}, {second_gateway.ipv4}"
    return lambda: internet.drop_packets(f"ip daddr {{ {addresses} }}")


@pytest.fixture
def capture(phone, first_gateway, second_gateway):
    with closing(UplinkCapture(phone, [first_gateway, second_gateway])) as capture:
        yield capture


@pytest.fixture
def app_traffic(phone):
    with closing(AppTraffic(phone)) as app_traffic:
        yield app_traffic
