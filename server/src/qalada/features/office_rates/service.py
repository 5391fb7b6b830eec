"""Office rates as readers see them."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import InvalidFieldsError, NotFoundError
from qalada.core.pagination import Page
from qalada.core.validation_messages import POSITION_REQUIRED
from qalada.features.office_rates import rules
from qalada.features.office_rates.schemas import (
    OfficeRanking,
    OfficeRateItem,
    OfficeSort,
    RankedOffice,
    RankingQuery,
)
from qalada.features.organizations.hours import OpenState, WeekTime
from qalada.models.office_rate import OfficeCurrency, OfficeRate
from qalada.models.organization import Organization
from qalada.runtime import Runtime

IS_ACTIVE_OFFICE = Organization.is_exchange_office & ~Organization.is_archived
STALE_AT = (OfficeRate.updated_at + rules.FRESH_DURATION).label("stale_at")
RATE_COLUMNS = (
    OfficeRate.organization_id,
    OfficeRate.currency,
    OfficeRate.buy,
    OfficeRate.sell,
    OfficeRate.updated_at,
    STALE_AT,
    (OfficeRate.updated_at + rules.RANKED_DURATION).label("expires_at"),
)
RANKING_STATEMENT = (
    select(
        *RATE_COLUMNS,
        Organization.name,
        Organization.address,
        Organization.lat,
        Organization.lng,
        Organization.open_bounds,
    )
    .join(Organization)
    .where(
        IS_ACTIVE_OFFICE,
        OfficeRate.currency == bindparam("currency"),
        OfficeRate.updated_at >= bindparam("oldest_update"),
    )
    .order_by(OfficeRate.updated_at.desc(), OfficeRate.organization_id)
)
ORGANIZATION_RATES_STATEMENT = (
    select(*RATE_COLUMNS)
    .outerjoin_from(
        Organization,
        OfficeRate,
        (OfficeRate.organization_id == Organization.id) & Organization.is_exchange_office,
    )
    .where(Organization.id == bindparam("organization_id"))
)


async def rank_offices(
    connection: AsyncConnection, runtime: Runtime, query: RankingQuery
) -> OfficeRanking:
    now = runtime.now
    result = await connection.execute(
        RANKING_STATEMENT,
        {"currency": query.currency, "oldest_update": now - rules.RANKED_DURATION},
    )
    week_time = WeekTime(now, runtime.settings.city_timezone)
    offices = [
        RankedOffice(**row._mapping, open_status=week_time.get_open_status(row.open_bounds))
        for row in result
    ]
    if query.open_now:
        offices = [office for office in offices if office.open_status.state is OpenState.OPEN]
    ranking = rules.create_ranking(offices, now)
    ranking.items = sort_offices(offices, query)
    return ranking


def sort_offices(offices: list[RankedOffice], query: RankingQuery) -> list[RankedOffice]:
    """The sort is stable, so the fresher of two equal rates stays first."""
    if query.sort is OfficeSort.BEST_BUY:
        return sorted(offices, key=lambda office: -office.buy)
    if query.sort is OfficeSort.BEST_SELL:
        return sorted(offices, key=lambda office: office.sell)
    if query.lat is None or query.lng is None:
        raise InvalidFieldsError({"sort": POSITION_REQUIRED})
    return rules.sort_by_distance(offices, query.lat, query.lng)


async def list_organization_rates(
    connection: AsyncConnection, organization_id: UUID
) -> Page[OfficeRateItem]:
    """Return the rates of every age; none unless the organization is an exchange office."""
    result = await connection.execute(
        ORGANIZATION_RATES_STATEMENT, {"organization_id": organization_id}
    )
    rows = result.mappings().all()
    if not rows:
        raise NotFoundError
    rates = [OfficeRateItem.model_validate(row) for row in rows if row["currency"]]
    return Page(items=sorted(rates, key=lambda rate: list(OfficeCurrency).index(rate.currency)))
