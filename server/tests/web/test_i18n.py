"""Completeness of the catalogs, and selection of a page's language."""

import re

import pytest
from babel.messages.frontend import CommandLineInterface
from babel.messages.plurals import get_plural
from babel.messages.pofile import read_po

from stateside.languages import Language
from stateside.web.i18n import LANGUAGE_NAMES, TRANSLATIONS_DIRECTORY
from tests.factories import UserFactory
from tests.web.browser import sign_in, submit_form


def read_catalog(path):
    with path.open("rb") as file:
        return read_po(file, abort_invalid=True)


def list_messages(catalog):
    return [message for message in catalog if message.id]


def list_forms(text):
    return [text] if isinstance(text, str) else list(text)


def find_placeholders(text):
    return sorted(re.findall(r"%(?:\(\w+\))?.?", text))


@pytest.fixture(scope="module")
def source_message_ids(tmp_path_factory):
    output_path = tmp_path_factory.mktemp("babel") / "messages.pot"
    CommandLineInterface().run(
        [
            *("pybabel", "--quiet", "extract", "--keyword=lazy_gettext"),
            f"--mapping-file={TRANSLATIONS_DIRECTORY / 'babel.cfg'}",
            f"--output-file={output_path}",
            str(TRANSLATIONS_DIRECTORY.parent),
        ]
    )
    return {message.id for message in list_messages(read_catalog(output_path))}


@pytest.fixture(params=[language for language in Language if language is not Language.ENGLISH])
def catalog(request):
    return read_catalog(TRANSLATIONS_DIRECTORY / request.param / "LC_MESSAGES/messages.po")


def test_catalog_has_exactly_the_messages_of_the_source(catalog, source_message_ids):
    assert {message.id for message in list_messages(catalog)} == source_message_ids


def test_catalog_translates_every_message_and_plural_form(catalog):
    incomplete_ids = [
        message.id
        for message in list_messages(catalog)
        if message.fuzzy or not all(list_forms(message.string))
    ]

    assert incomplete_ids == []


def test_catalog_declares_the_plural_forms_of_its_language(catalog):
    assert catalog.num_plurals == get_plural(catalog.locale).num_plurals


def test_catalog_keeps_every_placeholder(catalog):
    mismatched_forms = [
        form
        for message in list_messages(catalog)
        for form in list_forms(message.string)
        if find_placeholders(form) != find_placeholders(list_forms(message.id)[0])
    ]

    assert mismatched_forms == []


def test_every_language_has_a_name():
    assert list(LANGUAGE_NAMES) == list(Language)


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [("pt-PT,en;q=0.5", "pt"), ("sv,zh-Hans-CN;q=0.8", "zh"), ("sv", "en"), ("", "en")],
)
def test_page_follows_the_browsers_language(client, header, expected_language):
    response = client.get("/portal/privacy", headers={"Accept-Language": header})

    assert f'<html lang="{expected_language}"' in response.text


def test_language_parameter_applies_to_later_pages(client):
    client.get("/portal/privacy?language=ar")

    assert '<html lang="ar" dir="rtl">' in client.get("/portal/sign-in").text


def test_unknown_language_parameter_is_ignored(client):
    assert '<html lang="en"' in client.get("/portal/privacy?language=xx").text


def test_sign_in_selects_the_accounts_language(client):
    sign_in(client, UserFactory(language=Language.GERMAN))

    assert "<h1>Konto</h1>" in client.get("/portal/").text


def test_editor_stays_in_english(client):
    sign_in(client, UserFactory(language=Language.ARABIC, is_editor=True))

    assert '<html lang="en" dir="ltr">' in client.get("/admin/").text


def test_email_uses_the_accounts_language(client, outbox):
    user = UserFactory(language=Language.JAPANESE)

    submit_form(client, "/portal/forgot-password", email=user.email)

    assert [message.subject for message in outbox] == ["Statesideのパスワード再設定"]
