"""Converts uploaded videos.

A worker owns a video while it holds the item's file lock. The lock ends with the worker's
connection, so a crashed conversion is picked up at once. Unlike a row lock, it does not make
deletion or moderation wait.
"""

import asyncio
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import Row, select, update

from qalada.core.language import Language, Message
from qalada.core.uploads import StorageFullError, translate_full_disk_error
from qalada.features.media.files import delete_surplus_files, generate_file_name, try_lock_files
from qalada.features.media.video_conversion import VideoConversionError, convert_video
from qalada.integrations.file_storage import FileGroup, FileStorage
from qalada.models.media import MediaItem, MediaStatus
from qalada.models.user import User
from qalada.runtime import Runtime

# Stops a file that crashes the decoder from crashing the worker forever.
MAX_ATTEMPT_COUNT = 5

CONVERSION_FAILED = Message(
    ru="Не удалось обработать видео. Попробуйте загрузить другой файл.",
    kk="Бейнені өңдеу мүмкін болмады. Басқа файл жүктеп көріңіз.",
)

logger = structlog.get_logger()


async def list_unconverted_videos(runtime: Runtime) -> list[UUID]:
    """Return the queue, oldest first. A video whose original is missing waits for its restore."""
    async with runtime.database.connect() as connection:
        result = await connection.execute(
            select(MediaItem.id, MediaItem.original_id)
            .where(MediaItem.original_id.is_not(None))
            .order_by(MediaItem.created_at)
        )
    list_file_names = runtime.integrations.file_storage.list_file_names
    return [
        media_id
        for media_id, original_id in result
        if original_id in await asyncio.to_thread(list_file_names, FileGroup.MEDIA, media_id)
    ]


async def process_video(runtime: Runtime, media_id: UUID) -> bool:
    """Convert or reject `media_id`. Return False if another run has it or has finished it."""
    try:
        async with runtime.database.begin() as connection:
            if not await try_lock_files(connection, media_id):
                return False
            values = await attempt_conversion(runtime, media_id)
            if values is None:
                return False
            await connection.execute(
                update(MediaItem).where(MediaItem.id == media_id).values(**values, original_id=None)
            )
            return True
    finally:
        await delete_surplus_files(runtime, media_id)


async def attempt_conversion(runtime: Runtime, media_id: UUID) -> dict[str, object] | None:
    """Return the item's new column values, or None if it no longer awaits conversion."""
    attempt = await add_attempts(runtime, media_id, 1)
    if attempt is None:
        return None
    original_id, attempt_count, language = attempt
    storage = runtime.integrations.file_storage
    try:
        if attempt_count > MAX_ATTEMPT_COUNT:
            raise VideoConversionError(f"{MAX_ATTEMPT_COUNT} attempts did not finish")
        with translate_full_disk_error():
            return await asyncio.to_thread(write_converted_files, storage, media_id, original_id)
    except VideoConversionError as error:
        logger.warning("video_conversion_failed", media_id=str(media_id), reason=str(error))
        reason = CONVERSION_FAILED.translate(language)
        return {"status": MediaStatus.REJECTED, "reject_reason": reason}
    except FileNotFoundError:
        # The uploader has just deleted the item.
        return None
    except StorageFullError:
        # The file is not at fault, so it stays queued until there is space.
        await add_attempts(runtime, media_id, -1)
        raise


async def add_attempts(
    runtime: Runtime, media_id: UUID, increment: int
) -> Row[Any, int, Language] | None:
    """Change the attempt count in its own transaction, so that the count survives a crash."""
    async with runtime.database.begin() as connection:
        result = await connection.execute(
            update(MediaItem)
            .where(
                MediaItem.id == media_id,
                MediaItem.original_id.is_not(None),
                MediaItem.user_id == User.id,
            )
            .values(conversion_attempt_count=MediaItem.conversion_attempt_count + increment)
            .returning(MediaItem.original_id, MediaItem.conversion_attempt_count, User.language)
        )
    return result.one_or_none()


def write_converted_files(
    storage: FileStorage, media_id: UUID, original_id: str
) -> dict[str, object]:
    # Each attempt writes new names, so a worker that lost its lock overwrites nothing.
    file_id, thumb_id = generate_file_name("mp4"), generate_file_name("jpg")
    directory = storage.get_directory(FileGroup.MEDIA, media_id)
    size = convert_video(directory / original_id, directory / file_id, directory / thumb_id)
    storage.sync_files(FileGroup.MEDIA, media_id)
    return {"file_id": file_id, "thumb_id": thumb_id, "width": size.width, "height": size.height}
