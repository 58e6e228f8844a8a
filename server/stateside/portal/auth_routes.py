"""Portal pages for signing in and out, and for resetting a password."""

import re
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_login import current_user, login_user, logout_user

from stateside.auth import password_reset, service
from stateside.auth.reset_tokens import find_reset_user
from stateside.portal.forms import EmailForm, NewPasswordForm, SignInForm, capture_errors
from stateside.web.i18n import set_session_language
from stateside.web.login import BrowserLogin, get_auth_session

# The pages that ?next= may lead to. Any other value could redirect to another site.
NEXT_PATH_PATTERN = re.compile(r"/(portal|admin)/[\w/?=&%+.-]*", re.ASCII)

blueprint = APIBlueprint("auth", __name__, enable_openapi=False)


@blueprint.route("/sign-in", methods=["GET", "POST"])
def sign_in() -> ResponseReturnValue:
    if current_user.is_authenticated:
        return redirect(_get_next_path())
    form = SignInForm()
    if form.validate_on_submit():
        with capture_errors(form):
            auth_session = service.sign_in(form.data["email"], form.data["password"])
            login_user(BrowserLogin(auth_session))
            set_session_language(auth_session.user.language)
            return redirect(_get_next_path())
    return render_template("portal/sign_in.html", form=form)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    if current_user.is_authenticated:
        service.sign_out(get_auth_session())
    logout_user()
    return redirect(url_for(".sign_in"))


@blueprint.route("/forgot-password", methods=["GET", "POST"])
def request_password_reset() -> ResponseReturnValue:
    form = EmailForm()
    if form.validate_on_submit():
        with capture_errors(form):
            password_reset.request_password_reset(form.data["email"])
            flash(gettext("If an account uses that email, a reset link is on its way."), "success")
            return redirect(url_for(".request_password_reset"))
    return render_template("portal/forgot_password.html", form=form)


@blueprint.route("/reset-password/<token>", methods=["GET", "POST"])
def reset_password(token: str) -> ResponseReturnValue:
    user = find_reset_user(token)
    if user is None:
        return render_template("portal/reset_link_expired.html"), HTTPStatus.GONE
    form = NewPasswordForm()
    if form.validate_on_submit():
        password_reset.reset_password(token, form.data["new_password"])
        flash(gettext("Password changed. Use it to sign in here or in the app."), "success")
        return redirect(url_for(".sign_in"))
    return render_template("portal/reset_password.html", form=form, user=user)


def _get_next_path() -> str:
    path = request.args.get("next", "")
    return path if NEXT_PATH_PATTERN.fullmatch(path) else url_for("portal.account.show_account")
