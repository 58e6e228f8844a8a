"""Replaces the session's servers with new ones for each module."""

from contextlib import closing

import pytest

from tests.network.support.backend import Backend
from tests.network.support.gateway import Gateway
from tests.network.support.internet import Internet


@pytest.fixture(scope="module")
def internet(tmp_path_factory):
    with closing(Internet(tmp_path_factory.mktemp("internet"))) as internet:
        yield internet


@pytest.fixture(scope="module")
def backend(internet):
    return Backend(internet)


@pytest.fixture(scope="module")
def gateway(internet, backend, exit_city):
    gateway = Gateway(internet, 1)
    backend.register_gateway(gateway, exit_city)
    backend.wait_until_online(gateway)
    return gateway
