"""Ends the wait for a database that keeps its sockets open but has stopped answering.

A statement timeout cannot tell that from a long import or export. A new connection can.
"""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import TypeAlias
from weakref import WeakSet

import asyncpg
import structlog

PROBE_INTERVAL_SECONDS = 2

DriverConnection: TypeAlias = "asyncpg.Connection[asyncpg.Record]"

logger = structlog.get_logger()


class Watchdog:
    def __init__(self, is_responsive: Callable[[], Awaitable[bool]]) -> None:
        self.is_responsive = is_responsive
        self.connections: WeakSet[DriverConnection] = WeakSet()
        self.probe_task: asyncio.Task[None] | None = None

    def add_connection(self, connection: DriverConnection) -> None:
        self.connections.add(connection)

    @contextmanager
    def watch_operation(self) -> Iterator[None]:
        """Probe the server every PROBE_INTERVAL_SECONDS until the block exits."""
        loop = asyncio.get_running_loop()
        timer: asyncio.TimerHandle

        def start_probe() -> None:
            nonlocal timer
            timer = loop.call_later(PROBE_INTERVAL_SECONDS, start_probe)
            if self.probe_task is None or self.probe_task.done():
                self.probe_task = loop.create_task(self.probe_server())

        timer = loop.call_later(PROBE_INTERVAL_SECONDS, start_probe)
        try:
            yield
        finally:
            timer.cancel()

    async def probe_server(self) -> None:
        # Connections opened during the probe belong to a server that has come back.
        connections = list(self.connections)
        if await self.is_responsive():
            # Bounds the rate of probes when many operations are slow at once.
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
            return
        logger.error("database_unresponsive")
        for connection in connections:
            connection.terminate()
