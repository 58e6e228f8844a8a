"""The `flask editors` commands."""

import pytest

from tests.factories import UserFactory
from tests.web.browser import sign_in


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["editors", *arguments])


def test_grant_gives_access_to_the_editor(client, run_command):
    user = UserFactory()
    sign_in(client, user)

    run_command("grant", user.email.upper())

    assert client.get("/admin/").status_code == 200


def test_revoke_applies_to_a_signed_in_editor(client, run_command):
    user = UserFactory(is_editor=True)
    sign_in(client, user)

    run_command("revoke", user.email)

    assert client.get("/admin/").status_code == 403


def test_grant_fails_for_an_unknown_account(run_command):
    result = run_command("grant", "unknown@example.com")

    assert result.exit_code == 1
    assert "no account" in result.output


def test_list_prints_only_editors(run_command):
    editor = UserFactory(is_editor=True)
    UserFactory()

    assert run_command("list").output == f"{editor.email}\n"
