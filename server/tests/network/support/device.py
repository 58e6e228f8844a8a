"""A subscribed account's registered device, which connects with a stock WireGuard client."""

from gateway_agent.config import INTERFACE
from tests.network.support.account import Account
from tests.network.support.backend import Backend
from tests.network.support.client import Client
from tests.network.support.gateway import Gateway
from tests.network.support.internet import Internet
from tests.network.support.polling import wait_until
from tests.network.support.wireguard import WIREGUARD_PORT, connect_stock_client, generate_key_pair


class Device(Client):
    def __init__(self, internet: Internet, backend: Backend) -> None:
        super().__init__(internet)
        key_pair = generate_key_pair()
        self._private_key = key_pair.private_key
        self.public_key = key_pair.public_key
        self.account = Account(backend, self.namespace)
        self.account.subscribe()
        registration = self.account.register_device(self.public_key)
        self.id: str = registration["id"]
        self.assigned_ip: str = registration["assigned_ip"]
        self.assigned_ipv6: str = registration["assigned_ipv6"]

    def connect(self, gateway: Gateway) -> None:
        gateway.wait_for_peer(self.public_key)
        connect_stock_client(
            self.namespace,
            self._private_key,
            self.assigned_ip,
            gateway.public_key,
            f"{gateway.ipv4}:{WIREGUARD_PORT}",
        )
        wait_until(self.can_reach, "the tunnel carries traffic")

    def switch_to_cellular(self) -> None:
        self.wifi.set_down()
        # A new socket discards the cached Wi-Fi source address, which takes 15 s by itself.
        self.namespace.run("wg", "set", INTERFACE, "listen-port", "0")
        wait_until(self.can_reach, "the tunnel has moved to cellular")
