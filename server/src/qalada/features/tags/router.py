from enum import Enum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from qalada.core.pagination import Page
from qalada.features.tags import service
from qalada.features.tags.schemas import (
    EditorTag,
    TagCreate,
    TagItem,
    TagMerge,
    TagQuery,
    TagUpdate,
)
from qalada.runtime import CurrentRuntime

DEPENDENT_TAGS: list[str | Enum] = ["organizations"]

router = APIRouter(prefix="/tags", tags=["tags"])
editor_router = APIRouter(prefix="/tags", tags=["tags"])


@router.get("", response_model=Page[TagItem])
async def list_tags(
    query: Annotated[TagQuery, Query()], runtime: CurrentRuntime
) -> Page[EditorTag]:
    """The most used come first. `q` matches the beginnings of words."""
    async with runtime.database.connect() as connection:
        return await service.list_tags(connection, query)


@editor_router.get("")
async def list_editor_tags(
    query: Annotated[TagQuery, Query()], runtime: CurrentRuntime
) -> Page[EditorTag]:
    async with runtime.database.connect() as connection:
        return await service.list_tags(connection, query)


@editor_router.post("", status_code=201)
async def create_tag(body: TagCreate, runtime: CurrentRuntime) -> EditorTag:
    async with runtime.database.begin() as connection:
        return await service.create_tag(connection, body)


@editor_router.get("/{id}")
async def get_editor_tag(id: UUID, runtime: CurrentRuntime) -> EditorTag:
    async with runtime.database.connect() as connection:
        return await service.get_tag(connection, id)


@editor_router.put("/{id}", tags=DEPENDENT_TAGS)
async def rename_tag(id: UUID, body: TagUpdate, runtime: CurrentRuntime) -> EditorTag:
    async with runtime.database.begin() as connection:
        return await service.rename_tag(connection, runtime, id, body)


@editor_router.post("/{id}/merge", tags=DEPENDENT_TAGS)
async def merge_tag(id: UUID, body: TagMerge, runtime: CurrentRuntime) -> EditorTag:
    """Move this tag's organizations to the target, delete this tag and return the target."""
    async with runtime.database.begin() as connection:
        return await service.merge_tag(connection, runtime, id, body.target_id)


@editor_router.delete("/{id}", status_code=204, tags=DEPENDENT_TAGS)
async def delete_tag(id: UUID, runtime: CurrentRuntime) -> None:
    """Also remove the tag from its organizations."""
    async with runtime.database.begin() as connection:
        await service.delete_tag(connection, runtime, id)
