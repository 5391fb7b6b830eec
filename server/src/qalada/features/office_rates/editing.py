"""The grid in which editors enter office rates."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Text, column, delete, func, select, true, values
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.decimals import format_decimal
from qalada.core.errors import InvalidFieldsError, NotFoundError
from qalada.core.pagination import Page
from qalada.features.live.service import LiveTopic, announce_change
from qalada.features.office_rates import errors, rules
from qalada.features.office_rates.schemas import EditorOfficeRate, OfficeRateEntry
from qalada.features.office_rates.service import IS_ACTIVE_OFFICE, STALE_AT
from qalada.features.official_rates.service import list_official_rates
from qalada.models.office_rate import OfficeCurrency, OfficeRate
from qalada.models.organization import Organization

currencies = values(column("currency", Text), name="currencies").data(
    [(currency.value,) for currency in OfficeCurrency]
)
GRID_STATEMENT = (
    select(
        Organization.id.label("organization_id"),
        Organization.name,
        Organization.address,
        currencies.c.currency,
        OfficeRate.buy,
        OfficeRate.sell,
        OfficeRate.updated_at,
        STALE_AT,
    )
    .join_from(Organization, currencies, true())
    .outerjoin(
        OfficeRate,
        (OfficeRate.organization_id == Organization.id)
        & (OfficeRate.currency == currencies.c.currency),
    )
    .where(IS_ACTIVE_OFFICE)
    .order_by(
        OfficeRate.updated_at.nulls_first(),
        Organization.normalized_name,
        Organization.id,
        currencies.c.currency,
    )
)


async def get_official_unit_rates(connection: AsyncConnection) -> dict[str, Decimal]:
    page = await list_official_rates(connection, list(OfficeCurrency))
    return {rate.currency: rate.unit_rate for rate in page.items}


async def list_grid_rows(connection: AsyncConnection) -> Page[EditorOfficeRate]:
    official_rates = await get_official_unit_rates(connection)
    result = await connection.execute(GRID_STATEMENT)
    return Page(
        items=[
            EditorOfficeRate(**row._asdict(), official_rate=official_rates.get(row.currency))
            for row in result
        ]
    )


async def count_stale_offices(connection: AsyncConnection, now: datetime) -> int:
    """Return the number of exchange offices with at least one stale rate."""
    result = await connection.execute(
        select(func.count(OfficeRate.organization_id.distinct()))
        .join_from(OfficeRate, Organization)
        .where(IS_ACTIVE_OFFICE, OfficeRate.updated_at < now - rules.FRESH_DURATION)
    )
    return result.scalar_one()


async def save_rates(
    connection: AsyncConnection, entries: Sequence[OfficeRateEntry], editor_id: UUID, now: datetime
) -> Page[EditorOfficeRate]:
    """Save all of `entries` or none, and return their grid rows. Other rates keep their age."""
    if not entries:
        return Page(items=[])
    await check_offices(connection, entries)
    check_confirmations(entries, await get_official_unit_rates(connection))
    # One order of row locks prevents a deadlock between two editors.
    entries = sorted(entries, key=lambda entry: (entry.organization_id, entry.currency))
    statement = insert(OfficeRate).values(updated_at=now, entered_by=editor_id)
    updated_columns = ("buy", "sell", "updated_at", "entered_by")
    await connection.execute(
        statement.on_conflict_do_update(
            index_elements=["organization_id", "currency"],
            set_={name: statement.excluded[name] for name in updated_columns},
        ),
        [entry.model_dump(exclude={"confirmed"}) for entry in entries],
    )
    await announce_change(connection, LiveTopic.OFFICE_RATES)
    keys = {(entry.organization_id, entry.currency) for entry in entries}
    grid = await list_grid_rows(connection)
    return Page(items=[row for row in grid.items if (row.organization_id, row.currency) in keys])


async def check_offices(connection: AsyncConnection, entries: Sequence[OfficeRateEntry]) -> None:
    """Require distinct rates of active offices, and lock the offices against deletion."""
    office_ids = set(
        await connection.scalars(
            select(Organization.id)
            .where(
                IS_ACTIVE_OFFICE, Organization.id.in_(entry.organization_id for entry in entries)
            )
            .with_for_update(read=True, key_share=True)
        )
    )
    fields = {}
    seen_keys = set()
    for index, entry in enumerate(entries):
        key = (entry.organization_id, entry.currency)
        if entry.organization_id not in office_ids:
            fields[f"items.{index}.organizationId"] = errors.NOT_EXCHANGE_OFFICE
        elif key in seen_keys:
            fields[f"items.{index}.currency"] = errors.DUPLICATE_RATE
        seen_keys.add(key)
    if fields:
        raise InvalidFieldsError(fields)


def check_confirmations(
    entries: Sequence[OfficeRateEntry], official_rates: Mapping[str, Decimal]
) -> None:
    fields = {
        f"items.{index}.{field}": errors.UNUSUAL_RATE.format(
            official_rate=format_decimal(official_rates[entry.currency]),
            percent=rules.MAX_UNCONFIRMED_DEVIATION_PCT,
        )
        for index, entry in enumerate(entries)
        if not entry.confirmed and entry.currency in official_rates
        for field, price in (("buy", entry.buy), ("sell", entry.sell))
        if rules.is_unusual_price(price, official_rates[entry.currency])
    }
    if fields:
        raise errors.ConfirmationRequiredError(fields)


async def delete_rate(
    connection: AsyncConnection, organization_id: UUID, currency: OfficeCurrency
) -> None:
    result = await connection.execute(
        delete(OfficeRate).where(
            OfficeRate.organization_id == organization_id, OfficeRate.currency == currency
        )
    )
    if result.rowcount == 0:
        raise NotFoundError
    await announce_change(connection, LiveTopic.OFFICE_RATES)
