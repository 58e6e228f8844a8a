"""A phone's host, with Wi-Fi and cellular uplinks, and the traffic that its apps send."""

import itertools
from contextlib import closing
from http.client import HTTPConnection

import dns.message
import dns.query

from tests.network.support.internet import ORIGIN_IPV4, ORIGIN_PORT, Internet, Uplink

# At expiry the request raises TimeoutError, or dns.exception.Timeout for a query.
REQUEST_TIMEOUT_S = 20.0
# At expiry can_reach reports the address as unreachable.
REACHABILITY_TIMEOUT_S = 2.0

_host_numbers = itertools.cycle(range(100, 255))


class Client:
    """Wi-Fi carries the default routes while it is up, else cellular does."""

    def __init__(self, internet: Internet) -> None:
        number = next(_host_numbers)
        self.namespace = internet.create_host("phone")
        self.wifi = internet.attach(
            Uplink(self.namespace, "wlan0", f"198.51.100.{number}", f"2001:db8:1::{number}", 100)
        )
        self.cellular = internet.attach(
            Uplink(self.namespace, "rmnet0", f"198.19.0.{number}", f"2001:db8:2::{number}", 200)
        )

    def fetch_observed_address(
        self,
        address: str = ORIGIN_IPV4,
        port: int = ORIGIN_PORT,
        timeout_s: float = REQUEST_TIMEOUT_S,
    ) -> str:
        """Return this client's address as the origin server at `address` sees it."""
        with (
            self.namespace.enter(),
            closing(HTTPConnection(address, port, timeout=timeout_s)) as connection,
        ):
            connection.request("GET", "/")
            return connection.getresponse().read().decode()

    def can_reach(self, address: str = ORIGIN_IPV4, port: int = ORIGIN_PORT) -> bool:
        try:
            self.fetch_observed_address(address, port, REACHABILITY_TIMEOUT_S)
        except OSError:
            return False
        return True

    def query_dns(
        self, resolver: str, name: str, record_type: str = "A", *, use_tcp: bool = False
    ) -> dns.message.Message:
        query = dns.message.make_query(name, record_type)
        with self.namespace.enter():
            if use_tcp:
                return dns.query.tcp(query, resolver, timeout=REQUEST_TIMEOUT_S)
            return dns.query.udp(query, resolver, timeout=REQUEST_TIMEOUT_S)

    def resolve_name(
        self, resolver: str, name: str, record_type: str = "A", *, use_tcp: bool = False
    ) -> list[str]:
        """Return the value of each answer record: CNAME targets first, then addresses."""
        response = self.query_dns(resolver, name, record_type, use_tcp=use_tcp)
        return [record.to_text() for record_set in response.answer for record in record_set]

    def close(self) -> None:
        self.namespace.close()
