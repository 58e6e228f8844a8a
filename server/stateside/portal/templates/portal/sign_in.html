{% extends "portal/form_page.html" %}
{% from "web/components.html" import render_field %}

{% block title %}{{ _("Sign in") }}{% endblock %}
{% block back_link %}{% endblock %}
{% block introduction %}{{ _("Manage your account and devices. New to Stateside? Create an account in the app.") }}{% endblock %}

{% block fields %}
  {{ render_field(form.email, autocomplete="username", dir="ltr") }}
  {{ render_field(form.password, autocomplete="current-password", dir="ltr") }}
  <div class="stack stack-small">
    <button class="button">{{ _("Sign in") }}</button>
    <a class="text-button" href="{{ url_for('.request_password_reset') }}">{{ _("Forgot your password?") }}</a>
  </div>
{% endblock %}
