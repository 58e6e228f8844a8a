"""Tunnels outlive a fault of any other part, and each part recovers without an operator."""

import os
import re
import signal

import pytest

from gateway_agent.addresses import STANDARD_RESOLVER
from gateway_agent.config import STATE_DIRECTORY
from tests.network.support.polling import wait_until

ADS_MARKER = ["ads.blocked.invalid."]

for_each_service = pytest.mark.parametrize("service", ["api", "postgresql", "redis"])


@pytest.fixture(autouse=True)
def _restart_stopped_services(backend, gateway):
    yield
    backend.start_stopped_services()


def count_queued_tasks(backend):
    return int(backend.namespace.run("redis-cli", "LLEN", "stateside:celery"))


def restart_agent_until_failure(gateway):
    """Make the agent fetch the peer list now, and wait until that has failed."""
    log_size = len(gateway.agent.log_path.read_text())
    gateway.restart_agent()
    wait_until(
        lambda: "peer reconciliation failed" in gateway.agent.log_path.read_text()[log_size:],
        "the agent has noticed the outage",
    )


@for_each_service
def test_tunnel_keeps_carrying_traffic_during_an_outage(backend, gateway, device, service):
    backend.stop_service(service)

    assert device.fetch_observed_address() == gateway.ipv4
    assert device.resolve_name(STANDARD_RESOLVER, f"{service}.ads.example.com") == ADS_MARKER


@for_each_service
def test_registered_phone_connects_during_an_outage(backend, gateway, create_device, service):
    device = create_device()
    gateway.wait_for_peer(device.public_key)
    backend.stop_service(service)

    device.connect(gateway)

    assert device.fetch_observed_address() == gateway.ipv4


@for_each_service
def test_api_agent_and_worker_recover_after_an_outage(backend, gateway, create_device, service):
    backend.stop_service(service)
    assert not backend.is_healthy()

    backend.start_stopped_services()
    device = create_device()
    device.account.call("POST", "/auth/password-reset", {"email": device.account.email})
    device.connect(gateway)

    assert device.fetch_observed_address() == gateway.ipv4
    assert backend.wait_for_mail(device.account.email)


def test_scheduler_enqueues_tasks_after_a_redis_outage(backend):
    backend.wait_for_scheduler()
    backend.stop_service("redis")

    # A suspended worker leaves the scheduler's tasks in the queue.
    with backend.services["worker"].suspend():
        backend.start_stopped_services()

        assert wait_until(lambda: count_queued_tasks(backend), "a scheduled task is enqueued")


@pytest.mark.parametrize("service", ["api", "postgresql"])
def test_failed_reconciliation_removes_no_peer(backend, gateway, device, service):
    backend.stop_service(service)

    restart_agent_until_failure(gateway)

    assert device.fetch_observed_address() == gateway.ipv4


def test_gateway_that_reboots_without_the_api_serves_from_disk(backend, gateway, create_device):
    device = create_device()
    saved_peers_path = gateway.namespace.get_path(f"{STATE_DIRECTORY}/peers.json")
    wait_until(lambda: device.public_key in saved_peers_path.read_text(), "the peer is saved")
    backend.stop_service("api")

    for process in (gateway.agent, gateway.resolver, gateway.wireguard):
        process.kill()
    gateway.start_wireguard()
    gateway.start_resolver()
    gateway.start_agent()
    device.connect(gateway)

    assert device.resolve_name(STANDARD_RESOLVER, "ads.example.com") == ADS_MARKER


def test_killed_agent_applies_the_changes_that_it_missed(backend, gateway, device, create_device):
    removed_device = create_device()
    gateway.wait_for_peer(removed_device.public_key)
    gateway.agent.kill()
    removed_device.account.call("DELETE", f"/devices/{removed_device.id}")
    added_device = create_device()
    backend.run_flask("blocklists", "block", "missed.example.com", "--category", "ads")

    gateway.start_agent()

    gateway.wait_for_peer(added_device.public_key)
    wait_until(
        lambda: device.resolve_name(STANDARD_RESOLVER, "missed.example.com") == ADS_MARKER,
        "the block is enforced",
    )
    assert not gateway.has_peer(removed_device.public_key)


def test_killed_worker_sends_the_mail_that_was_queued_meanwhile(backend, create_device):
    account = create_device().account
    backend.stop_service("worker")
    account.call("POST", "/auth/password-reset", {"email": account.email})

    backend.start_stopped_services()

    assert backend.wait_for_mail(account.email)


def find_smtp_client_pid(backend):
    smtp_filter = f"dport = {backend.environment['SMTP_PORT']}"
    sockets = backend.namespace.run("ss", "-Htnp", "state", "established", smtp_filter)
    match = re.search(r"pid=(\d+)", sockets)
    return int(match[1]) if match else None


def test_task_of_a_killed_worker_process_runs_again(backend, create_device):
    account = create_device().account

    # With the SMTP server suspended, the task waits for its greeting.
    with backend.stand_ins.suspend():
        account.call("POST", "/auth/password-reset", {"email": account.email})
        pid = wait_until(lambda: find_smtp_client_pid(backend), "the task is sending the mail")
        os.kill(pid, signal.SIGKILL)

    assert backend.wait_for_mail(account.email)
