"""Every route requires authentication unless it is listed here."""

import re
from uuid import uuid4

import pytest

from tests.authorization import create_gateway_headers, create_user_headers
from tests.factories import UserFactory

PUBLIC_PATHS = {
    "/health",
    "/auth/sign-up",
    "/auth/sign-in",
    "/auth/refresh",
    "/auth/password-reset",
    # Authenticated by the store's signature; see tests/subscriptions.
    "/webhooks/app-store",
    "/webhooks/google-play",
    "/assets/<path:filename>",
    "/covers/<uuid:cover_id>.jpg",
    "/portal/sign-in",
    "/portal/privacy",
    "/portal/forgot-password",
    "/portal/reset-password/<token>",
    "/portal/<path:path>",  # The "not found" page.
}


@pytest.fixture(autouse=True)
def disabled_csrf_check(app):
    """A CSRF failure would hide a missing authentication check."""
    app.config["WTF_CSRF_METHODS"] = set()


def list_reachable_paths(app, client, headers, prefixes=("/",)):
    return {
        rule.rule
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith(prefixes)
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not is_refused(client.open(build_url(rule), method=method, headers=headers))
    }


def build_url(rule):
    return re.sub(r"<[^>]+>", str(uuid4()), rule.rule)


def is_refused(response):
    if response.status_code == 302:
        return response.location.startswith("/portal/sign-in")
    return response.status_code == 401


def test_anonymous_client_reaches_only_public_routes(app, client):
    assert list_reachable_paths(app, client, headers={}) == PUBLIC_PATHS


def test_server_token_reaches_only_gateway_routes(app, client):
    paths = list_reachable_paths(app, client, create_gateway_headers()) - PUBLIC_PATHS

    assert {path.split("/")[1] for path in paths} == {"gateway"}


def test_access_token_reaches_no_gateway_route_or_page(app, client):
    headers = create_user_headers(UserFactory(is_editor=True))

    paths = list_reachable_paths(app, client, headers, ("/gateway", "/portal", "/admin"))

    assert paths <= PUBLIC_PATHS
