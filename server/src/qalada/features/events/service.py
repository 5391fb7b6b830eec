"""Events as readers see them."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import AnySelect, apply_keyset, build_keyset_parameters
from qalada.core.pagination import Page, create_page
from qalada.features.covers.rules import resolve_cover_urls
from qalada.features.events.rules import get_period_bounds
from qalada.features.events.schemas import EventDetail, EventQuery, EventSummary
from qalada.models.event import Event, EventStatus
from qalada.models.organization import Organization
from qalada.runtime import Runtime

SUMMARY_COLUMNS = (
    Event.id,
    Event.title,
    Event.category,
    Event.starts_at,
    Event.ends_at,
    Event.effective_ends_at,
    Event.venue_text,
    Event.organization_id,
    Event.price_text,
    Event.cover_url,
    Event.status,
)
DETAIL_STATEMENT = (
    select(
        *SUMMARY_COLUMNS,
        Event.description_md,
        Event.ticket_url,
        Organization.name.label("organization_name"),
        func.coalesce(Event.lat, Organization.lat).label("lat"),
        func.coalesce(Event.lng, Organization.lng).label("lng"),
    )
    .outerjoin_from(Event, Organization)
    .where(Event.id == bindparam("event_id"))
)


@cache
def build_list_statement(
    *, has_category: bool, has_period_end: bool, has_cursor: bool
) -> AnySelect:
    statement = select(*SUMMARY_COLUMNS).where(
        Event.status != EventStatus.DRAFT, Event.effective_ends_at > bindparam("period_start")
    )
    if has_category:
        statement = statement.where(Event.category == bindparam("category"))
    if has_period_end:
        statement = statement.where(Event.starts_at < bindparam("period_end"))
    return apply_keyset(statement, Event.starts_at, has_cursor=has_cursor, descending=False)


async def list_events(
    connection: AsyncConnection, runtime: Runtime, query: EventQuery
) -> Page[EventSummary]:
    start, end = get_period_bounds(query.period, runtime.now, runtime.settings.city_timezone)
    statement = build_list_statement(
        has_category=bool(query.category), has_period_end=bool(end), has_cursor=bool(query.cursor)
    )
    filters = {"category": query.category, "period_start": start, "period_end": end}
    result = await connection.execute(statement, build_keyset_parameters(query) | filters)
    items = [
        EventSummary.model_validate(resolve_cover_urls(row, runtime.settings.public_url))
        for row in result.mappings()
    ]
    return create_page(items, query, lambda item: (item.starts_at, item.id))


async def get_event(
    connection: AsyncConnection, runtime: Runtime, event_id: UUID, *, include_drafts: bool
) -> EventDetail:
    result = await connection.execute(DETAIL_STATEMENT, {"event_id": event_id})
    row = result.mappings().one_or_none()
    if row is None or (row["status"] is EventStatus.DRAFT and not include_drafts):
        raise NotFoundError
    return EventDetail.model_validate(resolve_cover_urls(row, runtime.settings.public_url))
