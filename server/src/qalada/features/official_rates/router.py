from typing import Annotated

from fastapi import APIRouter, Query

from qalada.core.pagination import Page
from qalada.features.official_rates import service
from qalada.features.official_rates.schemas import OfficialRateItem, OfficialRateQuery
from qalada.runtime import CurrentRuntime

router = APIRouter(prefix="/official-rates", tags=["officialRates"])


@router.get("")
async def list_official_rates(
    query: Annotated[OfficialRateQuery, Query()], runtime: CurrentRuntime
) -> Page[OfficialRateItem]:
    async with runtime.database.connect() as connection:
        return await service.list_official_rates(connection, query.currencies)
