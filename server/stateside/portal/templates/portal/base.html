{% extends "web/base.html" %}
{% from "web/icons.html" import render_icon %}

{% block links %}
  {% if current_user.auth_session.user.is_editor %}
    <a class="text-button tone-neutral" href="{{ url_for('admin.list_posts') }}" lang="en">Editor</a>
  {% endif %}
{% endblock %}

{% block footer %}
  <footer class="site-footer">
    <div class="container inline inline-justified tone-neutral">
      <details class="language-menu">
        <summary class="text-button">
          {{ render_icon("translate") }}
          <span class="visually-hidden">{{ _("Language") }}</span>
          {{ language_names[get_locale().language] }}
        </summary>
        <ul class="card">
          {% for code, name in language_names.items() %}
            <li>
              <a class="text-button" lang="{{ code }}" href="{{ url_for(request.endpoint, language=code, next=request.args.get('next'), **request.view_args) }}" {% if code == get_locale().language %}aria-current="true"{% endif %}>{{ name }}</a>
            </li>
          {% endfor %}
        </ul>
      </details>
      <div class="inline">
        <a class="text-button" href="{{ url_for('portal.show_privacy_policy') }}">{{ _("Privacy policy") }}</a>
        <a class="text-button" href="mailto:{{ support_email }}">{{ _("Support") }}</a>
      </div>
    </div>
  </footer>
{% endblock %}
