{% extends "portal/base.html" %}
{% from "web/components.html" import render_icon_tile %}

{% block title %}{{ _("This link has expired") }}{% endblock %}
{% block main_class %}container-narrow{% endblock %}

{% block content %}
  <div class="card stack empty-state">
    {{ render_icon_tile("key-outline", "warning") }}
    <h1>{{ self.title() }}</h1>
    <p class="secondary">{{ _("A reset link works once, for one hour.") }}</p>
    <a class="button" href="{{ url_for('.request_password_reset') }}">{{ _("Get a new link") }}</a>
  </div>
{% endblock %}
