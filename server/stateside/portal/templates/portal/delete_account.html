{% extends "portal/form_page.html" %}
{% from "web/components.html" import render_banner, render_field %}

{% block title %}{{ _("Delete account") }}{% endblock %}
{% block introduction %}{{ _("This erases your profile, devices and breach checks, and ends your VPN access. It can't be undone.") }}{% endblock %}

{% block fields %}
  {% if "app_store" in access.renewing_stores %}
    {{ render_banner(_("Apple will keep charging you until you cancel your subscription in the App Store."), "warning") }}
  {% endif %}
  {% if "google_play" in access.renewing_stores %}
    {{ render_banner(_("Your Google Play subscription will be canceled."), "warning") }}
  {% endif %}
  {{ render_field(form.password, autocomplete="current-password", dir="ltr") }}
  <button class="button tone-danger">{{ _("Delete account") }}</button>
{% endblock %}
