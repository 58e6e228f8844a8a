{% extends "admin/base.html" %}
{% from "web/components.html" import render_csrf_input %}

{% block title %}Delete post{% endblock %}
{% block main_class %}container-narrow{% endblock %}

{% block content %}
  <h1>Delete this post?</h1>
  <form class="card stack" method="post">
    {{ render_csrf_input() }}
    <h2><bdi lang="{{ post.language }}">{{ post.title }}</bdi></h2>
    <p class="secondary">This can't be undone. To hide the post but keep it, unpublish it instead. Its translations aren't deleted.</p>
    <button class="button tone-danger">Delete post</button>
    <a class="button button-secondary" href="{{ url_for('.edit_post', post_id=post.id) }}">Cancel</a>
  </form>
{% endblock %}
