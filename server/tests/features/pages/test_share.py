from html.parser import HTMLParser
from uuid import UUID

import pytest

from tests.support.events import create_event
from tests.support.news import create_article
from tests.support.organizations import create_organization

MARKUP = '"><script>alert(1)</script>'


def parse_elements(response):
    """Return the (tag, attributes) pairs of the page."""
    elements = []
    parser = HTMLParser()
    parser.handle_starttag = lambda tag, attributes: elements.append((tag, dict(attributes)))
    parser.feed(response.raise_for_status().text)
    return elements


def get_open_graph(response):
    return {
        attributes["property"]: attributes["content"]
        for _tag, attributes in parse_elements(response)
        if "property" in attributes
    }


def get_links(response):
    return [attributes["href"] for tag, attributes in parse_elements(response) if tag == "a"]


async def open_article(editor, **fields):
    return await editor.get(f"/share/news/{(await create_article(editor, **fields))['id']}")


async def test_article_has_open_graph_tags(editor):
    cover_url = "https://example.com/a.jpg"

    tags = get_open_graph(
        await open_article(editor, title="Мост", bodyMd="# A & **B**\n\nC", coverUrl=cover_url)
    )

    assert (tags["og:title"], tags["og:description"]) == ("Мост", "A & B C")
    assert tags["og:image"] == cover_url


@pytest.mark.parametrize(
    ("kind", "create"),
    [("news", create_article), ("events", create_event), ("organizations", create_organization)],
)
async def test_page_links_to_the_app(editor, guest, kind, create):
    item = await create(editor)

    response = await guest.get(f"/share/{kind}/{item['id']}")

    assert f"qalada://{kind}/{item['id']}" in get_links(response)


@pytest.mark.parametrize(
    ("kind", "create", "fields"),
    [
        ("news", create_article, ["title", "bodyMd", "sourceLabel"]),
        ("events", create_event, ["title", "descriptionMd", "venueText", "priceText"]),
        ("organizations", create_organization, ["name", "address"]),
    ],
)
async def test_markup_in_a_field_stays_text(editor, guest, kind, create, fields):
    item = await create(editor, **dict.fromkeys(fields, MARKUP))

    response = await guest.get(f"/share/{kind}/{item['id']}")

    assert "script" not in [tag for tag, _attributes in parse_elements(response)]


@pytest.mark.parametrize(
    ("url", "is_link"),
    [
        ("https://example.com", True),
        ("mailto:a@example.com", True),
        ("tel:103", True),
        ("javascript:alert", False),
        ("data:image/png;base64,AA", False),
        ("intent://scan", False),
        ("//example.com", False),
    ],
)
async def test_markdown_links_only_allowed_schemes(editor, url, is_link):
    response = await open_article(editor, bodyMd=f"[ссылка]({url})")

    assert (url in get_links(response)) is is_link


async def test_event_time_is_city_time(editor, guest):
    event = await create_event(editor, startsAt="2027-01-31T19:30:00Z")

    response = await guest.get(f"/share/events/{event['id']}", params={"lang": "kk"})

    assert get_open_graph(response)["og:description"] == "1 ақпан 2027, 00:30 · Филармония"


@pytest.mark.parametrize(("kind", "create"), [("news", create_article), ("events", create_event)])
async def test_draft_is_not_found(editor, kind, create):
    item = await create(editor, status="draft")

    assert (await editor.get(f"/share/{kind}/{item['id']}")).status_code == 404


@pytest.mark.parametrize("path", [f"news/{UUID(int=1)}", "news/truncated", f"users/{UUID(int=1)}"])
async def test_broken_link_gets_a_page(guest, path):
    response = await guest.get(f"/share/{path}")

    assert response.status_code == 404
    assert "<h1>Страница не найдена</h1>" in response.text
