"""Detects leaks: apps send every kind of traffic while tcpdump watches the phone's uplinks."""

import socket
import struct
import subprocess
import threading
from collections import deque
from collections.abc import Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import suppress

import dns.message

from tests.network.phone import Phone
from tests.network.support.gateway import Gateway
from tests.network.support.internet import ORIGIN_IPV4, ORIGIN_IPV6, ORIGIN_NAME, ORIGIN_PORT
from tests.network.support.nameserver import NAMESERVER_IPV4, NAMESERVER_IPV6
from tests.network.support.polling import wait_until
from tests.network.support.wireguard import FALLBACK_PORT, WIREGUARD_PORT

DNS_PORT = 53
DESTINATIONS = [
    (ORIGIN_IPV4, ORIGIN_PORT),
    (ORIGIN_IPV6, ORIGIN_PORT),
    (NAMESERVER_IPV4, DNS_PORT),
    (NAMESERVER_IPV6, DNS_PORT),
    ("10.64.0.2", DNS_PORT),
]
QUERY = dns.message.make_query(ORIGIN_NAME, "A").to_wire()

BURST_INTERVAL_S = 0.02
MAX_BURST_COUNT = 15_000
# Sockets stay open for a while, so that their retransmissions and closes span each transition.
MAX_OPEN_SOCKET_COUNT = 200

# The mark with which the Linux host exempts a socket from the TUN.
PROTECT_MARK = 0x20000
MARKER_PORT = 9
MARKER = f"udp dst port {MARKER_PORT}"

# A message type from 1 to 4, and three reserved zero bytes.
WIREGUARD_MESSAGE = (
    f"udp dst port ({WIREGUARD_PORT} or {FALLBACK_PORT})"
    " and udp[8] >= 1 and udp[8] <= 4 and udp[8:4] & 0xffffff = 0"
)
# The kernel's "port unreachable" for a gateway's encrypted datagram that outlived its socket.
LATE_DATAGRAM_REFUSAL = (
    f"icmp[0:2] = 0x0303 and (icmp[28:2] = {WIREGUARD_PORT} or icmp[28:2] = {FALLBACK_PORT})"
)
# Neighbor discovery and multicast listener reports, which never leave the local link.
LINK_MAINTENANCE = (
    "arp or (icmp6 and (ip6[40] = 135 or ip6[40] = 136)) or ip6 dst ff02::2 or ip6 dst ff02::16"
)


class AppTraffic:
    """Sends TCP, UDP and DNS over IPv4 and IPv6, each time from new sockets."""

    def __init__(self, phone: Phone) -> None:
        self._phone = phone
        self._burst_count = 0
        self._stop = threading.Event()
        self._executor = ThreadPoolExecutor()
        self._sender: Future[None] | None = None

    def start(self) -> None:
        self._stop.clear()
        self._sender = self._executor.submit(self._send_bursts)
        self.wait_for_bursts()

    def wait_for_bursts(self) -> None:
        """Wait until the apps have sent every kind of packet in the current state."""
        expected_count = self._burst_count + 3
        wait_until(lambda: self._burst_count >= expected_count, "the apps have sent traffic")

    def stop(self) -> None:
        self._stop.set()
        if self._sender:
            self._sender.result()

    def close(self) -> None:
        self.stop()
        self._executor.shutdown()

    def _send_bursts(self) -> None:
        sockets: deque[socket.socket] = deque()
        with self._phone.namespace.enter():
            while self._burst_count < MAX_BURST_COUNT and not self._stop.wait(BURST_INTERVAL_S):
                for destination in DESTINATIONS:
                    sockets.append(_send_packet(socket.SOCK_STREAM, destination))
                    sockets.append(_send_packet(socket.SOCK_DGRAM, destination))
                while len(sockets) > MAX_OPEN_SOCKET_COUNT:
                    sockets.popleft().close()
                self._burst_count += 1
        for connection in sockets:
            connection.close()


def _send_packet(kind: socket.SocketKind, destination: tuple[str, int]) -> socket.socket:
    connection = socket.socket(socket.AF_INET6 if ":" in destination[0] else socket.AF_INET, kind)
    connection.setblocking(False)
    # Closing then resets a connection, so that the kernel retransmits nothing after `stop`.
    connection.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, struct.pack("ii", 1, 0))
    # A TCP connect is still in progress, and a phone without a network has no route.
    with suppress(OSError):
        connection.connect(destination)
        connection.send(QUERY)
    return connection


class UplinkCapture:
    """Records each packet that leaves an uplink, except WireGuard's exchange with a gateway."""

    def __init__(self, phone: Phone, gateways: Sequence[Gateway]) -> None:
        self._namespace = phone.namespace
        self._path = phone.namespace.directory / "leaks.pcap"
        with phone.namespace.enter():
            uplinks = " or ".join(
                f"ifindex {socket.if_nametoindex(uplink.interface)}"
                for uplink in (phone.wifi, phone.cellular)
            )
        hosts = " or ".join(f"dst host {gateway.ipv4}" for gateway in gateways)
        allowed = f"(({hosts}) and (({WIREGUARD_MESSAGE}) or ({LATE_DATAGRAM_REFUSAL})))"
        # Unlike a capture on one interface, "any" survives an uplink that goes down.
        self._tcpdump = phone.namespace.start(
            "tcpdump",
            *("tcpdump", "--interface=any", "--immediate-mode", "--packet-buffered"),
            *("--snapshot-length=200", "--relinquish-privileges=root", "-w", self._path),
            f"outbound and ({uplinks}) and not ({allowed} or {LINK_MAINTENANCE})",
        )
        wait_until(lambda: "listening" in self._tcpdump.log_path.read_text(), "tcpdump listens")

    def collect_leaks(self, expression: str = "ip or ip6") -> list[str]:
        """Describe the packets that have leaked so far and match the pcap `expression`."""
        self._wait_for_marker()
        return self._read_packets(f"({expression}) and not ({MARKER})")

    def close(self) -> None:
        self._tcpdump.stop()

    def _wait_for_marker(self) -> None:
        """Leak one datagram on purpose. Once the file has it, it has every earlier leak too."""
        marker_count = len(self._read_packets(MARKER))
        with self._namespace.enter(), socket.socket(type=socket.SOCK_DGRAM) as connection:
            connection.setsockopt(socket.SOL_SOCKET, socket.SO_MARK, PROTECT_MARK)
            connection.sendto(b"marker", (ORIGIN_IPV4, MARKER_PORT))
        wait_until(lambda: len(self._read_packets(MARKER)) > marker_count, "the marker is captured")

    def _read_packets(self, expression: str) -> list[str]:
        # tcpdump exits with an error if the file's last packet is still being written.
        command = ["tcpdump", "-n", "-r", str(self._path), expression]
        return subprocess.run(command, capture_output=True, text=True).stdout.splitlines()
