"""A local HTTP server that follows the documented replies of Google Play and Google OAuth."""

import json
import re
from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from werkzeug import Response

from stateside.clients.google_play import GooglePlayClient
from stateside.clock import get_now
from stateside.config import GooglePlaySettings
from tests.certificates import encode_private_key

PACKAGE_NAME = "com.stateside.vpn"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
PRODUCT_ID = "stateside_vpn"
PUSH_AUDIENCE = "http://localhost/webhooks/google-play"
PUSH_SERVICE_ACCOUNT = "push@example.com"
ACCESS_TOKEN = "oauth-access-token"
SIGNING_KEY = rsa.generate_private_key(65537, 2048)
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(65537, 2048)


class LocalGooglePlay:
    def __init__(self, httpserver, directory):
        self.purchases = {}
        # Maps "read", "acknowledge" or "cancel" to the status code with which that call fails.
        self.failures = {}
        self.is_service_account_valid = True

        signing_key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        httpserver.expect_request("/certs").respond_with_json(
            {"keys": [signing_key | {"kid": "key-1", "use": "sig", "alg": "RS256"}]}
        )
        httpserver.expect_request("/token", "POST").respond_with_handler(self._issue_access_token)
        httpserver.expect_request(re.compile(PURCHASES_PATH)).respond_with_handler(
            self._handle_call
        )

        key_path = directory / "service-account.json"
        service_account = {
            "client_email": "api@example.com",
            "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
            "token_uri": httpserver.url_for("/token"),
        }
        key_path.write_text(json.dumps(service_account))
        self.client = GooglePlayClient(
            GooglePlaySettings(
                service_account_file=key_path, push_service_account=PUSH_SERVICE_ACCOUNT
            ),
            push_audience=PUSH_AUDIENCE,
            api_url=httpserver.url_for("").rstrip("/"),
            signing_keys_url=httpserver.url_for("/certs"),
        )

    def set_purchase(
        self, token, *, user=None, state="ACTIVE", expiry=None, plan="monthly", **fields
    ):
        item = {
            "productId": PRODUCT_ID,
            "offerDetails": {"basePlanId": plan},
            # Google omits a false boolean.
            "autoRenewingPlan": {}
            if state in ("CANCELED", "EXPIRED")
            else {"autoRenewEnabled": True},
        }
        if not state.startswith("PENDING"):
            item["expiryTime"] = f"{expiry or get_now() + timedelta(days=30):%Y-%m-%dT%H:%M:%S.%fZ}"
        if user:
            fields["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": str(user.id)}
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [item],
            **fields,
        }

    def send_notification(self, client, token):
        payload = {"subscriptionNotification": {"notificationType": 2, "purchaseToken": token}}
        return self.push_message(client, payload)

    def push_message(self, client, payload, signing_key=SIGNING_KEY, **claim_overrides):
        claims = {
            "iss": "https://accounts.google.com",
            "aud": PUSH_AUDIENCE,
            "email": PUSH_SERVICE_ACCOUNT,
            "email_verified": True,
            "exp": get_now() + timedelta(hours=1),
        }
        push_token = jwt.encode(
            claims | claim_overrides, jwt.Key.load(signing_key, "RS256"), "RS256", {"kid": "key-1"}
        )
        data = b64encode(json.dumps({"packageName": PACKAGE_NAME} | payload).encode()).decode()
        return client.post(
            "/webhooks/google-play",
            json={"message": {"data": data, "messageId": "1"}, "subscription": "play"},
            headers={"Authorization": f"Bearer {push_token}"},
        )

    def _issue_access_token(self, request):
        claims = jwt.decode(
            request.form["assertion"],
            jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
            ["RS256"],
            audience="https://oauth2.googleapis.com/token",
        )
        has_scope = claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        if not (has_scope and self.is_service_account_valid):
            return Response(json.dumps({"error": "invalid_grant"}), 400)
        return Response(json.dumps({"access_token": ACCESS_TOKEN, "expires_in": 3600}))

    def _handle_call(self, request):
        token = re.search(r"/tokens/([^:]+)", request.path)[1]
        action = {
            f"GET /subscriptionsv2/tokens/{token}": "read",
            f"POST /subscriptions/{PRODUCT_ID}/tokens/{token}:acknowledge": "acknowledge",
            f"POST /subscriptionsv2/tokens/{token}:cancel": "cancel",
        }[f"{request.method} {request.path.removeprefix(PURCHASES_PATH)}"]
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            return create_error(401)
        if action in self.failures:
            return create_error(self.failures[action])
        if token not in self.purchases:
            return create_error(404)

        purchase = self.purchases[token]
        if action == "acknowledge":
            purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            purchase.pop("outOfAppPurchaseContext", None)
            return Response(status=204)
        if action == "cancel":
            return cancel_purchase(purchase, request.json)
        return Response(json.dumps(purchase))


def cancel_purchase(purchase, body):
    is_restorable = (
        body["cancellationContext"]["cancellationType"] == "USER_REQUESTED_STOP_RENEWALS"
    )
    if not is_restorable or not purchase["lineItems"][0]["autoRenewingPlan"]:
        return create_error(400)
    purchase["subscriptionState"] = "SUBSCRIPTION_STATE_CANCELED"
    purchase["lineItems"][0]["autoRenewingPlan"] = {}
    return Response("{}")


def create_error(status_code):
    return Response(json.dumps({"error": {"code": status_code}}), status_code)
