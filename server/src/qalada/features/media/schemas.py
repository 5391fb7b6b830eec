from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from qalada.core.pagination import PageQuery
from qalada.core.schemas import RequestModel, ResponseModel
from qalada.models.media import MediaStatus, MediaType


class MediaUploadFields(RequestModel):
    caption: str = Field(default="", max_length=300)


class MediaFields(ResponseModel):
    id: UUID
    user_id: UUID
    author_name: str
    type: MediaType
    caption: str
    duration_sec: float | None
    status: MediaStatus
    created_at: datetime


class PublicMedia(MediaFields):
    file_id: str
    thumb_id: str
    file_url: str
    thumb_url: str
    width: int
    height: int


class OwnMedia(MediaFields):
    """The file fields of a video are null until its conversion succeeds.

    The URLs of an item that is not approved expire after 30 to 60 minutes.
    """

    file_id: str | None
    thumb_id: str | None
    file_url: str | None
    thumb_url: str | None
    width: int | None
    height: int | None
    is_converting: bool
    reject_reason: str | None


class ModeratedMedia(OwnMedia):
    report_count: int
    is_author_suspended: bool


class MediaModerationFilter(StrEnum):
    PENDING = "pending"
    REPORTED = "reported"
    APPROVED = "approved"
    REJECTED = "rejected"


class MediaModerationQuery(PageQuery):
    status: MediaModerationFilter | None = Field(
        default=None, description="By default, pending and reported items."
    )


class MediaDecision(RequestModel):
    status: Literal["approved", "rejected"]
    reject_reason: str | None = Field(default=None, max_length=300)
