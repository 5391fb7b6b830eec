"""Elects one of the running workers as the leader."""

import asyncio

from qalada.core.database import Database
from qalada.core.watchdog import DriverConnection

LOCK_QUERY = "SELECT pg_try_advisory_lock(hashtextextended('worker_leader', 0))"
QUERY_TIMEOUT_SECONDS = 10


class Leadership:
    """A session-level advisory lock. PostgreSQL releases it when its holder's connection ends."""

    def __init__(self, database: Database) -> None:
        self.database = database
        self.connection: DriverConnection | None = None
        # A connection runs one query at a time.
        self.connection_lock = asyncio.Lock()

    async def try_acquire(self) -> bool:
        """Return whether this process leads. A leader stays the leader until it disconnects."""
        async with self.connection_lock:
            if self.connection is None or self.connection.is_closed():
                self.connection = await self.database.open_driver_connection()
            try:
                return bool(
                    await self.connection.fetchval(LOCK_QUERY, timeout=QUERY_TIMEOUT_SECONDS)
                )
            except TimeoutError:
                self.release()
                raise

    def release(self) -> None:
        if self.connection is not None:
            self.connection.terminate()
