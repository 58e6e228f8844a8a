"""Background tasks of the server list."""

from celery import shared_task

from stateside.clock import get_now
from stateside.events import AppEvent, emit_to_all_users
from stateside.servers.models import HEARTBEAT_TIMEOUT, Server
from stateside.servers.service import list_offered_servers


@shared_task
def announce_offline_servers() -> None:
    """Tell the apps that a server went offline. Runs at least once per HEARTBEAT_TIMEOUT."""
    if any(_is_newly_offline(server) for server in list_offered_servers()):
        emit_to_all_users(AppEvent.SERVERS_CHANGED)


def _is_newly_offline(server: Server) -> bool:
    if server.online or server.last_heartbeat_at is None:
        return False
    return get_now() - server.last_heartbeat_at < 2 * HEARTBEAT_TIMEOUT
