"""Development entry point of the Celery worker and scheduler."""

from celery import Celery

from dev.app import create_dev_app
from stateside.config import load_settings

celery_app: Celery = create_dev_app(load_settings()).extensions["celery"]
