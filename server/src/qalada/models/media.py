from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, PrimaryKey


class MediaType(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class MediaStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class MediaItem(Base):
    """`file_id`, `thumb_id` and `original_id` name the files in the item's directory."""

    __tablename__ = "media_items"
    __table_args__ = (
        CheckConstraint("status <> 'approved' OR file_id IS NOT NULL", name="approved_file"),
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "status", "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "created_at", postgresql_where=text("original_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    idempotency_key: Mapped[str]
    type: Mapped[MediaType]
    caption: Mapped[str]
    duration_sec: Mapped[float | None]
    # Null in a video until its conversion succeeds.
    file_id: Mapped[str | None]
    thumb_id: Mapped[str | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    # Set only while a video awaits conversion.
    original_id: Mapped[str | None]
    conversion_attempt_count: Mapped[int] = mapped_column(server_default="0")
    status: Mapped[MediaStatus]
    reject_reason: Mapped[str | None]
    created_at: Mapped[datetime]


class MediaReport(Base):
    """A report on an approved item. An editor's decision deletes it."""

    __tablename__ = "media_reports"

    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media_items.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class OrphanedMedia(Base):
    """The ID of a deleted item or of an uncommitted upload. Its directory may be deleted."""

    __tablename__ = "orphaned_media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
