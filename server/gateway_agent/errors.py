"""The agent's own exception."""


class AgentError(Exception):
    """A failure that the job retries. The message is logged, so it must identify no client."""
