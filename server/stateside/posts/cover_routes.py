"""Serves uploaded covers, so that the bucket stays private and phones contact only the API."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from stateside.clients.object_storage import ObjectNotFoundError
from stateside.errors import ApiError, ErrorCode
from stateside.posts.covers import COVER_CONTENT_TYPE, open_cover

blueprint = APIBlueprint("covers", __name__, url_prefix="/covers", enable_openapi=False)


@blueprint.get("/<uuid:cover_id>.jpg")
def get_cover(cover_id: UUID) -> Response:
    try:
        cover = open_cover(cover_id)
    except ObjectNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND) from error
    response = Response(cover.chunks, content_type=COVER_CONTENT_TYPE)
    response.content_length = cover.size
    # Each upload gets a new cover_id, so the content of a URL never changes.
    response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response
