"""Ends the wait for a database that keeps its sockets open but has stopped answering.

A statement timeout cannot tell that from a long import or export. A new connection can.
"""

import asyncio
import time
from collections.abc import Callable, Coroutine, Iterator
from contextlib import contextmanager
from typing import TypeAlias
from weakref import WeakSet

import asyncpg
import structlog

PROBE_INTERVAL_SECONDS = 2

DriverConnection: TypeAlias = "asyncpg.Connection[asyncpg.Record]"

logger = structlog.get_logger()


class Watchdog:
    def __init__(self, probe_server: Callable[[], Coroutine[None, None, bool]]) -> None:
        self.probe_server = probe_server
        self.connections: WeakSet[DriverConnection] = WeakSet()
        self.is_server_responsive = True
        self.probe_task: asyncio.Task[None] | None = None
        self.next_probe_time = 0.0

    def add_connection(self, connection: DriverConnection) -> None:
        self.connections.add(connection)

    async def check_server(self) -> bool:
        """During an outage, callers share one probe instead of queueing for the pool."""
        if not self.is_server_responsive:
            await asyncio.shield(self.start_probe())
        return self.is_server_responsive

    @contextmanager
    def watch_operation(self) -> Iterator[None]:
        """Probe the server every PROBE_INTERVAL_SECONDS until the block exits."""
        loop = asyncio.get_running_loop()
        timer: asyncio.TimerHandle

        def handle_timer() -> None:
            nonlocal timer
            timer = loop.call_later(PROBE_INTERVAL_SECONDS, handle_timer)
            if time.monotonic() >= self.next_probe_time:
                self.start_probe()

        timer = loop.call_later(PROBE_INTERVAL_SECONDS, handle_timer)
        try:
            yield
        finally:
            timer.cancel()

    def start_probe(self) -> asyncio.Task[None]:
        if self.probe_task is None or self.probe_task.done():
            self.next_probe_time = time.monotonic() + PROBE_INTERVAL_SECONDS
            self.probe_task = asyncio.create_task(self.run_probe())
        return self.probe_task

    async def run_probe(self) -> None:
        # Connections opened during the probe belong to a server that has come back.
        connections = list(self.connections)
        has_answered = await self.probe_in_thread()
        if not has_answered and self.is_server_responsive:
            # A busy machine can miss one probe, and closing the connections aborts their work.
            has_answered = await self.probe_in_thread()
        self.is_server_responsive = has_answered
        if not self.is_server_responsive:
            logger.error("database_unresponsive")
            for connection in connections:
                connection.terminate()

    async def probe_in_thread(self) -> bool:
        """On this event loop, a CPU-bound job could make the probe time out."""
        return await asyncio.to_thread(lambda: asyncio.run(self.probe_server()))
