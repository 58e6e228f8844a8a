"""The peer list: the devices of all accounts that have access."""

from collections.abc import Sequence

from sqlalchemy import Text, cast, exists, func, select

from stateside.clock import get_now
from stateside.devices.models import Device
from stateside.extensions import db
from stateside.subscriptions.models import Subscription


def serialize_peer_list(public_keys: Sequence[str]) -> str:
    """Return a PeerList in JSON, of all peers or of those in a non-empty `public_keys`.

    PostgreSQL serializes it. In Python, a long list would stall every request of the process.
    """
    has_access = exists().where(
        Subscription.user_id == Device.user_id, Subscription.access_expires_at > get_now()
    )
    peers = select(
        Device.wg_public_key.label("public_key"), func.host(Device.assigned_ip).label("assigned_ip")
    ).where(has_access)
    if public_keys:
        peers = peers.where(Device.wg_public_key.in_(public_keys))
    array = db.session.scalar(select(cast(func.json_agg(peers.subquery().table_valued()), Text)))
    return f'{{"peers": {array or "[]"}}}'
