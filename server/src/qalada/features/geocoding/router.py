from typing import Annotated

from fastapi import APIRouter, Query

from qalada.features.geocoding import service
from qalada.features.geocoding.schemas import GeocodeQuery, GeocodeResults
from qalada.runtime import CurrentRuntime

editor_router = APIRouter(tags=["geocoding"])


@editor_router.get("/geocode")
async def geocode_address(
    query: Annotated[GeocodeQuery, Query()], runtime: CurrentRuntime
) -> GeocodeResults:
    async with runtime.database.connect() as connection:
        return await service.geocode_address(connection, query.address)
