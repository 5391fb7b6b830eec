from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped

from qalada.models.base import Base, EditorReference, PrimaryKey, VersionColumn


class NewsScope(StrEnum):
    CITY = "city"
    COUNTRY = "country"


class NewsStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ARCHIVED = "archived"


class NewsItem(Base):
    __tablename__ = "news_items"
    __table_args__ = (
        CheckConstraint("status <> 'published' OR published_at IS NOT NULL", name="published_at"),
        Index(None, "status", "published_at", "id"),
        Index(None, "status", "scope", "published_at", "id"),
        Index(None, "updated_at", "id"),
    )

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    normalized_title: Mapped[str]
    body_md: Mapped[str]
    cover_url: Mapped[str | None]
    scope: Mapped[NewsScope]
    source_label: Mapped[str | None]
    status: Mapped[NewsStatus]
    published_at: Mapped[datetime | None]
    author_id: Mapped[EditorReference]
    updated_at: Mapped[datetime]
    version: Mapped[VersionColumn]
