"""Client for a breach source that implements the Have I Been Pwned v3 protocol.

The protocol puts the email address in the URL, and `requests` puts the URL in its exceptions.
Errors raised here therefore name only a status code or an exception type, and chain no cause.
"""

from datetime import date
from http import HTTPStatus
from typing import TypeVar
from urllib.parse import quote

import requests
from pydantic import BaseModel, ConfigDict, TypeAdapter, ValidationError
from pydantic.alias_generators import to_pascal

# At expiry BreachSourceError is raised. Two requests fit within the app's 10 s timeout.
REQUEST_TIMEOUT_SECONDS = 4
# Used when a 429 response has no numeric Retry-After header; the source's limit is per minute.
DEFAULT_RETRY_AFTER_SECONDS = 60
USER_AGENT = "Stateside-VPN"

BodyT = TypeVar("BodyT")


class BreachSourceError(Exception):
    """The source gave no usable response."""


class BreachSourceRateLimitError(BreachSourceError):
    """The source answered 429."""

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"breach source is rate limited: retry_after={retry_after_seconds}")
        self.retry_after_seconds = retry_after_seconds


class SourceBreach(BaseModel):
    """A breach in the source's format. `name` is a stable identifier; `title` is for display."""

    model_config = ConfigDict(alias_generator=to_pascal)

    name: str
    title: str
    breach_date: date
    data_classes: list[str]


_BREACH_ADAPTER = TypeAdapter(SourceBreach)
_BREACH_LIST_ADAPTER = TypeAdapter(list[SourceBreach])


class BreachSource:
    def __init__(self, *, base_url: str, api_key: str) -> None:
        self._base_url = base_url.rstrip("/")
        self._api_key = api_key

    def find_breaches(self, email: str) -> list[SourceBreach]:
        """Return the breaches that contain `email`. A failure never yields an empty list."""
        response = self._send_request(
            f"/breachedaccount/{quote(email, safe='')}?truncateResponse=false",
            headers={"hibp-api-key": self._api_key},
        )
        if response.status_code == HTTPStatus.NOT_FOUND:
            # 404 means "no breaches", but a wrong base_url or a broken proxy answers 404 too.
            # This request, which the source does not rate limit, raises in those cases.
            self.get_latest_breach()
            return []
        return _parse_body(response, _BREACH_LIST_ADAPTER)

    def get_latest_breach(self) -> SourceBreach:
        """Return the breach that the source added most recently."""
        return _parse_body(self._send_request("/latestbreach", headers={}), _BREACH_ADAPTER)

    def _send_request(self, path: str, headers: dict[str, str]) -> requests.Response:
        try:
            return requests.get(
                self._base_url + path,
                headers={"User-Agent": USER_AGENT, **headers},
                timeout=REQUEST_TIMEOUT_SECONDS,
                # A redirect would forward the API key to another host.
                allow_redirects=False,
            )
        except requests.RequestException as error:
            error_type = type(error).__name__
            raise BreachSourceError(f"breach source request failed: {error_type}") from None


def _parse_body(response: requests.Response, adapter: TypeAdapter[BodyT]) -> BodyT:
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        retry_after = response.headers.get("Retry-After", "")
        raise BreachSourceRateLimitError(
            int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
        )
    if response.status_code != HTTPStatus.OK:
        raise BreachSourceError(f"breach source answered status={response.status_code}")
    try:
        return adapter.validate_json(response.content)
    except ValidationError:
        raise BreachSourceError("breach source sent a malformed response body") from None
