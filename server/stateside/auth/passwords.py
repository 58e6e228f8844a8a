"""Password hashing with scrypt."""

import secrets
import unicodedata
from functools import cache

from werkzeug.security import check_password_hash, generate_password_hash

from stateside.accounts.models import User
from stateside.event_loop import run_off_event_loop


def hash_password(password: str) -> str:
    return run_off_event_loop(generate_password_hash, _normalize_password(password))


def verify_password(user: User | None, password: str) -> bool:
    """Check `password`. A missing `user` takes as long to refuse as a wrong password."""
    password_hash = user.password_hash if user else _get_unmatchable_hash()
    return run_off_event_loop(check_password_hash, password_hash, _normalize_password(password))


def _normalize_password(password: str) -> str:
    # Keyboards differ in how they encode accented and full-width characters.
    return unicodedata.normalize("NFKC", password)


@cache
def _get_unmatchable_hash() -> str:
    return hash_password(secrets.token_urlsafe())
