from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Result, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import AnySelect, apply_keyset, build_keyset_parameters, fetch_keyset_rows
from qalada.core.pagination import Page, PageQuery, create_page
from qalada.features.blocks.service import is_blocked_by_viewer
from qalada.features.reviews.schemas import OwnReview, OwnReviewQuery, ReviewItem
from qalada.models.organization import Organization
from qalada.models.review import Review, ReviewStatus
from qalada.models.user import User

Item = TypeVar("Item", bound=ReviewItem)

REVIEW_STATEMENT = select(Review.__table__, User.display_name.label("author_name")).join_from(
    Review, User
)
OWN_REVIEW_STATEMENT = REVIEW_STATEMENT.join_from(Review, Organization).add_columns(
    Organization.name.label("organization_name")
)


@cache
def build_public_statement(*, has_viewer: bool, has_cursor: bool) -> AnySelect:
    statement = REVIEW_STATEMENT.where(
        Review.organization_id == bindparam("organization_id"),
        Review.status != ReviewStatus.HIDDEN,
    )
    if has_viewer:
        statement = statement.where(~is_blocked_by_viewer(Review.user_id))
    return apply_keyset(statement, Review.created_at, has_cursor=has_cursor)


def create_review_page(
    result: Result[*tuple[Any, ...]], query: PageQuery, item_type: type[Item]
) -> Page[Item]:
    items = [item_type.model_validate(row._asdict()) for row in result]
    return create_page(items, query, lambda item: (item.created_at, item.id))


async def list_organization_reviews(
    connection: AsyncConnection, organization_id: UUID, viewer_id: UUID | None, query: PageQuery
) -> Page[ReviewItem]:
    result = await connection.execute(
        build_public_statement(has_viewer=bool(viewer_id), has_cursor=bool(query.cursor)),
        build_keyset_parameters(query)
        | {"organization_id": organization_id, "viewer_id": viewer_id},
    )
    page = create_review_page(result, query, ReviewItem)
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
    result = await fetch_keyset_rows(connection, statement, query, Review.created_at)
    return create_review_page(result, query, OwnReview)
