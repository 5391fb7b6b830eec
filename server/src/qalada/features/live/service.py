"""Announces changed data to WebSocket clients in every API process, through LISTEN/NOTIFY."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from enum import StrEnum

import asyncpg
import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.database import Database

CHANNEL = "live_updates"
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15

logger = structlog.get_logger()


class LiveTopic(StrEnum):
    QUOTES = "quotes"
    OFFICE_RATES = "officeRates"


async def announce_change(connection: AsyncConnection, topic: LiveTopic) -> None:
    """PostgreSQL delivers the announcement when the transaction commits."""
    await connection.execute(select(func.pg_notify(CHANNEL, topic.value)))


class Subscription:
    """Repeats of a topic merge while it waits, so a slow client costs no memory."""

    def __init__(self) -> None:
        self.topics: set[str] = set()
        self.has_topics = asyncio.Event()

    def add_topic(self, topic: str) -> None:
        self.topics.add(topic)
        self.has_topics.set()

    async def wait_for_topics(self) -> set[str]:
        await self.has_topics.wait()
        self.has_topics.clear()
        topics, self.topics = self.topics, set()
        return topics


class Broadcaster:
    """Passes the announcements that one connection receives to this process's subscribers."""

    def __init__(self, database: Database) -> None:
        self.database = database
        self.subscriptions: set[Subscription] = set()
        self.is_listening = asyncio.Event()

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    def publish_topic(self, topic: str) -> None:
        for subscription in self.subscriptions:
            subscription.add_topic(topic)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_forever())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
                logger.warning("live_listener_disconnected", reason=repr(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        connection = await self.database.open_driver_connection()
        try:
            is_closed = asyncio.Event()
            connection.add_termination_listener(lambda _connection: is_closed.set())
            await connection.add_listener(
                CHANNEL, lambda _connection, _pid, _channel, topic: self.publish_topic(str(topic))
            )
            self.is_listening.set()
            # Announcements made while disconnected are lost, so anything may have changed.
            for topic in LiveTopic:
                self.publish_topic(topic)
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(is_closed.wait(), PING_INTERVAL_SECONDS)
                # Raises once the connection is closed, or when the server vanished silently.
                await connection.execute("SELECT 1", timeout=PING_INTERVAL_SECONDS)
        finally:
            self.is_listening.clear()
            connection.terminate()
