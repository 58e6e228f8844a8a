{% extends "portal/form_page.html" %}
{% from "portal/macros.html" import render_new_password_fields %}

{% block title %}{{ _("Reset password") }}{% endblock %}
{% block back_link %}{% endblock %}
{% block introduction %}<bdi dir="ltr">{{ user.email }}</bdi>{% endblock %}

{% block fields %}
  {# Tells a password manager which entry to update. #}
  <input value="{{ user.email }}" autocomplete="username" hidden>
  {{ render_new_password_fields(form) }}
  <button class="button">{{ _("Change password") }}</button>
{% endblock %}
