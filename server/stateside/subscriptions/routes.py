"""Routes under /subscription, and the stores' webhooks."""

from apiflask import APIBlueprint, EmptySchema
from flask import request

from stateside.auth.guard import get_current_user, user_auth
from stateside.clients.store import Store
from stateside.subscriptions import service
from stateside.subscriptions.access import get_access_summary
from stateside.subscriptions.schemas import (
    AccessSummary,
    AppStoreNotification,
    GooglePlayNotification,
    ReceiptRequest,
)

blueprint = APIBlueprint("subscription", __name__)


@blueprint.get("/subscription")
@blueprint.auth_required(user_auth)
@blueprint.output(AccessSummary)
def get_subscription() -> AccessSummary:
    """Read the account's access and subscription."""
    return get_access_summary(get_current_user().id)


@blueprint.post("/subscription/verify")
@blueprint.auth_required(user_auth)
@blueprint.input(ReceiptRequest, arg_name="body")
@blueprint.output(AccessSummary)
def verify_receipt(body: ReceiptRequest) -> AccessSummary:
    """Verify a new or restored purchase with its store."""
    service.verify_receipt(get_current_user().id, body.store, body.receipt)
    return get_access_summary(get_current_user().id)


@blueprint.post("/webhooks/app-store")
@blueprint.input(AppStoreNotification, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def receive_app_store_notification(body: AppStoreNotification) -> str:
    """Receive an App Store server notification, authenticated by its signature."""
    service.handle_notification(Store.APP_STORE, body.signed_payload)
    return ""


@blueprint.post("/webhooks/google-play")
@blueprint.input(GooglePlayNotification, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def receive_google_play_notification(body: GooglePlayNotification) -> str:
    """Receive a Pub/Sub push message, authenticated by Google's bearer token."""
    bearer_token = request.authorization.token if request.authorization else None
    service.handle_notification(Store.GOOGLE_PLAY, body.message.data, bearer_token or "")
    return ""
