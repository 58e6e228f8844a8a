"""Runs the real agent with its clock advanced, so that current sessions count as expired."""

import time

import time_machine

from gateway_agent.agent import run_agent
from gateway_agent.peers import SESSION_TIMEOUT_S

if __name__ == "__main__":
    with time_machine.travel(time.time() + SESSION_TIMEOUT_S + 1):
        run_agent()
