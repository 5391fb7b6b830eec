from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal

import structlog

from qalada.core.database import acquire_transaction_lock
from qalada.features.alerts.evaluation import evaluate_alerts
from qalada.features.live.service import LiveTopic, announce_change
from qalada.features.quotes import rules, service
from qalada.integrations.http import FeedError
from qalada.models.quote import QuoteSymbol
from qalada.runtime import Runtime

logger = structlog.get_logger()


async def refresh_quote(runtime: Runtime, symbol: QuoteSymbol) -> None:
    feed = runtime.integrations.quote_feed
    if feed is None:
        return
    async with runtime.database.connect() as connection:
        latest = await service.find_latest_sample(connection, symbol)
    period = rules.get_fetch_period(latest.at if latest else None, runtime.now)
    try:
        values = await feed.fetch_values(symbol, period)
    except FeedError as error:
        logger.warning("quote_fetch_failed", symbol=symbol, reason=str(error))
        return
    valid_values = rules.filter_valid_values(values, runtime.now)
    if rejected_count := len(values) - len(valid_values):
        logger.warning("quote_samples_rejected", symbol=symbol, count=rejected_count)
    await record_values(runtime, symbol, valid_values)


async def record_values(
    runtime: Runtime, symbol: QuoteSymbol, values: Mapping[datetime, Decimal]
) -> None:
    """Store `values` and evaluate the alerts in one transaction, so that no change is skipped."""
    async with runtime.database.begin() as connection:
        await acquire_transaction_lock(connection, f"quotes:{symbol}")
        previous_latest = await service.find_latest_sample(connection, symbol)
        if not await service.save_samples(connection, symbol, values):
            return
        await announce_change(connection, LiveTopic.QUOTES)
        if await service.find_latest_sample(connection, symbol) != previous_latest:
            await evaluate_alerts(connection, symbol, runtime.now, runtime.settings.city_timezone)


async def delete_old_quotes(runtime: Runtime) -> None:
    """Count back from the latest sample, so that a failing feed keeps its last chart."""
    async with runtime.database.begin() as connection:
        for symbol in QuoteSymbol:
            if latest := await service.find_latest_sample(connection, symbol):
                cutoff = latest.at - rules.RETENTION_PERIOD
                await service.delete_samples_before(connection, symbol, cutoff)
