import asyncio
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Uuid, cast, func, select, union
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.uploads import Upload
from qalada.features.covers.rules import COVER_PATH_PREFIX, get_thumb_url
from qalada.features.covers.schemas import CoverImage
from qalada.features.media.decoding import run_decoder
from qalada.features.media.errors import UnsupportedImageError
from qalada.features.media.photos import convert_photo
from qalada.integrations.file_storage import UUID_PATTERN, FileGroup, FileStorage
from qalada.models.event import Event
from qalada.models.news import NewsItem
from qalada.runtime import Runtime

IMAGE_NAME = "image.jpg"
THUMB_NAME = "thumb.jpg"
IMAGE_BOUNDS = (1920, 1920)
# A portrait cover is cropped to the width of a card, so only the width is tight.
THUMB_BOUNDS = (800, 1600)
# A cover may be referenced only by an unsent form on an editor's phone.
GRACE_PERIOD = timedelta(days=30)


async def create_cover(runtime: Runtime, upload: Upload) -> CoverImage:
    photo = await run_decoder(lambda: convert_photo(upload, IMAGE_BOUNDS, THUMB_BOUNDS))
    if photo is None:
        raise UnsupportedImageError
    cover_id = uuid4()
    files = {IMAGE_NAME: photo.image, THUMB_NAME: photo.thumb}
    storage = runtime.integrations.file_storage
    await asyncio.to_thread(storage.save_files, FileGroup.COVERS, cover_id, files)
    url = f"{runtime.settings.public_url}{COVER_PATH_PREFIX}{cover_id}.jpg"
    return CoverImage(url=url, thumb_url=get_thumb_url(url))


async def delete_unreferenced_covers(runtime: Runtime) -> None:
    storage = runtime.integrations.file_storage
    cover_ids = await asyncio.to_thread(list_covers_before, storage, runtime.now - GRACE_PERIOD)
    if not cover_ids:
        return
    async with runtime.database.connect() as connection:
        cover_ids -= await list_referenced_covers(connection)
    for cover_id in cover_ids:
        await asyncio.to_thread(storage.delete_files, FileGroup.COVERS, cover_id)


def list_covers_before(storage: FileStorage, cutoff: datetime) -> set[UUID]:
    return {
        cover_id
        for cover_id, directory in storage.list_directories(FileGroup.COVERS).items()
        if directory.stat().st_mtime < cutoff.timestamp()
    }


async def list_referenced_covers(connection: AsyncConnection) -> set[UUID]:
    """Return the covers that are in use, as a cover or as an image in Markdown."""
    columns = (NewsItem.cover_url, NewsItem.body_md, Event.cover_url, Event.description_md)
    pattern = f"{COVER_PATH_PREFIX}({UUID_PATTERN})"
    statements = [
        select(cast(func.array_to_string(func.regexp_matches(column, pattern, "g"), ""), Uuid))
        for column in columns
    ]
    return set(await connection.scalars(union(*statements)))
