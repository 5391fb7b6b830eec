from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.language import Language
from qalada.features.accounts.schemas import Account
from qalada.features.accounts.service import get_or_create_account
from qalada.features.auth.rules import encode_token
from qalada.features.auth.schemas import Session
from qalada.models.auth import UserSession
from qalada.models.user import User
from qalada.runtime import Runtime

SESSION_ACCOUNT_STATEMENT = (
    select(User).join(UserSession).where(UserSession.id == bindparam("session_id"))
)


async def open_session(
    connection: AsyncConnection, runtime: Runtime, email: str, language: Language
) -> Session:
    account = await get_or_create_account(connection, email, language, runtime.now)
    session_id = uuid4()
    await connection.execute(
        insert(UserSession).values(id=session_id, user_id=account.id, created_at=runtime.now)
    )
    return Session(token=encode_token(session_id, runtime.settings.secret_key), user=account)


async def find_session_account(connection: AsyncConnection, session_id: UUID) -> Account | None:
    result = await connection.execute(SESSION_ACCOUNT_STATEMENT, {"session_id": session_id})
    row = result.mappings().one_or_none()
    return Account.model_validate(row) if row else None


async def close_session(connection: AsyncConnection, session_id: UUID, user_id: UUID) -> None:
    await connection.execute(update(User).where(User.id == user_id).values(push_token=None))
    await connection.execute(delete(UserSession).where(UserSession.id == session_id))
