"""Sends queued pushes. A row leaves the outbox only once Expo has answered for it."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

import structlog
from sqlalchemy import Row, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.features.alerts.rules import get_retry_delay
from qalada.integrations.expo_push import (
    DEVICE_NOT_REGISTERED,
    MAX_MESSAGES_PER_REQUEST,
    MESSAGE_RATE_EXCEEDED,
    Push,
    PushRequestError,
    PushResult,
)
from qalada.models.alert import PendingPush, PushTicket, RateAlert
from qalada.models.user import User
from qalada.runtime import Runtime

# The Android notification channel that the app creates.
CHANNEL_ID = "rate-alerts"

OutboxRow = Row[*tuple[Any, ...]]

logger = structlog.get_logger()


async def send_batch(connection: AsyncConnection, runtime: Runtime) -> bool:
    """Send the oldest due pushes, and return whether more can be sent now."""
    rows = await list_due_rows(connection, runtime.now)
    if not rows:
        return False
    is_sent = await send_rows(connection, runtime, rows)
    return is_sent and len(rows) == MAX_MESSAGES_PER_REQUEST


async def send_rows(
    connection: AsyncConnection, runtime: Runtime, rows: Sequence[OutboxRow]
) -> bool:
    """Send `rows`, then delete or postpone each. Return False if a request failed."""
    recipients = [row for row in rows if row.push_token]
    pushes = [
        Push(row.push_token, row.title, row.body, CHANNEL_ID, {"symbol": row.symbol.value})
        for row in recipients
    ]
    try:
        tickets = await runtime.integrations.expo_push.send_pushes(pushes)
    except PushRequestError as error:
        if error.has_mixed_projects and len(rows) > 1:
            # Halving isolates a token from a build of another project.
            halves = rows[: len(rows) // 2], rows[len(rows) // 2 :]
            return all([await send_rows(connection, runtime, half) for half in halves])
        logger.warning("push_request_failed", reason=str(error), retryable=error.is_retryable)
        if error.is_retryable:
            await postpone_rows(connection, rows, runtime.now)
        else:
            await delete_rows(connection, {row.id for row in rows})
        return False

    results = list(zip(recipients, tickets, strict=True))
    await handle_errors(connection, [(row.push_token, ticket) for row, ticket in results])
    accepted = [
        {"id": ticket.ticket_id, "push_token": row.push_token, "sent_at": runtime.now}
        for row, ticket in results
        if ticket.error is None
    ]
    if accepted:
        await connection.execute(insert(PushTicket).on_conflict_do_nothing(), accepted)
    throttled = [row for row, ticket in results if ticket.error == MESSAGE_RATE_EXCEEDED]
    if throttled:
        await postpone_rows(connection, throttled, runtime.now)
    await delete_rows(connection, {row.id for row in rows} - {row.id for row in throttled})
    return True


async def list_due_rows(connection: AsyncConnection, now: datetime) -> Sequence[OutboxRow]:
    result = await connection.execute(
        select(PendingPush, User.push_token)
        .join(RateAlert, RateAlert.id == PendingPush.alert_id)
        .join(User, User.id == RateAlert.user_id)
        .where(PendingPush.next_attempt_at <= now)
        .order_by(PendingPush.next_attempt_at)
        .limit(MAX_MESSAGES_PER_REQUEST)
    )
    return result.all()


async def postpone_rows(
    connection: AsyncConnection, rows: Sequence[OutboxRow], now: datetime
) -> None:
    await connection.execute(
        update(PendingPush).where(PendingPush.id == bindparam("push_id")),
        [
            {
                "push_id": row.id,
                "attempt_count": row.attempt_count + 1,
                "next_attempt_at": now + get_retry_delay(row.attempt_count + 1),
            }
            for row in rows
        ],
    )


async def delete_rows(connection: AsyncConnection, push_ids: set[int]) -> None:
    await connection.execute(delete(PendingPush).where(PendingPush.id.in_(push_ids)))


async def handle_errors(
    connection: AsyncConnection, results: Sequence[tuple[str, PushResult]]
) -> None:
    """Log the errors among (token, result) pairs, and clear the tokens of uninstalled apps."""
    if errors := {result.error for _, result in results if result.error}:
        logger.warning("push_delivery_failed", errors=sorted(errors))
    if tokens := [token for token, result in results if result.error == DEVICE_NOT_REGISTERED]:
        await connection.execute(
            update(User).where(User.push_token.in_(tokens)).values(push_token=None)
        )
