from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import InvalidFieldsError, NotFoundError
from qalada.core.language import Message
from qalada.core.pagination import TIME_AND_ID, Page, PageQuery, create_page, decode_cursor
from qalada.features.blocks.schemas import BlockedUser
from qalada.models.user import User, UserBlock
from qalada.runtime import Runtime

SELF_BLOCK = Message(ru="Нельзя заблокировать самого себя.", kk="Өзіңізді бұғаттай алмайсыз.")


async def list_blocks(
    connection: AsyncConnection, user_id: UUID, query: PageQuery
) -> Page[BlockedUser]:
    statement = (
        select(User.id.label("user_id"), User.display_name, UserBlock.created_at)
        .join_from(UserBlock, User, User.id == UserBlock.blocked_user_id)
        .where(UserBlock.user_id == user_id)
        .order_by(UserBlock.created_at.desc(), User.id.desc())
        .limit(query.row_limit)
    )
    if query.cursor:
        cursor = decode_cursor(query.cursor, TIME_AND_ID)
        statement = statement.where(tuple_(UserBlock.created_at, User.id) < cursor)
    result = await connection.execute(statement)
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
