"""What users do with reviews. `ratings` describes the lock order."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.features.accounts.locking import lock_account
from qalada.features.organizations.errors import OrganizationArchivedError
from qalada.features.rate_limits.service import consume_rate_limit
from qalada.features.reviews.limits import REPORT_LIMIT, REVIEW_LIMIT
from qalada.features.reviews.ratings import recount_ratings
from qalada.features.reviews.reading import OWN_REVIEW_STATEMENT
from qalada.features.reviews.rules import REPORT_THRESHOLD
from qalada.features.reviews.schemas import OwnReview, ReviewInput
from qalada.models.organization import Organization
from qalada.models.review import HiddenReviewTombstone, Review, ReviewReport, ReviewStatus
from qalada.runtime import Runtime


async def save_review(
    connection: AsyncConnection, runtime: Runtime, user_id: UUID, review: ReviewInput
) -> OwnReview:
    """Create the user's review of the organization, or edit it and keep its status."""
    await lock_account(connection, user_id)
    await consume_rate_limit(connection, runtime, REVIEW_LIMIT, user_id)
    is_archived = await connection.scalar(
        select(Organization.is_archived)
        .where(Organization.id == review.organization_id)
        .with_for_update(key_share=True)
    )
    if is_archived is None:
        raise NotFoundError
    if is_archived:
        raise OrganizationArchivedError

    key = {"user_id": user_id, "organization_id": review.organization_id}
    tombstones = await connection.execute(delete(HiddenReviewTombstone).filter_by(**key))
    status = ReviewStatus.HIDDEN if tombstones.rowcount else ReviewStatus.VISIBLE
    changes = {"stars": review.stars, "text": review.text, "updated_at": runtime.now}
    review_id = await connection.scalar(
        insert(Review)
        .values(**key, **changes, status=status, created_at=runtime.now)
        .on_conflict_do_update(index_elements=list(key), set_=changes)
        .returning(Review.id)
    )
    await recount_ratings(connection, [review.organization_id])
    result = await connection.execute(OWN_REVIEW_STATEMENT.where(Review.id == review_id))
    return OwnReview.model_validate(result.mappings().one())


async def delete_review(connection: AsyncConnection, user_id: UUID, review_id: UUID) -> None:
    await lock_account(connection, user_id)
    is_own_review = (Review.id == review_id) & (Review.user_id == user_id)
    organization_id = await lock_reviewed_organization(connection, is_own_review)
    status = await connection.scalar(delete(Review).where(is_own_review).returning(Review.status))
    if status is ReviewStatus.HIDDEN:
        await connection.execute(
            insert(HiddenReviewTombstone).values(user_id=user_id, organization_id=organization_id)
        )
    await recount_ratings(connection, [organization_id])


async def report_review(
    connection: AsyncConnection, runtime: Runtime, user_id: UUID, review_id: UUID
) -> None:
    """Record a report. The author's own report and a repeated one change nothing."""
    await lock_account(connection, user_id)
    # The row lock makes concurrent reports see each other's count.
    author_id = await connection.scalar(
        select(Review.user_id)
        .where(Review.id == review_id, Review.status != ReviewStatus.HIDDEN)
        .with_for_update(key_share=True)
    )
    if author_id is None:
        raise NotFoundError
    if author_id == user_id:
        return
    inserted = await connection.execute(
        insert(ReviewReport)
        .values(review_id=review_id, user_id=user_id, created_at=runtime.now)
        .on_conflict_do_nothing()
    )
    if inserted.rowcount == 0:
        return
    await consume_rate_limit(connection, runtime, REPORT_LIMIT, user_id)
    report_count = select(func.count()).where(ReviewReport.review_id == review_id)
    await connection.execute(
        update(Review)
        .where(Review.id == review_id, report_count.scalar_subquery() >= REPORT_THRESHOLD)
        .values(status=ReviewStatus.REPORTED)
    )


async def lock_reviewed_organization(
    connection: AsyncConnection, review_condition: ColumnElement[bool]
) -> UUID:
    """Lock and return the organization of the review that `review_condition` selects."""
    organization_id = await connection.scalar(
        select(Organization.id)
        .join(Review)
        .where(review_condition)
        .with_for_update(of=Organization, key_share=True)
    )
    if organization_id is None:
        raise NotFoundError
    return organization_id
