"""Peer and heartbeat routes under /gateway."""

from apiflask import APIBlueprint, EmptySchema
from flask import Response, request
from pydantic import ValidationError

from stateside.error_handlers import convert_validation_error
from stateside.gateway import service
from stateside.gateway.guard import gateway_auth, get_current_server
from stateside.gateway.schemas import Heartbeat, PeerFilter, PeerList
from stateside.servers.service import record_heartbeat

blueprint = APIBlueprint("gateway", __name__, url_prefix="/gateway")


@blueprint.get("/peers")
@blueprint.auth_required(gateway_auth)
@blueprint.output(PeerList)
def list_peers() -> Response:
    """List the devices that have access.

    Repeat the `public_key` query parameter, up to 50 times, to list only those keys.
    """
    # APIFlask's `input` keeps only the first value of a repeated parameter.
    try:
        peer_filter = PeerFilter(public_key=request.args.getlist("public_key"))
    except ValidationError as error:
        raise convert_validation_error(error) from error
    peer_list = service.serialize_peer_list(peer_filter.public_key)
    return Response(peer_list, mimetype="application/json")


@blueprint.post("/heartbeat")
@blueprint.auth_required(gateway_auth)
@blueprint.input(Heartbeat, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def receive_heartbeat(body: Heartbeat) -> str:
    """Mark the server as online and record its load."""
    record_heartbeat(get_current_server(), body.load_pct)
    return ""
