"""Client for the App Store Server API and its version 2 notifications.

Apple's library verifies the signed data. Its HTTP client is not used, because it has a fixed
host and a fixed 30 s timeout.
"""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from urllib.parse import quote

import jwt
import requests
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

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
from stateside.clock import get_now
from stateside.config import AppStoreSettings

PRODUCTION_URL = "https://api.storekit.apple.com"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com"
MANAGE_URL = "https://apps.apple.com/account/subscriptions"
# Apple answers 401 after expiry. Each request signs a new token.
API_TOKEN_LIFETIME = timedelta(minutes=5)

# Malformed transaction id; unknown account, original transaction id and transaction id.
NOT_FOUND_ERROR_CODES = (4000006, 4040001, 4040005, 4040010)
STATUS_BY_APPLE_STATUS = {
    Status.ACTIVE: SubscriptionStatus.ACTIVE,
    Status.EXPIRED: SubscriptionStatus.EXPIRED,
    Status.BILLING_RETRY: SubscriptionStatus.PAST_DUE,
    Status.BILLING_GRACE_PERIOD: SubscriptionStatus.PAST_DUE,
    Status.REVOKED: SubscriptionStatus.EXPIRED,
}

Payload = TypeVar("Payload")


class AppleModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class LastTransaction(AppleModel):
    original_transaction_id: str
    status: Status
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(AppleModel):
    last_transactions: list[LastTransaction]


class StatusReply(AppleModel):
    """The reply of Get All Subscription Statuses, which has either of the two fields."""

    data: list[SubscriptionGroup] | None = None
    error_code: int | None = None


class AppStoreClient:
    def __init__(
        self,
        settings: AppStoreSettings,
        *,
        production_url: str = PRODUCTION_URL,
        sandbox_url: str = SANDBOX_URL,
        check_revocation: bool = True,
    ) -> None:
        self._settings = settings
        self._production_url = production_url
        self._sandbox_url = sandbox_url
        self._private_key = jwt.Key.load(settings.private_key_file.read_bytes(), "ES256")
        root_certificates = [path.read_bytes() for path in settings.root_certificate_files]
        self._production_verifier, self._sandbox_verifier = (
            SignedDataVerifier(
                root_certificates,
                enable_online_checks=check_revocation,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.app_apple_id,
            )
            for environment in (Environment.PRODUCTION, Environment.SANDBOX)
        )

    def parse_receipt(self, receipt: str) -> PurchaseReference:
        transaction = self._verify_payload(
            SignedDataVerifier.verify_and_decode_signed_transaction, receipt
        )
        if transaction is None or transaction.originalTransactionId is None:
            raise PurchaseNotFoundError("receipt is not a signed transaction of this app")
        return PurchaseReference(
            transaction.originalTransactionId,
            is_sandbox=transaction.environment is Environment.SANDBOX,
        )

    def parse_notification(self, payload: str, bearer_token: str) -> PurchaseReference | None:
        notification = self._verify_payload(
            SignedDataVerifier.verify_and_decode_notification, payload
        )
        if notification is None:
            raise InvalidNotificationError("payload is not a signed notification of this app")
        if notification.data is None or notification.data.signedTransactionInfo is None:
            return None
        return self.parse_receipt(notification.data.signedTransactionInfo)

    def fetch_purchase(self, reference: PurchaseReference) -> Purchase:
        for group in self._fetch_subscription_groups(reference):
            for item in group.last_transactions:
                if item.original_transaction_id == reference.provider_ref:
                    return self._convert_purchase(item)
        raise PurchaseNotFoundError("the App Store's reply does not list the transaction")

    def acknowledge_purchase(self, reference: PurchaseReference, product_id: str) -> None:
        """Do nothing: the app finishes an App Store transaction itself."""

    def cancel_renewal(self, reference: PurchaseReference) -> None:
        """Do nothing: only the user can cancel an App Store subscription."""

    def get_manage_url(self, product_id: str) -> str:
        return MANAGE_URL

    def _fetch_subscription_groups(self, reference: PurchaseReference) -> list[SubscriptionGroup]:
        base_url = self._sandbox_url if reference.is_sandbox else self._production_url
        try:
            response = requests.get(
                f"{base_url}/inApps/v1/subscriptions/{quote(reference.provider_ref, safe='')}",
                headers={"Authorization": f"Bearer {self._create_api_token()}"},
                timeout=STORE_TIMEOUT_SECONDS,
            )
        except requests.RequestException as error:
            raise StoreUnavailableError(
                f"App Store request failed: error={type(error).__name__}"
            ) from error
        description = f"the App Store answered status={response.status_code}"
        try:
            reply = StatusReply.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError(f"{description} with an unexpected body") from error
        if reply.error_code in NOT_FOUND_ERROR_CODES:
            raise PurchaseNotFoundError(f"{description} errorCode={reply.error_code}")
        if reply.data is None:
            raise StoreUnavailableError(f"{description} errorCode={reply.error_code}")
        return reply.data

    def _create_api_token(self) -> str:
        now = get_now()
        claims = {
            "iss": self._settings.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
        }
        return jwt.encode(claims, self._private_key, "ES256", {"kid": self._settings.key_id})

    def _convert_purchase(self, item: LastTransaction) -> Purchase:
        transaction = self._verify_payload(
            SignedDataVerifier.verify_and_decode_signed_transaction, item.signed_transaction_info
        )
        renewal = self._verify_payload(
            SignedDataVerifier.verify_and_decode_renewal_info, item.signed_renewal_info
        )
        if transaction is None or renewal is None or transaction.productId is None:
            raise StoreUnavailableError("the App Store's reply failed signature verification")
        will_renew = renewal.autoRenewStatus is AutoRenewStatus.ON
        status = STATUS_BY_APPLE_STATUS[item.status]
        if status is SubscriptionStatus.ACTIVE and not will_renew:
            status = SubscriptionStatus.CANCELED
        return Purchase(
            status=status,
            product_id=transaction.productId,
            plan=find_plan(transaction.productId),
            paid_period_end=_parse_timestamp(transaction.expiresDate),
            store_grace_end=_parse_timestamp(renewal.gracePeriodExpiresDate),
            will_renew=will_renew,
            account_id=transaction.appAccountToken,
        )

    def _verify_payload(
        self, verify: Callable[[SignedDataVerifier, str], Payload], signed_data: str
    ) -> Payload | None:
        """Return the payload if Apple signed it for this app in either environment.

        App Review purchases in the sandbox, against the production server.
        """
        for verifier in (self._production_verifier, self._sandbox_verifier):
            try:
                return verify(verifier, signed_data)
            except VerificationException as error:
                if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder is unreachable") from error
        return None


def _parse_timestamp(milliseconds: int | None) -> datetime | None:
    return None if milliseconds is None else datetime.fromtimestamp(milliseconds / 1000, UTC)
