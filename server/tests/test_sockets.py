"""Socket.IO on a Gunicorn process, with every change made by the test's own process."""

import socket
from contextlib import ExitStack, closing

import pytest

from dev.database import create_temporary_key_prefix
from dev.environment import LOOPBACK_HOST, create_environment, get_redis_url
from dev.processes import run_api
from stateside import events
from stateside.auth.tokens import create_token_pair
from stateside.context import get_redis, get_redis_key
from stateside.servers.service import hash_token, rotate_token
from stateside.subscriptions.complimentary import grant_access
from tests.authorization import create_bearer_headers, create_user_headers
from tests.factories import AuthSessionFactory, DeviceFactory, ServerFactory
from tests.network.support.polling import wait_until
from tests.socket_connection import SocketConnection

SERVER_TOKEN = "server-token"


@pytest.fixture(scope="module")
def environment(database_url):
    """The settings that the test's application shares with the running API process."""
    with (
        create_temporary_key_prefix() as redis_key_prefix,
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
    ):
        environment = create_environment(
            database_url=database_url,
            redis_url=get_redis_url(),
            redis_key_prefix=redis_key_prefix,
            public_url=f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}",
        )
        # The client name lets a test find the API's connections on the shared Redis server.
        separator = "&" if "?" in get_redis_url() else "?"
        redis_url = f"{get_redis_url()}{separator}client_name={redis_key_prefix}"
        with run_api(environment | {"REDIS_URL": redis_url}, listener, "--workers=1"):
            yield environment


@pytest.fixture
def open_socket(app, settings):
    with ExitStack() as stack:
        yield lambda auth, namespace="/": stack.enter_context(
            closing(SocketConnection(settings.public_url, auth, namespace))
        )


@pytest.fixture
def connect_socket(open_socket):
    def connect_socket(token, namespace="/"):
        connection = open_socket({"token": token}, namespace)
        assert connection.wait_for_packet()[0] == "CONNECT"
        channel = get_redis_key("socketio")
        wait_until(lambda: get_redis().pubsub_channels(channel), "the API has subscribed")
        return connection

    return connect_socket


@pytest.fixture
def device(app):
    return DeviceFactory()


@pytest.fixture
def access_token(device):
    return create_token_pair(AuthSessionFactory(user=device.user, device=device)).access_token


@pytest.fixture
def server(app):
    return ServerFactory(token_hash=hash_token(SERVER_TOKEN))


def remove_device(client, device):
    client.delete(f"/devices/{device.id}", headers=create_user_headers(device.user))


@pytest.mark.parametrize("namespace", ["/", "/gateway"])
@pytest.mark.parametrize("auth", [None, {"token": "wrong"}, {"token": 5}, {"token": "\ud800"}])
def test_connection_without_valid_token_is_refused(open_socket, auth, namespace):
    connection = open_socket(auth, namespace)

    assert connection.wait_for_packet() == ("CONNECT_ERROR", {"message": "unauthorized"})


def test_access_token_is_refused_in_gateway_namespace(open_socket, access_token):
    connection = open_socket({"token": access_token}, "/gateway")

    assert connection.wait_for_packet() == ("CONNECT_ERROR", {"message": "unauthorized"})


def test_user_receives_own_subscription_change(connect_socket, device, access_token):
    connection = connect_socket(access_token)

    grant_access(device.user_id, day_count=1)

    assert connection.wait_for_packet() == ("EVENT", ["subscription_changed"])


def test_user_receives_broadcast_but_no_event_of_other_user(connect_socket, access_token):
    connection = connect_socket(access_token)

    grant_access(DeviceFactory().user_id, day_count=1)
    events.emit_to_all_users(events.AppEvent.POSTS_CHANGED)

    assert connection.wait_for_packet() == ("EVENT", ["posts_changed"])


def test_removed_device_is_told_why_and_disconnected(client, connect_socket, device, access_token):
    connection = connect_socket(access_token)

    remove_device(client, device)

    assert connection.wait_for_packet() == ("EVENT", ["signed_out", {"reason": "device_removed"}])
    assert connection.wait_for_packet() == ("DISCONNECT", None)


def test_removed_device_cannot_reconnect(client, open_socket, device, access_token):
    remove_device(client, device)

    connection = open_socket({"token": access_token})

    assert connection.wait_for_packet() == ("CONNECT_ERROR", {"message": "device_removed"})


def test_sign_out_disconnects_socket(client, connect_socket):
    token = create_token_pair(AuthSessionFactory()).access_token
    connection = connect_socket(token)

    client.post("/auth/sign-out", headers=create_bearer_headers(token))

    assert connection.wait_for_packet() == ("DISCONNECT", None)


@pytest.mark.usefixtures("server")
def test_gateway_receives_keys_of_changed_peers(connect_socket, device):
    connection = connect_socket(SERVER_TOKEN, "/gateway")

    grant_access(device.user_id, day_count=1)

    expected = ["peers_changed", {"public_keys": [device.wg_public_key]}]
    assert connection.wait_for_packet() == ("EVENT", expected)


def test_token_rotation_disconnects_gateway(connect_socket, server):
    connection = connect_socket(SERVER_TOKEN, "/gateway")

    rotate_token(server)

    assert connection.wait_for_packet() == ("DISCONNECT", None)


def test_lost_redis_subscription_makes_clients_reconnect(connect_socket, access_token, settings):
    connection = connect_socket(access_token)
    [subscriber_id] = [
        redis_client["id"]
        for redis_client in get_redis().client_list("pubsub")
        if redis_client["name"] == settings.redis_key_prefix
    ]

    get_redis().client_kill_filter(subscriber_id)

    with pytest.raises(ConnectionResetError, match="closed the transport"):
        connection.wait_for_packet()
