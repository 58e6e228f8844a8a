{% extends "web/base.html" %}
{% from "web/components.html" import render_icon_tile %}

{% block title %}{{ title }}{% endblock %}
{% block main_class %}container-narrow{% endblock %}

{# The navigation needs the database, which may be the cause of the error. #}
{% block navigation %}{% endblock %}

{% block content %}
  <div class="card stack empty-state">
    {{ render_icon_tile("alert-circle-outline", "warning") }}
    <h1>{{ title }}</h1>
    <p class="secondary">{{ message }}</p>
    <a class="button button-secondary" href="{{ url_for('portal.account.show_account') }}">{{ _("Go to your account") }}</a>
  </div>
{% endblock %}
