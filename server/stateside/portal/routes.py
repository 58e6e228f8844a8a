"""The portal's root blueprint, its language switch and the privacy policy."""

from flask import render_template, request

from stateside.portal import account_routes, auth_routes
from stateside.web.i18n import LANGUAGE_NAMES, set_session_language
from stateside.web.pages import create_page_blueprint, csrf

blueprint = create_page_blueprint("portal")
blueprint.before_request(csrf.protect)
blueprint.register_blueprint(auth_routes.blueprint)
blueprint.register_blueprint(account_routes.blueprint)


@blueprint.before_request
def apply_language_parameter() -> None:
    """Honor ?language=, which the footer's menu and the app's links set."""
    language = request.args.get("language", "")
    if language in LANGUAGE_NAMES:
        set_session_language(language)


@blueprint.get("/privacy")
def show_privacy_policy() -> str:
    return render_template("portal/privacy.html")
