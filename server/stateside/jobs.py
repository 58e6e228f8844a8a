"""The Celery application and the schedule of periodic tasks."""

import ssl
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from stateside.config import Settings
from stateside.context import REDIS_TIMEOUT_SECONDS

# At expiry the worker process that runs the task is killed and replaced.
TASK_TIMEOUT = timedelta(minutes=14)
# At expiry a task that a killed worker had received is delivered again. Exceeds TASK_TIMEOUT.
VISIBILITY_TIMEOUT = timedelta(minutes=15)

SCHEDULE_BY_TASK_NAME: dict[str, timedelta | crontab] = {
    "stateside.auth.tasks.delete_expired_sessions": crontab(hour=0, minute=10),
    "stateside.blocklists.tasks.refresh_blocklists": timedelta(minutes=15),
    "stateside.breach.tasks.detect_new_breach": timedelta(minutes=15),
    "stateside.breach.tasks.request_rechecks": timedelta(minutes=1),
    "stateside.servers.tasks.announce_offline_servers": timedelta(seconds=30),
    "stateside.subscriptions.tasks.acknowledge_purchases": timedelta(minutes=1),
    "stateside.subscriptions.tasks.repair_subscriptions": timedelta(minutes=15),
    "stateside.subscriptions.tasks.alert_ending_access": crontab(minute=0),
}


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url.replace("unix://", "redis+socket://", 1),
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "visibility_timeout": VISIBILITY_TIMEOUT.total_seconds(),
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # A stored result would record when the task ran.
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_time_limit=TASK_TIMEOUT.total_seconds(),
        worker_prefetch_multiplier=1,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        imports=sorted({name.rpartition(".")[0] for name in SCHEDULE_BY_TASK_NAME}),
        beat_schedule={
            name: {
                "task": name,
                "schedule": schedule,
                # Discards the backlog that accumulates while no worker runs.
                "options": {"expires": VISIBILITY_TIMEOUT.total_seconds()},
            }
            for name, schedule in SCHEDULE_BY_TASK_NAME.items()
        },
    )
    if settings.redis_url.startswith("rediss://"):
        # By default, Kombu accepts any certificate.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    celery.set_default()
    app.extensions["celery"] = celery
