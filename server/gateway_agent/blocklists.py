"""Downloads the published blocklists and merges them with the operator's overrides."""

import gzip
import hashlib
from pathlib import Path
from typing import get_args

from gateway_agent.api import ApiClient, BlocklistManifest, Category, ListVersion
from gateway_agent.commands import CommandRunner
from gateway_agent.domain_index import (
    format_list_records,
    format_override_records,
    write_domain_index,
)
from gateway_agent.errors import AgentError


class BlocklistSynchronizer:
    def __init__(self, api: ApiClient, state_directory: Path, run_command: CommandRunner) -> None:
        self._api = api
        self._state_directory = state_directory
        self._run_command = run_command
        self._applied_manifest: BlocklistManifest | None = None
        self._records_by_list: dict[ListVersion, str] = {}

    def update_index(self) -> None:
        """Rebuild the domain index if the manifest changed. A failure keeps the previous index."""
        manifest = self._api.fetch_manifest()
        if manifest == self._applied_manifest:
            return
        _require_all_categories(manifest)

        cached = self._records_by_list
        self._records_by_list = {
            entry: cached[entry] if entry in cached else self._download_records(entry)
            for entry in manifest.lists
        }
        records = [*format_override_records(manifest), *self._records_by_list.values()]
        write_domain_index(self._state_directory, records, self._run_command)
        self._applied_manifest = manifest

    def _download_records(self, entry: ListVersion) -> str:
        content = gzip.decompress(self._api.fetch_compressed_list(entry))
        if hashlib.sha256(content).hexdigest() != entry.version:
            raise AgentError(f"the {entry.category} list does not match its SHA-256 version")
        return format_list_records(entry.category, content.decode("ascii"))


def _require_all_categories(manifest: BlocklistManifest) -> None:
    """An index without one category would leave the shield silently incomplete."""
    missing = set(get_args(Category)) - {entry.category for entry in manifest.lists}
    if missing:
        raise AgentError(f"the API has published no list for {', '.join(sorted(missing))}")
