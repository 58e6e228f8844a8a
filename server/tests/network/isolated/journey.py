"""What a subscriber does in the no-log audit, including the mistakes that provoke error logs."""

import socket
import ssl
from contextlib import suppress

import dns.message
import requests
import socketio

from gateway_agent.addresses import RESOLVERS, STANDARD_RESOLVER
from tests.network.support.backend import API_URL, BACKEND_IPV4, Backend
from tests.network.support.client import REQUEST_TIMEOUT_S
from tests.network.support.device import Device
from tests.network.support.internet import ORIGIN_IPV4


def use_api(backend: Backend, device: Device) -> None:
    account = device.account
    credentials = {"email": account.email, "password": account.password}
    tokens = account.call("POST", "/auth/sign-in", credentials)
    account.call("POST", "/auth/refresh", {"refresh_token": tokens["refresh_token"]})
    account.call("POST", f"/devices/{device.id}/push", {"token": f"push-{device.id}"})
    account.call("POST", "/breach/check", {"email": account.email})
    for path in ("/servers", "/network/info", "/posts", "/alerts", "/devices", "/account/export"):
        account.call("GET", path)
    account.send_request("GET", "/portal").raise_for_status()
    _open_event_socket(backend, device, tokens["access_token"])
    account.call("POST", "/auth/password-reset", {"email": account.email})
    backend.wait_for_mail(account.email)


def send_bad_requests(backend: Backend, device: Device) -> None:
    account = device.account
    account.send_request("POST", "/auth/sign-in", {"email": account.email, "password": "wrong"})
    account.send_request("POST", "/auth/sign-up", {"email": account.email, "password": "duplicate"})
    account.send_request("POST", "/devices", {"wg_public_key": account.email})
    account.send_request("GET", f"/missing?email={account.email}")
    account.send_request("GET", "/socket.io/?EIO=4&transport=polling")

    tls_context = ssl.create_default_context(cafile=backend.ca_path)
    with _connect_to_api(device) as stream:
        stream.sendall(b"no TLS handshake\r\n\r\n")
        stream.recv(1)
    with tls_context.wrap_socket(_connect_to_api(device), server_hostname=BACKEND_IPV4) as stream:
        # The proxy accepts a request line of this length, and Gunicorn refuses it.
        stream.sendall(f"GET /{account.email * 200} HTTP/1.1\r\nHost: api\r\n\r\n".encode())
        stream.recv(1)


def browse_domain(device: Device, label: str) -> None:
    """Query names under `label` that resolve, are blocked, do not exist and fail validation."""
    for resolver in RESOLVERS:
        for parent in ("example.com", "ads.example.com", "example.net", "bogus.example.org"):
            device.query_dns(resolver, f"{label}.{parent}", "TXT")
            device.query_dns(resolver, f"{label}.{parent}", use_tcp=True)

    truncated_query = dns.message.make_query(f"{label}.example.com", "A").to_wire()[:-6]
    with device.namespace.enter(), socket.socket(type=socket.SOCK_DGRAM) as udp_socket:
        udp_socket.sendto(truncated_query, (STANDARD_RESOLVER, 53))

    device.fetch_observed_address()
    with suppress(ConnectionRefusedError):
        device.fetch_observed_address(ORIGIN_IPV4, 25)


def _connect_to_api(device: Device) -> socket.socket:
    with device.namespace.enter():
        return socket.create_connection((BACKEND_IPV4, 443), REQUEST_TIMEOUT_S)


def _open_event_socket(backend: Backend, device: Device, access_token: str) -> None:
    with device.namespace.enter(), requests.Session() as session:
        session.verify = str(backend.ca_path)
        with socketio.SimpleClient(http_session=session, handle_sigint=False) as client:
            client.connect(
                API_URL,
                auth={"token": access_token},
                transports=["websocket"],
                wait_timeout=REQUEST_TIMEOUT_S,
            )
