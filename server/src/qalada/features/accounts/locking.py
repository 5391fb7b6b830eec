from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import UnauthorizedError
from qalada.models.user import User


async def lock_account(
    connection: AsyncConnection, user_id: UUID, *, exclusive: bool = False
) -> None:
    """Keep the caller's account from being deleted until the transaction ends.

    Transactions that pass `exclusive` also wait for each other.
    """
    statement = (
        select(User.id)
        .where(User.id == user_id)
        .with_for_update(read=not exclusive, key_share=True)
    )
    if await connection.scalar(statement) is None:
        raise UnauthorizedError
