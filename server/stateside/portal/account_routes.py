"""Portal pages for a signed-in user's account and devices."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import force_locale, gettext
from flask_login import logout_user

from stateside.accounts import service as accounts
from stateside.accounts.export import export_account
from stateside.accounts.schemas import ProfileUpdate
from stateside.devices import service as devices
from stateside.portal import forms
from stateside.subscriptions.access import get_access_summary
from stateside.web.i18n import set_session_language
from stateside.web.login import get_auth_session, require_login

blueprint = APIBlueprint("account", __name__, enable_openapi=False)
blueprint.before_request(require_login)


@blueprint.route("/", methods=["GET", "POST"])
def show_account() -> ResponseReturnValue:
    user = get_auth_session().user
    form = forms.ProfileForm(obj=user)
    if form.validate_on_submit():
        accounts.update_profile(
            user, ProfileUpdate(display_name=form.display_name.data, language=form.language.data)
        )
        set_session_language(user.language)
        with force_locale(user.language):
            return _redirect_to_account(gettext("Profile saved."))
    return render_template(
        "portal/account.html",
        form=form,
        user=user,
        access=get_access_summary(user.id),
        devices=devices.list_devices(user.id),
        max_device_count=devices.MAX_DEVICE_COUNT,
    )


@blueprint.route("/email", methods=["GET", "POST"])
def change_email() -> ResponseReturnValue:
    form = forms.ChangeEmailForm()
    if form.validate_on_submit():
        with forms.capture_errors(form):
            accounts.change_email(get_auth_session(), form.data["password"], form.data["email"])
            return _redirect_to_account(gettext("Email changed."))
    return render_template("portal/change_email.html", form=form)


@blueprint.route("/password", methods=["GET", "POST"])
def change_password() -> ResponseReturnValue:
    form = forms.ChangePasswordForm()
    if form.validate_on_submit():
        with forms.capture_errors(form):
            accounts.change_password(
                get_auth_session(), form.data["password"], form.data["new_password"]
            )
            return _redirect_to_account(
                gettext("Password changed. Use it to sign in here or in the app.")
            )
    return render_template("portal/change_password.html", form=form)


@blueprint.route("/devices/<uuid:device_id>", methods=["GET", "POST"])
def edit_device(device_id: UUID) -> ResponseReturnValue:
    user_id = get_auth_session().user_id
    device = devices.get_device(user_id, device_id)
    form = forms.DeviceForm(obj=device)
    if form.validate_on_submit():
        devices.rename_device(user_id, device_id, form.data["name"])
        return _redirect_to_account(gettext("Device renamed."))
    return render_template("portal/device.html", form=form, device=device)


@blueprint.post("/devices/<uuid:device_id>/remove")
def remove_device(device_id: UUID) -> ResponseReturnValue:
    devices.remove_device(get_auth_session(), device_id)
    return _redirect_to_account(gettext("Device removed."))


@blueprint.get("/export")
def download_export() -> ResponseReturnValue:
    return Response(
        export_account(get_auth_session().user).model_dump_json(indent=2),
        mimetype="application/json",
        headers={"Content-Disposition": "attachment; filename=stateside-account.json"},
    )


@blueprint.route("/delete", methods=["GET", "POST"])
def delete_account() -> ResponseReturnValue:
    session = get_auth_session()
    form = forms.PasswordForm()
    if form.validate_on_submit():
        with forms.capture_errors(form):
            accounts.delete_account(session, form.data["password"])
            logout_user()
            flash(gettext("Your account has been deleted."), "success")
            return redirect(url_for("portal.auth.sign_in"))
    return render_template(
        "portal/delete_account.html", form=form, access=get_access_summary(session.user_id)
    )


def _redirect_to_account(success_message: str) -> ResponseReturnValue:
    flash(success_message, "success")
    return redirect(url_for(".show_account"))
