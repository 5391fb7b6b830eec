import asyncio
from datetime import date

import structlog

from qalada.features.official_rates import rules, service
from qalada.integrations.http import FeedError
from qalada.integrations.national_bank import BankRate
from qalada.runtime import Runtime

logger = structlog.get_logger()


async def refresh_official_rates(runtime: Runtime) -> None:
    today = runtime.now.astimezone(runtime.settings.city_timezone).date()
    async with runtime.database.connect() as connection:
        dates = rules.list_dates_to_fetch(today, await service.list_stored_dates(connection))
    rate_sets = await asyncio.gather(*(fetch_rate_set(runtime, day) for day in dates))
    rates = [rate for rate_set in rate_sets for rate in rate_set if rate.rate_date <= today]
    if rates:
        async with runtime.database.begin() as connection:
            await service.save_rates(connection, rates)
            await service.delete_old_sets(connection)


async def fetch_rate_set(runtime: Runtime, rate_date: date) -> list[BankRate]:
    """Return no rates after a failure, so that one date blocks no other."""
    try:
        return await runtime.integrations.national_bank.fetch_rates(rate_date)
    except FeedError as error:
        logger.warning("official_rate_fetch_failed", rate_date=str(rate_date), reason=str(error))
        return []
