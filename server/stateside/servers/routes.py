"""The /servers route."""

from apiflask import APIBlueprint

from stateside.auth.guard import user_auth
from stateside.servers.schemas import ServerList
from stateside.servers.service import list_offered_servers

blueprint = APIBlueprint("servers", __name__)


@blueprint.get("/servers")
@blueprint.auth_required(user_auth)
@blueprint.output(ServerList)
def list_servers() -> ServerList:
    """List the servers that accept new tunnels."""
    return ServerList.model_validate({"servers": list_offered_servers()})
