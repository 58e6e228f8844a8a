"""Routes under /network."""

from apiflask import APIBlueprint

from stateside.auth.guard import user_auth
from stateside.client_address import get_client_address
from stateside.network.schemas import NetworkInfo
from stateside.network.service import describe_address

blueprint = APIBlueprint("network", __name__, url_prefix="/network")


@blueprint.get("/info")
@blueprint.auth_required(user_auth)
@blueprint.output(NetworkInfo)
def get_network_info() -> NetworkInfo:
    """Describe the address that this request came from. Nothing is stored."""
    return describe_address(get_client_address())
