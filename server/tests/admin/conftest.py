"""A signed-in editor who submits the post form."""

import pytest

from tests.factories import UserFactory
from tests.web.browser import sign_in, submit_form

VALID_FIELDS = {"title": "Title", "body_md": "Body", "category": "tip", "language": "en"}


@pytest.fixture
def editor(client):
    user = UserFactory(is_editor=True)
    sign_in(client, user)
    return user


@pytest.fixture
def submit_post(client, editor):
    """Submit the form at /admin/posts/`path`, with valid values for unspecified fields."""

    def submit(path="new", revision=0, **fields):
        return submit_form(
            client, f"/admin/posts/{path}", revision=revision, **VALID_FIELDS | fields
        )

    return submit
