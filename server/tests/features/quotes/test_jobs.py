from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import func, select

from qalada.features.quotes.jobs import delete_old_quotes, refresh_quote
from qalada.models.quote import QuoteSample, QuoteSymbol
from qalada.runtime import create_integrations
from tests.support.rates import record_quotes
from tests.support.responses import get_item_values

DOLLAR = QuoteSymbol.USDKZT


async def count_samples(runtime):
    async with runtime.database.connect() as connection:
        return await connection.scalar(select(func.count()).select_from(QuoteSample))


@pytest.mark.parametrize("outage_days", [0, 3])
async def test_history_is_backfilled_without_gaps(runtime, fakes, clock, outage_days):
    fakes.quote_feed.history_clock = clock
    await refresh_quote(runtime, DOLLAR)
    clock.advance(timedelta(days=outage_days))

    await refresh_quote(runtime, DOLLAR)

    assert await count_samples(runtime) == (30 + outage_days) * 24 * 4 + 1


async def test_revised_bar_replaces_its_value(runtime, fakes, guest):
    await record_quotes(runtime, {0: "470"})
    fakes.quote_feed.set_value(DOLLAR, Decimal("471.25"), runtime.now)

    await refresh_quote(runtime, DOLLAR)

    assert get_item_values(await guest.get("/quotes"), "sparkline") == [["471.25"]]


@pytest.mark.parametrize(("value", "seconds_ahead"), [("0", 0), ("-470", 0), ("480", 1)])
async def test_invalid_bar_is_rejected_alone(runtime, fakes, guest, value, seconds_ahead):
    fakes.quote_feed.set_value(DOLLAR, Decimal(470), runtime.now - timedelta(minutes=15))
    fakes.quote_feed.set_value(
        DOLLAR, Decimal(value), runtime.now + timedelta(seconds=seconds_ahead)
    )

    await refresh_quote(runtime, DOLLAR)

    assert get_item_values(await guest.get("/quotes"), "value") == ["470"]


async def test_refused_symbol_keeps_its_value(runtime, fakes, guest):
    await record_quotes(runtime, {60: "470"})
    fakes.quote_feed.refused_symbols.add(DOLLAR)
    fakes.quote_feed.set_value(DOLLAR, Decimal(480), runtime.now)

    await refresh_quote(runtime, DOLLAR)

    assert get_item_values(await guest.get("/quotes"), "value") == ["470"]


async def test_market_stays_empty_without_a_feed_key(runtime, settings):
    quote_feed = create_integrations(
        settings.model_copy(update={"quote_feed_api_key": None})
    ).quote_feed
    assert quote_feed is None

    await refresh_quote(
        replace(runtime, integrations=replace(runtime.integrations, quote_feed=quote_feed)), DOLLAR
    )

    assert await count_samples(runtime) == 0


async def test_pruning_counts_back_from_the_latest_sample(runtime, clock):
    await record_quotes(runtime, {35 * 24 * 60 + 1: "468", 35 * 24 * 60: "469", 0: "470"})
    clock.advance(timedelta(days=100))

    await delete_old_quotes(runtime)

    assert await count_samples(runtime) == 2
