"""Editors' Markdown as HTML and as plain text."""

from textwrap import shorten

from markdown_it import MarkdownIt
from markupsafe import Markup
from typing_extensions import override

ALLOWED_SCHEMES = ("http://", "https://", "mailto:", "tel:")
MAX_DESCRIPTION_LENGTH = 200


class RestrictedMarkdown(MarkdownIt):
    @override
    def validateLink(self, url: str) -> bool:
        """A link with any other scheme stays text."""
        return url.lower().startswith(ALLOWED_SCHEMES)


PARSER = RestrictedMarkdown("js-default", {"html": False})


def render_markdown(source: str) -> Markup:
    return Markup(PARSER.render(source))


def extract_description(html: Markup) -> str:
    return shorten(html.striptags(), MAX_DESCRIPTION_LENGTH, placeholder="…")
