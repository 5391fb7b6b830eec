from datetime import timedelta

import pytest

from tests.support.media import create_approved_media, create_media, moderate_media
from tests.support.responses import get_all_items, get_item_values

QUEUE_PATH = "/editor/moderation/media"


@pytest.fixture
async def reporter(sign_in):
    return await sign_in("reporter@example.com")


@pytest.fixture
async def reported_item(user, editor, reporter):
    item = await create_approved_media(user, editor, caption="reported")
    await reporter.post(f"/media/{item['id']}/reports")
    return item


@pytest.fixture
async def items_of_each_status(user, editor, clock, reported_item):
    for status in ("approved", "rejected", "pending"):
        clock.advance(timedelta(minutes=1))
        item = await create_media(user, caption=status)
        if status != "pending":
            await moderate_media(editor, item, status)


@pytest.mark.usefixtures("items_of_each_status")
async def test_feed_lists_approved_items_newest_first(guest):
    items = await get_all_items(guest, "/media", limit=1)

    assert [item["caption"] for item in items] == ["approved", "reported"]


async def test_feed_names_the_author(user, editor, guest):
    await user.patch("/me", json={"displayName": "Айгерим"})
    await create_approved_media(user, editor)

    assert get_item_values(await guest.get("/media"), "authorName") == ["Айгерим"]


async def test_my_media_omits_the_items_of_other_users(user, editor):
    await create_approved_media(editor, editor)

    assert get_item_values(await user.get("/me/media"), "id") == []


@pytest.mark.usefixtures("items_of_each_status")
@pytest.mark.parametrize(
    ("params", "expected_captions"),
    [
        ({}, ["reported", "pending"]),
        ({"status": "pending"}, ["pending"]),
        ({"status": "reported"}, ["reported"]),
        ({"status": "approved"}, ["approved", "reported"]),
        ({"status": "rejected"}, ["rejected"]),
    ],
)
async def test_queue_is_filtered_by_status(editor, params, expected_captions):
    items = await get_all_items(editor, QUEUE_PATH, limit=1, **params)

    assert [item["caption"] for item in items] == expected_captions


async def test_uploader_sees_the_rejection_reason(user, editor):
    await moderate_media(editor, await create_media(user), "rejected", rejectReason="Повтор")

    assert get_item_values(await user.get("/me/media"), "rejectReason") == ["Повтор"]


async def test_repeated_report_counts_once(reported_item, reporter, editor):
    await reporter.post(f"/media/{reported_item['id']}/reports")

    assert get_item_values(await editor.get(QUEUE_PATH), "reportCount") == [1]


async def test_author_cannot_report_their_own_item(user, editor):
    item = await create_approved_media(user, editor)

    await user.post(f"/media/{item['id']}/reports")

    assert get_item_values(await editor.get(QUEUE_PATH), "id") == []


async def test_pending_item_cannot_be_reported(user, reporter):
    item = await create_media(user)

    assert (await reporter.post(f"/media/{item['id']}/reports")).status_code == 404


@pytest.mark.parametrize("status", ["approved", "rejected"])
async def test_decision_clears_the_reports(reported_item, editor, status):
    await moderate_media(editor, reported_item, status)

    assert get_item_values(await editor.get(QUEUE_PATH), "id") == []


async def test_feed_hides_a_blocked_author_from_the_blocker_only(user, editor, reporter):
    item = await create_approved_media(user, editor)

    await reporter.put(f"/me/blocks/{user.user_id}")

    feeds = [get_item_values(await viewer.get("/media"), "id") for viewer in (reporter, editor)]
    assert feeds == [[], [item["id"]]]
