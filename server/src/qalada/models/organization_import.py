from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, EditorReference, PrimaryKey


class ImportStatus(StrEnum):
    PENDING = "pending"
    RUNNING = "running"
    FINISHED = "finished"
    FAILED = "failed"


class OrganizationImport(Base):
    __tablename__ = "organization_imports"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    file_name: Mapped[str]
    # The uploaded file, cleared once it has been applied.
    content: Mapped[bytes | None]
    dry_run: Mapped[bool]
    status: Mapped[ImportStatus]
    attempt_count: Mapped[int]
    total_row_count: Mapped[int]
    # Committed with each batch, so that an interrupted import resumes after its last batch.
    report: Mapped[dict[str, Any]] = mapped_column(JSONB)
    author_id: Mapped[EditorReference]
    created_at: Mapped[datetime]
