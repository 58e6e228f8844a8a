"""Runs the API and the worker as child processes."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from http.client import HTTPConnection
from pathlib import Path

from dev.environment import LOOPBACK_HOST

SERVER_DIRECTORY = Path(__file__).parents[1]
GUNICORN_CONFIGURATION = SERVER_DIRECTORY / "deploy/backend/gunicorn.conf.py"
# At expiry the start fails.
START_TIMEOUT_SECONDS = 120
# At expiry the process is killed.
STOP_TIMEOUT_SECONDS = 20

Process = subprocess.Popen[bytes]


@contextmanager
def run_api(
    environment: Mapping[str, str], listener: socket.socket, *options: str
) -> Iterator[Process]:
    """Serve the API on `listener` with the production Gunicorn configuration."""
    arguments = [
        *("gunicorn", "--config", str(GUNICORN_CONFIGURATION)),
        *("--bind", f"fd://{listener.fileno()}", "--graceful-timeout", "1"),
        *options,
        "dev.wsgi:app",
    ]
    with _run_module(arguments, environment, [listener.fileno()]) as process:
        _wait_until_serving(process, listener.getsockname()[1])
        yield process


def run_worker(environment: Mapping[str, str], *options: str) -> AbstractContextManager[Process]:
    arguments = ["celery", "--quiet", "--app", "dev.worker:celery_app", "worker", *options]
    return _run_module(arguments, environment)


@contextmanager
def _run_module(
    arguments: Sequence[str], environment: Mapping[str, str], descriptors: Sequence[int] = ()
) -> Iterator[Process]:
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdin=subprocess.DEVNULL,
        pass_fds=descriptors,
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def _wait_until_serving(process: Process, port: int) -> None:
    """The listener is already bound, so a request waits in its backlog until a worker is up."""
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        connection = HTTPConnection(LOOPBACK_HOST, port, timeout=2)
        try:
            connection.request("GET", "/health")
            connection.getresponse()
        except TimeoutError:
            continue
        finally:
            connection.close()
        return
    raise SystemExit(f"The API did not start: exit_code={process.poll()}")
