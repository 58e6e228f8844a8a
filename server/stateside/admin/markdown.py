"""Renders a post's Markdown for the editor's preview, with the same restrictions as the app."""

from markdown_it import MarkdownIt
from markdown_it.common.utils import escapeHtml, unescapeAll
from markupsafe import Markup

ALLOWED_LINK_PREFIXES = ("https://", "http://", "mailto:")


class PostMarkdown(MarkdownIt):
    def validateLink(self, url: str) -> bool:  # noqa: N802
        return url.lower().startswith(ALLOWED_LINK_PREFIXES)


# The "js-default" preset escapes raw HTML and enables tables and strikethrough.
_markdown = PostMarkdown("js-default")
# An inline image would be a request to a third party, so only its alt text is rendered.
_markdown.add_render_rule(
    "image",
    lambda _renderer, tokens, index, _options, _env: escapeHtml(unescapeAll(tokens[index].content)),
)


def render_markdown(body_md: str) -> Markup:
    return Markup(_markdown.render(body_md))
