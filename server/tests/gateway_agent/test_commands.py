"""Errors of the system tools."""

import pytest

from gateway_agent.commands import run_command
from gateway_agent.errors import AgentError


def test_run_command_reports_standard_error_but_not_the_output():
    with pytest.raises(AgentError, match=r"^sh exited with status 3: no such device$"):
        run_command("sh", "-c", "cat; echo no such device >&2; exit 3", input_text="198.51.100.7")
