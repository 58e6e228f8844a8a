"""Client for the Google Play Developer API and its Pub/Sub push notifications."""

import re
from base64 import b64decode
from functools import partial
from http import HTTPStatus
from urllib.parse import quote, urlencode

import jwt
import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request as GoogleAuthRequest
from google.oauth2.service_account import Credentials
from pydantic import ValidationError

from stateside.clients.google_play_schemas import DeveloperNotification, SubscriptionPurchase
from stateside.clients.store import (
    STORE_TIMEOUT_SECONDS,
    InvalidNotificationError,
    Purchase,
    PurchaseNotFoundError,
    PurchaseReference,
    StoreUnavailableError,
    SubscriptionStatus,
    find_plan,
)
from stateside.config import GooglePlaySettings

API_URL = "https://androidpublisher.googleapis.com"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
SIGNING_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
PUSH_TOKEN_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
MANAGE_URL = "https://play.google.com/store/account/subscriptions"

PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
NOT_FOUND_STATUS_CODES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
STATUS_BY_STATE = {
    "SUBSCRIPTION_STATE_PENDING": SubscriptionStatus.PENDING,
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.CANCELED,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.EXPIRED,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": SubscriptionStatus.EXPIRED,
    "SUBSCRIPTION_STATE_UNSPECIFIED": SubscriptionStatus.EXPIRED,
}


class GooglePlayClient:
    def __init__(
        self,
        settings: GooglePlaySettings,
        *,
        push_audience: str,
        api_url: str = API_URL,
        signing_keys_url: str = SIGNING_KEYS_URL,
    ) -> None:
        self._settings = settings
        self._push_audience = push_audience
        self._purchases_url = (
            f"{api_url}/androidpublisher/v3/applications/{settings.package_name}/purchases"
        )
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.service_account_file, scopes=[API_SCOPE]
        )
        self._signing_keys = jwt.PyJWKClient(signing_keys_url, timeout=STORE_TIMEOUT_SECONDS)

    def parse_receipt(self, receipt: str) -> PurchaseReference:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise PurchaseNotFoundError("receipt is not a purchase token")
        return PurchaseReference(receipt)

    def parse_notification(self, payload: str, bearer_token: str) -> PurchaseReference | None:
        self._verify_push_token(bearer_token)
        try:
            notification = DeveloperNotification.model_validate_json(b64decode(payload))
        except ValueError as error:
            raise InvalidNotificationError("payload is not a developer notification") from error
        token = notification.changed_purchase_token or notification.voided_purchase_token
        if token is None or notification.package_name != self._settings.package_name:
            return None
        return PurchaseReference(token)

    def fetch_purchase(self, reference: PurchaseReference) -> Purchase:
        response = self._send_request("GET", f"subscriptionsv2/{_get_token_path(reference)}")
        if response.status_code in NOT_FOUND_STATUS_CODES:
            raise PurchaseNotFoundError(f"Google Play answered status={response.status_code}")
        _check_success(response)
        try:
            return _convert_purchase(SubscriptionPurchase.model_validate_json(response.content))
        except ValidationError as error:
            raise StoreUnavailableError("Google Play sent a malformed subscription") from error

    def acknowledge_purchase(self, reference: PurchaseReference, product_id: str) -> None:
        path = f"subscriptions/{product_id}/{_get_token_path(reference)}:acknowledge"
        _check_success(self._send_request("POST", path, body={}))

    def cancel_renewal(self, reference: PurchaseReference) -> None:
        path = f"subscriptionsv2/{_get_token_path(reference)}:cancel"
        body = {"cancellationContext": {"cancellationType": "USER_REQUESTED_STOP_RENEWALS"}}
        response = self._send_request("POST", path, body)
        # Play also refuses the call if there is nothing left to cancel.
        if not response.ok and self._is_renewing(reference):
            _check_success(response)

    def get_manage_url(self, product_id: str) -> str:
        query = urlencode({"sku": product_id, "package": self._settings.package_name})
        return f"{MANAGE_URL}?{query}"

    def _is_renewing(self, reference: PurchaseReference) -> bool:
        try:
            return self.fetch_purchase(reference).will_renew
        except PurchaseNotFoundError:
            return False

    def _send_request(
        self, method: str, path: str, body: dict[str, dict[str, str]] | None = None
    ) -> requests.Response:
        try:
            if not self._credentials.valid:
                self._credentials.refresh(
                    partial(GoogleAuthRequest(), timeout=STORE_TIMEOUT_SECONDS)
                )
            return requests.request(
                method,
                f"{self._purchases_url}/{path}",
                json=body,
                headers={"Authorization": f"Bearer {self._credentials.token}"},
                timeout=STORE_TIMEOUT_SECONDS,
            )
        except (GoogleAuthError, requests.RequestException) as error:
            raise StoreUnavailableError(
                f"Google Play request failed: error={type(error).__name__}"
            ) from error

    def _verify_push_token(self, token: str) -> None:
        try:
            claims = jwt.decode(
                token,
                self._signing_keys.get_signing_key_from_jwt(token),
                algorithms=["RS256"],
                audience=self._push_audience,
                issuer=PUSH_TOKEN_ISSUERS,
                # Google's clock may be ahead of ours, so a future `iat` is accepted.
                options={"require": ["exp"], "verify_iat": False},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise StoreUnavailableError("Google's signing keys are unreachable") from error
        except jwt.PyJWTError as error:
            raise InvalidNotificationError("bearer_token is not valid") from error
        is_expected_sender = claims.get("email") == self._settings.push_service_account
        if not (is_expected_sender and claims.get("email_verified") is True):
            raise InvalidNotificationError("bearer_token belongs to another service account")


def _get_token_path(reference: PurchaseReference) -> str:
    return f"tokens/{quote(reference.provider_ref, safe='')}"


def _check_success(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"Google Play answered status={response.status_code}")


def _convert_purchase(purchase: SubscriptionPurchase) -> Purchase:
    status = STATUS_BY_STATE.get(purchase.subscription_state)
    if status is None:
        raise StoreUnavailableError(f"unknown subscriptionState={purchase.subscription_state!r}")
    current_item = max(
        purchase.line_items,
        key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0,
    )
    # After a failed payment, Play moves expiryTime to the end of its own grace period.
    is_past_due = status is SubscriptionStatus.PAST_DUE
    is_paid = status in (SubscriptionStatus.ACTIVE, SubscriptionStatus.CANCELED)
    return Purchase(
        status=status,
        product_id=current_item.product_id,
        plan=find_plan(current_item.base_plan_id) or find_plan(current_item.product_id),
        paid_period_end=None if is_past_due else current_item.expiry_time,
        store_grace_end=current_item.expiry_time if is_past_due else None,
        will_renew=any(item.auto_renew_enabled for item in purchase.line_items),
        account_id=purchase.account_id or purchase.expired_account_id,
        replaced_provider_ref=purchase.linked_purchase_token or purchase.expired_purchase_token,
        needs_acknowledgement=(
            is_paid and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
    )
