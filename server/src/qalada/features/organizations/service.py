"""Organizations as readers see them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.features.organizations.hours import WeekTime
from qalada.features.organizations.schemas import OrganizationDetail
from qalada.features.reviews.rules import format_rating_average
from qalada.models.favorite import Favorite
from qalada.models.organization import Organization
from qalada.runtime import Runtime

SUMMARY_COLUMNS = (
    Organization.id,
    Organization.name,
    Organization.address,
    Organization.lat,
    Organization.lng,
    Organization.icon,
    Organization.categories[literal_column("0")].label("category"),
    Organization.phones[literal_column("1")].label("phone"),
    Organization.rating_sum,
    Organization.rating_count,
    Organization.open_bounds,
    Organization.is_exchange_office,
    Organization.is_archived,
)
DETAIL_COLUMNS = (
    *SUMMARY_COLUMNS,
    Organization.category_ids,
    Organization.categories,
    Organization.tags,
    Organization.phones,
    Organization.website,
    Organization.hours,
    Organization.star_counts,
    Organization.updated_at,
)
DETAIL_STATEMENT = select(
    *DETAIL_COLUMNS,
    exists()
    .where(Favorite.organization_id == Organization.id, Favorite.user_id == bindparam("user_id"))
    .label("is_favorite"),
).where(Organization.id == bindparam("organization_id"))


def get_week_time(runtime: Runtime) -> WeekTime:
    return WeekTime(runtime.now, runtime.settings.city_timezone)


def add_computed_fields(row: Row[*tuple[Any, ...]], week_time: WeekTime) -> dict[str, Any]:
    """Return `row`, which holds the `SUMMARY_COLUMNS`, with its average and open status."""
    fields = {**row._mapping}
    fields["rating_average"] = format_rating_average(fields["rating_sum"], fields["rating_count"])
    fields["open_status"] = week_time.get_open_status(fields["open_bounds"])
    return fields


async def get_organization(
    connection: AsyncConnection, runtime: Runtime, organization_id: UUID, user_id: UUID | None
) -> OrganizationDetail:
    """Return the organization even if it is archived, so that links to it keep working."""
    result = await connection.execute(
        DETAIL_STATEMENT, {"organization_id": organization_id, "user_id": user_id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    return OrganizationDetail.model_validate(add_computed_fields(row, get_week_time(runtime)))
