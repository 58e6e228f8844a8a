"""Protections and error handling that apply to every HTML page."""

import re
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from stateside.web import login
from tests.factories import UserFactory
from tests.web.browser import sign_in


def list_form_paths(app):
    return [
        re.sub("<.+?>", str(uuid4()), rule.rule)
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith(("/portal", "/admin")) and "POST" in rule.methods
    ]


def test_every_form_requires_a_csrf_token(app, client):
    sign_in(client, UserFactory(is_editor=True))

    status_codes = {client.post(path).status_code for path in list_form_paths(app)}

    assert status_codes == {400}


@pytest.mark.parametrize("path", ["/portal/", "/portal/privacy", "/admin/", "/admin/missing"])
def test_page_has_a_strict_content_security_policy(client, path):
    sign_in(client, UserFactory(is_editor=True))

    policy = client.get(path).content_security_policy

    assert (policy.default_src, policy.frame_ancestors) == ("'none'", "'none'")
    assert (policy.script_src, policy.style_src) == ("'self'", "'self'")


def test_unknown_path_gets_an_html_error_page(client):
    response = client.get("/portal/missing")

    assert response.status_code == 404
    assert "Page not found" in response.text


def test_database_outage_gets_an_html_error_page(client, monkeypatch):
    sign_in(client, UserFactory())
    outage = OperationalError("SELECT", None, ConnectionError())
    monkeypatch.setattr(login, "find_active_session", Mock(side_effect=outage))

    response = client.get("/portal/")

    assert response.status_code == 503
    assert "Something went wrong" in response.text


class TestHttpsDeployment:
    @pytest.fixture
    def environment(self, environment):
        return environment | {"PUBLIC_URL": "https://localhost"}

    def test_cookie_is_secure(self, client):
        client.get("/portal/sign-in")

        cookie = client.get_cookie("stateside_session")
        assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")
