"""Deletes what the kernel's connection table still holds about clients that have left.

The table records each client's real address and each destination that it contacted, and keeps an
unclosed TCP connection for two hours.
"""

import re
from dataclasses import dataclass
from ipaddress import ip_address

from gateway_agent.addresses import IPV4_NETWORK, IPV6_NETWORK, RESOLVERS
from gateway_agent.commands import CommandRunner
from gateway_agent.wireguard import InterfaceStatus, WireGuardInterface

# A line of `conntrack --dump` has two of these: the original direction, then the reply.
DIRECTION_PATTERN = re.compile(r"src=(\S+) dst=(\S+)(?: sport=(\d+))?")


@dataclass(frozen=True)
class Connection:
    is_udp: bool
    source: str
    destination: str
    source_port: str
    # Differs from the destination port where the fallback port was redirected.
    reply_source_port: str


def delete_orphaned_connections(interface: WireGuardInterface, run_command: CommandRunner) -> None:
    """Delete the entries of every address that belongs to no peer with an endpoint.

    That covers idle peers, removed peers, and the addresses that a roaming peer has left.
    """
    # In this order, a peer that connects between the two reads has no entry to lose.
    connections = set(map(_parse_connection, run_command("conntrack", "--dump").splitlines()))
    status = interface.read_status()
    active_addresses = _get_active_addresses(status)
    deletions = [
        f"--delete {selector}\n"
        for address, selector in _find_client_selectors(connections, str(status.listen_port))
        if address not in active_addresses
    ]
    if deletions:
        run_command("conntrack", "--load-file", "-", input_text="".join(deletions))


def _find_client_selectors(connections: set[Connection], port: str) -> set[tuple[str, str]]:
    """Pair each client address with the conntrack options that select its entries."""
    sources = {connection.source for connection in connections}
    device_addresses = set(filter(_is_device_address, sources))
    selectors = {(address, f"--orig-src {address}") for address in device_addresses}

    # What remains on `port` is WireGuard's own traffic, in which either side can send first.
    for connection in connections:
        source, destination = connection.source, connection.destination
        if not connection.is_udp or source in device_addresses:
            continue
        if connection.reply_source_port == port:
            selectors.add((source, f"--orig-src {source} -p udp --reply-port-src {port}"))
        if connection.source_port == port:
            selectors.add((destination, f"--orig-dst {destination} -p udp --orig-port-src {port}"))
    return selectors


def _parse_connection(line: str) -> Connection:
    (source, destination, source_port), (_, _, reply_source_port) = DIRECTION_PATTERN.findall(line)
    return Connection(line.startswith("udp "), source, destination, source_port, reply_source_port)


def _is_device_address(text: str) -> bool:
    address = ip_address(text)
    return (address in IPV4_NETWORK or address in IPV6_NETWORK) and text not in RESOLVERS


def _get_active_addresses(status: InterfaceStatus) -> set[str]:
    addresses = set()
    for peer in status.peers.values():
        if peer.endpoint_address:
            addresses.add(peer.endpoint_address)
            addresses.update(network.partition("/")[0] for network in peer.allowed_ips)
    return addresses
