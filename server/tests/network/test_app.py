"""The whole product on real packets: the engine, and the app's screens on top of it."""

import json
from contextlib import closing

import pytest

from tests.network.phone import Phone, build_configuration, build_linux_host
from tests.network.support.account import Account
from tests.network.support.backend import API_URL
from tests.network.support.internet import ORIGIN_IPV4
from tests.network.support.namespace import SERVER_DIRECTORY

ADULT_DOMAIN = "adult.example.com"
# At expiry Jest is killed. With an empty cache, it first transforms the whole app.
JEST_TIMEOUT_S = 240


@pytest.fixture
def phone(internet, backend, gateways):
    """The real engine, configured for a new account that has subscribed and registered."""
    with closing(Phone(internet)) as phone:
        account = Account(backend, phone.namespace)
        account.subscribe()
        assigned_ip = account.register_device(phone.public_key)["assigned_ip"]
        servers = account.call("GET", "/servers")["servers"]
        phone.configuration = build_configuration(assigned_ip, servers)
        yield phone


@pytest.fixture
def run_app_test(internet, backend, gateways, exit_city, client, tmp_path):
    """Runs one test of test/network/home.test.tsx on a phone, and returns how many passed."""
    account = Account(backend, client.namespace)
    account.subscribe()
    host_command = [build_linux_host(internet.directory), "-state-directory", tmp_path / "engine"]
    environment = {
        "NODE_EXTRA_CA_CERTS": str(backend.ca_path),
        "STATESIDE_API_URL": API_URL,
        "STATESIDE_EMAIL": account.email,
        "STATESIDE_PASSWORD": account.password,
        "STATESIDE_HOST_COMMAND": json.dumps(host_command, default=str),
        "STATESIDE_EXIT_CITIES": json.dumps([exit_city]),
        "STATESIDE_ADULT_DOMAIN": ADULT_DOMAIN,
    }

    def run_app_test(name):
        report = client.namespace.run(
            *("env", f"--chdir={SERVER_DIRECTORY.parent}", "node_modules/.bin/jest"),
            *("--config=test/network/jest.config.js", f"--testNamePattern={name}"),
            *("--runInBand", "--forceExit", "--json"),
            environment=environment,
            timeout_s=JEST_TIMEOUT_S,
        )
        return json.loads(report)["numPassedTests"]

    return run_app_test


def test_origin_sees_the_gateway_address_after_a_new_account_connects(phone, gateways):
    phone.connect()

    assert phone.fetch_observed_address() in [gateway.ipv4 for gateway in gateways]


@pytest.mark.parametrize(
    ("filter_mode", "expected"), [("family", "adult.blocked.invalid."), ("standard", ORIGIN_IPV4)]
)
def test_acceptance_07_only_family_mode_blocks_an_adult_domain(phone, filter_mode, expected):
    status = phone.connect(filter_mode=filter_mode)

    assert phone.resolve_name(status["resolver"], ADULT_DOMAIN) == [expected]


def test_connect_on_the_home_screen_reaches_connected(run_app_test):
    assert run_app_test("reaches Connected") == 1


def test_acceptance_03_monitor_shows_the_exit_city(run_app_test):
    assert run_app_test("acceptance 3") == 1


def test_acceptance_07_shield_shows_the_adult_count(run_app_test):
    assert run_app_test("acceptance 7") == 1
