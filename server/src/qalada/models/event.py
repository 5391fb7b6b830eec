from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, EditorReference, PrimaryKey, VersionColumn


class EventCategory(StrEnum):
    CINEMA = "cinema"
    THEATRE = "theatre"
    EXHIBITION = "exhibition"
    GATHERING = "gathering"
    CONTEST = "contest"
    SPORT = "sport"
    OTHER = "other"


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_at"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="position"),
        # No index on `starts_at`: the planner would walk it through every past event.
        Index(None, "updated_at", "id"),
    )

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    normalized_title: Mapped[str]
    description_md: Mapped[str]
    category: Mapped[EventCategory]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime | None]
    # `ends_at`, or the end of the starting day in city time.
    effective_ends_at: Mapped[datetime] = mapped_column(index=True)
    venue_text: Mapped[str]
    organization_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organizations.id", ondelete="RESTRICT"), index=True
    )
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    price_text: Mapped[str | None]
    cover_url: Mapped[str | None]
    ticket_url: Mapped[str | None]
    status: Mapped[EventStatus]
    author_id: Mapped[EditorReference]
    updated_at: Mapped[datetime]
    version: Mapped[VersionColumn]
