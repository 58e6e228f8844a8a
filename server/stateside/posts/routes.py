"""Routes that the Blog tab reads."""

from uuid import UUID

from apiflask import APIBlueprint

from stateside.auth.guard import get_current_user, user_auth
from stateside.posts.covers import get_cover_url
from stateside.posts.feed import get_feed_page, get_published_post
from stateside.posts.models import Post
from stateside.posts.schemas import PostListQuery, PostListResponse, PostResponse

blueprint = APIBlueprint("posts", __name__, url_prefix="/posts")


@blueprint.get("")
@blueprint.auth_required(user_auth)
@blueprint.input(PostListQuery, location="query", arg_name="query")
@blueprint.output(PostListResponse)
def list_posts(query: PostListQuery) -> PostListResponse:
    """List published posts in a language, with English for those not translated into it."""
    language = query.language or get_current_user().language
    page = get_feed_page(language, query.category, query.cursor, query.limit)
    return PostListResponse(
        posts=[_serialize_post(post) for post in page.posts], next_cursor=page.next_cursor
    )


@blueprint.get("/<uuid:post_id>")
@blueprint.auth_required(user_auth)
@blueprint.output(PostResponse)
def get_post(post_id: UUID) -> PostResponse:
    """Return a published post."""
    return _serialize_post(get_published_post(post_id))


def _serialize_post(post: Post) -> PostResponse:
    return PostResponse.model_validate(post).model_copy(update={"cover_url": get_cover_url(post)})
