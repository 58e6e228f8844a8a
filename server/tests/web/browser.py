"""Submits HTML forms through a test client, with the CSRF token that a browser would send."""

import re

from tests.factories import PASSWORD


def get_csrf_token(client):
    html = client.get("/portal/forgot-password").text
    return re.search(r'name="csrf_token" value="(.+?)"', html)[1]


def submit_form(client, path, **fields):
    return client.post(path, data={"csrf_token": get_csrf_token(client), **fields})


def sign_in(client, user, password=PASSWORD, path="/portal/sign-in"):
    return submit_form(client, path, email=user.email, password=password)


def is_signed_in(client):
    return client.get("/portal/").status_code == 200
