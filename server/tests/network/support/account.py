"""A subscriber, who calls the API from a phone's host as the app does."""

import secrets
import time
from typing import Any

import requests

from tests.network.support.backend import Backend
from tests.network.support.namespace import Namespace

STORE = "app_store"
# An earlier purchase is active at once, and its period's end is no time of the test.
PURCHASE_AGE_MS = 20 * 60 * 1000


class Account:
    """Signs up on creation. Requests are sent from the host `namespace`."""

    def __init__(self, backend: Backend, namespace: Namespace) -> None:
        self.email = f"{secrets.token_hex(8)}@example.com"
        self.password = secrets.token_hex(8)
        self._backend = backend
        self.namespace = namespace
        self._access_token: str | None = None
        credentials = {"email": self.email, "password": self.password}
        self._access_token = self.call("POST", "/auth/sign-up", credentials)["access_token"]
        self.id: str = self.call("GET", "/account")["id"]
        self._receipt = f"dev:monthly:{self.id}:{int(time.time() * 1000) - PURCHASE_AGE_MS}"

    def send_request(self, method: str, path: str, body: Any = None) -> requests.Response:
        headers = {"Authorization": f"Bearer {self._access_token}"} if self._access_token else {}
        return self._backend.send_request(self.namespace, method, path, json=body, headers=headers)

    def call(self, method: str, path: str, body: Any = None) -> Any:
        """Return the JSON body of a request that must succeed."""
        response = self.send_request(method, path, body)
        if not response.ok:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    def subscribe(self) -> None:
        self.call("POST", "/subscription/verify", {"store": STORE, "receipt": self._receipt})

    def set_store_status(self, status: str) -> None:
        body = {"store": STORE, "receipt": self._receipt, "status": status}
        self.call("POST", "/dev/store/status", body)

    def register_device(self, public_key: str) -> Any:
        body = {"name": "Phone", "platform": "android", "wg_public_key": public_key}
        return self.call("POST", "/devices", body)
