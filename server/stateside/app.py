"""The application factory."""

from apiflask import APIFlask
from flask import Response

from stateside.accounts.routes import blueprint as accounts_blueprint
from stateside.admin.commands import editors_cli
from stateside.admin.routes import blueprint as admin_blueprint
from stateside.alerts.routes import blueprint as alerts_blueprint
from stateside.auth.routes import blueprint as auth_blueprint
from stateside.auth.tokens import init_tokens
from stateside.blocklists.commands import cli as blocklists_cli
from stateside.blocklists.routes import blueprint as blocklists_blueprint
from stateside.breach.routes import blueprint as breach_blueprint
from stateside.config import Settings
from stateside.context import Clients, init_context
from stateside.devices.routes import blueprint as devices_blueprint
from stateside.error_handlers import register_error_handlers
from stateside.extensions import init_database
from stateside.gateway.routes import blueprint as gateway_blueprint
from stateside.health.routes import blueprint as health_blueprint
from stateside.jobs import init_celery
from stateside.json_provider import StrictJsonProvider
from stateside.logs import configure_logging
from stateside.mail import init_mail
from stateside.network.routes import blueprint as network_blueprint
from stateside.openapi import configure_openapi
from stateside.portal.routes import blueprint as portal_blueprint
from stateside.posts.cover_routes import blueprint as covers_blueprint
from stateside.posts.routes import blueprint as posts_blueprint
from stateside.rate_limits import init_rate_limits
from stateside.servers.commands import servers_cli
from stateside.servers.routes import blueprint as servers_blueprint
from stateside.sockets import AsyncMode, init_sockets
from stateside.subscriptions.commands import subscriptions_cli
from stateside.subscriptions.routes import blueprint as subscriptions_blueprint
from stateside.web.setup import init_web

# A larger request is answered with 413 before its body is read.
MAX_BODY_SIZE_BYTES = 64 * 1024

BLUEPRINTS = (
    accounts_blueprint,
    admin_blueprint,
    alerts_blueprint,
    auth_blueprint,
    blocklists_blueprint,
    breach_blueprint,
    covers_blueprint,
    devices_blueprint,
    gateway_blueprint,
    health_blueprint,
    network_blueprint,
    portal_blueprint,
    posts_blueprint,
    servers_blueprint,
    subscriptions_blueprint,
)
COMMAND_GROUPS = (blocklists_cli, editors_cli, servers_cli, subscriptions_cli)


def create_app(
    settings: Settings, clients: Clients, async_mode: AsyncMode = "threading"
) -> APIFlask:
    """Create the application. `async_mode` must match the server that will run it."""
    configure_logging()
    app = APIFlask(
        "stateside",
        title="Stateside",
        version="1.0.0",
        docs_path=None,
        spec_path=None,
        json_errors=False,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.json = StrictJsonProvider(app)
    app.config.update(
        SECRET_KEY=settings.secret_keys[0],
        SECRET_KEY_FALLBACKS=settings.secret_keys[1:],
        MAX_CONTENT_LENGTH=MAX_BODY_SIZE_BYTES,
    )

    init_context(app, settings, clients)
    init_database(app, settings.database_url)
    init_rate_limits(app)
    init_tokens(app)
    init_mail(app)
    init_web(app, settings)
    init_celery(app, settings)
    init_sockets(app, async_mode)
    configure_openapi(app)
    register_error_handlers(app)
    app.after_request(_add_default_headers)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    return app


def _add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    return response
