"""A job retries its failures, and logs them without client data."""

import logging
from unittest.mock import Mock

from gateway_agent.errors import AgentError
from gateway_agent.jobs import RETRY_DELAY_S, Job

CLIENT_ADDRESS = "198.51.100.7"


def test_run_once_schedules_the_interval_after_a_success():
    assert Job("heartbeat", Mock(), interval_s=15).run_once() == 15


def test_run_once_schedules_a_retry_after_a_failure():
    job = Job("peer update", Mock(side_effect=AgentError("status 503")), interval_s=None)

    assert job.run_once() == RETRY_DELAY_S


def test_run_once_logs_only_the_start_and_end_of_an_outage(caplog):
    caplog.set_level(logging.INFO, logger="gateway_agent")
    results = [None, AgentError("status 503"), AgentError("status 503"), None, None]
    job = Job("heartbeat", Mock(side_effect=results), interval_s=15)

    for _ in results:
        job.run_once()

    assert caplog.messages == ["heartbeat failed: status 503", "heartbeat recovered"]


def test_run_once_omits_the_message_of_an_unexpected_error(caplog):
    job = Job("cleanup", Mock(side_effect=ValueError(CLIENT_ADDRESS)), interval_s=30)

    job.run_once()

    assert "ValueError" in caplog.text
    assert CLIENT_ADDRESS not in caplog.text
