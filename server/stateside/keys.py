"""Derives independent keys from a secret key, so that no key serves two purposes."""

import hmac


def derive_key(secret_key: str, purpose: str) -> str:
    return hmac.new(secret_key.encode(), purpose.encode(), "sha256").hexdigest()
