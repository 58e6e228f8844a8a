"""Reports the gateway's load, which also marks it online, but only while it can serve phones."""

import json
import time
from collections.abc import Callable

import dns.exception
import dns.message
import dns.query
import dns.rcode

from gateway_agent.addresses import RESOLVERS
from gateway_agent.api import ApiClient
from gateway_agent.commands import CommandRunner
from gateway_agent.config import INTERFACE
from gateway_agent.errors import AgentError
from gateway_agent.peers import PeerSynchronizer

PROBE_NAME = "probe.stateside.invalid."
# At expiry the resolver counts as down, and the heartbeat is withheld.
PROBE_TIMEOUT_S = 2


class LoadMeter:
    def __init__(
        self,
        link_capacity_mbit_s: int,
        run_command: CommandRunner,
        get_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._capacity_bytes_per_s = link_capacity_mbit_s * 1_000_000 / 8
        self._run_command = run_command
        self._get_time = get_time
        self._previous_sample: tuple[float, int] | None = None

    def measure_load_pct(self) -> int:
        """Return the share of the link in use since the previous call, or 0 on the first."""
        now, byte_count = self._get_time(), self._read_byte_count()
        previous_sample, self._previous_sample = self._previous_sample, (now, byte_count)
        if previous_sample is None:
            return 0
        previous_time, previous_byte_count = previous_sample
        bytes_per_s = (byte_count - previous_byte_count) / (now - previous_time)
        # The rate is negative after the interface was recreated.
        return max(0, min(100, round(100 * bytes_per_s / self._capacity_bytes_per_s)))

    def _read_byte_count(self) -> int:
        output = self._run_command("ip", "-json", "-statistics", "link", "show", INTERFACE)
        counters = json.loads(output)[0]["stats64"]
        # Each tunneled byte both enters and leaves the uplink, so either direction carries the sum.
        return int(counters["rx"]["bytes"] + counters["tx"]["bytes"])


def check_resolver(address: str, port: int = 53) -> None:
    """Raise AgentError unless the resolver answers. A shield mode without lists gives SERVFAIL."""
    query = dns.message.make_query(PROBE_NAME, "A")
    try:
        response = dns.query.udp(query, address, timeout=PROBE_TIMEOUT_S, port=port)
    except dns.exception.Timeout:
        raise AgentError(f"resolver {address} did not answer in {PROBE_TIMEOUT_S} s") from None
    if response.rcode() != dns.rcode.NOERROR:
        raise AgentError(f"resolver {address} answered {response.rcode().name}; it has no lists")


def send_heartbeat(api: ApiClient, peers: PeerSynchronizer, load_meter: LoadMeter) -> None:
    if not peers.has_reconciled:
        raise AgentError("the peer list has not been applied yet")
    for address in RESOLVERS:
        check_resolver(address)
    api.send_heartbeat(load_meter.measure_load_pct())
