"""The client of the backend's /gateway routes.

Replies are validated strictly, because their values become URLs and input to system tools.
"""

from collections.abc import Sequence
from ipaddress import IPv4Address
from typing import Annotated, Literal

import requests
from pydantic import BaseModel, StringConstraints

from gateway_agent.errors import AgentError

# At expiry, while connecting or between two reads, the request fails and its job is retried.
REQUEST_TIMEOUT_S = 10
MAX_KEYS_PER_REQUEST = 50

Category = Literal["ads", "trackers", "phishing", "adult"]
Domain = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_.-]+$")]
PublicKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/]{43}=$")]
Sha256 = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
AddressesByKey = dict[PublicKey, IPv4Address]


class Peer(BaseModel):
    public_key: PublicKey
    assigned_ip: IPv4Address


class PeerList(BaseModel):
    peers: list[Peer]


class ListVersion(BaseModel, frozen=True):
    category: Category
    version: Sha256


class BlockedDomain(BaseModel):
    domain: Domain
    category: Category


class BlocklistManifest(BaseModel):
    lists: list[ListVersion]
    blocked: list[BlockedDomain]
    allowed: list[Domain]


class ApiClient:
    """Holds no connection, so the jobs' threads can share it."""

    def __init__(self, api_url: str, server_token: str) -> None:
        self._base_url = f"{api_url.rstrip('/')}/gateway"
        self._headers = {"Authorization": f"Bearer {server_token}"}

    def fetch_peers(self, public_keys: Sequence[str] = ()) -> AddressesByKey:
        """Return the devices with access: those among `public_keys`, or all if it is empty."""
        response = self._send_request("GET", "/peers", query={"public_key": public_keys})
        peers = PeerList.model_validate_json(response.content).peers
        return {peer.public_key: peer.assigned_ip for peer in peers}

    def fetch_manifest(self) -> BlocklistManifest:
        response = self._send_request("GET", "/blocklists")
        return BlocklistManifest.model_validate_json(response.content)

    def fetch_compressed_list(self, entry: ListVersion) -> bytes:
        return self._send_request("GET", f"/blocklists/{entry.category}/{entry.version}").content

    def send_heartbeat(self, load_pct: int) -> None:
        self._send_request("POST", "/heartbeat", body={"load_pct": load_pct})

    def _send_request(
        self,
        method: str,
        path: str,
        query: dict[str, Sequence[str]] | None = None,
        body: dict[str, int] | None = None,
    ) -> requests.Response:
        # The messages of requests hold the URL, whose query names devices, so they are replaced.
        try:
            response = requests.request(
                method,
                self._base_url + path,
                params=query,
                json=body,
                headers=self._headers,
                timeout=REQUEST_TIMEOUT_S,
            )
        except requests.RequestException as error:
            raise AgentError(f"{method} /gateway{path} raised {type(error).__name__}") from None
        if not response.ok:
            raise AgentError(f"{method} /gateway{path} returned status {response.status_code}")
        return response
