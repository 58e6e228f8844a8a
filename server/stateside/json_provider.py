"""JSON decoding for request bodies."""

from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class StrictJsonProvider(DefaultJSONProvider):
    """Treats deep nesting, lone surrogates and NaN as malformed JSON.

    The standard library raises RecursionError for the first, and accepts the other two.
    """

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)
