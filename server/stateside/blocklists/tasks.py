"""The Celery job that keeps the lists current."""

from celery import shared_task
from celery.signals import worker_ready

from stateside.blocklists import refresh


@shared_task
def refresh_blocklists() -> None:
    refresh.refresh_blocklists()


@worker_ready.connect
def enqueue_initial_refresh(**_signal_arguments: object) -> None:
    """Gateways stay offline until lists exist, so the first refresh precedes the schedule."""
    refresh_blocklists.delay()
