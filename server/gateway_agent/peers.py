"""Keeps the WireGuard peers equal to the devices that have access."""

import logging
import threading
import time
from collections.abc import Iterable
from pathlib import Path

from pydantic import TypeAdapter, ValidationError

from gateway_agent.addresses import get_allowed_ips
from gateway_agent.api import MAX_KEYS_PER_REQUEST, AddressesByKey, ApiClient
from gateway_agent.files import write_atomically
from gateway_agent.wireguard import PeerStatus, WireGuardInterface

# WireGuard refuses a session's keys after this time. At expiry the peer is removed and added
# again, which erases its endpoint, handshake time and byte counts.
SESSION_TIMEOUT_S = 180

logger = logging.getLogger(__name__)
_peers_adapter = TypeAdapter(AddressesByKey)


class PeerSynchronizer:
    """`_lock` is held from a fetch until its result is applied, so an older reply can never
    overwrite a newer one. `_changed_keys_lock` guards only `_changed_keys`."""

    def __init__(
        self, api: ApiClient, interface: WireGuardInterface, state_directory: Path
    ) -> None:
        self._api = api
        self._interface = interface
        self._path = state_directory / "peers.json"
        self._lock = threading.Lock()
        self._peers: AddressesByKey = {}
        self._changed_keys_lock = threading.Lock()
        self._changed_keys: set[str] = set()
        self._incomplete_handshake_keys: set[str] = set()
        self.has_reconciled = False

    def restore_peers(self) -> None:
        """Add the peers saved on disk, so that devices can connect while the API is down."""
        if not self._path.exists():
            return
        with self._lock:
            try:
                self._peers = _peers_adapter.validate_json(self._path.read_bytes())
            except ValidationError:
                logger.error("%s is corrupt; waiting for the API's peer list", self._path)
                return
            self._add_missing_peers(self._interface.read_status().peers)

    def reconcile_peers(self) -> None:
        """Fetch the whole list, and correct every difference on the interface."""
        with self._lock:
            self._peers = self._api.fetch_peers()
            actual = self._interface.read_status().peers
            self._interface.remove_peers([key for key in actual if key not in self._peers])
            self._add_missing_peers(actual)
            self.has_reconciled = True
            self._save_peers()

    def mark_changed(self, public_keys: Iterable[str]) -> None:
        with self._changed_keys_lock:
            self._changed_keys.update(public_keys)

    def apply_changes(self) -> None:
        """Fetch and apply the keys marked as changed. After a failure they stay marked."""
        with self._changed_keys_lock:
            public_keys = list(self._changed_keys)
            self._changed_keys.clear()
        try:
            if len(public_keys) > MAX_KEYS_PER_REQUEST:
                self.reconcile_peers()
            elif public_keys:
                self._update_peers(public_keys)
        except Exception:
            self.mark_changed(public_keys)
            raise

    def reset_idle_peers(self) -> None:
        """Erase the endpoint of each peer that has no usable session."""
        with self._lock:
            idle_keys = self._find_idle_keys(self._interface.read_status().peers)
            idle_peers = {key: self._peers[key] for key in idle_keys if key in self._peers}
            self._interface.remove_peers(list(idle_peers))
            self._interface.add_peers(idle_peers)

    def _find_idle_keys(self, actual: dict[str, PeerStatus]) -> set[str]:
        expiry = time.time() - SESSION_TIMEOUT_S
        expired_keys = {
            key
            for key, peer in actual.items()
            if peer.latest_handshake and peer.latest_handshake < expiry
        }
        # A handshake that never completes leaves an endpoint without a time. Since it may still
        # be in progress, it counts as idle only when two consecutive calls see it.
        incomplete_keys = {
            key
            for key, peer in actual.items()
            if peer.endpoint_address and not peer.latest_handshake
        }
        abandoned_keys = incomplete_keys & self._incomplete_handshake_keys
        self._incomplete_handshake_keys = incomplete_keys - abandoned_keys
        return expired_keys | abandoned_keys

    def _update_peers(self, public_keys: list[str]) -> None:
        with self._lock:
            current_peers = self._api.fetch_peers(public_keys)
            removed_keys = [key for key in public_keys if key not in current_peers]
            for key in removed_keys:
                self._peers.pop(key, None)
            self._peers.update(current_peers)
            self._interface.remove_peers(removed_keys)
            self._interface.add_peers(current_peers)
            self._save_peers()

    def _add_missing_peers(self, actual: dict[str, PeerStatus]) -> None:
        self._interface.add_peers(
            {
                key: address
                for key, address in self._peers.items()
                if key not in actual or actual[key].allowed_ips != get_allowed_ips(address)
            }
        )

    def _save_peers(self) -> None:
        write_atomically(self._path, _peers_adapter.dump_json(self._peers))
