"""Drives the fake feeds, and runs the worker's jobs so that a change takes effect at once."""

import asyncio
from datetime import timedelta
from decimal import Decimal

from dev.fakes import Fakes
from qalada.features.alerts.jobs import send_pending_pushes
from qalada.features.official_rates.jobs import refresh_official_rates
from qalada.features.quotes.jobs import refresh_quote
from qalada.models.quote import QuoteSymbol
from qalada.runtime import Runtime


async def step_quote(
    runtime: Runtime, fakes: Fakes, symbol: QuoteSymbol, value: Decimal, age: timedelta
) -> None:
    fakes.quote_feed.set_value(symbol, value, runtime.now - age)
    await refresh_quote(runtime, symbol)
    await send_pending_pushes(runtime)


async def load_quote_history(runtime: Runtime, fakes: Fakes) -> None:
    fakes.quote_feed.history_clock = runtime.clock
    await asyncio.gather(*(refresh_quote(runtime, symbol) for symbol in QuoteSymbol))


async def load_official_rates(runtime: Runtime, fakes: Fakes) -> None:
    fakes.national_bank.is_publishing = True
    await refresh_official_rates(runtime)
