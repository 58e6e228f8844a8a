"""Downloads the published blocklists and merges them with the operator's overrides."""

import gzip
import hashlib
from collections.abc import Iterator
from pathlib import Path

from gateway_agent.api import ApiClient, BlocklistManifest, Category, ListVersion
from gateway_agent.commands import CommandRunner
from gateway_agent.domain_index import write_domain_index
from gateway_agent.errors import AgentError

# A domain on several lists gets the first of its categories. Adult must be last: Standard mode
# ignores that category, and would otherwise miss an adult domain that is also on another list.
CATEGORY_PRECEDENCE: tuple[Category, ...] = ("phishing", "trackers", "ads", "adult")


class BlocklistSynchronizer:
    def __init__(self, api: ApiClient, state_directory: Path, run_command: CommandRunner) -> None:
        self._api = api
        self._state_directory = state_directory
        self._run_command = run_command
        self._applied_manifest: BlocklistManifest | None = None
        self._downloads: dict[Category, tuple[ListVersion, str]] = {}

    def update_index(self) -> None:
        """Rebuild the domain index if the manifest changed. A failure keeps the previous index."""
        manifest = self._api.fetch_manifest()
        if manifest == self._applied_manifest:
            return
        sections = self._generate_sections(manifest)
        write_domain_index(self._state_directory, sections, self._run_command)
        self._applied_manifest = manifest

    def _generate_sections(self, manifest: BlocklistManifest) -> Iterator[tuple[str, str]]:
        entries = {entry.category: entry for entry in manifest.lists}
        yield "allowed", "\n".join(manifest.allowed)
        for category in CATEGORY_PRECEDENCE:
            if category not in entries:
                raise AgentError(f"the API has published no {category} list yet")
            overrides = [item.domain for item in manifest.blocked if item.category == category]
            yield category, "\n".join(overrides)
            yield category, self._load_domains(entries[category])

    def _load_domains(self, entry: ListVersion) -> str:
        """Return the text of a list, downloading each version once."""
        downloaded_entry, domains = self._downloads.get(entry.category, (None, ""))
        if downloaded_entry != entry:
            content = gzip.decompress(self._api.fetch_compressed_list(entry))
            if hashlib.sha256(content).hexdigest() != entry.version:
                raise AgentError(f"the {entry.category} list does not match its SHA-256 version")
            domains = content.decode("ascii")
            self._downloads[entry.category] = (entry, domains)
        return domains
