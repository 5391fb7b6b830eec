from enum import Enum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from qalada.core.pagination import Page, PageQuery
from qalada.features.auth.dependencies import CurrentContributor, CurrentUser, OptionalUser
from qalada.features.reviews import moderation, reading, service
from qalada.features.reviews.schemas import (
    ModeratedReview,
    OwnReview,
    OwnReviewQuery,
    ReviewDecision,
    ReviewInput,
    ReviewItem,
    ReviewModerationQuery,
)
from qalada.models.review import ReviewStatus
from qalada.runtime import CurrentRuntime

# The reads that show a rating or count reviews.
DEPENDENT_TAGS: list[str | Enum] = ["organizations", "favorites", "summary"]

router = APIRouter(tags=["reviews"])
editor_router = APIRouter(prefix="/moderation/reviews", tags=["reviews"])


@router.get("/organizations/{id}/reviews")
async def list_organization_reviews(
    id: UUID, query: Annotated[PageQuery, Query()], user: OptionalUser, runtime: CurrentRuntime
) -> Page[ReviewItem]:
    """Leaves out the reviews of authors whom the caller has blocked."""
    async with runtime.database.connect() as connection:
        return await reading.list_organization_reviews(
            connection, id, user.id if user else None, query
        )


@router.get("/me/reviews")
async def list_own_reviews(
    query: Annotated[OwnReviewQuery, Query()], user: CurrentUser, runtime: CurrentRuntime
) -> Page[OwnReview]:
    async with runtime.database.connect() as connection:
        return await reading.list_own_reviews(connection, user.id, query)


@router.post("/reviews", tags=DEPENDENT_TAGS)
async def save_review(
    body: ReviewInput, user: CurrentContributor, runtime: CurrentRuntime
) -> OwnReview:
    """Create the caller's review of the organization, or replace its stars and text."""
    async with runtime.database.begin() as connection:
        return await service.save_review(connection, runtime, user.id, body)


@router.delete("/reviews/{id}", status_code=204, tags=DEPENDENT_TAGS)
async def delete_review(id: UUID, user: CurrentUser, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await service.delete_review(connection, user.id, id)


@router.post("/reviews/{id}/reports", status_code=204, tags=["summary"])
async def report_review(id: UUID, user: CurrentContributor, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await service.report_review(connection, runtime, user.id, id)


@editor_router.get("")
async def list_moderated_reviews(
    query: Annotated[ReviewModerationQuery, Query()], runtime: CurrentRuntime
) -> Page[ModeratedReview]:
    async with runtime.database.connect() as connection:
        return await moderation.list_reviews(connection, query)


@editor_router.put("/{id}", tags=DEPENDENT_TAGS)
async def moderate_review(
    id: UUID, body: ReviewDecision, runtime: CurrentRuntime
) -> ModeratedReview:
    """`visible` keeps the review and clears its reports."""
    async with runtime.database.begin() as connection:
        return await moderation.moderate_review(connection, id, ReviewStatus(body.status))
