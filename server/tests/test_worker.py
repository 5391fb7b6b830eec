"""Whole workers, with the production clients and the fakes behind loopback HTTP servers."""

import asyncio
from contextlib import ExitStack, asynccontextmanager
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import pytest
from pydantic import SecretStr
from sqlalchemy import func, select

from dev.fakes.loopback import serve_handler
from dev.fakes.quote_feed import API_KEY
from qalada.features.quotes.service import find_latest_sample
from qalada.integrations.quote_feed import QuoteFeed
from qalada.models.alert import PendingPush
from qalada.models.quote import QuoteSymbol
from qalada.runtime import create_integrations
from qalada.worker import run_worker
from tests.support.rates import subscribe_user

TIMEOUT_SECONDS = 20


@pytest.fixture
def start_workers(runtime, fakes):
    @asynccontextmanager
    async def start(worker_count, poll_seconds):
        with ExitStack() as servers:
            urls = {
                f"{name}_url": servers.enter_context(
                    serve_handler(getattr(fakes, name).handle_request)
                )
                for name in ("quote_feed", "national_bank", "expo_push")
            }
            feed = {"quote_feed_api_key": SecretStr(API_KEY), "quote_poll_seconds": poll_seconds}
            settings = runtime.settings.model_copy(update=urls | feed)
            stop_requested = asyncio.Event()
            workers = [
                asyncio.create_task(
                    run_worker(
                        replace(
                            runtime, settings=settings, integrations=create_integrations(settings)
                        ),
                        stop_requested,
                    )
                )
                for _ in range(worker_count)
            ]
            try:
                yield
            finally:
                stop_requested.set()
                await asyncio.gather(*workers)

    return start


async def step_feed(runtime, fakes, value):
    """Publish `value`, and wait until a worker has stored it and emptied the outbox."""
    fakes.quote_feed.set_value(QuoteSymbol.USDKZT, Decimal(value), runtime.now)
    async with asyncio.timeout(TIMEOUT_SECONDS), runtime.database.connect() as connection:
        while True:
            latest = await find_latest_sample(connection, QuoteSymbol.USDKZT)
            queue_length = await connection.scalar(select(func.count(PendingPush.id)))
            if latest and latest.at == runtime.now and queue_length == 0:
                return
            await asyncio.sleep(0.05)


@pytest.mark.parametrize("worker_count", [1, 2])
async def test_acceptance_5_one_push_arrives_and_no_second_within_the_hour(
    start_workers, user, runtime, fakes, clock, worker_count
):
    await subscribe_user(user, symbol="USDKZT", thresholdPct=1, window="1h")

    async with start_workers(worker_count, poll_seconds=1):
        await step_feed(runtime, fakes, "470")
        clock.advance(timedelta(minutes=30))
        await step_feed(runtime, fakes, "475.5")
        clock.advance(timedelta(minutes=59))
        await step_feed(runtime, fakes, "490")

    assert [message["title"] for message in fakes.expo_push.messages] == ["USD/KZT: +1,17%"]


async def test_second_worker_adds_no_feed_requests(start_workers, runtime, fakes):
    async with start_workers(worker_count=2, poll_seconds=600):
        await step_feed(runtime, fakes, "470")

    assert fakes.quote_feed.request_count == len(QuoteSymbol)
    assert len(fakes.national_bank.requested_dates) == 15


async def test_hanging_symbol_delays_no_other(start_workers, runtime, fakes, clock, monkeypatch):
    fetch_values, is_released = QuoteFeed.fetch_values, asyncio.Event()

    async def hang_on_gold(feed, symbol, period):
        if symbol is QuoteSymbol.XAU:
            await is_released.wait()
        return await fetch_values(feed, symbol, period)

    monkeypatch.setattr(QuoteFeed, "fetch_values", hang_on_gold)

    async with start_workers(worker_count=1, poll_seconds=1):
        await step_feed(runtime, fakes, "470")
        clock.advance(timedelta(minutes=15))
        await step_feed(runtime, fakes, "471")
        is_released.set()

    async with runtime.database.connect() as connection:
        assert (await find_latest_sample(connection, QuoteSymbol.USDKZT)).value == 471
