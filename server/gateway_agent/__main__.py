"""Entry point: `python -m gateway_agent`."""

from gateway_agent.agent import run_agent

run_agent()
