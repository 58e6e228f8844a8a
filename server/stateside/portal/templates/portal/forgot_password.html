{% extends "portal/form_page.html" %}
{% from "web/components.html" import render_back_link, render_field %}

{% block title %}{{ _("Reset password") }}{% endblock %}
{% block back_link %}{{ render_back_link(url_for(".sign_in"), _("Sign in")) }}{% endblock %}
{% block introduction %}{{ _("We'll email you a link to choose a new password.") }}{% endblock %}

{% block fields %}
  {{ render_field(form.email, autocomplete="username", dir="ltr") }}
  <button class="button">{{ _("Send link") }}</button>
{% endblock %}
