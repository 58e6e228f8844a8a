"""Repeats an action on its own thread, so that a slow job never delays another."""

import logging
import threading
import traceback
from collections.abc import Callable

from gateway_agent.errors import AgentError

# At expiry a failed action runs again.
RETRY_DELAY_S = 2

logger = logging.getLogger(__name__)


class Job:
    """Runs `action` at the start, `interval_s` after each run, and whenever it is triggered."""

    def __init__(self, name: str, action: Callable[[], None], interval_s: float | None) -> None:
        self._name = name
        self._action = action
        self._interval_s = interval_s
        self._triggered = threading.Event()
        self._failure: str | None = None

    def start(self) -> None:
        threading.Thread(target=self._run_forever, name=self._name, daemon=True).start()

    def trigger(self) -> None:
        """Run the action now, or once more if it is running."""
        self._triggered.set()

    def run_once(self) -> float | None:
        """Run the action and return the delay until the next run. Only changes are logged."""
        try:
            self._action()
        except Exception as error:
            failure = _describe_error(error)
            if failure != self._failure:
                logger.warning("%s failed: %s", self._name, failure)
            self._failure = failure
            return RETRY_DELAY_S
        if self._failure is not None:
            logger.info("%s recovered", self._name)
        self._failure = None
        return self._interval_s

    def _run_forever(self) -> None:
        while True:
            self._triggered.clear()
            self._triggered.wait(self.run_once())


def _describe_error(error: Exception) -> str:
    if isinstance(error, AgentError | OSError):
        return str(error)
    # The message of an unexpected error can quote the data being parsed, such as an endpoint.
    return f"{type(error).__name__}\n{''.join(traceback.format_tb(error.__traceback__))}"
