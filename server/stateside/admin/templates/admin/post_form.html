{% extends "admin/base.html" %}
{% from "admin/macros.html" import render_status_badge %}
{% from "web/components.html" import render_back_link, render_banner, render_csrf_input, render_field, render_link_row %}

{% block title %}{{ "Edit" if post.id else "New" }} {{ "translation" if post.original_id else "post" }}{% endblock %}

{% block head %}
  {{ super() }}
  <script type="module" src="{{ url_for('admin.static', filename='editor.js') }}"></script>
{% endblock %}

{% block back_link %}{{ render_back_link(url_for(".list_posts"), "Posts") }}{% endblock %}

{% block content %}
  {% if form.pending_cover.data %}
    {% set cover_source = "data:image/jpeg;base64," ~ form.pending_cover.data %}
  {% elif form.get_kept_cover_id() %}
    {% set cover_source = url_for("covers.get_cover", cover_id=post.cover_id) %}
  {% endif %}

  <div class="inline inline-justified">
    <div class="inline">
      <h1>{{ self.title() }}</h1>
      {{ render_status_badge(post) }}
    </div>
    {# Save is first because Enter in a field triggers the form's first button. #}
    <div class="inline">
      {% if post.published %}
        <button class="button" form="post-form">Save</button>
        <button class="button button-secondary" form="post-form" name="status" value="draft">Unpublish</button>
      {% else %}
        <button class="button button-secondary" form="post-form">Save draft</button>
        <button class="button" form="post-form" name="status" value="published">Publish</button>
      {% endif %}
    </div>
  </div>

  <div id="save-error" hidden>
    {{ render_banner("The post isn't saved yet. Check in another tab that you're online and signed in, then try again.", "danger") }}
  </div>
  {% if form.revision.errors %}
    {{ render_banner(form.revision.errors[0], "warning") }}
  {% elif form.errors %}
    {{ render_banner("The post isn't saved yet. Correct the marked fields and try again.", "danger") }}
  {% endif %}

  <div class="columns">
    <form class="card stack" id="post-form" method="post" enctype="multipart/form-data" data-preview-url="{{ url_for('.preview_markdown') }}" data-csrf-token-url="{{ url_for('.get_csrf_token') }}" {% if form.errors %}data-unsaved{% endif %}>
      {{ render_csrf_input() }}
      {{ form.revision() }}
      {{ form.new_post_id() }}
      {{ form.pending_cover() }}
      {# The maxlength attribute would truncate pasted text without a message. #}
      {{ render_field(form.title, dir="auto", maxlength=false) }}
      <div class="field-pair">
        {{ render_field(form.category) }}
        {{ render_field(form.language) }}
      </div>
      {{ render_field(form.body_md, "Markdown: ## heading, **bold**, - list, [text](https://…). HTML and inline images are shown as text.", rows=16, dir="auto", maxlength=false) }}
      {% set cover_hint -%}
        JPEG, PNG or WebP, from {{ cover_limits.MIN_WIDTH }} × {{ cover_limits.MIN_HEIGHT }} pixels up to
        {{ cover_limits.MAX_MEGAPIXELS }} megapixels and {{ cover_limits.MAX_UPLOAD_MEGABYTES }} MB. It's cropped to 16:9.
      {%- endset %}
      {{ render_field(form.cover_file, cover_hint, accept="image/jpeg,image/png,image/webp", data_max_bytes=cover_limits.MAX_UPLOAD_BYTES, data_size_message=cover_limits.TOO_MANY_BYTES_MESSAGE) }}
      {{ render_field(form.cover_url, "Instead of an upload. Readers' phones will contact that host, so an upload is more private. It isn't previewed here.", placeholder="https://") }}
      {% if cover_source or post.cover_id or form.remove_cover.data %}
        <label class="inline checkbox">{{ form.remove_cover() }}{{ form.remove_cover.label.text }}</label>
      {% endif %}
    </form>

    <div class="stack stack-large">
      <section class="card stack" aria-labelledby="preview-heading">
        <h2 class="overline" id="preview-heading">Preview</h2>
        <div id="preview-error" hidden>
          {{ render_banner("The preview is out of date. Before you save, check in another tab that you're online and signed in.", "warning") }}
        </div>
        <img class="preview-cover" id="preview-cover" alt="Cover" {% if cover_source %}src="{{ cover_source }}"{% else %}hidden{% endif %}>
        <p class="preview-title" id="preview-title" dir="auto" data-placeholder="Untitled">{{ form.title.data }}</p>
        <div class="stack markdown" id="preview-body" dir="auto" data-placeholder="The body appears here as you type.">{{ body_html }}</div>
      </section>

      {% if post.id %}
        <ul class="card list">
          {% if post.original_id %}
            {{ render_link_row(url_for(".edit_post", post_id=post.original_id), "translate", "English", "The original of this translation") }}
          {% endif %}
          {% for translation in translations %}
            {{ render_link_row(url_for(".edit_post", post_id=translation.id), "translate", language_names[translation.language], "Published translation" if translation.published else "Draft translation") }}
          {% endfor %}
          {% if post.language == "en" and translations | length < language_names | length - 1 %}
            {{ render_link_row(url_for(".translate_post", post_id=post.id), "plus", "Add a translation", "It replaces this post for readers of that language") }}
          {% endif %}
          {{ render_link_row(url_for(".delete_post", post_id=post.id), "trash-can-outline", "Delete post", "Remove it permanently", "danger") }}
        </ul>
      {% endif %}
    </div>
  </div>
{% endblock %}
