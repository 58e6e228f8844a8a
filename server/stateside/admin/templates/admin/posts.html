{% extends "admin/base.html" %}
{% from "admin/macros.html" import render_status_badge %}
{% from "web/components.html" import render_csrf_input, render_empty_state %}
{% from "web/icons.html" import render_icon %}

{% set filters = {"q": title_query or none, "status": status or none} %}

{% block title %}Posts{% endblock %}

{% block content %}
  <div class="inline inline-justified">
    <h1>Posts</h1>
    <a class="button" href="{{ url_for('.create_post') }}">{{ render_icon("plus") }}New post</a>
  </div>

  <div class="stack">
    <div class="inline inline-justified">
      <nav class="inline" aria-label="Status">
        {% for value, label in [("", "All"), ("published", "Published"), ("draft", "Drafts")] %}
          <a class="chip" href="{{ url_for('.list_posts', q=filters.q, status=value or none) }}" {% if value == status %}aria-current="true"{% endif %}>{{ label }}</a>
        {% endfor %}
      </nav>
      <form class="search-form" role="search">
        <input type="hidden" name="status" value="{{ status }}">
        <input class="input" type="search" name="q" value="{{ title_query }}" placeholder="Search titles" aria-label="Search titles">
        <button class="button button-secondary" aria-label="Search">{{ render_icon("magnify") }}</button>
      </form>
    </div>

    {% if page.items %}
      <ul class="card list">
        {% for post in page %}
          <li class="row post-row">
            <a class="post-summary" href="{{ url_for('.edit_post', post_id=post.id) }}">
              {% if post.cover_id %}
                <img class="thumbnail" src="{{ url_for('covers.get_cover', cover_id=post.cover_id) }}" alt="">
              {% else %}
                <span class="thumbnail">{{ render_icon("image-outline") }}</span>
              {% endif %}
              <span class="row-text">
                <span class="row-title"><bdi lang="{{ post.language }}">{{ post.title }}</bdi></span>
                <span class="caption">
                  {{ post.category | capitalize }} · <bdi>{{ language_names[post.language] }}</bdi> ·
                  {{ (post.published_at or post.created_at) | dateformat }}
                </span>
              </span>
            </a>
            <form class="inline inline-justified post-status" method="post" action="{{ url_for('.set_post_status', post_id=post.id, page=page.page, **filters) }}">
              {{ render_csrf_input() }}
              {{ render_status_badge(post) }}
              <button class="text-button" name="status" value="{{ 'draft' if post.published else 'published' }}">
                {{ "Unpublish" if post.published else "Publish" }}
                <span class="visually-hidden">{{ post.title }}</span>
              </button>
            </form>
          </li>
        {% endfor %}
      </ul>
    {% elif title_query or status or page.total %}
      {{ render_empty_state("magnify", "No matching posts", "Change the search or choose another status.") }}
    {% else %}
      {{ render_empty_state("post-outline", "No posts yet", "Write the first one. It appears in the app's Blog tab once you publish it.") }}
    {% endif %}

    {% if page.pages > 1 %}
      <nav class="inline inline-justified" aria-label="Pages">
        <p class="caption">Page {{ page.page }} of {{ page.pages }}</p>
        <div class="inline">
          {% if page.has_prev %}
            <a class="button button-secondary" href="{{ url_for('.list_posts', page=page.prev_num, **filters) }}">Newer</a>
          {% endif %}
          {% if page.has_next %}
            <a class="button button-secondary" href="{{ url_for('.list_posts', page=page.next_num, **filters) }}">Older</a>
          {% endif %}
        </div>
      </nav>
    {% endif %}
  </div>
{% endblock %}
