"""The Celery configuration."""

from stateside.jobs import SCHEDULE_BY_TASK_NAME


def test_worker_registers_every_scheduled_task(app):
    celery = app.extensions["celery"]

    celery.loader.import_default_modules()

    assert set(SCHEDULE_BY_TASK_NAME) <= set(celery.tasks)
