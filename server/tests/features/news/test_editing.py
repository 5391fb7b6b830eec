from datetime import timedelta

import pytest

from tests.support.news import build_article, create_article
from tests.support.responses import get_all_items, get_item_values, get_json


async def replace_article(editor, article, **fields):
    body = build_article(version=article["version"], **fields)
    return await editor.put(f"/editor/news/{article['id']}", json=body)


async def test_first_publication_sets_the_time(editor, clock):
    draft = await create_article(editor, status="draft")
    clock.advance(timedelta(hours=2))

    published = get_json(await replace_article(editor, draft, status="published"))

    assert published["publishedAt"] == "2027-01-13T09:00:00Z"


async def test_publication_time_survives_an_edit(editor, clock):
    article = await create_article(editor)
    clock.advance(timedelta(days=1))

    edited = get_json(await replace_article(editor, article, title="Исправлено"))

    assert edited["publishedAt"] == article["publishedAt"]


@pytest.mark.parametrize(
    ("stored", "status", "expected"),
    [
        ("2027-02-01T00:00:00Z", "published", "2027-01-13T07:00:00Z"),
        ("2027-02-01T00:00:00Z", "draft", None),
        ("2027-01-01T00:00:00Z", "published", "2027-01-01T00:00:00Z"),
    ],
)
async def test_null_cancels_only_a_future_publication_time(editor, stored, status, expected):
    article = await create_article(editor, publishedAt=stored)

    edited = get_json(await replace_article(editor, article, status=status, publishedAt=None))

    assert edited["publishedAt"] == expected


async def test_update_from_an_outdated_version_is_refused(editor):
    article = await create_article(editor)
    await replace_article(editor, article, title="Первая правка")

    response = await replace_article(editor, article, title="Вторая правка")

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_deleted_article_is_not_found(editor):
    article = await create_article(editor)

    await editor.delete(f"/editor/news/{article['id']}")

    assert (await editor.get(f"/editor/news/{article['id']}")).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "  "),
        ("title", "я" * 201),
        ("title", "a\0b"),
        ("bodyMd", "x" * 100_001),
        ("coverUrl", "javascript:alert(1)"),
        ("publishedAt", "2027-01-01T00:00:00"),
        ("publishedAt", "0001-01-01T00:00:00+05:00"),
    ],
    ids=lambda value: repr(value[:20]),
)
async def test_invalid_field_is_named(editor, field, value):
    response = await editor.post("/editor/news", json=build_article(**{field: value}))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_list_is_filtered_by_status(editor):
    await create_article(editor, title="Черновик", status="draft")
    await create_article(editor, title="Опубликована")

    response = await editor.get("/editor/news", params={"status": "draft"})

    assert get_item_values(response, "title") == ["Черновик"]


async def test_list_search_ignores_case(editor):
    await create_article(editor, title="Новый МОСТ")
    await create_article(editor, title="Новый парк")

    response = await editor.get("/editor/news", params={"q": "мост"})

    assert get_item_values(response, "title") == ["Новый МОСТ"]


async def test_list_pages_cover_every_article(editor):
    for _ in range(3):
        await create_article(editor)

    items = await get_all_items(editor, "/editor/news", limit=2)

    assert len({item["id"] for item in items}) == 3
