"""Delivery of an alert from a real Celery worker, through Redis, to a real API process."""

import socket
from contextlib import ExitStack

import pytest
import socketio

from dev.processes import run_api, run_worker
from stateside.auth.tokens import create_token_pair
from stateside.breach.models import RecheckState
from stateside.breach.tasks import request_rechecks
from stateside.events import AppEvent, emit_to_all_users
from tests.breach.factories import BreachCheckFactory
from tests.factories import AuthSessionFactory, UserFactory

# At expiry the test fails. It includes the worker's start-up.
EVENT_TIMEOUT_SECONDS = 120


@pytest.fixture
def connect_user(app, environment):
    with ExitStack() as stack:
        listener = stack.enter_context(socket.create_server(("127.0.0.1", 0)))
        stack.enter_context(run_worker(environment, "--pool=solo"))
        stack.enter_context(run_api(environment, listener, "--workers=1"))

        def connect(user):
            connection = stack.enter_context(socketio.SimpleClient(reconnection=False))
            connection.connect(
                f"http://127.0.0.1:{listener.getsockname()[1]}",
                auth={"token": create_token_pair(AuthSessionFactory(user=user)).access_token},
                transports=["websocket"],
                wait_timeout=EVENT_TIMEOUT_SECONDS,
            )
            return connection

        yield connect


def raise_alert_in_worker(app, user):
    BreachCheckFactory(user=user, watch=True, recheck_state=RecheckState.QUEUED)
    celery = app.extensions["celery"]
    celery.conf.task_always_eager = False
    celery.send_task(request_rechecks.name)


def test_alert_from_a_worker_reaches_a_client_of_an_api_process(app, connect_user):
    user = UserFactory()
    connection = connect_user(user)

    raise_alert_in_worker(app, user)

    assert connection.receive(EVENT_TIMEOUT_SECONDS) == ["alerts_changed"]


def test_alert_does_not_reach_another_user(app, connect_user):
    user = UserFactory()
    connection, other_connection = connect_user(user), connect_user(UserFactory())

    raise_alert_in_worker(app, user)
    connection.receive(EVENT_TIMEOUT_SECONDS)
    # Events arrive in order, so a misdirected alert would precede this one.
    emit_to_all_users(AppEvent.POSTS_CHANGED)

    assert other_connection.receive(EVENT_TIMEOUT_SECONDS) == ["posts_changed"]
