from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from qalada.core.pagination import Page
from qalada.features.accounts.locking import lock_account
from qalada.features.auth.dependencies import CurrentEditor, OptionalUser, is_editor
from qalada.features.events import editing, service
from qalada.features.events.schemas import (
    EditorEvent,
    EditorEventQuery,
    EditorEventSummary,
    EventCreate,
    EventDetail,
    EventQuery,
    EventSummary,
    EventUpdate,
)
from qalada.runtime import CurrentRuntime

router = APIRouter(prefix="/events", tags=["events"])
editor_router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
async def list_events(
    query: Annotated[EventQuery, Query()], runtime: CurrentRuntime
) -> Page[EventSummary]:
    async with runtime.database.connect() as connection:
        return await service.list_events(connection, runtime, query)


@router.get("/{id}")
async def get_event(id: UUID, user: OptionalUser, runtime: CurrentRuntime) -> EventDetail:
    async with runtime.database.connect() as connection:
        return await service.get_event(connection, runtime, id, include_drafts=is_editor(user))


@editor_router.get("")
async def list_editor_events(
    query: Annotated[EditorEventQuery, Query()], runtime: CurrentRuntime
) -> Page[EditorEventSummary]:
    async with runtime.database.connect() as connection:
        return await editing.list_events(connection, runtime, query)


@editor_router.post("", status_code=201, tags=["summary"])
async def create_event(
    body: EventCreate, editor: CurrentEditor, runtime: CurrentRuntime
) -> EditorEvent:
    async with runtime.database.begin() as connection:
        await lock_account(connection, editor.id)
        return await editing.create_event(connection, runtime, body, editor.id)


@editor_router.get("/{id}")
async def get_editor_event(id: UUID, runtime: CurrentRuntime) -> EditorEvent:
    async with runtime.database.connect() as connection:
        return await editing.get_event(connection, runtime, id)


@editor_router.put("/{id}", tags=["summary"])
async def update_event(id: UUID, body: EventUpdate, runtime: CurrentRuntime) -> EditorEvent:
    async with runtime.database.begin() as connection:
        return await editing.update_event(connection, runtime, id, body)


@editor_router.delete("/{id}", status_code=204, tags=["summary"])
async def delete_event(id: UUID, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await editing.delete_event(connection, id)
