"""An isolated internet: one router, with a web origin and a name server attached."""

import itertools
import sys
from dataclasses import dataclass
from pathlib import Path

from tests.network.support.nameserver import NAMESERVER_IPV4, NAMESERVER_IPV6, Nameserver
from tests.network.support.namespace import Namespace, Process

ROUTER_IPV4 = "192.0.2.1"
ROUTER_IPV6 = "fe80::1"
ORIGIN_NAME = "origin.example.com"
ORIGIN_IPV4 = "192.0.2.80"
ORIGIN_IPV6 = "2001:db8::80"
ORIGIN_PORT = 80


@dataclass
class Uplink:
    """A host's point-to-point link to the router. Of the links that are up, the one with the
    lowest `metric` carries the default routes."""

    namespace: Namespace
    interface: str
    ipv4: str
    ipv6: str | None
    metric: int = 100

    def set_up(self) -> None:
        route_options = f"dev {self.interface} metric {self.metric}"
        commands = [
            f"link set {self.interface} up",
            f"address replace {self.ipv4}/32 dev {self.interface}",
            f"route replace 0.0.0.0/0 via {ROUTER_IPV4} {route_options} onlink",
        ]
        if self.ipv6:
            commands += [
                f"address replace {self.ipv6}/128 dev {self.interface}",
                f"route replace ::/0 via {ROUTER_IPV6} {route_options}",
            ]
        run_ip_commands(self.namespace, commands)

    def set_down(self) -> None:
        """Remove the link's addresses and routes, as a phone does when it loses a network."""
        run_ip_commands(
            self.namespace,
            [f"link set {self.interface} down", f"address flush dev {self.interface}"],
        )


class Internet:
    """Owns every host created on it; `close` stops them all. Their files are under `directory`."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self._hosts: list[Namespace] = []
        self._link_indexes = itertools.count()
        self.router = self.create_host("router")
        self.router.run("sysctl", "net.ipv4.ip_forward=1", "net.ipv6.conf.all.forwarding=1")
        self.origin = self.create_server("origin", ORIGIN_IPV4, ORIGIN_IPV6)
        start_origin_server(self.origin, ORIGIN_PORT)
        self.nameserver = Nameserver(
            self.create_server("nameserver", NAMESERVER_IPV4, NAMESERVER_IPV6)
        )

    def create_host(self, name: str) -> Namespace:
        """Return a host with no link yet."""
        host = Namespace(self.directory / f"{name}-{len(self._hosts)}")
        self._hosts.append(host)
        return host

    def create_server(self, name: str, ipv4: str, ipv6: str | None) -> Namespace:
        """Return a host with one uplink, eth0."""
        host = self.create_host(name)
        self.attach(Uplink(host, "eth0", ipv4, ipv6))
        return host

    def attach(self, uplink: Uplink) -> Uplink:
        port = f"port{next(self._link_indexes)}"
        commands = [
            f"link add {port} type veth peer name {uplink.interface} netns {uplink.namespace.pid}",
            f"link set {port} up",
            f"address add {ROUTER_IPV4}/32 dev {port}",
            f"address add {ROUTER_IPV6}/64 dev {port}",
            f"route replace {uplink.ipv4}/32 dev {port}",
        ]
        if uplink.ipv6:
            commands.append(f"route replace {uplink.ipv6}/128 dev {port}")
        run_ip_commands(self.router, commands)
        uplink.set_up()
        return uplink

    def drop_packets(self, *matches: str) -> None:
        """Silently drop routed packets that satisfy any of the nftables expressions `matches`."""
        rules = "".join(f"{match} drop\n" for match in matches)
        chain = f"chain forward {{\ntype filter hook forward priority 0\n{rules}}}"
        self.router.run("nft", "-f", "-", input_text=f"table inet faults {{\n{chain}\n}}")

    def clear_faults(self) -> None:
        self.router.run("nft", "flush", "ruleset")

    def close(self) -> None:
        for host in reversed(self._hosts):
            host.close()


def run_ip_commands(namespace: Namespace, commands: list[str]) -> None:
    namespace.run("ip", "-batch", "-", input_text="\n".join(commands))


def start_origin_server(namespace: Namespace, port: int) -> Process:
    process = namespace.start(
        f"origin-{port}", sys.executable, "-m", "tests.network.support.origin_server", str(port)
    )
    namespace.wait_for_port(process, port)
    return process
