"""Routes from which gateways fetch the lists."""

from apiflask import APIBlueprint, FileSchema
from flask import Response

from stateside.blocklists import overrides, storage
from stateside.blocklists.refresh import get_published_versions
from stateside.blocklists.schemas import BlockedDomain, BlocklistManifest, BlocklistVersion
from stateside.clients.object_storage import ObjectStorageError
from stateside.errors import ApiError, ErrorCode
from stateside.gateway.guard import gateway_auth

blueprint = APIBlueprint("blocklists", __name__, url_prefix="/gateway/blocklists")


@blueprint.get("")
@blueprint.auth_required(gateway_auth)
@blueprint.output(BlocklistManifest)
def get_blocklist_manifest() -> BlocklistManifest:
    """Get the current version of each list and the operator's overrides."""
    return BlocklistManifest(
        lists=[
            BlocklistVersion(category=category, version=version)
            for category, version in get_published_versions().items()
        ],
        blocked=[
            BlockedDomain(domain=domain, category=category)
            for domain, category in overrides.list_blocked_domains().items()
        ],
        allowed=sorted(overrides.list_allowed_domains() | overrides.list_protected_domains()),
    )


@blueprint.get("/<category>/<version>")
@blueprint.auth_required(gateway_auth)
@blueprint.output(FileSchema(), content_type=storage.CONTENT_TYPE)
def download_blocklist(category: str, version: str) -> Response:
    """Download the current version of a list: one domain per line, "@@" before an exception."""
    if (category, version) not in get_published_versions().items():
        raise ApiError(ErrorCode.NOT_FOUND)
    try:
        stored = storage.open_version(version)
    except ObjectStorageError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error
    return Response(
        stored.chunks, mimetype=storage.CONTENT_TYPE, headers={"Content-Length": str(stored.size)}
    )
