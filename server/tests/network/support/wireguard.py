"""WireGuard keys, and interfaces on wireguard-go, since test kernels may lack the module."""

import functools
import subprocess
from dataclasses import dataclass
from ipaddress import IPv4Address
from pathlib import Path

from gateway_agent.addresses import derive_ipv6_address
from gateway_agent.config import INTERFACE
from tests.network.support.internet import run_ip_commands
from tests.network.support.namespace import SERVER_DIRECTORY, Namespace, Process
from tests.network.support.polling import wait_until

ENGINE_DIRECTORY = SERVER_DIRECTORY.parent / "modules" / "vpn-tunnel" / "engine"
WIREGUARD_PORT = 51820
FALLBACK_PORT = 443
# Marks WireGuard's own packets and names the tunnel's routing table, as in wg-quick.
FIREWALL_MARK = 51820


@dataclass(frozen=True)
class KeyPair:
    private_key: str
    public_key: str


def generate_key_pair() -> KeyPair:
    private_key = subprocess.check_output(["wg", "genkey"], text=True).strip()
    public_key = subprocess.check_output(["wg", "pubkey"], input=private_key, text=True).strip()
    return KeyPair(private_key, public_key)


@functools.cache
def build_wireguard_go(output_directory: Path) -> Path:
    """Build upstream wireguard-go at the version in the engine's go.mod."""
    executable = output_directory / "wireguard-go"
    subprocess.run(
        ["go", "build", "-o", executable, "golang.zx2c4.com/wireguard"],
        cwd=ENGINE_DIRECTORY,
        check=True,
    )
    return executable


def start_interface(namespace: Namespace, executable: Path | str, private_key: str) -> Process:
    """Create wg0 with `private_key` and no peer or address."""
    control_socket = namespace.get_path(f"/run/wireguard/{INTERFACE}.sock")
    control_socket.unlink(missing_ok=True)
    process = namespace.start("wireguard", executable, "--foreground", INTERFACE)
    wait_until(control_socket.exists, "wireguard-go opens its control socket")
    namespace.run("wg", "set", INTERFACE, "private-key", "/dev/stdin", input_text=private_key)
    return process


def connect_stock_client(
    namespace: Namespace, private_key: str, assigned_ip: str, server_public_key: str, endpoint: str
) -> None:
    """Route all of the host's traffic through the distribution's own wireguard-go."""
    start_interface(namespace, "wireguard-go", private_key)
    route_through_peer(namespace, assigned_ip, server_public_key, endpoint)


def route_through_peer(
    namespace: Namespace, assigned_ip: str, server_public_key: str, endpoint: str
) -> None:
    """Give wg0 its addresses and its one peer, and route all other traffic into it."""
    namespace.run(
        *("wg", "set", INTERFACE, "fwmark", str(FIREWALL_MARK)),
        *("peer", server_public_key, "endpoint", endpoint, "allowed-ips", "0.0.0.0/0,::/0"),
    )
    run_ip_commands(
        namespace,
        [
            f"address add {assigned_ip}/32 dev {INTERFACE}",
            f"address add {derive_ipv6_address(IPv4Address(assigned_ip))}/128 dev {INTERFACE}",
            f"link set {INTERFACE} mtu 1280 up",
            f"route add 0.0.0.0/0 dev {INTERFACE} table {FIREWALL_MARK}",
            f"route add ::/0 dev {INTERFACE} table {FIREWALL_MARK}",
        ],
    )
    for family in ("-4", "-6"):
        rule = f"not fwmark {FIREWALL_MARK} table {FIREWALL_MARK}"
        namespace.run("ip", family, "rule", "add", *rule.split())
