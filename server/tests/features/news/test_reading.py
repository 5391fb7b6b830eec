from datetime import timedelta

import pytest

from tests.support.news import create_article
from tests.support.responses import get_all_items, get_item_values, get_json


async def test_list_starts_empty(guest):
    assert get_json(await guest.get("/news")) == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(("scope", "expected"), [("city", ["Город"]), ("country", ["Страна"])])
async def test_list_is_filtered_by_scope(guest, editor, scope, expected):
    await create_article(editor, title="Город", scope="city")
    await create_article(editor, title="Страна", scope="country")

    assert get_item_values(await guest.get("/news", params={"scope": scope}), "title") == expected


async def test_list_is_newest_first(guest, editor):
    await create_article(editor, title="Новая", publishedAt="2027-01-02T00:00:00Z")
    await create_article(editor, title="Старая", publishedAt="2027-01-01T00:00:00Z")

    assert get_item_values(await guest.get("/news"), "title") == ["Новая", "Старая"]


async def test_list_omits_the_body(guest, editor):
    await create_article(editor)

    assert "bodyMd" not in get_json(await guest.get("/news"))["items"][0]


async def test_pages_with_equal_timestamps_have_no_repeats_or_gaps(guest, editor):
    articles = [await create_article(editor) for _ in range(5)]

    items = await get_all_items(guest, "/news", limit=2)

    assert sorted(item["id"] for item in items) == sorted(article["id"] for article in articles)


async def test_article_published_between_pages_does_not_shift_the_next_page(guest, editor):
    await create_article(editor, title="Первая", publishedAt="2027-01-01T00:00:00Z")
    await create_article(editor, title="Вторая", publishedAt="2027-01-02T00:00:00Z")
    cursor = get_json(await guest.get("/news", params={"limit": 1}))["nextCursor"]
    await create_article(editor, title="Третья")

    response = await guest.get("/news", params={"cursor": cursor})

    assert get_item_values(response, "title") == ["Первая"]


@pytest.mark.parametrize("cursor", ["not base64", "W10=", "курсор"])
async def test_malformed_cursor_is_a_field_error(guest, cursor):
    response = await guest.get("/news", params={"cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])


@pytest.mark.parametrize(
    "fields", [{"status": "draft"}, {"status": "archived"}, {"publishedAt": "2030-01-01T00:00:00Z"}]
)
async def test_list_holds_only_published_articles(guest, editor, fields):
    await create_article(editor, **fields)

    assert get_item_values(await guest.get("/news"), "id") == []


async def test_scheduled_article_appears_at_its_time(guest, editor, clock):
    article = await create_article(editor, publishedAt=(clock() + timedelta(hours=1)).isoformat())

    clock.advance(timedelta(hours=1))

    assert get_item_values(await guest.get("/news"), "id") == [article["id"]]


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"status": "published"}, 200),
        ({"status": "archived", "publishedAt": "2027-01-01T00:00:00Z"}, 200),
        ({"status": "draft"}, 404),
        ({"publishedAt": "2030-01-01T00:00:00Z"}, 404),
    ],
)
async def test_link_opens_only_after_publication(user, editor, fields, expected_status):
    article = await create_article(editor, **fields)

    assert (await user.get(f"/news/{article['id']}")).status_code == expected_status


async def test_editor_can_open_a_draft(editor):
    article = await create_article(editor, status="draft", bodyMd="Черновик")

    assert get_json(await editor.get(f"/news/{article['id']}"))["bodyMd"] == "Черновик"


async def test_uploaded_cover_has_a_thumbnail_url(guest, editor):
    await create_article(editor, coverUrl="http://api.test/covers/1.jpg")

    urls = get_item_values(await guest.get("/news"), "coverThumbUrl")

    assert urls == ["http://api.test/covers/1-thumb.jpg"]
