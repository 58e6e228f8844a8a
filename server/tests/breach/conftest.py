"""An in-memory breach source, and a function that checks an address as a signed-in user."""

from dataclasses import replace

import pytest

from stateside.clients.breach_source import SourceBreach


class FakeBreachSource:
    def __init__(self):
        self.error = None
        self.queried_emails = []
        self._entries = []

    def add_breach(self, title, emails, breach_date="2020-05-01"):
        breach = SourceBreach(
            Name=f"{title}Id", Title=title, BreachDate=breach_date, DataClasses=["Passwords"]
        )
        self._entries.append((breach, emails))

    def find_breaches(self, email):
        self.queried_emails.append(email)
        if self.error:
            raise self.error
        return [breach for breach, emails in self._entries if email in emails]

    def get_latest_breach(self):
        breach, _emails = self._entries[-1]
        return breach


@pytest.fixture
def source():
    return FakeBreachSource()


@pytest.fixture
def clients(clients, source):
    return replace(clients, breach_source=source)


@pytest.fixture
def check_email(client, headers):
    return lambda email: client.post("/breach/check", json={"email": email}, headers=headers)
