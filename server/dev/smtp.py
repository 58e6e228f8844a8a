"""A local SMTP server that passes each message to a callback."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import LOOPBACK_HOST, find_free_port

# At expiry the start raises TimeoutError.
START_TIMEOUT_SECONDS = 30


def print_message(message: EmailMessage) -> None:
    body = "\n".join(message.get_content().splitlines())
    print(f"Mail to {message['To']}: {message['Subject']}\n{body}", flush=True)


class MessageHandler:
    def __init__(self, on_message: Callable[[EmailMessage], None]) -> None:
        self._on_message = on_message

    async def handle_DATA(  # noqa: N802 (the name of aiosmtpd's hook)
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        content = envelope.original_content or b""
        self._on_message(message_from_bytes(content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(
    on_message: Callable[[EmailMessage], None] = print_message,
) -> Iterator[dict[str, str]]:
    """Serve SMTP on a free loopback port, and yield the settings that point to it."""
    port = find_free_port()
    controller = Controller(
        MessageHandler(on_message),
        hostname=LOOPBACK_HOST,
        port=port,
        server_hostname="localhost",
        ready_timeout=START_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield {"SMTP_HOST": LOOPBACK_HOST, "SMTP_PORT": str(port), "SMTP_SECURITY": "none"}
    finally:
        controller.stop()
