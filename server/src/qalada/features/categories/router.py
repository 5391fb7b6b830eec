from uuid import UUID

from fastapi import APIRouter

from qalada.core.pagination import Page
from qalada.features.categories import service
from qalada.features.categories.schemas import (
    CategoryCreate,
    CategoryItem,
    CategoryUpdate,
    EditorCategory,
)
from qalada.runtime import CurrentRuntime

router = APIRouter(prefix="/categories", tags=["categories"])
editor_router = APIRouter(prefix="/categories", tags=["categories"])


@router.get("")
async def list_categories(runtime: CurrentRuntime) -> Page[CategoryItem]:
    """Return the whole tree in one page."""
    async with runtime.database.connect() as connection:
        return await service.list_categories(connection)


@editor_router.get("")
async def list_editor_categories(runtime: CurrentRuntime) -> Page[EditorCategory]:
    """Return the whole tree in one page."""
    async with runtime.database.connect() as connection:
        return await service.list_editor_categories(connection)


@editor_router.post("", status_code=201)
async def create_category(body: CategoryCreate, runtime: CurrentRuntime) -> EditorCategory:
    async with runtime.database.begin() as connection:
        return await service.create_category(connection, body)


@editor_router.get("/{id}")
async def get_editor_category(id: UUID, runtime: CurrentRuntime) -> EditorCategory:
    async with runtime.database.connect() as connection:
        return await service.get_category(connection, id)


@editor_router.put("/{id}", tags=["organizations", "favorites", "summary"])
async def update_category(
    id: UUID, body: CategoryUpdate, runtime: CurrentRuntime
) -> EditorCategory:
    async with runtime.database.begin() as connection:
        return await service.update_category(connection, runtime, id, body)


@editor_router.delete("/{id}", status_code=204, tags=["summary"])
async def delete_category(id: UUID, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await service.delete_category(connection, id)
