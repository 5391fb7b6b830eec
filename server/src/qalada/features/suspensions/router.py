from enum import Enum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from qalada.core.pagination import Page
from qalada.features.suspensions import service
from qalada.features.suspensions.schemas import ModeratedUser, UserQuery
from qalada.runtime import CurrentRuntime

# Both moderation lists show the author's suspension.
DEPENDENT_TAGS: list[str | Enum] = ["media", "reviews"]

editor_router = APIRouter(prefix="/users", tags=["account"])


@editor_router.get("")
async def list_users(
    query: Annotated[UserQuery, Query()], runtime: CurrentRuntime
) -> Page[ModeratedUser]:
    async with runtime.database.connect() as connection:
        return await service.list_users(connection, query)


@editor_router.put("/{id}/suspension", status_code=204, tags=DEPENDENT_TAGS)
async def suspend_user(id: UUID, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await service.set_suspension(connection, id, is_suspended=True)


@editor_router.delete("/{id}/suspension", status_code=204, tags=DEPENDENT_TAGS)
async def lift_suspension(id: UUID, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await service.set_suspension(connection, id, is_suspended=False)
