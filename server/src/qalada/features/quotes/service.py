from collections.abc import Mapping
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import ARRAY, DateTime, Numeric, bindparam, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.decimals import compute_change_pct
from qalada.core.pagination import Page
from qalada.features.quotes import rules
from qalada.features.quotes.schemas import (
    HistoryRange,
    Quote,
    QuoteChange,
    QuoteHistory,
    QuotePoint,
)
from qalada.features.quotes.statements import (
    CHANGE_STATEMENT,
    HISTORY_STATEMENT,
    SPARKLINE_STATEMENT,
)
from qalada.models.quote import QuoteSample, QuoteSymbol


def compute_optional_change_pct(value: Decimal, reference: Decimal | None) -> Decimal | None:
    return None if reference is None else compute_change_pct(value, reference)


async def list_quotes(connection: AsyncConnection) -> Page[Quote]:
    result = await connection.execute(
        SPARKLINE_STATEMENT,
        {
            "symbols": list(QuoteSymbol),
            "window": rules.RANGE_DURATIONS[HistoryRange.DAY],
            "duration": rules.RANGE_DURATIONS[HistoryRange.WEEK],
            "interval_count": rules.MAX_SPARKLINE_POINTS - 1,
        },
    )
    quotes = {
        row.symbol: Quote(
            symbol=row.symbol,
            unit=rules.UNITS[row.symbol],
            at=row.at,
            value=row.value,
            change_pct=compute_optional_change_pct(row.value, row.reference_value),
            sparkline=row.point_values,
        )
        for row in result
    }
    return Page(items=[quotes[symbol] for symbol in QuoteSymbol if symbol in quotes])


async def get_history(
    connection: AsyncConnection, symbol: QuoteSymbol, history_range: HistoryRange
) -> QuoteHistory:
    duration = rules.RANGE_DURATIONS[history_range]
    result = await connection.execute(
        HISTORY_STATEMENT,
        {
            "symbols": [symbol],
            "window": duration,
            "duration": duration,
            "interval_count": rules.MAX_HISTORY_POINTS - 1,
        },
    )
    row = result.one_or_none()
    if row is None:
        return QuoteHistory(symbol=symbol, unit=rules.UNITS[symbol], items=[])
    points = zip(row.point_times, row.point_values, strict=True)
    return QuoteHistory(
        symbol=symbol,
        unit=rules.UNITS[symbol],
        items=[QuotePoint(at=at, value=value) for at, value in points],
        minimum=row.minimum,
        maximum=row.maximum,
        change_pct=compute_optional_change_pct(row.value, row.reference_value),
    )


async def find_change(
    connection: AsyncConnection, symbol: QuoteSymbol, window: timedelta
) -> QuoteChange | None:
    """Return the latest sample and its reference, or None with fewer than two samples."""
    result = await connection.execute(CHANGE_STATEMENT, {"symbols": [symbol], "window": window})
    row = result.one_or_none()
    if row is None or row.reference_at is None:
        return None
    return QuoteChange(
        symbol,
        latest=QuotePoint(at=row.at, value=row.value),
        reference=QuotePoint(at=row.reference_at, value=row.reference_value),
    )


async def find_latest_sample(connection: AsyncConnection, symbol: QuoteSymbol) -> QuotePoint | None:
    result = await connection.execute(
        select(QuoteSample.at, QuoteSample.value)
        .where(QuoteSample.symbol == symbol)
        .order_by(QuoteSample.at.desc())
        .limit(1)
    )
    row = result.mappings().one_or_none()
    return None if row is None else QuotePoint.model_validate(row)


async def save_samples(
    connection: AsyncConnection, symbol: QuoteSymbol, values: Mapping[datetime, Decimal]
) -> int:
    """Insert or revise the samples, and return how many of them changed."""
    rows = select(
        literal(symbol.value),
        func.unnest(bindparam("times", list(values), ARRAY(DateTime(timezone=True)))),
        func.unnest(bindparam("values", list(values.values()), ARRAY(Numeric))),
    )
    statement = insert(QuoteSample).from_select(["symbol", "at", "value"], rows)
    result = await connection.execute(
        statement.on_conflict_do_update(
            index_elements=["symbol", "at"],
            set_={"value": statement.excluded.value},
            where=QuoteSample.value != statement.excluded.value,
        ).returning(QuoteSample.at)
    )
    return len(result.all())


async def delete_samples_before(
    connection: AsyncConnection, symbol: QuoteSymbol, cutoff: datetime
) -> None:
    await connection.execute(
        delete(QuoteSample).where(QuoteSample.symbol == symbol, QuoteSample.at < cutoff)
    )
