from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.pagination import TIME_AND_ID, Page, PageQuery, create_page, decode_cursor
from qalada.features.reviews.schemas import OwnReview, OwnReviewQuery, ReviewItem
from qalada.models.organization import Organization
from qalada.models.review import Review, ReviewStatus
from qalada.models.user import User, UserBlock

Item = TypeVar("Item", bound=ReviewItem)
AnySelect = Select[*tuple[Any, ...]]

REVIEW_STATEMENT = (
    select(Review.__table__, User.display_name.label("author_name"))
    .join_from(Review, User)
    .order_by(Review.created_at.desc(), Review.id.desc())
)
OWN_REVIEW_STATEMENT = REVIEW_STATEMENT.join_from(Review, Organization).add_columns(
    Organization.name.label("organization_name")
)


@cache
def build_public_statement(*, has_viewer: bool) -> AnySelect:
    statement = REVIEW_STATEMENT.where(
        Review.organization_id == bindparam("organization_id"),
        Review.status != ReviewStatus.HIDDEN,
    )
    if has_viewer:
        is_blocked = exists().where(
            UserBlock.user_id == bindparam("viewer_id"), UserBlock.blocked_user_id == Review.user_id
        )
        statement = statement.where(~is_blocked)
    return statement


async def fetch_review_page(
    connection: AsyncConnection,
    statement: AnySelect,
    query: PageQuery,
    item_type: type[Item],
    **parameters: object,
) -> Page[Item]:
    """Return a page of `statement`, which derives from `REVIEW_STATEMENT`, newest first."""
    if query.cursor:
        cursor = decode_cursor(query.cursor, TIME_AND_ID)
        statement = statement.where(tuple_(Review.created_at, Review.id) < cursor)
    result = await connection.execute(statement.limit(query.row_limit), parameters)
    items = [item_type.model_validate(row._asdict()) for row in result]
    return create_page(items, query, lambda item: (item.created_at, item.id))


async def list_organization_reviews(
    connection: AsyncConnection, organization_id: UUID, viewer_id: UUID | None, query: PageQuery
) -> Page[ReviewItem]:
    page = await fetch_review_page(
        connection,
        build_public_statement(has_viewer=viewer_id is not None),
        query,
        ReviewItem,
        organization_id=organization_id,
        viewer_id=viewer_id,
    )
    if not page.items and not await connection.scalar(
        select(Organization.id).where(Organization.id == organization_id)
    ):
        raise NotFoundError
    return page


async def list_own_reviews(
    connection: AsyncConnection, user_id: UUID, query: OwnReviewQuery
) -> Page[OwnReview]:
    statement = OWN_REVIEW_STATEMENT.where(Review.user_id == user_id)
    if query.organization_id:
        statement = statement.where(Review.organization_id == query.organization_id)
    return await fetch_review_page(connection, statement, query, OwnReview)
