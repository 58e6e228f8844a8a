"""Creates the application with the fake store handed in."""

from dataclasses import replace

from apiflask import APIFlask
from flask_cors import CORS

from dev import store
from stateside.app import create_app
from stateside.clients.factory import create_clients
from stateside.clients.store import Store
from stateside.config import Settings
from stateside.context import Clients
from stateside.sockets import AsyncMode


def create_dev_clients(settings: Settings) -> Clients:
    stores = {name: store.FakeStore(name) for name in (Store.APP_STORE, Store.GOOGLE_PLAY)}
    return replace(create_clients(settings), stores=stores)


def create_dev_app(settings: Settings, async_mode: AsyncMode = "threading") -> APIFlask:
    app = create_app(settings, create_dev_clients(settings), async_mode)
    app.register_blueprint(store.blueprint)
    # The app's browser preview is served from another origin.
    CORS(app)
    return app
