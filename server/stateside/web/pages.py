"""Creates blueprints for HTML pages, with security headers and HTML error responses."""

from http import HTTPStatus
from typing import NoReturn

from apiflask import APIBlueprint
from flask import Response, abort, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_wtf import CSRFProtect

from stateside.error_handlers import convert_error

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self' blob: data:; "
    "font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; "
    "frame-ancestors 'none'"
)

csrf = CSRFProtect()


def create_page_blueprint(name: str, static_folder: str | None = None) -> APIBlueprint:
    """Return a blueprint for the pages under /`name`, from the package stateside.`name`."""
    blueprint = APIBlueprint(
        name,
        f"stateside.{name}",
        url_prefix=f"/{name}",
        template_folder="templates",
        static_folder=static_folder,
        enable_openapi=False,
    )
    blueprint.after_request(_add_security_headers)
    blueprint.register_error_handler(Exception, _render_error_page)
    # Flask does not pass routing errors to a blueprint's error handlers.
    blueprint.add_url_rule("/<path:path>", view_func=reject_unknown_path)
    return blueprint


def reject_unknown_path(path: str) -> NoReturn:
    abort(HTTPStatus.NOT_FOUND)


def _add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    # Keeps a reset link's token from other sites; the CSRF check needs same-origin referrers.
    response.headers["Referrer-Policy"] = "same-origin"
    return response


def _render_error_page(error: Exception) -> ResponseReturnValue:
    status_code = convert_error(error).status_code
    if status_code == HTTPStatus.UNAUTHORIZED:
        # The session ended during the request, as after a double click on "Delete account".
        return redirect(url_for("portal.auth.sign_in"))
    title, message = _describe_status(status_code)
    return render_template("web/error.html", title=title, message=message), status_code


def _describe_status(status_code: int) -> tuple[str, str]:
    match status_code:
        case HTTPStatus.BAD_REQUEST:
            return (
                gettext("This page has expired"),
                gettext("Go back, reload the page and try again. Cookies must be allowed."),
            )
        case HTTPStatus.NOT_FOUND:
            return gettext("Page not found"), gettext("The link may be wrong or out of date.")
        case _:
            return gettext("Something went wrong"), gettext("Try again in a few minutes.")
