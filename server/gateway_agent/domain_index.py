"""Writes the domain index, which deploy/gateway/etc/powerdns/domain_index.lua reads.

A record is a line `<domain> <rule>`. One domain can have several records.
"""

import re
import secrets
from collections.abc import Iterable
from pathlib import Path

from gateway_agent.api import BlocklistManifest, Category
from gateway_agent.commands import CommandRunner

INDEX_FILE_NAME = "domains.cdb"
VERSION_KEY = "/version"
# The resolver packs the version and the filter mode into a 32-bit packet cache tag.
MAX_VERSION = 2**28


def format_list_records(category: Category, list_text: str) -> str:
    """Convert a published list, whose lines are `domain` or the exception `@@domain`.

    This works on the whole text, because a Python loop over its lines would stall other jobs.
    """
    if not list_text:
        return ""
    lines = list_text.removesuffix("\n") + "\n"
    records = lines.replace("\n", f" list:{category}\n")
    return re.sub(r"@@(\S+) list:", r"\1 exception:", records)


def format_override_records(manifest: BlocklistManifest) -> list[str]:
    return [
        *(f"{domain} allowed\n" for domain in manifest.allowed),
        *(f"{entry.domain} override:{entry.category}\n" for entry in manifest.blocked),
    ]


def write_domain_index(directory: Path, records: Iterable[str], run_command: CommandRunner) -> None:
    """Replace the index atomically. The resolver uses the new one within one second."""
    version_record = f"{VERSION_KEY} {secrets.randbelow(MAX_VERSION) + 1}\n"
    input_text = "".join([version_record, *records])

    # If the agent is killed, cdb sees the end of its input and completes a partial index. So cdb
    # writes to another path, and only a live agent publishes the result.
    pending_path = directory / f"{INDEX_FILE_NAME}.pending"
    run_command("cdb", "-c", "-m", "-p", "0644", str(pending_path), input_text=input_text)
    pending_path.replace(directory / INDEX_FILE_NAME)
