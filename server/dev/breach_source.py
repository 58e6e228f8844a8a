"""A local breach source that implements the Have I Been Pwned v3 routes the server uses.

The breaches are fictional. Any address that is not listed here is in no breach.
"""

import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

from flask import Flask, request
from flask.typing import ResponseReturnValue
from werkzeug.serving import make_server

API_KEY = "0" * 32
BREACHED_EMAIL = "breached@example.com"
RATE_LIMITED_EMAIL = "busy@example.com"
FAILING_EMAIL = "outage@example.com"

# In the order in which the source added them.
BREACHES = [
    {
        "Name": "ExampleForum",
        "Title": "Example Forum",
        "BreachDate": "2020-05-01",
        "DataClasses": ["Email addresses", "Passwords", "Usernames"],
    },
    {
        "Name": "ExampleShop",
        "Title": "Example Shop",
        "BreachDate": "2023-11-14",
        "DataClasses": [
            "Email addresses",
            "Partial credit card data",
            "Phone numbers",
            "Physical addresses",
        ],
    },
]

app = Flask(__name__)


@app.get("/api/v3/breachedaccount/<path:email>")
def get_account_breaches(email: str) -> ResponseReturnValue:
    if request.headers.get("hibp-api-key") != API_KEY:
        return "", HTTPStatus.UNAUTHORIZED
    if email == RATE_LIMITED_EMAIL:
        return "", HTTPStatus.TOO_MANY_REQUESTS, {"Retry-After": "0"}
    if email == FAILING_EMAIL:
        return "", HTTPStatus.SERVICE_UNAVAILABLE
    if email != BREACHED_EMAIL:
        return "", HTTPStatus.NOT_FOUND
    if request.args.get("truncateResponse") != "false":
        return [{"Name": breach["Name"]} for breach in BREACHES]
    return BREACHES


@app.get("/api/v3/latestbreach")
def get_latest_breach() -> ResponseReturnValue:
    return BREACHES[-1]


@contextmanager
def run_breach_source() -> Iterator[dict[str, str]]:
    """Serve the source on a free loopback port, and yield the settings that point to it."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server("127.0.0.1", 0, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield {
            "BREACH_API_URL": f"http://127.0.0.1:{server.port}/api/v3",
            "BREACH_API_KEY": API_KEY,
            "BREACH_REQUESTS_PER_MINUTE": "1000",
        }
    finally:
        server.shutdown()
