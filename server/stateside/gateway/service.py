"""The peer list: the devices of all accounts that have access."""

from collections.abc import Sequence

from sqlalchemy import exists, func, select

from stateside.clock import get_now
from stateside.devices.models import Device
from stateside.extensions import db
from stateside.gateway.schemas import Peer
from stateside.subscriptions.models import Subscription


def list_peers(public_keys: Sequence[str]) -> list[Peer]:
    """List all peers, or only those in a non-empty `public_keys`."""
    has_access = exists().where(
        Subscription.user_id == Device.user_id, Subscription.access_expires_at > get_now()
    )
    query = select(Device.wg_public_key, func.host(Device.assigned_ip)).where(has_access)
    if public_keys:
        query = query.where(Device.wg_public_key.in_(public_keys))
    return [
        Peer(public_key=public_key, assigned_ip=assigned_ip)
        for public_key, assigned_ip in db.session.execute(query)
    ]
