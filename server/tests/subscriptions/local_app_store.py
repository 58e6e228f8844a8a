"""A local HTTP server that follows the documented replies of the App Store Server API."""

import json
import re
from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from werkzeug import Response

from stateside.clients.app_store import AppStoreClient
from stateside.clock import get_now
from stateside.config import AppStoreSettings
from tests.certificates import encode_private_key, issue_certificate

BUNDLE_ID = "com.stateside.vpn"
APP_APPLE_ID = 1234567890
ISSUER_ID = "issuer-id"
KEY_ID = "KEY1234567"
API_KEY = ec.generate_private_key(ec.SECP256R1())
# The extensions that mark Apple's intermediate and receipt signing certificates.
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


class SigningChain:
    """A certificate chain with the structure of Apple's, under a root of its own."""

    def __init__(self):
        root = issue_certificate("Root", is_authority=True)
        intermediate = issue_certificate(
            "Intermediate",
            issuer=root,
            is_authority=True,
            extensions=[create_marker(INTERMEDIATE_OID)],
        )
        leaf = issue_certificate("Leaf", issuer=intermediate, extensions=[create_marker(LEAF_OID)])
        self._key = jwt.Key.load(leaf.key, "ES256")
        self._certificates = [
            identity.certificate.public_bytes(Encoding.DER)
            for identity in (leaf, intermediate, root)
        ]
        self.root_certificate = self._certificates[-1]

    def sign_payload(self, payload):
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self._certificates]}
        claims = {name: value for name, value in payload.items() if value is not None}
        claims["signedDate"] = convert_to_milliseconds(get_now())
        return jwt.encode(claims, self._key, "ES256", headers)


class LocalAppStore:
    def __init__(self, httpserver, directory):
        self.chain = SigningChain()
        # The response with which every call fails.
        self.failure = None
        self._items = {}
        httpserver.expect_request(
            re.compile(r"/(Production|Sandbox)/inApps/v1/subscriptions/\d+$"), "GET"
        ).respond_with_handler(self._handle_call)

        (directory / "api-key.p8").write_text(encode_private_key(API_KEY))
        (directory / "root.cer").write_bytes(self.chain.root_certificate)
        self.client = AppStoreClient(
            AppStoreSettings(
                issuer_id=ISSUER_ID,
                key_id=KEY_ID,
                private_key_file=directory / "api-key.p8",
                app_apple_id=APP_APPLE_ID,
                root_certificate_files=[directory / "root.cer"],
            ),
            production_url=httpserver.url_for("/Production"),
            sandbox_url=httpserver.url_for("/Sandbox"),
            check_revocation=False,
        )

    def set_purchase(
        self,
        transaction_id,
        *,
        user=None,
        status=1,
        expiry=None,
        grace_end=None,
        plan="monthly",
        auto_renew_status=1,
        environment="Production",
        bundle_id=BUNDLE_ID,
    ):
        """Store the subscription's state, and return its signed transaction."""
        common = {"originalTransactionId": transaction_id, "environment": environment}
        transaction = common | {
            "bundleId": bundle_id,
            "productId": f"{BUNDLE_ID}.{plan}",
            "expiresDate": convert_to_milliseconds(expiry or get_now() + timedelta(days=30)),
            "appAccountToken": str(user.id) if user else None,
        }
        renewal = common | {
            "autoRenewStatus": auto_renew_status,
            "gracePeriodExpiresDate": convert_to_milliseconds(grace_end) if grace_end else None,
        }
        signed_transaction = self.chain.sign_payload(transaction)
        self._items[environment, transaction_id] = {
            "originalTransactionId": transaction_id,
            "status": status,
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": self.chain.sign_payload(renewal),
        }
        return signed_transaction

    def send_notification(self, client, signed_transaction, notification_type="DID_RENEW"):
        data = {"environment": "Production", "bundleId": BUNDLE_ID, "appAppleId": APP_APPLE_ID}
        if signed_transaction:
            data["signedTransactionInfo"] = signed_transaction
        payload = self.chain.sign_payload({"notificationType": notification_type, "data": data})
        return client.post("/webhooks/app-store", json={"signedPayload": payload})

    def _handle_call(self, request):
        if not is_authorized(request.authorization.token):
            return Response("Unauthenticated", 401)
        if self.failure:
            return self.failure
        _, environment, *_, transaction_id = request.path.split("/")
        if (environment, transaction_id) not in self._items:
            return create_error(404, 4040010)
        # Apple lists every subscription of the customer.
        groups = [{"lastTransactions": [item]} for item in self._items.values()]
        return Response(json.dumps({"environment": environment, "data": groups}))


def is_authorized(token):
    claims = jwt.decode(
        token,
        jwt.Key.load(API_KEY.public_key(), "ES256"),
        ["ES256"],
        audience="appstoreconnect-v1",
        issuer=ISSUER_ID,
    )
    return (
        jwt.get_unverified_header(token) == {"alg": "ES256", "kid": KEY_ID, "typ": "JWT"}
        and claims["bid"] == BUNDLE_ID
        and claims["exp"] - claims["iat"] <= 3600
    )


def create_error(status_code, error_code):
    return Response(json.dumps({"errorCode": error_code, "errorMessage": "Error."}), status_code)


def create_marker(oid):
    return x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)
