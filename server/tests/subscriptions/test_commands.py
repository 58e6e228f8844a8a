"""The `flask subscriptions` commands."""

from datetime import UTC, datetime

import pytest
import time_machine

from stateside.subscriptions.access import get_access_summary, list_subscriptions
from tests.factories import SubscriptionFactory


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["subscriptions", *arguments])


@time_machine.travel(datetime(2030, 5, 1, 15, 30, tzinfo=UTC))
def test_grant_gives_access_until_midnight_without_grace(app, user):
    run_command(app, "grant", user.email.upper(), "--days", "7")

    assert get_access_summary(user.id).access_expires_at == datetime(2030, 5, 9, tzinfo=UTC)


def test_second_grant_replaces_first(app, user):
    run_command(app, "grant", user.email, "--days", "30")
    first_end = get_access_summary(user.id).access_expires_at

    run_command(app, "grant", user.email, "--days", "1")

    assert get_access_summary(user.id).access_expires_at < first_end


def test_revoke_ends_only_complimentary_access(app, user):
    purchase = SubscriptionFactory(user=user)
    run_command(app, "grant", user.email)

    result = run_command(app, "revoke", user.email)

    assert result.exit_code == 0
    assert list_subscriptions(user.id) == [purchase]


def test_revoke_reports_missing_grant(app, user):
    assert "has no complimentary access" in run_command(app, "revoke", user.email).stderr


@pytest.mark.parametrize(
    ("email", "expected"),
    [("unknown@example.com", "no account has email"), ("unknown", "Invalid value for EMAIL")],
)
def test_grant_reports_unusable_email(app, email, expected):
    assert expected in run_command(app, "grant", email).stderr
