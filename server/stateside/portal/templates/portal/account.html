{% extends "portal/base.html" %}
{% from "portal/macros.html" import describe_device %}
{% from "web/components.html" import render_csrf_input, render_empty_state, render_field, render_link_row %}

{% block title %}{{ _("Account") }}{% endblock %}

{% block content %}
  <h1>{{ _("Account") }}</h1>

  <div class="columns">
    <div class="stack stack-large">
      <section class="stack stack-small">
        <h2 class="overline">{{ _("Subscription") }}</h2>
        {% include "portal/subscription_card.html" %}
      </section>

      <section class="stack stack-small">
        <h2 class="overline">{{ _("Devices") }}</h2>
        {% if devices %}
          <ul class="card list">
            {% for device in devices %}
              {{ render_link_row(url_for(".edit_device", device_id=device.id), "apple" if device.platform == "ios" else "android", device.name, describe_device(device)) }}
            {% endfor %}
          </ul>
          <p class="caption">
            {% set available_count = max_device_count - devices | length %}
            {% if available_count %}
              {{ ngettext("You can add %(num)d more device.", "You can add %(num)d more devices.", available_count) }}
            {% else %}
              {{ _("To add another device, remove one first.") }}
            {% endif %}
          </p>
        {% else %}
          {{ render_empty_state("cellphone", _("No devices"), _("Your phone appears here once you subscribe and sign in to the app.")) }}
        {% endif %}
      </section>
    </div>

    <div class="stack stack-large">
      <section class="stack stack-small">
        <h2 class="overline">{{ _("Profile") }}</h2>
        <form class="card stack" method="post" action="{{ url_for('.show_account') }}" novalidate>
          {{ render_csrf_input() }}
          {{ render_field(form.display_name, autocomplete="name", required=false, autofocus=form.display_name.errors | length > 0) }}
          {{ render_field(form.language) }}
          <button class="button button-secondary">{{ _("Save") }}</button>
        </form>
      </section>

      <section class="stack stack-small">
        <h2 class="overline">{{ _("Security and data") }}</h2>
        <ul class="card list">
          {{ render_link_row(url_for(".change_email"), "email-outline", _("Change email"), user.email) }}
          {{ render_link_row(url_for(".change_password"), "key-outline", _("Change password"), _("Signs you out everywhere else")) }}
          {{ render_link_row(url_for(".download_export"), "tray-arrow-down", _("Export your data"), _("Everything we hold about you, as a file")) }}
          {{ render_link_row(url_for(".delete_account"), "trash-can-outline", _("Delete account"), _("Erases your data permanently"), "danger") }}
        </ul>
      </section>
    </div>
  </div>
{% endblock %}
