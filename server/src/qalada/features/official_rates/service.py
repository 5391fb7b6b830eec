from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Date, Row, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from qalada.core.decimals import compute_change_pct
from qalada.core.pagination import Page
from qalada.features.official_rates import rules
from qalada.features.official_rates.schemas import OfficialRateItem
from qalada.integrations.national_bank import BankRate
from qalada.models.official_rate import OfficialRate

current, previous = aliased(OfficialRate), aliased(OfficialRate)
newest_date = select(func.max(OfficialRate.rate_date)).scalar_subquery()
# The bank repeats a set through weekends and holidays; this is the last day of the set before it.
previous_set = (
    select(previous.rate_date)
    .join(current, current.currency == previous.currency)
    .where(
        current.rate_date == newest_date,
        previous.rate_kzt * current.quant != current.rate_kzt * previous.quant,
    )
    .order_by(previous.rate_date.desc())
    .limit(1)
    .cte("previous_set")
)
previous_date = select(previous_set.c.rate_date).scalar_subquery()
first_date = (
    select(func.min(OfficialRate.rate_date))
    .where(OfficialRate.rate_date > func.coalesce(previous_date, date(1970, 1, 1), type_=Date))
    .scalar_subquery()
)
NEWEST_SET_STATEMENT = (
    select(
        current,
        first_date.label("first_date"),
        previous.rate_kzt.label("previous_rate_kzt"),
        previous.quant.label("previous_quant"),
    )
    .outerjoin(
        previous, (previous.currency == current.currency) & (previous.rate_date == previous_date)
    )
    .where(current.rate_date == newest_date)
)


def create_item(row: Row[*tuple[Any, ...]]) -> OfficialRateItem:
    name = rules.get_currency_name(row.currency, row.name)
    unit_rate = rules.compute_unit_rate(row.rate_kzt, row.quant)
    change = change_pct = None
    if row.previous_rate_kzt is not None:
        change = unit_rate - rules.compute_unit_rate(row.previous_rate_kzt, row.previous_quant)
        change_pct = compute_change_pct(
            row.rate_kzt / row.quant, row.previous_rate_kzt / row.previous_quant
        )
    return OfficialRateItem(
        currency=row.currency,
        name_ru=name.ru,
        name_kk=name.kk,
        rate_kzt=row.rate_kzt,
        quant=row.quant,
        unit_rate=unit_rate,
        change=change,
        change_pct=change_pct,
        rate_date=row.rate_date,
        fixed_on=row.first_date - timedelta(days=1),
    )


async def list_official_rates(
    connection: AsyncConnection, currencies: Sequence[str]
) -> Page[OfficialRateItem]:
    """Return the newest stored set, limited to `currencies` unless that is empty."""
    result = await connection.execute(NEWEST_SET_STATEMENT)
    items = [create_item(row) for row in result if not currencies or row.currency in currencies]
    return Page(items=sorted(items, key=lambda item: rules.get_currency_sort_key(item.currency)))


async def list_stored_dates(connection: AsyncConnection) -> set[date]:
    return set(await connection.scalars(select(OfficialRate.rate_date).distinct()))


async def save_rates(connection: AsyncConnection, rates: Sequence[BankRate]) -> None:
    statement = insert(OfficialRate)
    await connection.execute(
        statement.on_conflict_do_update(
            index_elements=["rate_date", "currency"],
            set_={name: statement.excluded[name] for name in ("rate_kzt", "quant", "name")},
        ),
        [rate.model_dump() for rate in rates],
    )


async def delete_old_sets(connection: AsyncConnection) -> None:
    """Count back from the newest set, so that a failing feed keeps its last rates."""
    newest = await connection.scalar(select(newest_date))
    if newest is not None:
        await connection.execute(
            delete(OfficialRate).where(OfficialRate.rate_date < newest - rules.RETENTION_PERIOD)
        )
