"""Builds the agent's jobs and connects them to the API's events."""

import logging
import signal
from functools import partial

from pydantic import ValidationError

from gateway_agent.api import ApiClient
from gateway_agent.blocklists import BlocklistSynchronizer
from gateway_agent.commands import run_command
from gateway_agent.config import STATE_DIRECTORY, Settings
from gateway_agent.conntrack import delete_orphaned_connections
from gateway_agent.events import EventHandlers, receive_events
from gateway_agent.firewall import allow_api_addresses
from gateway_agent.heartbeat import LoadMeter, send_heartbeat
from gateway_agent.jobs import RETRY_DELAY_S, Job
from gateway_agent.peers import PeerSynchronizer
from gateway_agent.wireguard import WireGuardInterface

# At expiry the peers, the lists and the API's address are read again, in case an event was lost.
RECONCILE_INTERVAL_S = 60
# At expiry the load is reported. The API marks a gateway offline after three missed reports.
HEARTBEAT_INTERVAL_S = 15
# At expiry the addresses of clients that have left are erased from the kernel.
CLEANUP_INTERVAL_S = 30


def create_jobs(settings: Settings) -> list[Job]:
    api_url, server_token = str(settings.api_url), settings.server_token.get_secret_value()
    api = ApiClient(api_url, server_token)
    interface = WireGuardInterface(run_command)
    load_meter = LoadMeter(settings.link_capacity_mbit_s, run_command)
    blocklists = BlocklistSynchronizer(api, STATE_DIRECTORY, run_command)
    peers = PeerSynchronizer(api, interface, STATE_DIRECTORY)
    peers.restore_peers()

    def erase_idle_clients() -> None:
        peers.reset_idle_peers()
        delete_orphaned_connections(interface, run_command)

    update_firewall = partial(allow_api_addresses, settings.api_url, run_command)
    report_load = partial(send_heartbeat, api, peers, load_meter)
    change_job = Job("peer update", peers.apply_changes, interval_s=None)
    reconcile_job = Job("peer reconciliation", peers.reconcile_peers, RECONCILE_INTERVAL_S)
    blocklist_job = Job("blocklist update", blocklists.update_index, RECONCILE_INTERVAL_S)

    def fetch_missed_changes() -> None:
        reconcile_job.trigger()
        blocklist_job.trigger()

    def fetch_changed_peers(public_keys: list[str]) -> None:
        peers.mark_changed(public_keys)
        change_job.trigger()

    handlers = EventHandlers(
        on_connect=fetch_missed_changes,
        on_peers_changed=fetch_changed_peers,
        on_blocklists_changed=blocklist_job.trigger,
    )
    listen = partial(receive_events, api_url, server_token, handlers)
    return [
        change_job,
        reconcile_job,
        blocklist_job,
        Job("event connection", listen, RETRY_DELAY_S),
        Job("firewall update", update_firewall, RECONCILE_INTERVAL_S),
        Job("idle client cleanup", erase_idle_clients, CLEANUP_INTERVAL_S),
        Job("heartbeat", report_load, HEARTBEAT_INTERVAL_S),
    ]


def run_agent() -> None:
    """Run until a signal ends the process. Every write is atomic, so nothing needs a shutdown."""
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(message)s")
    logging.getLogger("gateway_agent").setLevel(logging.INFO)
    try:
        settings = Settings()
    except ValidationError as error:
        raise SystemExit(str(error)) from None
    for job in create_jobs(settings):
        job.start()
    signal.pause()
