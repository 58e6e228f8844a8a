"""The reported load, and the first condition for reporting it."""

import json

import pytest

from gateway_agent.errors import AgentError
from gateway_agent.heartbeat import LoadMeter, send_heartbeat
from gateway_agent.peers import PeerSynchronizer
from tests.gateway_agent.fakes import FakeApi, FakeCommandRunner, FakeInterface

MEGABYTE = 1_000_000


def format_link_statistics(received_mb, sent_mb):
    counters = {"rx": {"bytes": received_mb * MEGABYTE}, "tx": {"bytes": sent_mb * MEGABYTE}}
    return json.dumps([{"stats64": counters}])


@pytest.mark.parametrize(
    ("received_mb", "sent_mb", "expected_pct"),
    [
        pytest.param(10, 10, 0, id="idle"),
        pytest.param(20, 50, 40, id="both directions count"),
        pytest.param(10, 500, 100, id="above the capacity"),
        pytest.param(0, 0, 0, id="counters were reset"),
    ],
)
def test_measure_load_pct_divides_throughput_by_capacity(received_mb, sent_mb, expected_pct):
    runner = FakeCommandRunner(format_link_statistics(received_mb=10, sent_mb=10))
    meter = LoadMeter(link_capacity_mbit_s=100, run_command=runner, get_time=iter([0, 10]).__next__)
    meter.measure_load_pct()
    runner.output = format_link_statistics(received_mb, sent_mb)

    assert meter.measure_load_pct() == expected_pct


def test_send_heartbeat_sends_nothing_before_the_peers_are_applied(tmp_path):
    api = FakeApi()
    peers = PeerSynchronizer(api, FakeInterface(), tmp_path)

    with pytest.raises(AgentError, match="peer list"):
        send_heartbeat(api, peers, LoadMeter(100, FakeCommandRunner()))

    assert api.heartbeats == []
