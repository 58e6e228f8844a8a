"""Periodic tasks that drive re-checks. They take no arguments, so no address enters the broker."""

from celery import shared_task

from stateside.breach import rechecks
from stateside.context import get_clients


@shared_task
def detect_new_breach() -> None:
    source = get_clients().breach_source
    if source is not None:
        rechecks.queue_rechecks(source.get_latest_breach().name)


@shared_task
def request_rechecks() -> None:
    """Request one minute's share of the queued re-checks. Scheduled once per minute."""
    for _ in range(rechecks.get_rechecks_per_minute()):
        if not rechecks.request_next_recheck():
            break
