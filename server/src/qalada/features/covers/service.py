import asyncio
from uuid import uuid4

from sqlalchemy import insert

from qalada.core.uploads import Upload
from qalada.features.covers.rules import COVER_PATH_PREFIX, get_thumb_url
from qalada.features.covers.schemas import CoverImage
from qalada.features.media.decoding import run_decoder
from qalada.features.media.errors import UnsupportedImageError
from qalada.integrations.file_storage import FileGroup
from qalada.models.cover import Cover
from qalada.runtime import Runtime

IMAGE_NAME = "image.jpg"
THUMB_NAME = "thumb.jpg"
IMAGE_BOUNDS = (1920, 1920)
# A portrait cover is cropped to the width of a card, so only the width is tight.
THUMB_BOUNDS = (800, 1600)


async def create_cover(runtime: Runtime, upload: Upload) -> CoverImage:
    # A process that serves only reads does not load Pillow.
    from qalada.features.media.photos import convert_photo

    photo = await run_decoder(lambda: convert_photo(upload, IMAGE_BOUNDS, THUMB_BOUNDS))
    if photo is None:
        raise UnsupportedImageError
    cover_id = uuid4()
    # The row comes first, so that the clean-up also finds the files of an interrupted upload.
    async with runtime.database.begin() as connection:
        await connection.execute(insert(Cover).values(id=cover_id, unused_since=runtime.now))
    files = {IMAGE_NAME: photo.image, THUMB_NAME: photo.thumb}
    storage = runtime.integrations.file_storage
    await asyncio.to_thread(storage.save_files, FileGroup.COVERS, cover_id, files)
    url = f"{runtime.settings.public_url}{COVER_PATH_PREFIX}{cover_id}.jpg"
    return CoverImage(url=url, thumb_url=get_thumb_url(url))
