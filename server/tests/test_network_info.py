"""GET /network/info."""

from ipaddress import ip_address

import pytest
from mmdb_writer import MMDBWriter
from netaddr import IPSet

from tests.authorization import create_user_headers
from tests.factories import ServerFactory, UserFactory
from tests.responses import get_error

PROXY_ADDRESS = "10.0.0.1"
CLIENT_ADDRESS = "198.51.100.7"
GATEWAY_ADDRESS = "203.0.113.1"
RECORD_BY_FILE_NAME = {
    "city.mmdb": {"city": {"names": {"en": "Lisbon"}}, "country": {"iso_code": "PT"}},
    "asn.mmdb": {"autonomous_system_organization": "Example Telecom"},
}


@pytest.fixture
def environment(environment, tmp_path):
    for file_name, record in RECORD_BY_FILE_NAME.items():
        writer = MMDBWriter()
        writer.insert_network(IPSet(["198.51.100.0/24"]), record)
        writer.to_db_file(str(tmp_path / file_name))
    return environment | {
        "TRUSTED_PROXIES": "10.0.0.0/24, fd00::1",
        "GEOIP_DATABASE_FILES": ",".join(str(tmp_path / name) for name in RECORD_BY_FILE_NAME),
    }


def get_network_info(client, peer_address, forwarded_for=""):
    headers = create_user_headers(UserFactory()) | {"X-Forwarded-For": forwarded_for}
    return client.get("/network/info", headers=headers, environ_base={"REMOTE_ADDR": peer_address})


@pytest.mark.parametrize("address", [GATEWAY_ADDRESS, "2001:db8::1"])
def test_gateway_address_is_described_from_server_table(client, address):
    exit_addresses = [ip_address(GATEWAY_ADDRESS), ip_address("2001:db8::1")]
    server = ServerFactory(city="Dallas", isp="Example Hosting", exit_addresses=exit_addresses)

    assert get_network_info(client, address).json == {
        "ip_address": address,
        "city": "Dallas",
        "country": "US",
        "isp": "Example Hosting",
        "server_id": str(server.id),
    }


def test_other_address_is_described_from_mmdb_files(client):
    ServerFactory()

    assert get_network_info(client, CLIENT_ADDRESS).json == {
        "ip_address": CLIENT_ADDRESS,
        "city": "Lisbon",
        "country": "PT",
        "isp": "Example Telecom",
        "server_id": None,
    }


@pytest.mark.parametrize("address", ["192.0.2.1", "2001:db8::2"])
def test_address_in_no_file_is_unknown(client, address):
    info = get_network_info(client, address).json

    assert (info["city"], info["country"], info["isp"]) == (None, None, None)


@pytest.mark.parametrize(
    ("peer_address", "forwarded_for"),
    [
        pytest.param(CLIENT_ADDRESS, GATEWAY_ADDRESS, id="header from untrusted peer"),
        pytest.param(PROXY_ADDRESS, CLIENT_ADDRESS, id="one proxy"),
        pytest.param(PROXY_ADDRESS, f"{CLIENT_ADDRESS}, fd00::1", id="two proxies"),
        pytest.param(PROXY_ADDRESS, f"{GATEWAY_ADDRESS},{CLIENT_ADDRESS}", id="hop set by client"),
        pytest.param(f"::ffff:{PROXY_ADDRESS}", f"::ffff:{CLIENT_ADDRESS}", id="IPv4-mapped"),
    ],
)
def test_only_configured_proxies_are_trusted(client, peer_address, forwarded_for):
    response = get_network_info(client, peer_address, forwarded_for)

    assert response.json["ip_address"] == CLIENT_ADDRESS


@pytest.mark.parametrize("forwarded_for", ["unknown", f"{CLIENT_ADDRESS}:443"])
def test_malformed_hop_from_trusted_proxy_is_rejected(client, forwarded_for):
    response = get_network_info(client, PROXY_ADDRESS, forwarded_for)

    assert get_error(response) == (400, "bad_request")
