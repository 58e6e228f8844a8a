{% extends "portal/form_page.html" %}
{% from "portal/macros.html" import render_new_password_fields %}
{% from "web/components.html" import render_field %}

{% block title %}{{ _("Change password") }}{% endblock %}
{% block introduction %}{{ _("You'll be signed out everywhere else.") }}{% endblock %}

{% block fields %}
  {{ render_field(form.password, autocomplete="current-password", dir="ltr") }}
  {{ render_new_password_fields(form) }}
  <button class="button">{{ _("Change password") }}</button>
{% endblock %}
