"""In-memory stand-ins for the API, the WireGuard interface and the system tools."""

import base64
import gzip
import hashlib
from dataclasses import replace
from pathlib import Path

from gateway_agent.addresses import get_allowed_ips
from gateway_agent.api import BlocklistManifest, ListVersion
from gateway_agent.errors import AgentError
from gateway_agent.wireguard import InterfaceStatus, PeerStatus


def create_public_key(number):
    return base64.b64encode(number.to_bytes(32)).decode()


class FakeApi:
    def __init__(self):
        self.is_available = True
        self.peers = {}
        self.lists = dict.fromkeys(["ads", "trackers", "phishing", "adult"], b"")
        self.blocked = []
        self.allowed = []
        self.downloaded_categories = []
        self.heartbeats = []

    def fetch_peers(self, public_keys=()):
        if not self.is_available:
            raise AgentError("GET /gateway/peers returned status 503")
        if len(public_keys) > 50:
            raise AgentError("GET /gateway/peers returned status 422")
        return {key: self.peers[key] for key in public_keys or self.peers if key in self.peers}

    def fetch_manifest(self):
        lists = [
            ListVersion(category=category, version=hashlib.sha256(content).hexdigest())
            for category, content in self.lists.items()
        ]
        return BlocklistManifest(lists=lists, blocked=self.blocked, allowed=self.allowed)

    def fetch_compressed_list(self, entry):
        self.downloaded_categories.append(entry.category)
        return gzip.compress(self.lists[entry.category])

    def send_heartbeat(self, load_pct):
        self.heartbeats.append(load_pct)


class FakeInterface:
    def __init__(self):
        self.peers = {}

    def read_status(self):
        return InterfaceStatus(listen_port=51820, peers=dict(self.peers))

    def add_peers(self, peers):
        for key, address in peers.items():
            peer = self.peers.get(key, PeerStatus(None, frozenset(), None))
            self.peers[key] = replace(peer, allowed_ips=get_allowed_ips(address))

    def remove_peers(self, public_keys):
        for key in public_keys:
            self.peers.pop(key, None)

    def receive_handshake(self, key, endpoint_address, completed_at):
        self.peers[key] = replace(
            self.peers[key], endpoint_address=endpoint_address, latest_handshake=completed_at
        )


class FakeCommandRunner:
    """Records each call and returns `output`. Its `cdb` writes the input as plain text."""

    def __init__(self, output=""):
        self.output = output
        self.commands = []
        self.inputs = []

    def __call__(self, *command, input_text=""):
        self.commands.append(command)
        self.inputs.append(input_text)
        if command[0] == "cdb":
            Path(command[-1]).write_text(input_text)
        return self.output
