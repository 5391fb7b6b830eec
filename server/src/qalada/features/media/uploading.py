"""Turns an uploaded file into a pending media item."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.database import acquire_transaction_lock
from qalada.core.language import Message
from qalada.core.uploads import Upload
from qalada.features.accounts.locking import lock_account
from qalada.features.media.decoding import run_decoder
from qalada.features.media.files import (
    generate_file_name,
    lock_files,
    mark_orphaned,
    unmark_orphaned,
)
from qalada.features.media.rules import PHOTO_BOUNDS, THUMB_BOUNDS
from qalada.features.media.schemas import MediaUploadFields, OwnMedia
from qalada.features.media.service import OWN_STATEMENT, resolve_file_urls
from qalada.features.rate_limits.service import RateLimit, consume_rate_limit, release_rate_limits
from qalada.integrations.file_storage import FileGroup
from qalada.models.media import MediaItem, MediaStatus, MediaType
from qalada.runtime import Runtime

UPLOAD_LIMIT = RateLimit(
    name="uploads",
    max_count=50,
    window=timedelta(days=1),
    message=Message(
        ru="В сутки можно загрузить не больше {max_count} фото и видео.",
        kk="Тәулігіне ең көбі {max_count} фото мен бейне жүктеуге болады.",
    ),
)


@dataclass(frozen=True)
class PreparedMedia:
    column_values: dict[str, object]
    files: dict[str, BinaryIO]


async def find_item_by_key(
    connection: AsyncConnection, runtime: Runtime, user_id: UUID, idempotency_key: str
) -> OwnMedia | None:
    result = await connection.execute(
        OWN_STATEMENT.where(
            MediaItem.user_id == user_id, MediaItem.idempotency_key == idempotency_key
        )
    )
    row = result.mappings().one_or_none()
    return OwnMedia(**resolve_file_urls(row, runtime)) if row else None


async def check_upload_limit(connection: AsyncConnection, runtime: Runtime, user_id: UUID) -> None:
    """Raise if the daily limit is reached. Only a stored item counts towards it."""
    event_id = await consume_rate_limit(connection, runtime, UPLOAD_LIMIT, user_id)
    await release_rate_limits(connection, [event_id])


async def create_item(
    runtime: Runtime, upload: Upload, user_id: UUID, idempotency_key: str
) -> OwnMedia:
    """Store `upload`, or return the item that a parallel request stored under the same key."""
    fields = upload.parse_fields(MediaUploadFields)
    media = await run_decoder(lambda: prepare_media(upload))
    media_id = uuid4()
    # If the next transaction does not commit, this mark stays and the clean-up deletes the files.
    async with runtime.database.begin() as connection:
        await mark_orphaned(connection, media_id)
    async with runtime.database.begin() as connection:
        await lock_account(connection, user_id)
        await acquire_transaction_lock(connection, f"upload:{user_id}:{idempotency_key}")
        if item := await find_item_by_key(connection, runtime, user_id, idempotency_key):
            return item
        await consume_rate_limit(connection, runtime, UPLOAD_LIMIT, user_id)
        await connection.execute(
            insert(MediaItem).values(
                id=media_id,
                user_id=user_id,
                idempotency_key=idempotency_key,
                caption=fields.caption,
                status=MediaStatus.PENDING,
                created_at=runtime.now,
                **media.column_values,
            )
        )
        await lock_files(connection, media_id)
        await unmark_orphaned(connection, media_id)
        storage = runtime.integrations.file_storage
        await asyncio.to_thread(storage.save_files, FileGroup.MEDIA, media_id, media.files)
        result = await connection.execute(OWN_STATEMENT.where(MediaItem.id == media_id))
        return OwnMedia(**resolve_file_urls(result.mappings().one(), runtime))


def prepare_media(upload: Upload) -> PreparedMedia:
    """Identify `upload` by its content. A photo is converted here, a video by the worker."""
    # Pillow takes 6 MB and FFmpeg 13 MB, which a process that serves only reads does not need.
    from qalada.features.media.photos import convert_photo

    photo = convert_photo(upload, PHOTO_BOUNDS, THUMB_BOUNDS)
    if photo is None:
        from qalada.features.media.video_probe import probe_video

        original_id = generate_file_name("original")
        return PreparedMedia(
            column_values={
                "type": MediaType.VIDEO,
                "duration_sec": probe_video(upload.file),
                "original_id": original_id,
            },
            files={original_id: upload.file},
        )
    file_id, thumb_id = generate_file_name("jpg"), generate_file_name("jpg")
    return PreparedMedia(
        column_values={
            "type": MediaType.PHOTO,
            "file_id": file_id,
            "thumb_id": thumb_id,
            "width": photo.width,
            "height": photo.height,
        },
        files={file_id: photo.image, thumb_id: photo.thumb},
    )
