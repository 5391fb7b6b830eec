from enum import Enum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from qalada.core.pagination import Page, PageQuery
from qalada.features.auth.dependencies import CurrentUser
from qalada.features.blocks import service
from qalada.features.blocks.schemas import BlockedUser
from qalada.runtime import CurrentRuntime

# The reads that leave out or count blocked authors.
DEPENDENT_TAGS: list[str | Enum] = ["reviews", "media", "summary"]

router = APIRouter(prefix="/me/blocks", tags=["blocks"])


@router.get("")
async def list_blocks(
    query: Annotated[PageQuery, Query()], user: CurrentUser, runtime: CurrentRuntime
) -> Page[BlockedUser]:
    async with runtime.database.connect() as connection:
        return await service.list_blocks(connection, user.id, query)


@router.put("/{userId}", status_code=204, tags=DEPENDENT_TAGS)
async def block_user(
    blocked_user_id: Annotated[UUID, Path(alias="userId")],
    user: CurrentUser,
    runtime: CurrentRuntime,
) -> None:
    async with runtime.database.begin() as connection:
        await service.block_user(connection, runtime, user.id, blocked_user_id)


@router.delete("/{userId}", status_code=204, tags=DEPENDENT_TAGS)
async def unblock_user(
    blocked_user_id: Annotated[UUID, Path(alias="userId")],
    user: CurrentUser,
    runtime: CurrentRuntime,
) -> None:
    async with runtime.database.begin() as connection:
        await service.unblock_user(connection, user.id, blocked_user_id)
