"""Fixtures of the network tests. The servers start once; each test gets its own phones."""

from contextlib import closing

import pytest

from tests.network.support.client import Client
from tests.network.support.internet import Internet


@pytest.fixture(scope="session")
def internet(tmp_path_factory):
    with closing(Internet(tmp_path_factory.mktemp("internet"))) as internet:
        yield internet


@pytest.fixture
def client(internet):
    with closing(Client(internet)) as client:
        yield client
