from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from qalada.core.pagination import Page, PageQuery
from qalada.features.auth.dependencies import CurrentUser
from qalada.features.favorites import service
from qalada.features.favorites.schemas import FavoriteOrganization
from qalada.runtime import CurrentRuntime

router = APIRouter(prefix="/me/favorites", tags=["favorites"])


@router.get("")
async def list_favorites(
    query: Annotated[PageQuery, Query()], user: CurrentUser, runtime: CurrentRuntime
) -> Page[FavoriteOrganization]:
    """The most recently added come first. Archived organizations are included."""
    async with runtime.database.connect() as connection:
        return await service.list_favorites(connection, runtime, user.id, query)


@router.put("/{organizationId}", status_code=204, tags=["summary"])
async def add_favorite(
    organization_id: Annotated[UUID, Path(alias="organizationId")],
    user: CurrentUser,
    runtime: CurrentRuntime,
) -> None:
    async with runtime.database.begin() as connection:
        await service.add_favorite(connection, runtime, user.id, organization_id)


@router.delete("/{organizationId}", status_code=204, tags=["summary"])
async def remove_favorite(
    organization_id: Annotated[UUID, Path(alias="organizationId")],
    user: CurrentUser,
    runtime: CurrentRuntime,
) -> None:
    async with runtime.database.begin() as connection:
        await service.remove_favorite(connection, user.id, organization_id)
