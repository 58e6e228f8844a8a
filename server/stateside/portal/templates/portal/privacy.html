{% extends "portal/base.html" %}
{% from "web/components.html" import render_icon_tile %}

{% macro render_section(icon, title, statements, tone="brand") %}
  <section class="card stack">
    <div class="row">
      {{ render_icon_tile(icon, tone) }}
      <h2>{{ title }}</h2>
    </div>
    <ul class="stack stack-small bullet-list">
      {% for statement in statements %}
        <li>{{ statement }}</li>
      {% endfor %}
    </ul>
  </section>
{% endmacro %}

{% block title %}{{ _("Privacy policy") }}{% endblock %}
{% block main_class %}container-medium{% endblock %}

{% block content %}
  <div class="stack stack-small">
    <h1>{{ _("Privacy policy") }}</h1>
    <p class="secondary">{{ _("We keep only what the service needs. We never sell your data or use it for advertising, and it's encrypted in transit.") }}</p>
  </div>

  <div class="stack">
    {{ render_section("eye-off-outline", _("What we never record"), [
      _("The sites you visit, your DNS lookups and your traffic."),
      _("Your IP address. A VPN server holds it in memory while you're connected, and drops it minutes after you disconnect."),
      _("When you connect, for how long, and how much data you use."),
    ], "success") }}

    {{ render_section("database-outline", _("What we keep"), [
      _("Your email, name, language, a hash of your password, your sign-up time and your sign-in dates."),
      _("Your subscription's plan, status, end date and store reference. We never see your payment details."),
      _("Each device's name, platform, public key, internal VPN address, notification token and the day it was last seen."),
      _("Your breach check results and daily check count. A checked address is stored only as a hash."),
      _("Security alerts, until your device receives them."),
    ]) }}

    {{ render_section("cellphone", _("What stays on your phone"), [
      _("Your session history, blocked counts and settings."),
      _("Your private VPN key."),
    ]) }}

    {{ render_section("share-variant-outline", _("Who else is involved"), [
      _("Apple or Google takes your payment and tells us your subscription's status."),
      _("When you check or watch an address for breaches, we send that address to Have I Been Pwned."),
      _("Our mail provider delivers password reset links."),
    ]) }}

    {{ render_section("tune-variant", _("Your choices"), [
      _("You can export your data or delete your account at any time, here or in the app."),
      _("This site sets one cookie, for sign-in, form security and your language. It has no trackers."),
    ]) }}
  </div>

  <p class="secondary">
    {{ _("Questions about privacy? Write to us:") }}
    <a href="mailto:{{ support_email }}" dir="ltr">{{ support_email }}</a>
  </p>
{% endblock %}
