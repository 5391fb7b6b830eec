"""Events as editors manage them."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import InvalidFieldsError, NotFoundError
from qalada.core.language import Message
from qalada.core.pagination import Page
from qalada.core.versioning import lock_version
from qalada.features.covers.rules import resolve_cover_urls
from qalada.features.events.rules import get_day_end, validate_event
from qalada.features.events.schemas import (
    EditorEvent,
    EditorEventQuery,
    EditorEventSummary,
    EventCreate,
    EventUpdate,
)
from qalada.features.events.service import SUMMARY_COLUMNS
from qalada.features.publications.service import build_publication_values, list_publications
from qalada.models.event import Event
from qalada.models.organization import Organization
from qalada.runtime import Runtime

UNKNOWN_ORGANIZATION = Message(
    ru="Этой организации больше нет в справочнике.", kk="Бұл ұйым анықтамалықта енді жоқ."
)


async def list_events(
    connection: AsyncConnection, runtime: Runtime, query: EditorEventQuery
) -> Page[EditorEventSummary]:
    return await list_publications(
        connection, runtime, Event, SUMMARY_COLUMNS, query, EditorEventSummary
    )


async def get_event(connection: AsyncConnection, runtime: Runtime, event_id: UUID) -> EditorEvent:
    result = await connection.execute(
        select(Event, Organization.name.label("organization_name"))
        .outerjoin_from(Event, Organization)
        .where(Event.id == event_id)
    )
    row = result.mappings().one_or_none()
    if row is None:
        raise NotFoundError
    return EditorEvent.model_validate(resolve_cover_urls(row, runtime.settings.public_url))


async def create_event(
    connection: AsyncConnection, runtime: Runtime, event: EventCreate, author_id: UUID
) -> EditorEvent:
    validate_event(event)
    await lock_organization(connection, event.organization_id)
    values = build_column_values(runtime, event)
    result = await connection.execute(
        insert(Event).values(**values, author_id=author_id).returning(Event.id)
    )
    return await get_event(connection, runtime, result.scalar_one())


async def update_event(
    connection: AsyncConnection, runtime: Runtime, event_id: UUID, event: EventUpdate
) -> EditorEvent:
    validate_event(event)
    await lock_organization(connection, event.organization_id)
    await lock_version(connection, Event.version, event_id, event.version)
    values = build_column_values(runtime, event)
    await connection.execute(
        update(Event).where(Event.id == event_id).values(**values, version=event.version + 1)
    )
    return await get_event(connection, runtime, event_id)


async def delete_event(connection: AsyncConnection, event_id: UUID) -> None:
    result = await connection.execute(delete(Event).where(Event.id == event_id))
    if result.rowcount == 0:
        raise NotFoundError


async def lock_organization(connection: AsyncConnection, organization_id: UUID | None) -> None:
    """Raise unless `organization_id` exists, and block its deletion until the commit."""
    if organization_id and not await connection.scalar(
        select(Organization.id)
        .where(Organization.id == organization_id)
        .with_for_update(read=True, key_share=True)
    ):
        raise InvalidFieldsError({"organizationId": UNKNOWN_ORGANIZATION})


def build_column_values(runtime: Runtime, event: EventCreate) -> dict[str, Any]:
    day_end = get_day_end(event.starts_at, runtime.settings.city_timezone)
    return build_publication_values(runtime, event) | {
        "effective_ends_at": event.ends_at or day_end
    }
