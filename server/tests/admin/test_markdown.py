"""Rendering of the editor's preview."""

import html
import json
import re
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stateside.admin.markdown import render_markdown

# The app's PostBody is tested with the same cases, so that the preview agrees with it.
SHARED_CASES = json.loads((Path(__file__).parents[3] / "test/markdownCases.json").read_bytes())

SYNTAX_FRAGMENTS = [
    *"[]()<>!\"'`\\ \n",
    *["](", "![", "```", "script", "img src=x", "javascript:", "&#106;", "https://a.example"],
]


def test_markdown_is_rendered():
    assert render_markdown("**Bold** [link](https://example.com)") == (
        '<p><strong>Bold</strong> <a href="https://example.com">link</a></p>\n'
    )


@pytest.mark.parametrize("case", SHARED_CASES, ids=lambda case: case["markdown"])
def test_preview_agrees_with_the_app(case):
    preview = render_markdown(case["markdown"])

    assert case["text"] in preview.striptags()
    assert [html.unescape(url) for url in re.findall('href="(.+?)"', preview)] == case["links"]


def test_html_is_shown_as_text():
    assert render_markdown("<script>run()</script>") == (
        "<p>&lt;script&gt;run()&lt;/script&gt;</p>\n"
    )


@pytest.mark.parametrize(
    "markdown",
    [
        "[x](javascript:run())",
        "[x](JaVaScRiPt:run())",
        "[x](&#106;avascript:run())",
        "<javascript:run()>",
        "[x](data:text/html,hello)",
        "[x](/portal/delete)",
        "[x][reference]\n\n[reference]: javascript:run()",
    ],
)
def test_link_with_another_scheme_is_shown_as_text(markdown):
    assert "<a" not in render_markdown(markdown)


def test_image_is_shown_as_its_alt_text():
    assert render_markdown("![a <b>](https://example.com/a.png)") == "<p>a &lt;b&gt;</p>\n"


@settings(derandomize=True, database=None, deadline=None)
@given(st.lists(st.sampled_from(SYNTAX_FRAGMENTS), min_size=3, max_size=20).map("".join))
def test_output_has_no_active_content(markdown):
    assert not re.search(r'<script|<img|href="(?!https?://|mailto:)', render_markdown(markdown))
