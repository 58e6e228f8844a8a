"""Configures the extensions, cookie and shared assets that HTML pages and emails use."""

from apiflask import APIBlueprint
from flask import Flask
from flask_login import current_user

from stateside.config import Settings
from stateside.web.i18n import init_i18n
from stateside.web.login import login_manager
from stateside.web.pages import csrf

blueprint = APIBlueprint(
    "web",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/assets",
    enable_openapi=False,
)


def init_web(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="stateside_session",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.public_url.startswith("https://"),
        # The JSON API uses no cookies, so only the page blueprints call csrf.protect.
        WTF_CSRF_CHECK_DEFAULT=False,
        # A token lasts as long as its session, so a post can take more than an hour to write.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)
    # The context processor would query the database for every template, error pages included.
    login_manager.init_app(app, add_context_processor=False)
    app.jinja_env.globals.update(current_user=current_user, support_email=settings.support_email)
    init_i18n(app)
    app.register_blueprint(blueprint)
