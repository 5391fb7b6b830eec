"""A suspended user can read, and delete their own content, but cannot post."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import fetch_keyset_rows
from qalada.core.pagination import Page, create_page
from qalada.features.suspensions.schemas import ModeratedUser, UserQuery
from qalada.models.user import User

USER_COLUMNS = (User.id, User.display_name, User.is_suspended, User.created_at)


async def list_users(connection: AsyncConnection, query: UserQuery) -> Page[ModeratedUser]:
    statement = select(*USER_COLUMNS)
    if query.suspended is not None:
        statement = statement.where(User.is_suspended == query.suspended)
    result = await fetch_keyset_rows(connection, statement, query, User.created_at)
    items = [ModeratedUser.model_validate(row) for row in result.mappings()]
    return create_page(items, query, lambda item: (item.created_at, item.id))


async def set_suspension(connection: AsyncConnection, user_id: UUID, *, is_suspended: bool) -> None:
    result = await connection.execute(
        update(User).where(User.id == user_id).values(is_suspended=is_suspended)
    )
    if result.rowcount == 0:
        raise NotFoundError
