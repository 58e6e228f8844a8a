"""Logging that holds no client address, no email address and no record of normal use.

Records are sanitized when they are created, so the rules also cover the loggers and handlers of
Gunicorn, Celery and every other library in the process.
"""

import logging
import re
import traceback
from typing import Any

# Below this level, libraries log each request and task, and so the time of a user's activity.
LOG_LEVEL = logging.WARNING
LOG_FORMAT = "%(levelname)s %(name)s: %(message)s"
# Their warnings quote request URLs, which hold purchase tokens and checked email addresses.
URL_LOGGER_NAMES = ("urllib3", "botocore")

REDACTED = "[redacted]"
SENSITIVE_WORD_PATTERN = re.compile(
    r"""
      @ | %40                           # email address, plain or URL-encoded
    | \d{1,3}(\.\d{1,3}){3}             # IPv4 address
    | :: | (:[0-9a-f]{1,4}){7} | %3a    # IPv6 address: compressed, full or URL-encoded
    """,
    re.VERBOSE | re.IGNORECASE,
)


def configure_logging() -> None:
    logging.setLogRecordFactory(create_sanitized_record)
    logging.basicConfig(level=LOG_LEVEL, format=LOG_FORMAT)
    logging.captureWarnings(capture=True)
    for name in URL_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.ERROR)


def create_sanitized_record(*args: Any, **kwargs: Any) -> logging.LogRecord:
    record = logging.LogRecord(*args, **kwargs)
    record.msg = redact_text(record.getMessage())
    record.args = None
    if record.exc_info and record.exc_info[1]:
        record.exc_text = _format_exception(traceback.TracebackException(*record.exc_info))
        record.exc_info = None
    return record


def redact_text(text: str) -> str:
    """Replace each whitespace-delimited word that contains an email or IP address."""
    return re.sub(
        r"\S+", lambda word: REDACTED if SENSITIVE_WORD_PATTERN.search(word[0]) else word[0], text
    )


def _format_exception(exception: traceback.TracebackException) -> str:
    """Format types and stack frames only. A message may quote any input or SQL parameter."""
    exception_type = exception.exc_type
    frames = "".join(exception.stack.format())
    text = f"{exception_type.__module__}.{exception_type.__qualname__}\n{frames}".rstrip()
    cause = exception.__cause__ or exception.__context__
    return f"{text}\nCaused by {_format_exception(cause)}" if cause else text
