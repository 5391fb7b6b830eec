"""Keeps the files of media items in step with their rows.

Files are written before the row that names them commits, and deleted after its deletion commits,
so a crash can leave a surplus file but never a missing one. A writer holds the item's file lock,
which tells the clean-up that the file is not surplus.

A missing row is never a reason to delete: the database may be empty, older than the directory or
partly restored. A directory is deleted only if an `OrphanedMedia` row names it.
"""

import asyncio
from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.database import acquire_transaction_lock, try_acquire_transaction_lock
from qalada.integrations.file_storage import FileGroup
from qalada.models.media import MediaItem, OrphanedMedia
from qalada.runtime import Runtime


def generate_file_name(extension: str) -> str:
    return f"{uuid4().hex}.{extension}"


async def lock_files(connection: AsyncConnection, media_id: UUID) -> None:
    await acquire_transaction_lock(connection, f"media_files:{media_id}")


async def try_lock_files(connection: AsyncConnection, media_id: UUID) -> bool:
    return await try_acquire_transaction_lock(connection, f"media_files:{media_id}")


async def mark_orphaned(connection: AsyncConnection, media_id: UUID) -> None:
    await connection.execute(insert(OrphanedMedia).values(id=media_id))


async def unmark_orphaned(connection: AsyncConnection, media_id: UUID) -> bool:
    """Return whether `media_id` was marked."""
    result = await connection.execute(delete(OrphanedMedia).where(OrphanedMedia.id == media_id))
    return result.rowcount > 0


async def delete_item_rows(
    connection: AsyncConnection, *conditions: ColumnElement[bool]
) -> Sequence[UUID]:
    """Delete the matching items. Pass the returned IDs to `delete_item_files` after the commit."""
    deleted = delete(MediaItem).where(*conditions).returning(MediaItem.id).cte()
    media_ids = await connection.scalars(
        insert(OrphanedMedia).from_select(["id"], select(deleted)).returning(OrphanedMedia.id)
    )
    return media_ids.all()


async def delete_item_files(runtime: Runtime, media_ids: Iterable[UUID]) -> None:
    storage = runtime.integrations.file_storage
    for media_id in media_ids:
        await asyncio.to_thread(storage.delete_files, FileGroup.MEDIA, media_id)


async def list_file_names(
    connection: AsyncConnection, *conditions: ColumnElement[bool]
) -> dict[UUID, set[str]]:
    """Return the names of the files that each matching item refers to."""
    result = await connection.execute(
        select(MediaItem.id, MediaItem.file_id, MediaItem.thumb_id, MediaItem.original_id).where(
            *conditions
        )
    )
    return {row[0]: {name for name in row[1:] if name} for row in result}


async def delete_surplus_files(runtime: Runtime, media_id: UUID) -> None:
    """Delete the files of `media_id` that its row does not name, or all if it is orphaned."""
    storage = runtime.integrations.file_storage
    async with runtime.database.begin() as connection:
        if not await try_lock_files(connection, media_id):
            return
        names = (await list_file_names(connection, MediaItem.id == media_id)).get(media_id)
        if names is None:
            if await unmark_orphaned(connection, media_id):
                await delete_item_files(runtime, [media_id])
        # A row that names a missing file may be older than the other files.
        elif names <= await asyncio.to_thread(storage.list_file_names, FileGroup.MEDIA, media_id):
            await asyncio.to_thread(storage.delete_files, FileGroup.MEDIA, media_id, names)
