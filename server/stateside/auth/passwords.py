"""Password hashing with scrypt."""

import secrets
import unicodedata
from collections.abc import Callable
from functools import cache
from typing import TypeVar, cast

from gevent import get_hub, monkey
from werkzeug.security import check_password_hash, generate_password_hash

from stateside.accounts.models import User

Result = TypeVar("Result")


def hash_password(password: str) -> str:
    return _run_off_event_loop(generate_password_hash, _normalize_password(password))


def verify_password(user: User | None, password: str) -> bool:
    """Check `password`. A missing `user` takes as long to refuse as a wrong password."""
    password_hash = user.password_hash if user else _get_unmatchable_hash()
    return _run_off_event_loop(check_password_hash, password_hash, _normalize_password(password))


def _run_off_event_loop(function: Callable[..., Result], *arguments: str) -> Result:
    """Under gevent, use a native thread, so that hashing does not stall other requests."""
    if monkey.is_module_patched("socket"):
        return cast(Result, get_hub().threadpool.apply(function, arguments))
    return function(*arguments)


def _normalize_password(password: str) -> str:
    # Keyboards differ in how they encode accented and full-width characters.
    return unicodedata.normalize("NFKC", password)


@cache
def _get_unmatchable_hash() -> str:
    return hash_password(secrets.token_urlsafe())
