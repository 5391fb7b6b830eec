import asyncio
import shutil
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import delete

from dev.database import delete_all_rows
from qalada.features.covers.jobs import delete_unused_covers
from qalada.features.media import conversion_queue, uploading
from qalada.features.media.files import delete_item_rows
from qalada.features.media.jobs import clean_up_media_files, convert_next_video
from qalada.integrations.file_storage import FileGroup, FileStorage
from qalada.models.media import MediaItem
from qalada.models.news import NewsItem
from tests.support.media import build_photo, build_video, create_media, list_stored_files
from tests.support.news import create_article
from tests.support.responses import get_item_values, get_json


def get_item_directory(runtime, item):
    return runtime.integrations.file_storage.get_directory(FileGroup.MEDIA, UUID(item["id"]))


@pytest.fixture
async def content_files(user, editor, runtime):
    """The files of a photo, an unconverted video and a published cover."""
    await create_media(user)
    await create_media(user, build_video())
    cover = get_json(await editor.post("/editor/images", files={"file": ("a", build_photo())}))
    await create_article(editor, coverUrl=cover["url"])
    await delete_unused_covers(runtime)
    return list_stored_files(runtime.settings)


async def test_empty_database_deletes_no_file(content_files, runtime, clock):
    await delete_all_rows(runtime.database)

    for _ in range(2):
        clock.advance(timedelta(days=365))
        await clean_up_media_files(runtime)
        await delete_unused_covers(runtime)

    assert list_stored_files(runtime.settings) == content_files


async def test_partly_restored_database_deletes_no_file(content_files, runtime, clock):
    async with runtime.database.begin() as connection:
        await connection.execute(delete(MediaItem))
        await connection.execute(delete(NewsItem))
    clock.advance(timedelta(days=365))

    await clean_up_media_files(runtime)
    await delete_unused_covers(runtime)

    assert list_stored_files(runtime.settings) == content_files


async def test_row_that_is_older_than_its_directory_deletes_no_file(user, runtime):
    directory = get_item_directory(runtime, await create_media(user, build_video()))
    next(directory.iterdir()).rename(directory / "converted.mp4")

    await convert_next_video(runtime)
    await clean_up_media_files(runtime)

    assert list_stored_files(runtime.settings) == [directory / "converted.mp4"]


async def test_video_stays_queued_until_its_original_is_restored(user, runtime, tmp_path):
    directory = get_item_directory(runtime, await create_media(user, build_video()))
    shutil.move(directory, tmp_path / "backup")
    for _ in range(conversion_queue.MAX_ATTEMPT_COUNT + 1):
        await convert_next_video(runtime)
    shutil.move(tmp_path / "backup", directory)

    await convert_next_video(runtime)

    assert get_item_values(await user.get("/me/media"), "width") == [64]


async def test_missing_original_delays_no_other_video(user, runtime, clock):
    shutil.rmtree(get_item_directory(runtime, await create_media(user, build_video())))
    clock.advance(timedelta(seconds=1))
    await create_media(user, build_video())

    await convert_next_video(runtime)

    assert get_item_values(await user.get("/me/media"), "isConverting") == [False, True]


async def test_partial_file_of_an_item_is_deleted(user, runtime):
    item = await create_media(user)
    expected_files = list_stored_files(runtime.settings)
    (get_item_directory(runtime, item) / "partial.mp4").touch()

    await clean_up_media_files(runtime)

    assert list_stored_files(runtime.settings) == expected_files


async def test_files_of_an_interrupted_deletion_are_deleted(user, runtime):
    await create_media(user)
    async with runtime.database.begin() as connection:
        await delete_item_rows(connection)

    await clean_up_media_files(runtime)

    assert list_stored_files(runtime.settings) == []


async def test_files_of_an_interrupted_upload_are_deleted(user, runtime, monkeypatch):
    def raise_error(*_arguments):
        raise MemoryError

    monkeypatch.setattr(uploading, "resolve_file_urls", raise_error)
    with pytest.raises(MemoryError):
        await create_media(user)

    await clean_up_media_files(runtime)

    assert list_stored_files(runtime.settings) == []


async def test_files_of_an_uncommitted_upload_are_kept(user, runtime, monkeypatch):
    loop, save_files = asyncio.get_running_loop(), FileStorage.save_files

    def save_and_clean_up(*arguments):
        save_files(*arguments)
        asyncio.run_coroutine_threadsafe(clean_up_media_files(runtime), loop).result()

    monkeypatch.setattr(FileStorage, "save_files", save_and_clean_up)

    await create_media(user)

    assert len(list_stored_files(runtime.settings)) == 2
