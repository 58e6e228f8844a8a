{% extends "portal/form_page.html" %}
{% from "portal/macros.html" import describe_device %}
{% from "web/components.html" import render_csrf_input, render_field %}

{% block title %}{{ device.name }}{% endblock %}
{% block introduction %}{{ describe_device(device) }}{% endblock %}

{% block fields %}
  {{ render_field(form.name, autocomplete="off", dir="auto") }}
  <button class="button">{{ _("Save") }}</button>
{% endblock %}

{% block content %}
  {{ super() }}
  <form class="card stack" method="post" action="{{ url_for('.remove_device', device_id=device.id) }}">
    {{ render_csrf_input() }}
    <p class="secondary">{{ _("A removed device is signed out and disconnected from the VPN.") }}</p>
    <button class="button button-secondary tone-danger">{{ _("Remove device") }}</button>
  </form>
{% endblock %}
