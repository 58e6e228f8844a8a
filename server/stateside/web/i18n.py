"""Selects each page's language, and loads the catalogs that translate pages and emails."""

from functools import cache
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import NullTranslations, Translations
from flask import Flask, appcontext_pushed, has_request_context, request, session
from flask_babel import Babel, Domain, get_locale

from stateside.languages import Language

TRANSLATIONS_DIRECTORY = Path(__file__).parent.parent / "translations"

# Each language's name for itself.
LANGUAGE_NAMES = {
    "en": "English",
    "es": "Español",
    "fr": "Français",
    "de": "Deutsch",
    "it": "Italiano",
    "pt": "Português",
    "ja": "日本語",
    "zh": "简体中文",
    "ko": "한국어",
    "ar": "العربية",
    "ru": "Русский",
    "hi": "हिन्दी",
    "nl": "Nederlands",
}


class PoFileDomain(Domain):
    """Compiles .po files in memory, so there is no build step and no stale .mo file."""

    def get_translations(self) -> NullTranslations:
        return _load_translations(get_locale().language)


def init_i18n(app: Flask) -> None:
    Babel(app, locale_selector=_select_language)
    appcontext_pushed.connect(_set_default_domain, app)
    app.jinja_env.globals.update(get_locale=get_locale, language_names=LANGUAGE_NAMES)


def set_session_language(language: str) -> None:
    """Use `language` for this browser's pages, in place of its Accept-Language header."""
    session["language"] = language


def _select_language() -> str:
    # The editor is an internal tool and is not translated.
    if not has_request_context() or request.blueprint == "admin":
        return Language.ENGLISH
    return session.get("language") or _get_browser_language()


def _get_browser_language() -> str:
    """Return the browser's most preferred supported language, ignoring regions as in pt-PT."""
    languages = (tag.split("-")[0].lower() for tag in request.accept_languages.values())
    return next((code for code in languages if code in LANGUAGE_NAMES), Language.ENGLISH)


def _set_default_domain(_app: Flask) -> None:
    PoFileDomain().as_default()


@cache
def _load_translations(language: str) -> NullTranslations:
    if language == Language.ENGLISH:
        return NullTranslations()
    mo_file = BytesIO()
    with (TRANSLATIONS_DIRECTORY / language / "LC_MESSAGES" / "messages.po").open("rb") as po_file:
        write_mo(mo_file, read_po(po_file))
    mo_file.seek(0)
    return Translations(mo_file)
