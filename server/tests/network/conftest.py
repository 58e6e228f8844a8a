"""Fixtures of the network tests. The servers start once; each test gets its own phones."""

from contextlib import ExitStack, closing

import pytest

from tests.network.support.backend import Backend
from tests.network.support.client import Client
from tests.network.support.device import Device
from tests.network.support.gateway import Gateway
from tests.network.support.internet import Internet
from tests.network.support.wireguard import WIREGUARD_PORT


@pytest.fixture(scope="session")
def internet(tmp_path_factory):
    with closing(Internet(tmp_path_factory.mktemp("internet"))) as internet:
        yield internet


@pytest.fixture(scope="session")
def backend(internet):
    return Backend(internet)


@pytest.fixture(scope="session")
def exit_city():
    return "Chicago"


@pytest.fixture(scope="session")
def gateways(internet, backend, exit_city):
    """Two online gateways in `exit_city`. The second has no IPv6 uplink."""
    gateways = [Gateway(internet, 1), Gateway(internet, 2, has_ipv6=False)]
    for gateway in gateways:
        backend.register_gateway(gateway, exit_city)
    for gateway in gateways:
        backend.wait_until_online(gateway)
    return gateways


@pytest.fixture(scope="session")
def gateway(gateways):
    return gateways[0]


@pytest.fixture
def client(internet):
    with closing(Client(internet)) as client:
        yield client


@pytest.fixture
def create_device(internet, backend):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(closing(Device(internet, backend)))


@pytest.fixture
def device(create_device, gateway):
    """A device that is connected to `gateway`."""
    device = create_device()
    device.connect(gateway)
    return device


@pytest.fixture(scope="module")
def shared_device(internet, backend, gateway):
    """Like `device`, for a module whose tests change neither the device nor its account."""
    with closing(Device(internet, backend)) as device:
        device.connect(gateway)
        yield device


@pytest.fixture
def agentless_gateway(internet):
    """A new gateway that the test configures itself."""
    gateway = Gateway(internet, 3)
    with closing(gateway.namespace):
        yield gateway


@pytest.fixture
def peer(client, agentless_gateway):
    """A stock client that is connected to `agentless_gateway`."""
    agentless_gateway.connect_client(client, f"{agentless_gateway.ipv4}:{WIREGUARD_PORT}")
    return client
