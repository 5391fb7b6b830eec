from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from qalada.core.pagination import PageQuery
from qalada.core.schemas import RequestModel, ResponseModel
from qalada.models.review import ReviewStatus


class ReviewInput(RequestModel):
    organization_id: UUID
    stars: int = Field(ge=1, le=5, strict=True)
    text: str = Field(default="", max_length=1000)


class ReviewItem(ResponseModel):
    id: UUID
    organization_id: UUID
    user_id: UUID
    author_name: str
    stars: int
    text: str
    status: ReviewStatus
    created_at: datetime
    updated_at: datetime


class OwnReviewQuery(PageQuery):
    organization_id: UUID | None = None


class OwnReview(ReviewItem):
    organization_name: str


class ReviewModerationQuery(PageQuery):
    status: ReviewStatus = ReviewStatus.REPORTED


class ModeratedReview(OwnReview):
    report_count: int
    is_author_suspended: bool


class ReviewDecision(RequestModel):
    status: Literal["visible", "hidden"]
