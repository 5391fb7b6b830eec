"""Sliding-window rate limits, stored in PostgreSQL so that they hold across processes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from math import ceil
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.database import acquire_transaction_lock
from qalada.core.errors import RateLimitError
from qalada.core.language import Message
from qalada.core.signing import compute_signature
from qalada.models.rate_limit import RateLimitEvent
from qalada.runtime import Runtime


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` actions within `window`. `message` may use `{max_count}`."""

    name: str
    max_count: int
    window: timedelta
    message: Message


async def consume_rate_limit(
    connection: AsyncConnection, runtime: Runtime, limit: RateLimit, subject: str | UUID
) -> UUID:
    """Count one action of `subject` and return the event's ID, or raise `RateLimitError`."""
    key = compute_signature(runtime.settings.secret_key, limit.name, str(subject))
    await acquire_transaction_lock(connection, key)
    now = runtime.now
    usage = await connection.execute(
        select(func.count(), func.min(RateLimitEvent.expires_at)).where(
            RateLimitEvent.key == key, RateLimitEvent.expires_at > now
        )
    )
    event_count, first_expiry = usage.one()
    if event_count >= limit.max_count:
        raise RateLimitError(
            limit.message.format(max_count=limit.max_count),
            retry_after_seconds=ceil((first_expiry - now).total_seconds()),
        )
    event_id = uuid4()
    await connection.execute(
        insert(RateLimitEvent).values(id=event_id, key=key, expires_at=now + limit.window)
    )
    return event_id


async def release_rate_limits(connection: AsyncConnection, event_ids: Sequence[UUID]) -> None:
    """Stop counting actions that failed after their transaction committed."""
    await connection.execute(delete(RateLimitEvent).where(RateLimitEvent.id.in_(event_ids)))
