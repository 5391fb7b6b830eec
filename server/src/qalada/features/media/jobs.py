import asyncio

import structlog
from sqlalchemy import select

from qalada.features.media.conversion_queue import list_unconverted_videos, process_video
from qalada.features.media.files import delete_surplus_files, list_file_names
from qalada.integrations.file_storage import FileGroup
from qalada.models.media import OrphanedMedia
from qalada.runtime import Runtime

logger = structlog.get_logger()


async def convert_next_video(runtime: Runtime) -> None:
    """Convert the oldest video that no other run is converting."""
    for media_id in await list_unconverted_videos(runtime):
        if await process_video(runtime, media_id):
            return


async def clean_up_media_files(runtime: Runtime) -> None:
    storage = runtime.integrations.file_storage
    stored_names = await asyncio.to_thread(storage.list_files, FileGroup.MEDIA)
    async with runtime.database.connect() as connection:
        orphaned_ids = set(await connection.scalars(select(OrphanedMedia.id)))
        referenced_names = await list_file_names(connection)
    incomplete_count = 0
    for media_id, names in referenced_names.items():
        if not names <= stored_names.get(media_id, set()):
            incomplete_count += 1
        elif names < stored_names.get(media_id, set()):
            await delete_surplus_files(runtime, media_id)
    for media_id in orphaned_ids:
        await delete_surplus_files(runtime, media_id)
    if incomplete_count:
        logger.warning("media_files_missing", item_count=incomplete_count)
    if unknown_ids := stored_names.keys() - referenced_names.keys() - orphaned_ids:
        logger.warning("unknown_media_directories", count=len(unknown_ids))
