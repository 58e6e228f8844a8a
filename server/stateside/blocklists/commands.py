"""The `flask blocklists` commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import click
from flask.cli import AppGroup

from stateside.blocklists import explanation, overrides, refresh
from stateside.blocklists.domains import normalize_domain, normalize_rule_domain
from stateside.blocklists.models import BlocklistDownload
from stateside.blocklists.sources import Category
from stateside.context import get_settings
from stateside.extensions import db

cli = AppGroup("blocklists", help="Manage the web shield's lists.")


def _extract_host(text: str) -> str:
    """Accept a pasted URL as well as a domain."""
    return (urlsplit(text.strip()).hostname if "://" in text else None) or text.strip()


# Click reports a ValueError from an argument's type as a usage error.
def _parse_domain(text: str) -> str:
    return normalize_domain(_extract_host(text))


def _parse_rule_domain(text: str) -> str:
    return normalize_rule_domain(_extract_host(text))


@contextmanager
def _report_override_error() -> Iterator[None]:
    try:
        yield
    except overrides.OverrideError as error:
        raise click.ClickException(str(error)) from error


@cli.command("block")
@click.argument("domain", type=_parse_rule_domain)
@click.option(
    "--category",
    type=click.Choice([category.value for category in Category]),
    default=Category.PHISHING.value,
    show_default=True,
    help="Adult applies to Family mode only.",
)
def block_domain(domain: str, category: str) -> None:
    """Block DOMAIN and its subdomains on every gateway."""
    with _report_override_error():
        overrides.block_domain(domain, Category(category))
    click.echo(f"Blocked {domain} as {category}.")


@cli.command("allow")
@click.argument("domain", type=_parse_rule_domain)
def allow_domain(domain: str) -> None:
    """Allow DOMAIN and its subdomains, whatever the lists contain."""
    overrides.allow_domain(domain)
    click.echo(f"Allowed {domain}.")


@cli.command("reset")
@click.argument("domain", type=_parse_domain)
def reset_domain(domain: str) -> None:
    """Undo a block or allow command for DOMAIN."""
    with _report_override_error():
        overrides.reset_domain(domain)
    click.echo(f"Removed the override for {domain}.")


@cli.command("explain")
@click.argument("domain", type=_parse_domain)
def explain_domain(domain: str) -> None:
    """Print which lists and overrides match DOMAIN."""
    click.echo("\n  ".join(explanation.explain_domain(domain)))


@cli.command("refresh")
@click.option("--force", is_flag=True, help="Check every source, and accept a shrunken list.")
def refresh_blocklists(force: bool) -> None:
    """Download the sources that are due, publish them, and print each source's state."""
    rejected_sources = refresh.refresh_blocklists(force=force)
    for source in get_settings().blocklist_sources:
        download = db.session.get(BlocklistDownload, source.url)
        click.echo(f"{source.name} ({source.category}): {_describe_download(download)}")
    if rejected_sources:
        names = ", ".join(source.name for source in rejected_sources)
        raise click.ClickException(f"rejected the download of {names}")


def _describe_download(download: BlocklistDownload | None) -> str:
    if download is None:
        return "not downloaded"
    return (
        f"{download.domain_count} domains, {download.skipped_line_count} skipped lines, "
        f"checked {download.checked_date}"
    )
