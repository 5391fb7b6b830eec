import asyncio
from contextlib import nullcontext
from typing import Annotated

from fastapi import APIRouter, Query

from qalada.features.search import service
from qalada.features.search.schemas import PinPage, PinQuery, SearchPage, SearchQuery
from qalada.runtime import CurrentRuntime

# The rows of 5,000 pins take about 6 MB, and building two such responses at once is no faster.
UNCLUSTERED_REQUEST_LOCK = asyncio.Lock()

router = APIRouter(prefix="/organizations", tags=["organizations"])


@router.get("")
async def search_organizations(
    query: Annotated[SearchQuery, Query()], runtime: CurrentRuntime
) -> SearchPage:
    async with runtime.database.connect() as connection:
        return await service.search_organizations(connection, runtime, query)


@router.get("/pins")
async def list_pins(query: Annotated[PinQuery, Query()], runtime: CurrentRuntime) -> PinPage:
    lock = UNCLUSTERED_REQUEST_LOCK if query.zoom is None else nullcontext()
    async with lock, runtime.database.connect() as connection:
        return await service.list_pins(connection, runtime, query)
