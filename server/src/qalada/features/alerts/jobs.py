import asyncio
from datetime import timedelta

import structlog
from sqlalchemy import delete, select

from qalada.core.database import acquire_transaction_lock
from qalada.features.alerts import outbox
from qalada.integrations.expo_push import (
    MAX_MESSAGES_PER_REQUEST,
    MAX_MESSAGES_PER_SECOND,
    MAX_RECEIPTS_PER_REQUEST,
)
from qalada.models.alert import PendingPush, PushTicket
from qalada.runtime import Runtime

BATCH_INTERVAL_SECONDS = MAX_MESSAGES_PER_REQUEST / MAX_MESSAGES_PER_SECOND
# Bounds one run, so that a long queue does not delay a shutdown.
MAX_BATCHES_PER_RUN = 30
RECEIPT_DELAY = timedelta(minutes=15)
# Expo keeps a receipt this long, and news of a rate is worthless after it.
PUSH_LIFETIME = timedelta(hours=24)

logger = structlog.get_logger()


async def send_pending_pushes(runtime: Runtime) -> None:
    """Workers take turns under one lock, which prevents duplicates and keeps Expo's rate limit."""
    for _ in range(MAX_BATCHES_PER_RUN):
        async with runtime.database.begin() as connection:
            await acquire_transaction_lock(connection, "pending_pushes")
            if not await outbox.send_batch(connection, runtime):
                return
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)


async def check_push_receipts(runtime: Runtime) -> None:
    """Read the receipts that are due. A ticket whose receipt is not ready stays for later."""
    async with runtime.database.connect() as connection:
        result = await connection.execute(
            select(PushTicket.id, PushTicket.push_token).where(
                PushTicket.sent_at <= runtime.now - RECEIPT_DELAY
            )
        )
    tokens = {row.id: row.push_token for row in result}
    ticket_ids = list(tokens)
    for start in range(0, len(ticket_ids), MAX_RECEIPTS_PER_REQUEST):
        batch = ticket_ids[start : start + MAX_RECEIPTS_PER_REQUEST]
        receipts = await runtime.integrations.expo_push.fetch_receipts(batch)
        async with runtime.database.begin() as connection:
            await outbox.handle_errors(
                connection, [(tokens[receipt.ticket_id], receipt) for receipt in receipts]
            )
            read_ids = [receipt.ticket_id for receipt in receipts]
            await connection.execute(delete(PushTicket).where(PushTicket.id.in_(read_ids)))


async def delete_expired_pushes(runtime: Runtime) -> None:
    cutoff = runtime.now - PUSH_LIFETIME
    async with runtime.database.begin() as connection:
        await connection.execute(delete(PushTicket).where(PushTicket.sent_at < cutoff))
        unsent = await connection.execute(
            delete(PendingPush).where(PendingPush.created_at < cutoff)
        )
    if unsent.rowcount:
        logger.error("unsent_pushes_expired", count=unsent.rowcount)
