"""Drives the tunnel interface through `wg`, which serves the kernel module and wireguard-go."""

from collections.abc import Sequence
from dataclasses import dataclass

from gateway_agent.addresses import get_allowed_ips
from gateway_agent.api import AddressesByKey
from gateway_agent.commands import CommandRunner
from gateway_agent.config import INTERFACE

# Keeps a command line far below the kernel's size limit.
MAX_REMOVALS_PER_COMMAND = 1000


@dataclass(frozen=True)
class PeerStatus:
    endpoint_address: str | None
    allowed_ips: frozenset[str]
    # Unix time, or None if no handshake has completed.
    latest_handshake: int | None


@dataclass(frozen=True)
class InterfaceStatus:
    listen_port: int
    peers: dict[str, PeerStatus]


class WireGuardInterface:
    def __init__(self, run_command: CommandRunner) -> None:
        self._run_command = run_command

    def read_status(self) -> InterfaceStatus:
        interface_line, *peer_lines = self._run_command(
            "wg", "show", INTERFACE, "dump"
        ).splitlines()
        _, _, listen_port, _ = interface_line.split("\t")
        return InterfaceStatus(int(listen_port), dict(map(_parse_peer_line, peer_lines)))

    def add_peers(self, peers: AddressesByKey) -> None:
        """Add `peers`. One that exists gets the new addresses and keeps its session."""
        if not peers:
            return
        configuration = "".join(
            f"[Peer]\nPublicKey = {key}\nAllowedIPs = {','.join(get_allowed_ips(address))}\n"
            for key, address in peers.items()
        )
        self._run_command("wg", "addconf", INTERFACE, "/dev/stdin", input_text=configuration)

    def remove_peers(self, public_keys: Sequence[str]) -> None:
        for start in range(0, len(public_keys), MAX_REMOVALS_PER_COMMAND):
            batch = public_keys[start : start + MAX_REMOVALS_PER_COMMAND]
            arguments = [argument for key in batch for argument in ("peer", key, "remove")]
            self._run_command("wg", "set", INTERFACE, *arguments)


def _parse_peer_line(line: str) -> tuple[str, PeerStatus]:
    public_key, _, endpoint, allowed_ips, latest_handshake, *_ = line.split("\t")
    # The endpoint is "(none)", "192.0.2.1:51820" or "[2001:db8::1]:51820".
    endpoint_address = endpoint.rpartition(":")[0].strip("[]")
    return public_key, PeerStatus(
        endpoint_address=endpoint_address or None,
        allowed_ips=frozenset(allowed_ips.split(",")),
        latest_handshake=int(latest_handshake) or None,
    )
