from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.pagination import TIME_AND_ID, Page, PageQuery, create_page, decode_cursor
from qalada.features.favorites.schemas import FavoriteOrganization
from qalada.features.organizations.service import (
    SUMMARY_COLUMNS,
    add_computed_fields,
    get_week_time,
)
from qalada.models.favorite import Favorite
from qalada.models.organization import Organization
from qalada.runtime import Runtime


async def list_favorites(
    connection: AsyncConnection, runtime: Runtime, user_id: UUID, query: PageQuery
) -> Page[FavoriteOrganization]:
    statement = (
        select(*SUMMARY_COLUMNS, Favorite.organization_id, Favorite.created_at)
        .join_from(Favorite, Organization)
        .where(Favorite.user_id == user_id)
        .order_by(Favorite.created_at.desc(), Favorite.organization_id.desc())
        .limit(query.row_limit)
    )
    if query.cursor:
        cursor = decode_cursor(query.cursor, TIME_AND_ID)
        statement = statement.where(tuple_(Favorite.created_at, Favorite.organization_id) < cursor)
    week_time = get_week_time(runtime)
    items = [
        FavoriteOrganization.model_validate(add_computed_fields(row, week_time))
        for row in await connection.execute(statement)
    ]
    return create_page(items, query, lambda item: (item.created_at, item.id))


async def add_favorite(
    connection: AsyncConnection, runtime: Runtime, user_id: UUID, organization_id: UUID
) -> None:
    try:
        await connection.execute(
            insert(Favorite)
            .values(user_id=user_id, organization_id=organization_id, created_at=runtime.now)
            .on_conflict_do_nothing()
        )
    except IntegrityError as error:
        raise NotFoundError from error


async def remove_favorite(
    connection: AsyncConnection, user_id: UUID, organization_id: UUID
) -> None:
    await connection.execute(
        delete(Favorite).filter_by(user_id=user_id, organization_id=organization_id)
    )
