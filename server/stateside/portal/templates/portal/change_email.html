{% extends "portal/form_page.html" %}
{% from "web/components.html" import render_field %}

{% block title %}{{ _("Change email") }}{% endblock %}
{% block introduction %}{{ _("You'll sign in with the new address, and reset links will go there.") }}{% endblock %}

{% block fields %}
  {{ render_field(form.email, autocomplete="email", dir="ltr") }}
  {{ render_field(form.password, autocomplete="current-password", dir="ltr") }}
  <button class="button">{{ _("Change email") }}</button>
{% endblock %}
