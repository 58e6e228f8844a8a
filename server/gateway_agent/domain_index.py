"""Writes the domain index, which the resolver reads in deploy/gateway/etc/powerdns/."""

import secrets
from collections.abc import Iterable
from pathlib import Path

from gateway_agent.commands import CommandRunner

INDEX_FILE_NAME = "domains.cdb"
VERSION_KEY = "/version"
# The resolver packs the version and the filter mode into a 32-bit packet cache tag.
MAX_VERSION = 2**29


def write_domain_index(
    directory: Path, sections: Iterable[tuple[str, str]], run_command: CommandRunner
) -> None:
    """Replace the index atomically. The resolver uses it within one second.

    Each of `sections` is a verdict and its domains, one per line. A domain that is in several
    sections gets the verdict of the first.
    """
    records = [f"{VERSION_KEY} {secrets.randbelow(MAX_VERSION) + 1}\n"]
    for verdict, domains in sections:
        if domains:
            lines = domains.removesuffix("\n") + "\n"
            records.append(lines.replace("\n", f" {verdict}\n"))

    # If the agent is killed, cdb sees the end of its input and completes a partial index. So cdb
    # writes to another path, and the agent publishes the result.
    pending_path = directory / f"{INDEX_FILE_NAME}.pending"
    run_command("cdb", "-c", "-m", "-p", "0644", str(pending_path), input_text="".join(records))
    pending_path.replace(directory / INDEX_FILE_NAME)
