from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, PrimaryKey


class ReviewStatus(StrEnum):
    VISIBLE = "visible"
    REPORTED = "reported"
    HIDDEN = "hidden"


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("user_id", "organization_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index(None, "organization_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="RESTRICT")
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    stars: Mapped[int]
    text: Mapped[str]
    status: Mapped[ReviewStatus]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class ReviewReport(Base):
    __tablename__ = "review_reports"

    review_id: Mapped[UUID] = mapped_column(
        ForeignKey("reviews.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class HiddenReviewTombstone(Base):
    """Left by a hidden review that its author deleted, so that the next one starts hidden."""

    __tablename__ = "hidden_review_tombstones"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True, index=True
    )
