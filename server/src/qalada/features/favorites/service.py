from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import fetch_keyset_rows
from qalada.core.pagination import Page, PageQuery, create_page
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
    )
    result = await fetch_keyset_rows(
        connection, statement, query, Favorite.created_at, Favorite.organization_id
    )
    week_time = get_week_time(runtime)
    items = [
        FavoriteOrganization.model_validate(add_computed_fields(row, week_time)) for row in result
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
