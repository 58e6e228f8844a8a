"""A phone: a client host on which the engine's Linux host program takes the adapter's role."""

import functools
import itertools
import json
import os
import queue
import socket
import subprocess
import threading
from collections.abc import Sequence
from ipaddress import IPv4Address
from pathlib import Path
from typing import IO, Any

from tests.network.support.client import REQUEST_TIMEOUT_S, Client
from tests.network.support.gateway import Gateway
from tests.network.support.internet import ORIGIN_IPV4, ORIGIN_PORT, Internet, Uplink
from tests.network.support.polling import wait_until
from tests.network.support.wireguard import ENGINE_DIRECTORY, FALLBACK_PORT, WIREGUARD_PORT

CONFIGURATION_FIXTURE_PATH = ENGINE_DIRECTORY.parent / "fixtures" / "configuration.json"
ACCOUNT_ID = "test-account"

# At expiry a request to the engine raises queue.Empty.
RESPONSE_TIMEOUT_S = 60.0
# At expiry wait_for_state raises TimeoutError. An idle tunnel takes up to 60 s to reach Blocked.
STATE_TIMEOUT_S = 120.0

Json = dict[str, Any]

_address_offsets = itertools.count()


class EngineError(Exception):
    """The engine's error response. Its message starts with the error code."""


@functools.cache
def build_linux_host(output_directory: Path) -> Path:
    executable = output_directory / "linuxhost"
    subprocess.run(
        ["go", "build", "-o", executable, "./cmd/linuxhost"], cwd=ENGINE_DIRECTORY, check=True
    )
    return executable


def allocate_assigned_ip() -> str:
    """Return a new device address, far above those that the API assigns in a test run."""
    return str(IPv4Address("10.100.0.1") + next(_address_offsets))


def build_configuration(assigned_ip: str, servers: Sequence[Json]) -> Json:
    """Return the app's default TunnelConfiguration. `servers` are entries of GET /servers."""
    return {
        **json.loads(CONFIGURATION_FIXTURE_PATH.read_text()),
        "account_id": ACCOUNT_ID,
        "assigned_ip": assigned_ip,
        "servers": [{**server, "id": str(server["id"])} for server in servers],
        "split_mode": "all",
        "split_apps": [],
    }


def describe_gateway(gateway: Gateway) -> Json:
    """Return the server entry of a gateway that no backend knows. Its id is its address."""
    return {
        "id": gateway.ipv4,
        "city": "Test City",
        "host": gateway.ipv4,
        "port": WIREGUARD_PORT,
        "fallback_port": FALLBACK_PORT,
        "public_key": gateway.public_key,
        "load_pct": 0,
        "online": True,
    }


class Phone(Client):
    """Starts on Wi-Fi and Disconnected. Set `configuration`, or call `join_gateways`, to connect.

    `statuses` and `notifications` collect what the engine publishes.
    """

    configuration: Json
    process: subprocess.Popen[str]

    def __init__(self, internet: Internet, profile: str = "android") -> None:
        super().__init__(internet)
        # Android and iOS allow every app to open an ICMP datagram socket.
        self.namespace.run("sysctl", "net.ipv4.ping_group_range=0 0")
        self.state_directory = self.namespace.directory / "engine"
        self.log_path = self.namespace.directory / "engine.log"
        self.statuses: list[Json] = []
        self.notifications: list[Json] = []
        self._assigned_ip = allocate_assigned_ip()
        self._command = self.namespace.wrap_command(
            build_linux_host(internet.directory),
            *("-state-directory", self.state_directory, "-profile", profile),
        )
        self.start_process()
        self.public_key: str = self.call_engine("get_public_key", account_id=ACCOUNT_ID)

    def start_process(self) -> None:
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self._command,
                stdin=subprocess.PIPE,
                stdout=subprocess.PIPE,
                stderr=log_file,
                text=True,
            )
        self._responses: queue.Queue[Json] = queue.Queue()
        self._reader = threading.Thread(
            target=self._read_output, args=[self.process.stdout], daemon=True
        )
        self._reader.start()
        self.report_network(self.wifi)

    def kill_process(self) -> None:
        with self.process:
            self.process.kill()
            self._reader.join()

    def _read_output(self, output: IO[str]) -> None:
        events = {"status": self.statuses, "notification": self.notifications}
        for message in map(json.loads, output):
            if "event" in message:
                events[message["event"]].append(message["data"])
            else:
                self._responses.put(message)
        self._responses.put({"error": {"code": "exited", "message": self.log_path.read_text()}})

    def call_engine(self, method: str, **params: Any) -> Any:
        request = {"id": 0, "method": method, "params": params}
        print(json.dumps(request), file=self.process.stdin, flush=True)
        response = self._responses.get(timeout=RESPONSE_TIMEOUT_S)
        if error := response.get("error"):
            raise EngineError(f"{error['code']}: {error['message']}")
        return response["result"]

    def join_gateways(self, *gateways: Gateway) -> None:
        """Become a peer of gateways that run no agent. Automatic chooses the first."""
        for gateway in gateways:
            gateway.add_peer(self.public_key, self._assigned_ip)
        servers = [describe_gateway(gateway) for gateway in gateways]
        self.configuration = build_configuration(self._assigned_ip, servers)

    def configure(self, **settings: Any) -> Json:
        """Change settings as the app does, and return the status."""
        self.configuration.update(settings)
        return self.call_engine("configure", **self.configuration)

    def start_connecting(self, **settings: Any) -> None:
        """Tap Connect, and wait until the TUN is open, from which moment nothing may leak."""
        self.configuration.update(settings)
        self.call_engine("connect", **self.configuration)
        wait_until(lambda: self.get_status()["resolver"], "the TUN is open")

    def connect(self, **settings: Any) -> Json:
        """Connect with `settings` changed, and return the Connected status."""
        self.start_connecting(**settings)
        return self.wait_for_state("connected")

    def get_status(self) -> Json:
        return self.call_engine("get_status")

    def wait_for_state(self, state: str) -> Json:
        def get_matching_status() -> Json | None:
            status = self.get_status()
            return status if status["state"] == state else None

        return wait_until(get_matching_status, f"the state is {state}", STATE_TIMEOUT_S)

    def list_states(self) -> list[str]:
        """Return the states in `statuses`, without consecutive repeats."""
        return [state for state, _ in itertools.groupby(item["state"] for item in self.statuses)]

    def report_network(self, uplink: Uplink | None, **properties: Any) -> None:
        """Tell the engine which uplink the system now uses."""
        network = {"id": uplink.interface if uplink else "", "has_ipv4": True, **properties}
        self.call_engine("set_network", **network)

    def switch_network(self, uplink: Uplink | None) -> None:
        """Leave `uplink` as the only one that is up, and tell the engine."""
        if uplink:
            uplink.set_up()
        for other in (self.wifi, self.cellular):
            if other is not uplink:
                other.set_down()
        self.report_network(uplink)

    def fetch_app_address(self, uid: int) -> str:
        """Return the address at which the origin sees the app that runs as `uid`."""
        # A socket belongs to the effective UID that creates it.
        with self.namespace.enter():
            os.seteuid(uid)
            try:
                connection = socket.socket()
            finally:
                os.seteuid(0)
        with connection, connection.makefile() as response:
            connection.settimeout(REQUEST_TIMEOUT_S)
            connection.connect((ORIGIN_IPV4, ORIGIN_PORT))
            connection.sendall(b"GET / HTTP/1.0\r\n\r\n")
            return response.readlines()[-1]

    def close(self) -> None:
        self.kill_process()
        super().close()
