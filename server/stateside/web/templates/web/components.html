{# Macros for the components in components.css. #}

{% from "web/icons.html" import render_icon %}

{# A labeled input with its hint and first error. Other arguments become input attributes. #}
{% macro render_field(field, hint=none) %}
  {% set description_ids = [field.errors and field.id ~ "-error", hint and field.id ~ "-hint"] | select | join(" ") %}
  <div class="field">
    {{ field.label }}
    {{ field(class="input", aria_invalid="true" if field.errors else false, aria_describedby=description_ids or false, **kwargs) }}
    {% if field.errors %}
      <p class="field-error" id="{{ field.id }}-error" role="alert">{{ field.errors[0] }}</p>
    {% endif %}
    {% if hint %}
      <p class="caption" id="{{ field.id }}-hint">{{ hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro render_csrf_input() %}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{% endmacro %}

{% macro render_banner(message, tone) %}
  <div class="banner tone-{{ tone }}" role="{{ 'status' if tone == 'success' else 'alert' }}">
    {{ render_icon("check-circle-outline" if tone == "success" else "alert-circle-outline") }}
    <p>{{ message }}</p>
  </div>
{% endmacro %}

{% macro render_icon_tile(icon, tone="brand") %}
  <span class="icon-tile tone-{{ tone }}">{{ render_icon(icon) }}</span>
{% endmacro %}

{% macro render_link_row(url, icon, title, subtitle, tone="brand") %}
  <li>
    <a class="row" href="{{ url }}">
      {{ render_icon_tile(icon, tone) }}
      <span class="row-text">
        <span class="row-title"><bdi>{{ title }}</bdi></span>
        <span class="caption"><bdi>{{ subtitle }}</bdi></span>
      </span>
      {{ render_icon("chevron-right") }}
    </a>
  </li>
{% endmacro %}

{% macro render_back_link(url, label) %}
  <a class="text-button back-link" href="{{ url }}">{{ render_icon("arrow-left") }}{{ label }}</a>
{% endmacro %}

{% macro render_empty_state(icon, title, message) %}
  <div class="card stack stack-small empty-state">
    {{ render_icon_tile(icon) }}
    <p class="row-title">{{ title }}</p>
    <p class="secondary">{{ message }}</p>
  </div>
{% endmacro %}
