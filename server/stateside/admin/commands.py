"""The `flask editors` commands."""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from stateside.accounts.arguments import resolve_email_argument
from stateside.accounts.models import User
from stateside.extensions import db

editors_cli = AppGroup("editors", help="Manage who can write posts at /admin.")


@editors_cli.command("grant")
@click.argument("email")
def grant_editor_role(email: str) -> None:
    """Make the account with EMAIL an editor."""
    resolve_email_argument(email).is_editor = True
    db.session.commit()
    click.echo("Editor role granted.")


@editors_cli.command("revoke")
@click.argument("email")
def revoke_editor_role(email: str) -> None:
    """Take the editor role from the account with EMAIL. Its posts remain."""
    resolve_email_argument(email).is_editor = False
    db.session.commit()
    click.echo("Editor role revoked.")


@editors_cli.command("list")
def list_editors() -> None:
    """Print the email of each editor."""
    for email in db.session.scalars(select(User.email).where(User.is_editor).order_by(User.email)):
        click.echo(email)
