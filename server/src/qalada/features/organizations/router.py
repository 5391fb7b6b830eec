from enum import Enum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from qalada.core.pagination import Page
from qalada.features.auth.dependencies import OptionalUser
from qalada.features.organizations import editing, service
from qalada.features.organizations.schemas import (
    EditorOrganization,
    EditorOrganizationQuery,
    EditorOrganizationSummary,
    OrganizationCreate,
    OrganizationDetail,
    OrganizationUpdate,
)
from qalada.runtime import CurrentRuntime

# The reads that show or count organizations.
DEPENDENT_TAGS: list[str | Enum] = [
    "categories",
    "tags",
    "favorites",
    "reviews",
    "officeRates",
    "events",
    "summary",
]

router = APIRouter(prefix="/organizations", tags=["organizations"])
editor_router = APIRouter(prefix="/organizations", tags=["organizations"])


@router.get("/{id}", tags=["favorites"])
async def get_organization(
    id: UUID, user: OptionalUser, runtime: CurrentRuntime
) -> OrganizationDetail:
    async with runtime.database.connect() as connection:
        return await service.get_organization(connection, runtime, id, user.id if user else None)


@editor_router.get("")
async def list_editor_organizations(
    query: Annotated[EditorOrganizationQuery, Query()], runtime: CurrentRuntime
) -> Page[EditorOrganizationSummary]:
    async with runtime.database.connect() as connection:
        return await editing.list_organizations(connection, runtime, query)


@editor_router.post("", status_code=201, tags=DEPENDENT_TAGS)
async def create_organization(
    body: OrganizationCreate, runtime: CurrentRuntime
) -> EditorOrganization:
    async with runtime.database.begin() as connection:
        return await editing.create_organization(connection, runtime, body)


@editor_router.get("/{id}")
async def get_editor_organization(id: UUID, runtime: CurrentRuntime) -> EditorOrganization:
    async with runtime.database.connect() as connection:
        return await editing.get_organization(connection, runtime, id)


@editor_router.put("/{id}", tags=DEPENDENT_TAGS)
async def update_organization(
    id: UUID, body: OrganizationUpdate, runtime: CurrentRuntime
) -> EditorOrganization:
    async with runtime.database.begin() as connection:
        return await editing.update_organization(connection, runtime, id, body)


@editor_router.delete("/{id}", status_code=204, tags=DEPENDENT_TAGS)
async def delete_organization(id: UUID, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await editing.delete_organization(connection, id)
