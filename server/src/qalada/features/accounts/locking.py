from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import UnauthorizedError
from qalada.models.user import User


async def lock_account(connection: AsyncConnection, user_id: UUID) -> None:
    """Keep the caller's account from being deleted until the transaction ends."""
    statement = select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    if await connection.scalar(statement) is None:
        raise UnauthorizedError
