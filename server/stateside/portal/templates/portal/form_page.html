{# A narrow page with a title, an introduction and one form. #}
{% extends "portal/base.html" %}
{% from "web/components.html" import render_back_link, render_banner, render_csrf_input %}

{% block main_class %}container-narrow{% endblock %}
{% block back_link %}{{ render_back_link(url_for("portal.account.show_account"), _("Account")) }}{% endblock %}

{% block content %}
  <div class="stack stack-small">
    <h1><bdi>{{ self.title() }}</bdi></h1>
    <p class="secondary">{% block introduction %}{% endblock %}</p>
  </div>
  <form class="card stack" method="post" novalidate>
    {{ render_csrf_input() }}
    {% for message in form.form_errors %}
      {{ render_banner(message, "danger") }}
    {% endfor %}
    {% block fields %}{% endblock %}
  </form>
{% endblock %}
