"""The Celery configuration."""

import socket
import ssl
from contextlib import suppress
from threading import Thread

import pytest
import trustme
from kombu.exceptions import OperationalError

from dev.app import create_dev_app
from dev.environment import LOOPBACK_HOST, create_settings
from stateside.jobs import SCHEDULE_BY_TASK_NAME


@pytest.fixture
def untrusted_tls_port():
    """The port of a server that answers one TLS handshake with an untrusted certificate."""
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    trustme.CA().issue_cert(LOOPBACK_HOST).configure_cert(tls_context)
    listener = tls_context.wrap_socket(socket.create_server((LOOPBACK_HOST, 0)), server_side=True)

    def accept_connection():
        with listener, suppress(OSError):
            listener.accept()[0].close()

    Thread(target=accept_connection, daemon=True).start()
    return listener.getsockname()[1]


def test_worker_registers_every_scheduled_task(app):
    celery = app.extensions["celery"]

    celery.loader.import_default_modules()

    assert set(SCHEDULE_BY_TASK_NAME) <= set(celery.tasks)


def test_broker_with_untrusted_certificate_is_refused(environment, untrusted_tls_port):
    overrides = {"REDIS_URL": f"rediss://{LOOPBACK_HOST}:{untrusted_tls_port}/0"}
    celery = create_dev_app(create_settings(environment | overrides)).extensions["celery"]

    with pytest.raises(OperationalError, match="CERTIFICATE_VERIFY_FAILED"):
        celery.connection_for_write().ensure_connection(max_retries=0)
