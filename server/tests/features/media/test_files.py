from datetime import timedelta

import pytest

from tests.support.media import (
    build_video,
    create_approved_media,
    create_media,
    list_stored_files,
    moderate_media,
)
from tests.support.responses import get_item_values


@pytest.mark.parametrize("query", ["", "?token=", "?token=ә"])
async def test_pending_file_needs_a_signature(user, guest, query):
    url, _signature = (await create_media(user))["fileUrl"].split("?")

    assert (await guest.get(url + query)).status_code == 404


async def test_signature_is_valid_for_one_item_only(user, guest):
    url = (await create_media(user))["fileUrl"].split("?")[0]
    signature = (await create_media(user))["fileUrl"].split("?")[1]

    assert (await guest.get(f"{url}?{signature}")).status_code == 404


@pytest.mark.parametrize(("minutes", "status_code"), [(59, 200), (60, 404)])
async def test_signature_expires_within_an_hour(user, guest, clock, minutes, status_code):
    item = await create_media(user)
    clock.advance(timedelta(minutes=minutes))

    assert (await guest.get(item["fileUrl"])).status_code == status_code


async def test_signed_url_is_stable_between_requests(user, clock):
    item = await create_media(user)
    clock.advance(timedelta(minutes=29))

    assert get_item_values(await user.get("/me/media"), "thumbUrl") == [item["thumbUrl"]]


async def test_pending_file_is_not_cached_by_proxies(user):
    response = await user.get((await create_media(user))["fileUrl"])

    assert response.headers["cache-control"].startswith("private")


async def test_approved_file_is_cached_for_an_hour(user, editor, guest):
    response = await guest.head((await create_approved_media(user, editor))["fileUrl"])

    assert response.headers["cache-control"] == "public, max-age=3600"


async def test_range_request_returns_a_part(user):
    item = await create_media(user)

    response = await user.get(item["fileUrl"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"\xff\xd8")


async def test_withdrawn_file_is_no_longer_public(user, editor, guest):
    item = await create_approved_media(user, editor)

    await moderate_media(editor, item, "rejected")

    assert (await guest.get(item["fileUrl"])).status_code == 404


@pytest.mark.parametrize("is_video", [False, True])
async def test_deletion_removes_the_files(user, settings, is_video):
    item = await create_media(user, build_video() if is_video else None)

    await user.delete(f"/media/{item['id']}")

    assert list_stored_files(settings) == []


async def test_item_of_another_user_cannot_be_deleted(user, editor, settings):
    item = await create_media(user)

    response = await editor.delete(f"/media/{item['id']}")

    assert (response.status_code, len(list_stored_files(settings))) == (404, 2)
