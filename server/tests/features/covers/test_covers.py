from datetime import timedelta
from uuid import uuid4

import pytest

from qalada.features.covers.jobs import delete_unused_covers
from tests.support.events import create_event
from tests.support.media import build_photo, build_video, download_image, list_stored_files
from tests.support.news import create_article
from tests.support.responses import get_item_values, get_json


async def post_cover(editor, content):
    return await editor.post("/editor/images", files={"file": ("cover", content)})


@pytest.fixture
async def cover(editor):
    return get_json(await post_cover(editor, build_photo((2400, 1200))))


async def run_cleanup_after(runtime, clock, days):
    clock.advance(timedelta(days=days))
    await delete_unused_covers(runtime)


@pytest.mark.parametrize(("field", "size"), [("url", (1920, 960)), ("thumbUrl", (800, 400))])
async def test_cover_is_resized(cover, guest, field, size):
    assert (await download_image(guest, cover[field])).size == size


async def test_cover_is_cached_as_immutable(cover, guest):
    assert "immutable" in (await guest.head(cover["url"])).headers["cache-control"]


async def test_event_list_links_the_thumbnail(cover, editor, guest):
    await create_event(editor, coverUrl=cover["url"])

    assert get_item_values(await guest.get("/events"), "coverThumbUrl") == [cover["thumbUrl"]]


async def test_unknown_cover_is_not_found(guest):
    assert (await guest.get(f"/covers/{uuid4()}.jpg")).status_code == 404


async def test_video_is_refused_as_a_cover(editor):
    response = await post_cover(editor, build_video())

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_file")


@pytest.mark.usefixtures("cover")
@pytest.mark.parametrize(("days", "file_count"), [(29, 2), (31, 0)])
async def test_unreferenced_cover_is_kept_for_30_days(runtime, clock, days, file_count):
    await run_cleanup_after(runtime, clock, days)

    assert len(list_stored_files(runtime.settings)) == file_count


@pytest.mark.parametrize(
    ("create", "field"),
    [
        (create_article, "coverUrl"),
        (create_article, "bodyMd"),
        (create_event, "coverUrl"),
        (create_event, "descriptionMd"),
    ],
)
async def test_referenced_cover_is_kept(cover, editor, runtime, clock, create, field):
    await create(editor, status="draft", **{field: cover["url"]})

    await run_cleanup_after(runtime, clock, days=31)

    assert (await editor.get(cover["url"])).status_code == 200


@pytest.mark.parametrize(("days", "file_count"), [(29, 2), (31, 0)])
async def test_cover_is_kept_for_30_days_after_its_last_use(
    cover, editor, runtime, clock, days, file_count
):
    article = await create_article(editor, coverUrl=cover["url"])
    await run_cleanup_after(runtime, clock, days=100)
    await editor.delete(f"/editor/news/{article['id']}")
    await delete_unused_covers(runtime)

    await run_cleanup_after(runtime, clock, days)

    assert len(list_stored_files(runtime.settings)) == file_count
