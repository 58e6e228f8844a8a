"""GET /servers, and the announcement of offline servers."""

from datetime import timedelta

import pytest
import time_machine

from stateside.clock import get_now
from stateside.servers.tasks import announce_offline_servers
from tests.authorization import create_user_headers
from tests.factories import ServerFactory, UserFactory


@pytest.fixture(autouse=True)
def frozen_clock():
    with time_machine.travel(get_now().replace(microsecond=0), tick=False):
        yield


def list_servers(client):
    return client.get("/servers", headers=create_user_headers(UserFactory())).json["servers"]


def test_server_has_only_public_fields(client):
    server = ServerFactory()

    assert list_servers(client) == [
        {
            "id": str(server.id),
            "city": "Chicago",
            "country": "US",
            "host": str(server.host),
            "port": 51820,
            "fallback_port": 443,
            "public_key": server.public_key,
            "load_pct": 0,
            "online": False,
        }
    ]


@pytest.mark.parametrize(("silent_seconds", "expected"), [(44, True), (45, False)])
def test_server_is_offline_after_45_seconds_without_heartbeat(client, silent_seconds, expected):
    ServerFactory(last_heartbeat_at=get_now() - timedelta(seconds=silent_seconds))

    assert list_servers(client)[0]["online"] is expected


def test_draining_server_is_not_listed(client):
    ServerFactory(is_draining=True)

    assert list_servers(client) == []


@pytest.mark.parametrize(
    ("silent_seconds", "expected"), [(10, []), (60, ["servers_changed"]), (600, [])]
)
def test_only_newly_offline_server_is_announced(emitted_events, silent_seconds, expected):
    ServerFactory(last_heartbeat_at=get_now() - timedelta(seconds=silent_seconds))

    announce_offline_servers.delay()

    assert [event.name for event in emitted_events] == expected
