"""Waits for a state that another process reaches asynchronously."""

import time
from collections.abc import Callable
from typing import TypeVar

T = TypeVar("T")

# At expiry wait_until raises TimeoutError. Generous, because CI machines are busy.
DEFAULT_TIMEOUT_S = 60.0
POLL_INTERVAL_S = 0.1


def wait_until(
    condition: Callable[[], T | None], description: str, timeout_s: float = DEFAULT_TIMEOUT_S
) -> T:
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_s
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"timed out after {timeout_s} s waiting until {description}")
        time.sleep(POLL_INTERVAL_S)
    return result
