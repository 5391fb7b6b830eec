from collections.abc import Mapping
from datetime import datetime, timedelta
from decimal import Decimal

from qalada.features.quotes.schemas import HistoryRange, QuoteUnit
from qalada.models.quote import QuoteSymbol

UNITS = {
    QuoteSymbol.USDKZT: QuoteUnit.KZT,
    QuoteSymbol.EURKZT: QuoteUnit.KZT,
    QuoteSymbol.RUBKZT: QuoteUnit.KZT,
    QuoteSymbol.BRENT: QuoteUnit.USD,
    QuoteSymbol.XAU: QuoteUnit.USD,
}
RANGE_DURATIONS = {
    HistoryRange.DAY: timedelta(days=1),
    HistoryRange.WEEK: timedelta(days=7),
    HistoryRange.MONTH: timedelta(days=30),
}
BACKFILL_PERIOD = RANGE_DURATIONS[HistoryRange.MONTH]
# The feed revises recent bars, so each request overlaps the stored samples.
REVISION_PERIOD = timedelta(days=1)
# Longer than the longest range, whose reference can precede its start.
RETENTION_PERIOD = timedelta(days=35)
MAX_HISTORY_POINTS = 200
MAX_SPARKLINE_POINTS = 29


def get_fetch_period(latest_at: datetime | None, now: datetime) -> timedelta:
    """Return how much history to request so that no gap remains after `latest_at`."""
    if latest_at is None:
        return BACKFILL_PERIOD
    return min(max(now - latest_at, timedelta()) + REVISION_PERIOD, BACKFILL_PERIOD)


def filter_valid_values(
    values: Mapping[datetime, Decimal], now: datetime
) -> dict[datetime, Decimal]:
    return {at: value for at, value in values.items() if value > 0 and at <= now}
