"""Keeps CPU-bound work from stalling the other requests and sockets of a gevent process."""

from collections.abc import Callable
from typing import TypeVar, cast

from gevent import get_hub, monkey

Result = TypeVar("Result")


def run_off_event_loop(function: Callable[..., Result], *arguments: object) -> Result:
    """Call `function`, on a native thread if the process runs under gevent."""
    if not monkey.is_module_patched("socket"):
        return function(*arguments)

    def call_function() -> Result | Exception:
        # gevent prints an exception that leaves the thread, message included, to stderr.
        try:
            return function(*arguments)
        except Exception as error:
            return error

    result = get_hub().threadpool.apply(call_function)
    if isinstance(result, Exception):
        raise result
    return cast(Result, result)
