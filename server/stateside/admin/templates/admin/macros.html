{% macro render_status_badge(post) %}
  {% if post.published %}
    <span class="badge tone-success">Published</span>
  {% else %}
    <span class="badge tone-neutral">Draft</span>
  {% endif %}
{% endmacro %}
