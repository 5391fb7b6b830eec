"""Optimistic locking for the objects that editors change."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import InstrumentedAttribute

from qalada.core.errors import NotFoundError, VersionConflictError


async def lock_version(
    connection: AsyncConnection,
    version_column: InstrumentedAttribute[int],
    row_id: UUID,
    expected_version: int,
) -> None:
    """Lock the row `row_id`; raise unless it exists and is still at `expected_version`."""
    stored_version = await connection.scalar(
        select(version_column)
        .where(version_column.class_.id == row_id)
        .with_for_update(key_share=True)
    )
    if stored_version is None:
        raise NotFoundError
    if stored_version != expected_version:
        raise VersionConflictError
