"""Media as viewers and uploaders see it."""

from functools import cache
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import AnySelect, apply_keyset, build_keyset_parameters, fetch_keyset_rows
from qalada.core.pagination import Page, PageQuery, create_page
from qalada.features.accounts.locking import lock_account
from qalada.features.blocks.service import is_blocked_by_viewer
from qalada.features.media.files import delete_item_files, delete_item_rows
from qalada.features.media.rules import create_file_token, is_valid_file_token
from qalada.features.media.schemas import OwnMedia, PublicMedia
from qalada.features.rate_limits.service import consume_rate_limit
from qalada.features.reviews.limits import REPORT_LIMIT
from qalada.integrations.file_storage import FileGroup
from qalada.models.media import MediaItem, MediaReport, MediaStatus
from qalada.models.user import User
from qalada.runtime import Runtime

PUBLIC_STATEMENT = select(
    MediaItem.id,
    MediaItem.user_id,
    User.display_name.label("author_name"),
    MediaItem.type,
    MediaItem.caption,
    MediaItem.duration_sec,
    MediaItem.status,
    MediaItem.created_at,
    MediaItem.file_id,
    MediaItem.thumb_id,
    MediaItem.width,
    MediaItem.height,
).join_from(MediaItem, User)
OWN_STATEMENT = PUBLIC_STATEMENT.add_columns(
    MediaItem.original_id.is_not(None).label("is_converting"), MediaItem.reject_reason
)
FILE_STATUS_STATEMENT = select(MediaItem.status).where(
    MediaItem.id == bindparam("media_id"),
    (MediaItem.file_id == bindparam("name")) | (MediaItem.thumb_id == bindparam("name")),
)


def resolve_file_urls(row: RowMapping, runtime: Runtime) -> dict[str, Any]:
    """Return the columns of `row` with `file_url` and `thumb_url`, signed unless it is approved."""
    base_url = f"{runtime.settings.public_url}/media/{row['id']}/files"
    query = ""
    if row["status"] is not MediaStatus.APPROVED:
        query = f"?token={create_file_token(runtime.settings.secret_key, row['id'], runtime.now)}"
    return {
        **row,
        "file_url": row["file_id"] and f"{base_url}/{row['file_id']}{query}",
        "thumb_url": row["thumb_id"] and f"{base_url}/{row['thumb_id']}{query}",
    }


@cache
def build_feed_statement(*, has_viewer: bool, has_cursor: bool) -> AnySelect:
    statement = PUBLIC_STATEMENT.where(MediaItem.status == MediaStatus.APPROVED)
    if has_viewer:
        statement = statement.where(~is_blocked_by_viewer(MediaItem.user_id))
    return apply_keyset(statement, MediaItem.created_at, has_cursor=has_cursor)


async def list_feed(
    connection: AsyncConnection, runtime: Runtime, query: PageQuery, viewer_id: UUID | None
) -> Page[PublicMedia]:
    result = await connection.execute(
        build_feed_statement(has_viewer=bool(viewer_id), has_cursor=bool(query.cursor)),
        build_keyset_parameters(query) | {"viewer_id": viewer_id},
    )
    items = [PublicMedia(**resolve_file_urls(row, runtime)) for row in result.mappings()]
    return create_page(items, query, lambda item: (item.created_at, item.id))


async def list_own_media(
    connection: AsyncConnection, runtime: Runtime, query: PageQuery, user_id: UUID
) -> Page[OwnMedia]:
    statement = OWN_STATEMENT.where(MediaItem.user_id == user_id)
    result = await fetch_keyset_rows(connection, statement, query, MediaItem.created_at)
    items = [OwnMedia(**resolve_file_urls(row, runtime)) for row in result.mappings()]
    return create_page(items, query, lambda item: (item.created_at, item.id))


async def locate_file(
    connection: AsyncConnection, runtime: Runtime, media_id: UUID, name: str, token: str
) -> tuple[Path, MediaStatus]:
    """Return the path of the file `name`, if its item is approved or `token` is valid."""
    status = await connection.scalar(FILE_STATUS_STATEMENT, {"media_id": media_id, "name": name})
    if status is None or not (
        status is MediaStatus.APPROVED
        or is_valid_file_token(runtime.settings.secret_key, media_id, runtime.now, token)
    ):
        raise NotFoundError
    directory = runtime.integrations.file_storage.get_directory(FileGroup.MEDIA, media_id)
    return directory / name, status


async def delete_item(runtime: Runtime, media_id: UUID, user_id: UUID) -> None:
    async with runtime.database.begin() as connection:
        deleted_ids = await delete_item_rows(
            connection, MediaItem.id == media_id, MediaItem.user_id == user_id
        )
    if not deleted_ids:
        raise NotFoundError
    await delete_item_files(runtime, deleted_ids)


async def report_item(
    connection: AsyncConnection, runtime: Runtime, media_id: UUID, reporter_id: UUID
) -> None:
    """Put an approved item in the moderation queue. It stays public until an editor decides."""
    await lock_account(connection, reporter_id)
    author_id = await connection.scalar(
        select(MediaItem.user_id)
        .where(MediaItem.id == media_id, MediaItem.status == MediaStatus.APPROVED)
        .with_for_update(read=True)
    )
    if author_id is None:
        raise NotFoundError
    if author_id == reporter_id:
        return
    result = await connection.execute(
        insert(MediaReport)
        .values(media_id=media_id, user_id=reporter_id, created_at=runtime.now)
        .on_conflict_do_nothing()
    )
    if result.rowcount:
        await consume_rate_limit(connection, runtime, REPORT_LIMIT, reporter_id)
