"""Runs the development backend: API, worker, scheduler and local stand-ins."""

import argparse
import logging
import signal
import socket
import time
from collections.abc import Sequence
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import flask_migrate
from flask import Flask

from dev import database, environment
from dev.app import create_dev_app
from dev.blocklist_source import run_blocklist_source
from dev.breach_source import run_breach_source
from dev.object_storage import run_object_storage
from dev.processes import Process, run_api, run_worker
from dev.seed import seed_database, send_placeholder_heartbeats
from dev.smtp import run_smtp_server

OBJECT_SNAPSHOT_DIRECTORY = Path(__file__).parent / ".objects"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
SUPERVISION_INTERVAL_SECONDS = 5
USAGE_NOTES = """\
Test logins are in dev/logins.json. The portal is at /portal and the editor at /admin.
The seeded servers are placeholders and carry no traffic. To add a real one, see docs/gateway.md."""


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database, Redis key prefix and port, and remove them on exit",
    )
    parser.add_argument("--no-posts", action="store_true", help="leave the blog empty")
    options = parser.parse_args()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, _exit_once)
    # The stand-ins would otherwise print each request.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with ExitStack() as stack:
        _run_backend(stack, is_temporary=options.temporary, include_posts=not options.no_posts)


def _run_backend(stack: ExitStack, *, is_temporary: bool, include_posts: bool) -> None:
    listener, variables = _prepare_temporary(stack) if is_temporary else _prepare_persistent()
    stack.enter_context(listener)
    for stand_in in (
        run_smtp_server(),
        run_object_storage(None if is_temporary else OBJECT_SNAPSHOT_DIRECTORY),
        run_breach_source(),
        run_blocklist_source(),
    ):
        variables |= stack.enter_context(stand_in)

    app = create_dev_app(environment.create_settings(variables))
    with app.app_context():
        flask_migrate.upgrade()
        seed_database(include_posts=include_posts)
        send_placeholder_heartbeats()

    schedule_path = Path(stack.enter_context(TemporaryDirectory())) / "schedule"
    worker_options = ["--concurrency=2", "--beat", f"--schedule={schedule_path}"]
    api_options = ["--workers=1"] if is_temporary else ["--workers=1", "--reload"]
    processes = [
        stack.enter_context(run_worker(variables, *worker_options)),
        stack.enter_context(run_api(variables, listener, *api_options)),
    ]
    if not is_temporary:
        print(USAGE_NOTES)
    print(f"API ready at {variables['PUBLIC_URL']}", flush=True)
    _supervise_processes(app, processes)


def _prepare_persistent() -> tuple[socket.socket, dict[str, str]]:
    database.create_missing_database(environment.get_database_url())
    database.connect_to_redis().close()
    port = environment.get_api_port()
    try:
        # All interfaces, so that a phone on the same network can reach the API.
        listener = socket.create_server(("0.0.0.0", port))
    except OSError as error:
        raise SystemExit(f"Cannot listen on port {port} ({error.strerror}). Set PORT.") from None
    return listener, environment.create_default_environment()


def _prepare_temporary(stack: ExitStack) -> tuple[socket.socket, dict[str, str]]:
    listener = socket.create_server((environment.LOOPBACK_HOST, 0))
    return listener, environment.create_environment(
        database_url=stack.enter_context(database.create_temporary_database()),
        redis_url=environment.get_redis_url(),
        redis_key_prefix=stack.enter_context(database.create_temporary_key_prefix()),
        public_url=f"http://{environment.LOOPBACK_HOST}:{listener.getsockname()[1]}",
    )


def _supervise_processes(app: Flask, processes: Sequence[Process]) -> None:
    while all(process.poll() is None for process in processes):
        time.sleep(SUPERVISION_INTERVAL_SECONDS)
        with app.app_context():
            send_placeholder_heartbeats()
    raise SystemExit("The API or the worker has exited.")


def _exit_once(_signal_number: int, _frame: FrameType | None) -> None:
    # A second signal must not interrupt the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise SystemExit(0)


if __name__ == "__main__":
    main()
