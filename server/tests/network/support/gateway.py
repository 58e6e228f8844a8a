"""A gateway host that runs the shipped configuration files, with this class in systemd's role."""

import configparser
import sys
import time
from ipaddress import IPv4Address
from pathlib import Path

from gateway_agent.addresses import get_allowed_ips
from gateway_agent.commands import run_command
from gateway_agent.config import INTERFACE, STATE_DIRECTORY
from gateway_agent.domain_index import write_domain_index
from tests.network.support.client import Client
from tests.network.support.internet import Internet, run_ip_commands
from tests.network.support.namespace import SERVER_DIRECTORY, Process
from tests.network.support.polling import wait_until
from tests.network.support.wireguard import (
    build_wireguard_go,
    connect_stock_client,
    generate_key_pair,
    start_interface,
)

DEPLOY_DIRECTORY = SERVER_DIRECTORY / "deploy" / "gateway"
# At expiry every resolver thread looks for a new domain index. Includes a margin.
INDEX_CHECK_INTERVAL_S = 1.1


class Gateway:
    """Starts with the firewall, WireGuard and the resolver running, and without an agent.

    `number` is 1 to 9 and selects the addresses. `wireguard`, `resolver` and `agent` are the
    current processes; after stopping one, call its `start_` method.
    """

    wireguard: Process
    resolver: Process
    agent: Process

    def __init__(self, internet: Internet, number: int, *, has_ipv6: bool = True) -> None:
        self.ipv4 = f"203.0.113.{number}"
        self.ipv6 = f"2001:db8:3::{number}" if has_ipv6 else None
        self.namespace = internet.create_server("gateway", self.ipv4, self.ipv6)
        self._key_pair = generate_key_pair()
        self._wireguard_executable = build_wireguard_go(internet.directory)
        self._agent_environment: dict[str, str] = {}

        self.namespace.run("cp", "-R", DEPLOY_DIRECTORY / "etc", "/")
        self.namespace.run("mkdir", "-p", STATE_DIRECTORY, "/run/pdns-recursor")
        internet.nameserver.install_root_data(self.namespace)
        # The rules load nf_conntrack, which the sysctl file needs.
        self.namespace.run("nft", "-f", "/etc/nftables.conf")
        self.namespace.run("sysctl", "--load=/etc/sysctl.d/90-stateside-network.conf")
        self.start_wireguard()
        self.start_resolver()

    @property
    def public_key(self) -> str:
        return self._key_pair.public_key

    def start_wireguard(self) -> None:
        """Bring wg0 up with no peers, as wg-quick does from the same file."""
        settings = self._read_ini_file(f"/etc/wireguard/{INTERFACE}.conf")["Interface"]
        self.wireguard = start_interface(
            self.namespace, self._wireguard_executable, self._key_pair.private_key
        )
        self.namespace.run("wg", "set", INTERFACE, "listen-port", settings["ListenPort"])
        addresses = settings["Address"].split(",")
        run_ip_commands(
            self.namespace,
            [
                *(f"address add {address} dev {INTERFACE}" for address in addresses),
                f"link set {INTERFACE} mtu {settings['MTU']} up",
            ],
        )

    def start_resolver(self) -> None:
        self.resolver = self.namespace.start("resolver", "pdns_recursor")
        self.namespace.wait_for_port(self.resolver, 53)

    def wipe_resolver_caches(self) -> None:
        unit = self._read_ini_file("/etc/systemd/system/stateside-cache-wipe.service")
        self.namespace.run(*unit["Service"]["ExecStart"].replace("$$", "$").split())

    def configure_agent(self, api_url: str, server_token: str, ca_path: Path) -> None:
        self._agent_environment = {
            "API_URL": api_url,
            "SERVER_TOKEN": server_token,
            "LINK_CAPACITY_MBIT_S": "1000",
            "REQUESTS_CA_BUNDLE": str(ca_path),
            "SSL_CERT_FILE": str(ca_path),
        }

    def start_agent(self, module: str = "gateway_agent") -> None:
        self.agent = self.namespace.start(
            "agent", sys.executable, "-m", module, environment=self._agent_environment
        )

    def restart_agent(self, module: str = "gateway_agent") -> None:
        self.agent.kill()
        self.start_agent(module)

    def add_peer(self, public_key: str, assigned_ip: str) -> None:
        """Add a peer directly, on a gateway that runs no agent."""
        allowed_ips = ",".join(get_allowed_ips(IPv4Address(assigned_ip)))
        self.namespace.run("wg", "set", INTERFACE, "peer", public_key, "allowed-ips", allowed_ips)

    def connect_client(self, client: Client, endpoint: str) -> None:
        """Connect a stock client as the only peer of a gateway that runs no agent."""
        key_pair, assigned_ip = generate_key_pair(), "10.64.1.0"
        self.add_peer(key_pair.public_key, assigned_ip)
        connect_stock_client(
            client.namespace, key_pair.private_key, assigned_ip, self.public_key, endpoint
        )

    def install_records(self, *records: str) -> None:
        """Write the domain index directly, on a gateway that runs no agent.

        A record looks like "ads.example.com list:ads".
        """
        directory = self.namespace.get_path(str(STATE_DIRECTORY))
        write_domain_index(directory, [f"{record}\n" for record in records], run_command)
        time.sleep(INDEX_CHECK_INTERVAL_S)

    def has_peer(self, public_key: str) -> bool:
        return public_key in self.namespace.run("wg", "show", INTERFACE, "peers").split()

    def wait_for_peer(self, public_key: str) -> None:
        wait_until(lambda: self.has_peer(public_key), f"{self.ipv4} has the peer {public_key}")

    def _read_ini_file(self, path: str) -> configparser.ConfigParser:
        parser = configparser.ConfigParser(interpolation=None)
        parser.read(self.namespace.get_path(path))
        return parser
