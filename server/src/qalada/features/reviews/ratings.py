"""Keeps each organization's rating equal to a recount of its reviews.

Every write to reviews locks the user, then the organization, and recounts before it commits.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.features.organizations.storage import has_id_in
from qalada.models.organization import Organization
from qalada.models.review import Review, ReviewStatus


async def recount_ratings(connection: AsyncConnection, organization_ids: Sequence[UUID]) -> None:
    """Recount the ratings of `organization_ids`, whose rows the caller has locked."""
    star_counts = array([func.count().filter(Review.stars == stars) for stars in range(1, 6)])
    totals = (
        select(
            Organization.id,
            func.coalesce(func.sum(Review.stars), 0).label("rating_sum"),
            func.count(Review.id).label("rating_count"),
            star_counts.label("star_counts"),
        )
        .outerjoin(
            Review,
            (Review.organization_id == Organization.id) & (Review.status != ReviewStatus.HIDDEN),
        )
        .where(has_id_in(organization_ids))
        .group_by(Organization.id)
        .subquery()
    )
    await connection.execute(
        update(Organization)
        .where(Organization.id == totals.c.id)
        .values(
            rating_sum=totals.c.rating_sum,
            rating_count=totals.c.rating_count,
            star_counts=totals.c.star_counts,
        )
    )


async def delete_user_reviews(connection: AsyncConnection, user_id: UUID) -> None:
    """Delete every review of `user_id`, whose row the caller has locked."""
    organization_ids = await connection.scalars(
        select(Organization.id)
        .join(Review)
        .where(Review.user_id == user_id)
        .order_by(Organization.id)
        .with_for_update(of=Organization, key_share=True)
    )
    await connection.execute(delete(Review).where(Review.user_id == user_id))
    await recount_ratings(connection, organization_ids.all())
