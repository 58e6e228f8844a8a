"""Fixtures that connect the application to a local S3 server and a local list server."""

import json

import pytest
from werkzeug import Response

CATEGORY_BY_LIST_NAME = {"ads": "ads", "more-ads": "ads", "phishing": "phishing"}


@pytest.fixture
def served_lists(httpserver):
    """The text of each list by name. A list that a test deletes is answered with 404."""
    lists = {
        "ads": "ads.example.com\nbanners.example.com\npopups.example.com",
        "more-ads": "ads.example.org",
        "phishing": "phishing.example.com",
    }

    def serve_list(request):
        name = request.path.removeprefix("/")
        if name not in lists:
            return Response(status=404)
        response = Response(lists[name])
        response.add_etag()
        return response.make_conditional(request)

    for name in lists:
        httpserver.expect_request(f"/{name}").respond_with_handler(serve_list)
    return lists


@pytest.fixture
def environment(environment, storage_environment, httpserver, served_lists):
    sources = [
        {"name": name, "category": category, "url": httpserver.url_for(f"/{name}")}
        for name, category in CATEGORY_BY_LIST_NAME.items()
    ]
    return {
        **environment,
        **storage_environment,
        "BLOCKLIST_SOURCES": json.dumps(sources),
        "PUBLIC_URL": "https://api.stateside.example",
    }
