"""The `flask subscriptions` commands."""

import click
from flask.cli import AppGroup

from stateside.accounts.arguments import resolve_email_argument
from stateside.subscriptions import complimentary

MAX_GRANT_DAY_COUNT = 3660

subscriptions_cli = AppGroup("subscriptions", help="Manage complimentary access.")


@subscriptions_cli.command("grant")
@click.argument("email")
@click.option(
    "--days",
    "day_count",
    type=click.IntRange(1, MAX_GRANT_DAY_COUNT),
    default=30,
    show_default=True,
)
def grant_access(email: str, day_count: int) -> None:
    """Give an account complimentary access, replacing an earlier grant."""
    end = complimentary.grant_access(resolve_email_argument(email).id, day_count)
    click.echo(f"Granted access until {end:%Y-%m-%d %H:%M} UTC.")


@subscriptions_cli.command("revoke")
@click.argument("email")
def revoke_access(email: str) -> None:
    """End an account's complimentary access. Store subscriptions are unaffected."""
    if not complimentary.revoke_access(resolve_email_argument(email).id):
        raise click.ClickException(f"the account with email={email} has no complimentary access")
    click.echo("Revoked complimentary access.")
