"""Media as editors moderate it."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import fetch_keyset_rows
from qalada.core.pagination import Page, create_page
from qalada.features.media.errors import VideoNotConvertedError
from qalada.features.media.schemas import (
    MediaDecision,
    MediaModerationFilter,
    MediaModerationQuery,
    ModeratedMedia,
)
from qalada.features.media.service import OWN_STATEMENT, resolve_file_urls
from qalada.models.media import MediaItem, MediaReport, MediaStatus
from qalada.models.user import User
from qalada.runtime import Runtime

REPORT_COUNT = select(func.count()).where(MediaReport.media_id == MediaItem.id).scalar_subquery()
MODERATION_STATEMENT = OWN_STATEMENT.add_columns(
    REPORT_COUNT.label("report_count"), User.is_suspended.label("is_author_suspended")
)

IS_PENDING = MediaItem.status == MediaStatus.PENDING
IS_REPORTED = MediaItem.id.in_(select(MediaReport.media_id))
# With OR instead of a union, the planner scans every approved item.
AWAITS_DECISION = MediaItem.id.in_(
    union_all(select(MediaItem.id).where(IS_PENDING).correlate(None), select(MediaReport.media_id))
)
CONDITIONS: dict[MediaModerationFilter | None, ColumnElement[bool]] = {
    None: AWAITS_DECISION,
    MediaModerationFilter.PENDING: IS_PENDING,
    MediaModerationFilter.REPORTED: IS_REPORTED,
    MediaModerationFilter.APPROVED: MediaItem.status == MediaStatus.APPROVED,
    MediaModerationFilter.REJECTED: MediaItem.status == MediaStatus.REJECTED,
}
DECIDED_FILTERS = (MediaModerationFilter.APPROVED, MediaModerationFilter.REJECTED)


async def list_items(
    connection: AsyncConnection, runtime: Runtime, query: MediaModerationQuery
) -> Page[ModeratedMedia]:
    """List undecided items oldest first, and decided items newest first."""
    result = await fetch_keyset_rows(
        connection,
        MODERATION_STATEMENT.where(CONDITIONS[query.status]),
        query,
        MediaItem.created_at,
        descending=query.status in DECIDED_FILTERS,
    )
    items = [ModeratedMedia(**resolve_file_urls(row, runtime)) for row in result.mappings()]
    return create_page(items, query, lambda item: (item.created_at, item.id))


async def apply_decision(
    connection: AsyncConnection, runtime: Runtime, media_id: UUID, decision: MediaDecision
) -> ModeratedMedia:
    """Set the item's status and clear its reports."""
    is_item = MediaItem.id == media_id
    stored = await connection.execute(select(MediaItem.file_id).where(is_item).with_for_update())
    row = stored.one_or_none()
    if row is None:
        raise NotFoundError
    status = MediaStatus(decision.status)
    if status is MediaStatus.APPROVED and row.file_id is None:
        raise VideoNotConvertedError
    reject_reason = decision.reject_reason if status is MediaStatus.REJECTED else None
    await connection.execute(
        update(MediaItem).where(is_item).values(status=status, reject_reason=reject_reason or None)
    )
    await connection.execute(delete(MediaReport).where(MediaReport.media_id == media_id))
    result = await connection.execute(MODERATION_STATEMENT.where(is_item))
    return ModeratedMedia(**resolve_file_urls(result.mappings().one(), runtime))
