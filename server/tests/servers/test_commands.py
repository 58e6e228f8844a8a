"""The `flask servers` commands."""

from datetime import timedelta
from uuid import uuid4

import pytest

from dev.seed import generate_public_key
from stateside.clock import get_now
from stateside.servers.service import find_server_by_token, hash_token, list_servers
from tests.authorization import create_bearer_headers
from tests.factories import ServerFactory


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["servers", *map(str, arguments)])


def add_server(app, *overrides):
    options = ["--city", "Dallas", "--host", "192.0.2.9", "--public-key", generate_public_key()]
    return run_command(app, "add", *options, *overrides)


def get_printed_token(result):
    return result.stdout.splitlines()[-1]


def test_add_prints_token_that_authenticates_agent(app, client):
    token = get_printed_token(add_server(app))

    assert client.get("/gateway/peers", headers=create_bearer_headers(token)).status_code == 200


def test_add_counts_host_among_exit_addresses(app):
    add_server(app, "--exit-address", "2001:db8::9")

    assert list(map(str, list_servers()[0].exit_addresses)) == ["192.0.2.9", "2001:db8::9"]


@pytest.mark.parametrize(
    ("option", "value", "expected"),
    [
        ("--host", "vpn.example.com", "Invalid host"),
        ("--public-key", "abc", "Invalid public_key"),
        ("--port", "70000", "Invalid port"),
        ("--city", " ", "Invalid city"),
    ],
)
def test_add_names_invalid_option(app, option, value, expected):
    result = add_server(app, option, value)

    assert expected in result.stderr
    assert list_servers() == []


def test_add_rejects_public_key_of_other_server(app):
    public_key = ServerFactory().public_key

    result = add_server(app, "--public-key", public_key)

    assert f"public_key={public_key} exists" in result.stderr


@pytest.mark.parametrize(
    ("heartbeat_age", "is_draining", "expected"),
    [
        (None, False, "offline: no heartbeat yet"),
        (timedelta(hours=1), False, "offline: no heartbeat for 36"),
        (timedelta(seconds=1), False, "online: heartbeat"),
        (timedelta(seconds=1), True, "draining: hidden from the app"),
    ],
)
def test_list_gives_state_and_reason(app, heartbeat_age, is_draining, expected):
    last_heartbeat_at = get_now() - heartbeat_age if heartbeat_age else None
    ServerFactory(last_heartbeat_at=last_heartbeat_at, is_draining=is_draining)

    assert expected in run_command(app, "list").stdout


@pytest.mark.parametrize(("command", "expected"), [("drain", True), ("resume", False)])
def test_command_sets_draining(app, command, expected):
    server = ServerFactory(is_draining=not expected)

    run_command(app, command, server.id)

    assert server.is_draining is expected


def test_draining_server_still_gets_peer_list(client):
    ServerFactory(is_draining=True, token_hash=hash_token("token"))

    assert client.get("/gateway/peers", headers=create_bearer_headers("token")).status_code == 200


def test_rotate_token_replaces_old_token(app):
    server = ServerFactory(token_hash=hash_token("old-token"))

    new_token = get_printed_token(run_command(app, "rotate-token", server.id))

    assert find_server_by_token("old-token") is None
    assert find_server_by_token(new_token) is server


def test_remove_deletes_offline_server(app):
    run_command(app, "remove", ServerFactory().id)

    assert list_servers() == []


def test_remove_refuses_online_server(app):
    server = ServerFactory(last_heartbeat_at=get_now())

    result = run_command(app, "remove", server.id)

    assert "shut its gateway down first" in result.stderr
    assert list_servers() == [server]


def test_unknown_server_id_is_reported(app):
    result = run_command(app, "drain", uuid4())

    assert result.exit_code == 1
    assert "no server has id=" in result.stderr
