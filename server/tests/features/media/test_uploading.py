import asyncio
import errno
from dataclasses import replace
from datetime import timedelta

import pytest
from PIL import Image

from qalada.core.body_limit import MEGABYTE
from qalada.features.media import uploading
from tests.support.media import (
    build_photo,
    build_video,
    create_media,
    encode_image,
    list_stored_files,
    post_media,
)
from tests.support.responses import get_item_values, get_json


def pad_content(content, byte_count):
    return content.ljust(byte_count, b"\0")


async def test_upload_is_pending_in_my_media(user):
    await create_media(user, caption=" Байтерек ")

    [item] = get_json(await user.get("/me/media"))["items"]

    assert (item["type"], item["status"], item["caption"]) == ("photo", "pending", "Байтерек")


async def test_content_decides_the_type(user):
    files = {"file": ("photo.jpg", build_video(), "image/jpeg")}

    assert get_json(await user.post("/media", files=files))["type"] == "video"


@pytest.mark.parametrize(
    ("build_content", "status_code", "expected_text"),
    [
        pytest.param(lambda: pad_content(build_photo(), 10 * MEGABYTE + 1), 413, "10 МБ"),
        pytest.param(lambda: pad_content(build_video(), 100 * MEGABYTE + 1), 413, "100 МБ"),
        pytest.param(lambda: build_video(seconds=61.5), 422, "60 секунд"),
        pytest.param(lambda: build_video(size=(4098, 16)), 422, "4K"),
        pytest.param(
            lambda: encode_image(Image.new("1", (10_001, 10_000)), "PNG"), 422, "100 мегапикселей"
        ),
        pytest.param(lambda: b"#EXTM3U\nsegment.ts\n", 422, "не поддерживается"),
        pytest.param(lambda: build_photo(image_format="GIF"), 422, "не поддерживается"),
        pytest.param(lambda: build_photo((640, 480))[:-2000], 422, "повреждён"),
        pytest.param(lambda: build_photo(image_format="HEIF")[:-20], 422, "повреждён"),
        pytest.param(lambda: build_video()[:500], 422, "повреждён"),
        pytest.param(lambda: b"", 422, "Выберите файл"),
    ],
)
async def test_refusal_names_its_cause(user, build_content, status_code, expected_text):
    response = await post_media(user, build_content())

    assert response.status_code == status_code
    assert expected_text in response.json()["message"]


@pytest.mark.parametrize(
    "build_content",
    [lambda: pad_content(build_photo(), 10 * MEGABYTE), lambda: build_video(seconds=61)],
    ids=["10 MB photo", "61 s video"],
)
async def test_file_at_its_limit_is_accepted(user, build_content):
    assert (await post_media(user, build_content())).status_code == 201


@pytest.mark.parametrize("caption", ["я" * 301, "a\0b"], ids=["too long", "NUL"])
async def test_invalid_caption_is_named(user, caption):
    response = await post_media(user, caption=caption)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["caption"])


async def test_guest_is_refused_before_the_body_is_read(guest):
    async def fail_on_read():
        pytest.fail("the request body was read")
        yield b""

    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    assert (await guest.post("/media", content=fail_on_read(), headers=headers)).status_code == 401


async def test_retry_with_the_same_key_returns_the_first_item(user):
    first = await create_media(user, key="upload-1")

    assert await create_media(user, key="upload-1") == first


async def test_parallel_retries_store_one_item(user, settings):
    items = await asyncio.gather(*(create_media(user, key="upload-1") for _ in range(4)))

    assert (len({item["id"] for item in items}), len(list_stored_files(settings))) == (1, 2)


async def test_key_is_private_to_its_user(user, editor):
    first = await create_media(user, key="upload-1")

    assert (await create_media(editor, key="upload-1"))["id"] != first["id"]


@pytest.mark.parametrize(("hours", "status_code"), [(23, 429), (24, 201)])
async def test_upload_limit_lasts_a_day(user, clock, monkeypatch, hours, status_code):
    monkeypatch.setattr(uploading, "UPLOAD_LIMIT", replace(uploading.UPLOAD_LIMIT, max_count=1))
    await create_media(user)
    clock.advance(timedelta(hours=hours))

    assert (await post_media(user)).status_code == status_code


async def test_full_disk_leaves_no_row_and_no_file(user, settings, monkeypatch):
    def raise_no_space(*_arguments):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("shutil.copyfileobj", raise_no_space)

    response = await post_media(user)

    assert (response.status_code, response.json()["code"]) == (503, "storage_full")
    assert get_item_values(await user.get("/me/media"), "id") == []
    assert list_stored_files(settings) == []
