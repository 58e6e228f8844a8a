"""Resolves the account that an operator names on the command line."""

import click

from stateside.accounts.models import User
from stateside.accounts.queries import find_user_by_email
from stateside.fields import normalize_email


def resolve_email_argument(email: str) -> User:
    try:
        user = find_user_by_email(normalize_email(email))
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="EMAIL") from error
    if user is None:
        raise click.ClickException(f"no account has email={email}")
    return user
