"""Writes state files so that a crash leaves either the old content or the new."""

import os
from pathlib import Path


def write_atomically(path: Path, content: bytes) -> None:
    """Replace `path` with a file that only the agent's user can read."""
    temporary_path = path.with_suffix(".tmp")
    temporary_path.touch(mode=0o600)
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)
