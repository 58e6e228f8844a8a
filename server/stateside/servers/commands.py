"""The `flask servers` commands."""

from typing import Any
from uuid import UUID

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from stateside.clock import get_now
from stateside.extensions import db
from stateside.servers import service
from stateside.servers.models import Server
from stateside.servers.schemas import DEFAULT_FALLBACK_PORT, DEFAULT_PORT, NewServer

servers_cli = AppGroup("servers", help="Manage VPN servers.")

OFFLINE_HINT = "check the agent's token, blocklists and resolver in its journal"


@servers_cli.command("add")
@click.option("--city", required=True, help="The city that the app shows.")
@click.option("--host", required=True, help="The public IP address that phones connect to.")
@click.option("--public-key", required=True, help="The server's WireGuard public key.")
@click.option("--port", default=DEFAULT_PORT, show_default=True)
@click.option("--fallback-port", default=DEFAULT_FALLBACK_PORT, show_default=True)
@click.option("--isp", help="The provider that the network monitor shows.")
@click.option(
    "--exit-address",
    "exit_addresses",
    multiple=True,
    help="A source address of outbound traffic other than --host. Repeatable.",
)
def add_server(**options: Any) -> None:
    """Add a server and print its token."""
    try:
        server, token = service.add_server(NewServer(**options))
    except ValidationError as error:
        lines = [f"Invalid {detail['loc'][0]}: {detail['msg']}" for detail in error.errors()]
        raise click.UsageError("\n".join(lines)) from error
    except service.DuplicateServerError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Added server {server.id} in {server.city}.")
    _print_token(token)


@servers_cli.command("list")
def list_servers() -> None:
    """List each server with its state and the reason for it."""
    servers = service.list_servers()
    if not servers:
        click.echo("No servers. Add one with `flask servers add`.")
    for server in servers:
        click.echo(f"{server.id}  {server.city:16}  {server.host!s:15}  {_describe_state(server)}")


@servers_cli.command("drain")
@click.argument("server_id", type=click.UUID)
def drain_server(server_id: UUID) -> None:
    """Remove a server from the app's list. Open tunnels keep working."""
    service.set_draining(_get_server(server_id), is_draining=True)
    click.echo(f"Server {server_id} is draining.")


@servers_cli.command("resume")
@click.argument("server_id", type=click.UUID)
def resume_server(server_id: UUID) -> None:
    """Return a draining server to the app's list."""
    service.set_draining(_get_server(server_id), is_draining=False)
    click.echo(f"Server {server_id} is listed again.")


@servers_cli.command("remove")
@click.argument("server_id", type=click.UUID)
def remove_server(server_id: UUID) -> None:
    """Delete a server whose gateway has been shut down."""
    server = _get_server(server_id)
    if server.online:
        # Its agent could no longer fetch removals, and would serve its last peer list forever.
        raise click.ClickException(f"server {server_id} is online; shut its gateway down first")
    service.remove_server(server)
    click.echo(f"Removed server {server_id}.")


@servers_cli.command("rotate-token")
@click.argument("server_id", type=click.UUID)
def rotate_token(server_id: UUID) -> None:
    """Replace a server's token. The old one stops working at once."""
    _print_token(service.rotate_token(_get_server(server_id)))


def _get_server(server_id: UUID) -> Server:
    server = db.session.get(Server, server_id)
    if server is None:
        raise click.ClickException(f"no server has id={server_id}; see `flask servers list`")
    return server


def _print_token(token: str) -> None:
    click.echo("The agent's token is shown only once:")
    click.echo(token)


def _describe_state(server: Server) -> str:
    state = _describe_heartbeat(server)
    return f"draining: hidden from the app; {state}" if server.is_draining else state


def _describe_heartbeat(server: Server) -> str:
    if server.last_heartbeat_at is None:
        return f"offline: no heartbeat yet; {OFFLINE_HINT}"
    age_seconds = int((get_now() - server.last_heartbeat_at).total_seconds())
    if server.online:
        return f"online: heartbeat {age_seconds} s ago, load {server.load_pct}%"
    return f"offline: no heartbeat for {age_seconds} s; {OFFLINE_HINT}"
