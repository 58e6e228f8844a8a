"""Runs the system tools that the agent drives: wg, nft, conntrack, ip and cdb."""

import subprocess
from typing import Protocol

from gateway_agent.errors import AgentError

# At expiry the tool is killed and the job that ran it is retried.
COMMAND_TIMEOUT_S = 120


class CommandRunner(Protocol):
    def __call__(self, *command: str, input_text: str = "") -> str: ...


def run_command(*command: str, input_text: str = "") -> str:
    """Return the standard output of `command`.

    An error omits the input and the standard output, since both can hold client addresses.
    """
    try:
        result = subprocess.run(
            command, input=input_text, capture_output=True, text=True, timeout=COMMAND_TIMEOUT_S
        )
    except subprocess.TimeoutExpired:
        raise AgentError(f"{command[0]} timed out after {COMMAND_TIMEOUT_S} s") from None
    if result.returncode != 0:
        raise AgentError(
            f"{command[0]} exited with status {result.returncode}: {result.stderr.strip()}"
        )
    return result.stdout
