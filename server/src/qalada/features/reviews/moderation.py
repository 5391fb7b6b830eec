from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import fetch_keyset_rows
from qalada.core.pagination import Page
from qalada.features.reviews.ratings import recount_ratings
from qalada.features.reviews.reading import OWN_REVIEW_STATEMENT, create_review_page
from qalada.features.reviews.schemas import ModeratedReview, ReviewModerationQuery
from qalada.features.reviews.service import lock_reviewed_organization
from qalada.models.review import Review, ReviewReport, ReviewStatus
from qalada.models.user import User

MODERATION_STATEMENT = OWN_REVIEW_STATEMENT.add_columns(
    select(func.count()).where(ReviewReport.review_id == Review.id).label("report_count"),
    User.is_suspended.label("is_author_suspended"),
)


async def list_reviews(
    connection: AsyncConnection, query: ReviewModerationQuery
) -> Page[ModeratedReview]:
    statement = MODERATION_STATEMENT.where(Review.status == query.status)
    result = await fetch_keyset_rows(connection, statement, query, Review.created_at)
    return create_review_page(result, query, ModeratedReview)


async def moderate_review(
    connection: AsyncConnection, review_id: UUID, status: ReviewStatus
) -> ModeratedReview:
    organization_id = await lock_reviewed_organization(connection, Review.id == review_id)
    updated = await connection.execute(
        update(Review).where(Review.id == review_id).values(status=status)
    )
    # Its author may have deleted it while this transaction waited for the lock.
    if updated.rowcount == 0:
        raise NotFoundError
    if status is ReviewStatus.VISIBLE:
        await connection.execute(delete(ReviewReport).where(ReviewReport.review_id == review_id))
    await recount_ratings(connection, [organization_id])
    result = await connection.execute(MODERATION_STATEMENT.where(Review.id == review_id))
    return ModeratedReview.model_validate(result.mappings().one())
