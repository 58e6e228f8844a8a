"""Hands the real store clients in, each connected to a local server."""

from dataclasses import replace

import pytest

from stateside.clients.store import Store
from stateside.clock import get_now
from tests.authorization import create_user_headers
from tests.subscriptions.local_app_store import LocalAppStore
from tests.subscriptions.local_google_play import LocalGooglePlay


@pytest.fixture
def google_play(httpserver, tmp_path):
    yield LocalGooglePlay(httpserver, tmp_path)
    httpserver.check()


@pytest.fixture
def app_store(httpserver, tmp_path):
    return LocalAppStore(httpserver, tmp_path)


@pytest.fixture
def clients(clients, google_play, app_store):
    stores = {Store.GOOGLE_PLAY: google_play.client, Store.APP_STORE: app_store.client}
    return replace(clients, stores=stores)


@pytest.fixture
def now():
    return get_now().replace(microsecond=0)


@pytest.fixture
def verify_receipt(client):
    return lambda user, store, receipt: client.post(
        "/subscription/verify",
        json={"store": store, "receipt": receipt},
        headers=create_user_headers(user),
    )
