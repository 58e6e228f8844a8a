{% from "web/components.html" import render_field %}

{% macro render_new_password_fields(form) %}
  {# The error repeats the hint, so only one of them is shown. #}
  {{ render_field(form.new_password, none if form.new_password.errors else form.new_password.description, autocomplete="new-password", dir="ltr") }}
  {{ render_field(form.confirmation, autocomplete="new-password", dir="ltr") }}
{% endmacro %}

{% macro describe_device(device) -%}
  {{ _("Last seen %(date)s", date=device.last_seen_date | dateformat("long")) }} · {{ "iOS" if device.platform == "ios" else "Android" }}
{%- endmacro %}
