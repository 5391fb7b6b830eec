"""Keeps the files of media items in step with their rows.

Files are written before the row that names them commits, and deleted after its deletion commits,
so a crash can leave a surplus file but never a missing one. A writer holds the item's file lock,
which tells the clean-up job that the file is not surplus.
"""

import asyncio
from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.integrations.file_storage import FileGroup, FileStorage
from qalada.models.media import MediaItem
from qalada.runtime import Runtime

FILE_NAMES_STATEMENT = select(
    MediaItem.id, MediaItem.file_id, MediaItem.thumb_id, MediaItem.original_id
)


def generate_file_name(extension: str) -> str:
    return f"{uuid4().hex}.{extension}"


async def try_lock_files(connection: AsyncConnection, media_id: UUID) -> bool:
    """Take the file lock of `media_id` until the transaction ends, unless another holds it."""
    key = func.hashtextextended(f"media_files:{media_id}", 0)
    return bool(await connection.scalar(select(func.pg_try_advisory_xact_lock(key))))


async def delete_item_files(runtime: Runtime, media_ids: Iterable[UUID]) -> None:
    storage = runtime.integrations.file_storage
    for media_id in media_ids:
        await asyncio.to_thread(storage.delete_files, FileGroup.MEDIA, media_id)


async def delete_surplus_files(runtime: Runtime, media_id: UUID) -> None:
    """Delete the files of `media_id` that its row does not name, or all if it has no row."""
    storage = runtime.integrations.file_storage
    async with runtime.database.begin() as connection:
        if not await try_lock_files(connection, media_id):
            return
        result = await connection.execute(FILE_NAMES_STATEMENT.where(MediaItem.id == media_id))
        retained_names = {name for _id, *names in result for name in names if name}
        await asyncio.to_thread(storage.delete_files, FileGroup.MEDIA, media_id, retained_names)


async def delete_all_surplus_files(runtime: Runtime) -> None:
    stored_names = await asyncio.to_thread(list_stored_names, runtime.integrations.file_storage)
    async with runtime.database.connect() as connection:
        result = await connection.execute(FILE_NAMES_STATEMENT)
    referenced_names = {row[0]: {name for name in row[1:] if name} for row in result}
    for media_id, names in stored_names.items():
        if names != referenced_names.get(media_id):
            await delete_surplus_files(runtime, media_id)


def list_stored_names(storage: FileStorage) -> dict[UUID, set[str]]:
    return {
        media_id: {path.name for path in directory.glob("*")}
        for media_id, directory in storage.list_directories(FileGroup.MEDIA).items()
    }
