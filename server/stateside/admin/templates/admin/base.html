{% extends "web/base.html" %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('admin.static', filename='admin.css') }}">
{% endblock %}

{% block links %}
  <a class="text-button tone-neutral" href="{{ url_for('portal.account.show_account') }}">Account</a>
{% endblock %}
