{#- The document, header and flashed messages of every portal and editor page. -#}
{%- from "web/components.html" import render_banner, render_csrf_input -%}
{%- from "web/icons.html" import render_icon -%}
<!doctype html>
<html lang="{{ get_locale().language }}" dir="{{ get_locale().text_direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Stateside</title>
    <link rel="icon" href="{{ url_for('web.static', filename='favicon.svg') }}">
    {% for filename in ["theme.css", "layout.css", "components.css"] %}
      <link rel="stylesheet" href="{{ url_for('web.static', filename=filename) }}">
    {% endfor %}
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <div class="container inline inline-justified">
        <a class="brand" href="{{ url_for('portal.account.show_account') }}">
          {{ render_icon("brand-mark") }}Stateside
        </a>
        {% block navigation %}
          {% if current_user.is_authenticated %}
            <nav class="inline">
              {% block links %}{% endblock %}
              <form method="post" action="{{ url_for('portal.auth.sign_out') }}">
                {{ render_csrf_input() }}
                <button class="text-button tone-neutral">{{ _("Sign out") }}</button>
              </form>
            </nav>
          {% endif %}
        {% endblock %}
      </div>
    </header>
    <main class="container stack stack-large {% block main_class %}{% endblock %}">
      {% block back_link %}{% endblock %}
      {% for tone, message in get_flashed_messages(with_categories=true) %}
        {{ render_banner(message, tone) }}
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
    {% block footer %}{% endblock %}
  </body>
</html>
