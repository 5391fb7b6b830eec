from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from qalada.core.pagination import Page
from qalada.features.accounts.locking import lock_account
from qalada.features.auth.dependencies import CurrentEditor
from qalada.features.office_rates import editing, service
from qalada.features.office_rates.schemas import (
    EditorOfficeRate,
    OfficeRanking,
    OfficeRateBatch,
    OfficeRateItem,
    RankingQuery,
)
from qalada.models.office_rate import OfficeCurrency
from qalada.runtime import CurrentRuntime

router = APIRouter(tags=["officeRates"])
editor_router = APIRouter(prefix="/office-rates", tags=["officeRates"])


@router.get("/rates/offices")
async def list_office_rates(
    query: Annotated[RankingQuery, Query()], runtime: CurrentRuntime
) -> OfficeRanking:
    async with runtime.database.connect() as connection:
        return await service.rank_offices(connection, runtime, query)


@router.get("/organizations/{id}/rates")
async def list_organization_rates(id: UUID, runtime: CurrentRuntime) -> Page[OfficeRateItem]:
    async with runtime.database.connect() as connection:
        return await service.list_organization_rates(connection, id)


@editor_router.get("")
async def list_editor_office_rates(runtime: CurrentRuntime) -> Page[EditorOfficeRate]:
    """Every exchange office and currency: first those without a rate, then the oldest."""
    async with runtime.database.connect() as connection:
        return await editing.list_grid_rows(connection)


@editor_router.put("", tags=["summary"])
async def save_office_rates(
    body: OfficeRateBatch, editor: CurrentEditor, runtime: CurrentRuntime
) -> Page[EditorOfficeRate]:
    """Save all rows or none.

    A 422 names its fields as `items.N.buy`. With the code `confirmation_required`, those values
    are far from the official rate, and their rows are accepted with `confirmed`.
    """
    async with runtime.database.begin() as connection:
        await lock_account(connection, editor.id)
        return await editing.save_rates(connection, body.items, editor.id, runtime.now)


@editor_router.delete("/{organizationId}/{currency}", status_code=204, tags=["summary"])
async def delete_office_rate(
    organization_id: Annotated[UUID, Path(alias="organizationId")],
    currency: OfficeCurrency,
    runtime: CurrentRuntime,
) -> None:
    async with runtime.database.begin() as connection:
        await editing.delete_rate(connection, organization_id, currency)
