"""The editor's pages. Every route requires the editor role."""

from http import HTTPStatus
from uuid import UUID

from flask import Response, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import generate_csrf
from sqlalchemy import select

from stateside.admin.forms import PostForm, normalize_text
from stateside.admin.markdown import render_markdown
from stateside.extensions import db
from stateside.languages import Language
from stateside.posts import cover_images, service
from stateside.posts.covers import delete_cover_if_unused
from stateside.posts.models import Post
from stateside.transactions import acquire_lock
from stateside.web.login import get_auth_session, require_login
from stateside.web.pages import create_page_blueprint, csrf

# Above the upload limit, so that an oversized cover gets a field error and the text is kept.
MAX_REQUEST_BYTES = 2 * cover_images.MAX_UPLOAD_BYTES
MAX_PAGE_NUMBER = 100_000
PUBLISHED_BY_STATUS = {"published": True, "draft": False}

blueprint = create_page_blueprint("admin", static_folder="static")


@blueprint.before_request
def authorize_editor() -> ResponseReturnValue | None:
    require_login()
    if not get_auth_session().user.is_editor:
        return render_template("admin/forbidden.html"), HTTPStatus.FORBIDDEN
    request.max_content_length = MAX_REQUEST_BYTES
    # Flask's default limit for text fields is below the size of PostForm.pending_cover.
    request.max_form_memory_size = MAX_REQUEST_BYTES
    csrf.protect()
    return None


@blueprint.get("/")
def list_posts() -> ResponseReturnValue:
    title_query = normalize_text(request.args.get("q"))
    status = request.args.get("status", "")
    page_number = min(request.args.get("page", 1, type=int), MAX_PAGE_NUMBER)
    page = service.search_posts(title_query, PUBLISHED_BY_STATUS.get(status), page_number)
    return render_template("admin/posts.html", page=page, title_query=title_query, status=status)


@blueprint.route("/posts/new", methods=["GET", "POST"])
def create_post() -> ResponseReturnValue:
    if post_id := request.form.get("new_post_id", type=UUID):
        acquire_lock(f"create-post:{post_id}")
        if saved_post := db.session.get(Post, post_id, with_for_update=True):
            return _handle_post_form(saved_post)
    return _handle_post_form(Post(author_id=get_auth_session().user_id, revision=0))


@blueprint.route("/posts/<uuid:post_id>", methods=["GET", "POST"])
def edit_post(post_id: UUID) -> ResponseReturnValue:
    if _was_deleted_during_editing(post_id):
        # The form keeps the text and can recreate the post.
        return create_post()
    return _handle_post_form(_lock_post(post_id))


@blueprint.route("/posts/<uuid:post_id>/translate", methods=["GET", "POST"])
def translate_post(post_id: UUID) -> ResponseReturnValue:
    if _was_deleted_during_editing(post_id):
        # A translation outlives its original as a separate post.
        return create_post()
    original = _lock_post(post_id)
    if original.language is not Language.ENGLISH:
        abort(HTTPStatus.NOT_FOUND)
    return _handle_post_form(service.build_translation(original, get_auth_session().user_id))


@blueprint.post("/posts/<uuid:post_id>/status")
def set_post_status(post_id: UUID) -> ResponseReturnValue:
    _save_with_submitted_status(_lock_post(post_id))
    filters = request.args
    return redirect(
        url_for(
            ".list_posts",
            q=filters.get("q"),
            status=filters.get("status"),
            page=filters.get("page"),
        )
    )


@blueprint.route("/posts/<uuid:post_id>/delete", methods=["GET", "POST"])
def delete_post(post_id: UUID) -> ResponseReturnValue:
    post = _lock_post(post_id)
    if request.method != "POST":
        return render_template("admin/delete_post.html", post=post)
    service.delete_post(post)
    flash("Post deleted.", "success")
    return redirect(url_for(".list_posts"))


@blueprint.post("/preview")
def preview_markdown() -> ResponseReturnValue:
    return render_markdown(request.form["body_md"])


@blueprint.get("/csrf-token")
def get_csrf_token() -> ResponseReturnValue:
    return Response(generate_csrf(), mimetype="text/plain")


def _was_deleted_during_editing(post_id: UUID) -> bool:
    return request.method == "POST" and db.session.get(Post, post_id, with_for_update=True) is None


def _lock_post(post_id: UUID) -> Post:
    """Return the post, locked so that no other save falls between validation and commit."""
    post: Post = db.one_or_404(select(Post).filter_by(id=post_id).with_for_update())
    return post


def _handle_post_form(post: Post) -> ResponseReturnValue:
    form = PostForm(post)
    previous_cover_id = post.cover_id
    if not form.validate_on_submit() or not form.update_post():
        return render_template(
            "admin/post_form.html",
            post=post,
            form=form,
            cover_limits=cover_images,
            body_html=render_markdown(form.body_md.data or ""),
            translations=service.list_translations(post.id) if post.id else [],
        )
    _save_with_submitted_status(post)
    if previous_cover_id is not None:
        delete_cover_if_unused(previous_cover_id)
    return redirect(url_for(".edit_post", post_id=post.id))


def _save_with_submitted_status(post: Post) -> None:
    """Save `post`. A Publish or Unpublish button submits a status; Save keeps the current one."""
    match request.form.get("status"):
        case "published":
            service.save_post(post, published=True)
            flash("Post published. Readers can see it now.", "success")
        case "draft":
            service.save_post(post, published=False)
            flash("Post unpublished. It's kept as a draft.", "success")
        case _:
            service.save_post(post, published=bool(post.published))
            flash("Post saved.", "success")
