from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import InstrumentedAttribute

from qalada.core.errors import InvalidFieldsError, NotFoundError
from qalada.core.keyset import fetch_keyset_rows
from qalada.core.language import Message
from qalada.core.pagination import Page, PageQuery, create_page
from qalada.features.blocks.schemas import BlockedUser
from qalada.models.user import User, UserBlock
from qalada.runtime import Runtime

SELF_BLOCK = Message(ru="Нельзя заблокировать самого себя.", kk="Өзіңізді бұғаттай алмайсыз.")


def is_blocked_by_viewer(author_id: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """The statement needs the parameter `viewer_id`."""
    return exists().where(
        UserBlock.user_id == bindparam("viewer_id"), UserBlock.blocked_user_id == author_id
    )


async def list_blocks(
    connection: AsyncConnection, user_id: UUID, query: PageQuery
) -> Page[BlockedUser]:
    statement = (
        select(User.id.label("user_id"), User.display_name, UserBlock.created_at)
        .join_from(UserBlock, User, User.id == UserBlock.blocked_user_id)
        .where(UserBlock.user_id == user_id)
    )
    result = await fetch_keyset_rows(connection, statement, query, UserBlock.created_at, User.id)
    items = [BlockedUser.model_validate(row) for row in result.mappings()]
    return create_page(items, query, lambda item: (item.created_at, item.user_id))


async def block_user(
    connection: AsyncConnection, runtime: Runtime, user_id: UUID, blocked_user_id: UUID
) -> None:
    if blocked_user_id == user_id:
        raise InvalidFieldsError({"userId": SELF_BLOCK})
    try:
        await connection.execute(
            insert(UserBlock)
            .values(user_id=user_id, blocked_user_id=blocked_user_id, created_at=runtime.now)
            .on_conflict_do_nothing()
        )
    except IntegrityError as error:
        raise NotFoundError from error


async def unblock_user(connection: AsyncConnection, user_id: UUID, blocked_user_id: UUID) -> None:
    await connection.execute(
        delete(UserBlock).filter_by(user_id=user_id, blocked_user_id=blocked_user_id)
    )
