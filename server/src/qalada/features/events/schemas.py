from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from qalada.core.pagination import PageQuery
from qalada.core.schemas import (
    Latitude,
    Longitude,
    Markdown,
    RequestModel,
    ResponseModel,
    Timestamp,
    Version,
    WebUrl,
)
from qalada.models.event import EventCategory, EventStatus


class EventPeriod(StrEnum):
    TODAY = "today"
    WEEKEND = "weekend"
    ANY = "any"


class EventQuery(PageQuery):
    category: EventCategory | None = None
    period: EventPeriod = EventPeriod.ANY


class EventSummary(ResponseModel):
    id: UUID
    title: str
    category: EventCategory
    starts_at: datetime
    ends_at: datetime | None
    effective_ends_at: datetime = Field(
        description="`endsAt`, or the end of the starting day in city time."
    )
    venue_text: str
    organization_id: UUID | None
    price_text: str | None
    cover_url: str | None
    cover_thumb_url: str | None
    status: EventStatus


class EventDetail(EventSummary):
    """`lat` and `lng` are the event's own position, else its organization's."""

    description_md: str
    ticket_url: str | None
    organization_name: str | None
    lat: float | None
    lng: float | None


class EditorEventQuery(PageQuery):
    status: EventStatus | None = None
    q: str = Field(default="", max_length=200)


class EditorEventSummary(EventSummary):
    updated_at: datetime
    version: int


class EditorEvent(EditorEventSummary, EventDetail):
    """`lat` and `lng` are the event's own position only."""


class EventCreate(RequestModel):
    title: str = Field(min_length=1, max_length=200)
    description_md: Markdown
    category: EventCategory
    starts_at: Timestamp
    ends_at: Timestamp | None = None
    venue_text: str = Field(min_length=1, max_length=200)
    organization_id: UUID | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    price_text: str | None = Field(default=None, max_length=100)
    cover_url: WebUrl | None = None
    ticket_url: WebUrl | None = None
    status: EventStatus = EventStatus.DRAFT


class EventUpdate(EventCreate):
    version: Version
