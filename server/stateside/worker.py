"""Production entry point of the Celery worker and scheduler."""

from celery import Celery

from stateside.app import create_app
from stateside.clients.factory import create_clients
from stateside.config import load_settings

settings = load_settings()
celery_app: Celery = create_app(settings, create_clients(settings)).extensions["celery"]
