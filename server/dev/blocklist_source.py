"""A local server with one small list per category, each in another format."""

import json
import threading
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask, Response, request
from flask.typing import ResponseReturnValue
from werkzeug.serving import make_server

LISTS_BY_CATEGORY = {
    "ads": "0.0.0.0 ads.example.com banners.example.com\n",
    "trackers": "||tracker.example.com^\n",
    "phishing": "phishing.example.com\nmalware.example.com\n",
    "adult": "*.adult.example.com\n",
}

app = Flask(__name__)


@app.get("/<any(ads, trackers, phishing, adult):category>.txt")
def get_list(category: str) -> ResponseReturnValue:
    response = Response(LISTS_BY_CATEGORY[category], mimetype="text/plain")
    response.add_etag()
    return response.make_conditional(request)


@contextmanager
def run_blocklist_source() -> Iterator[dict[str, str]]:
    """Serve the lists on a free loopback port, and yield the setting that points to them."""
    server = make_server("127.0.0.1", 0, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    sources = [
        {
            "name": f"Local {category}",
            "category": category,
            "url": f"http://127.0.0.1:{server.port}/{category}.txt",
        }
        for category in LISTS_BY_CATEGORY
    ]
    try:
        yield {"BLOCKLIST_SOURCES": json.dumps(sources)}
    finally:
        server.shutdown()
