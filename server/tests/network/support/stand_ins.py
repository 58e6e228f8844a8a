"""Runs the development stand-ins on the backend host, and writes their settings to argv[1]."""

import json
import signal
import sys
from pathlib import Path

from dev.blocklist_source import run_blocklist_source
from dev.breach_source import run_breach_source
from dev.object_storage import run_object_storage
from dev.smtp import run_smtp_server

if __name__ == "__main__":
    with (
        run_smtp_server() as smtp,
        run_object_storage() as object_storage,
        run_breach_source() as breach_source,
        run_blocklist_source() as blocklist_source,
    ):
        settings = smtp | object_storage | breach_source | blocklist_source
        Path(sys.argv[1]).write_text(json.dumps(settings))
        signal.pause()
