{# The subscription's plan, status and next date. Expects `access`, an AccessSummary. #}
{% from "web/components.html" import render_banner, render_empty_state, render_icon_tile %}
{% from "web/icons.html" import render_icon %}

{% set subscription = access.subscription %}

{% if subscription %}
  {% set plan_name = {"monthly": _("Monthly plan"), "yearly": _("Yearly plan")}.get(subscription.plan, _("Complimentary access")) %}
  {% set status_name, tone = {
    "pending": (_("Pending"), "warning"),
    "active": (_("Active"), "success"),
    "past_due": (_("Past due"), "danger"),
    "canceled": (_("Canceled"), "warning"),
    "expired": (_("Expired"), "neutral"),
  }[subscription.status] %}
  <div class="card stack">
    <div class="row">
      {{ render_icon_tile("shield-check-outline" if access.has_access else "shield-off-outline", tone) }}
      <div class="row-text">
        <div class="inline inline-justified">
          <h3>{{ plan_name }}</h3>
          <span class="badge tone-{{ tone }}">{{ status_name }}</span>
        </div>
        <p class="caption">
          {% if not access.has_access %}
            {{ _("No VPN access") }}
          {% elif subscription.status == "active" and subscription.store in access.renewing_stores %}
            {{ _("Renews on %(date)s", date=subscription.current_period_end | dateformat("long")) }}
          {% else %}
            {{ _("Access ends on %(date)s", date=access.access_expires_at | dateformat("long")) }}
          {% endif %}
        </p>
      </div>
    </div>
    {% if subscription.status == "past_due" %}
      {{ render_banner(_("Your last payment failed. Update your payment method in the store."), "danger") }}
    {% endif %}
    {% if subscription.manage_url %}
      <a class="button button-secondary" href="{{ subscription.manage_url }}">
        {{ _("Manage subscription") }}{{ render_icon("open-in-new") }}
      </a>
    {% endif %}
  </div>
{% else %}
  {{ render_empty_state("shield-off-outline", _("No subscription"), _("Subscribe in the app to use the VPN.")) }}
{% endif %}
