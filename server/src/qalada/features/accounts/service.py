from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.database import acquire_transaction_lock
from qalada.core.errors import UnauthorizedError
from qalada.core.language import Language
from qalada.features.accounts.schemas import Account, AccountUpdate
from qalada.models.user import Role, User


async def get_or_create_account(
    connection: AsyncConnection, email: str, language: Language, now: datetime
) -> Account:
    result = await connection.execute(
        insert(User)
        .values(email=email, language=language, created_at=now)
        # DO NOTHING would return no row for an existing account.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return Account.model_validate(result.mappings().one())


async def set_role(connection: AsyncConnection, email: str, role: Role, now: datetime) -> None:
    await connection.execute(
        insert(User)
        .values(email=email, role=role, created_at=now)
        .on_conflict_do_update(index_elements=[User.email], set_={"role": role})
    )


async def update_account(
    connection: AsyncConnection, account: Account, changes: AccountUpdate
) -> Account:
    values = changes.model_dump(exclude_none=True)
    if "push_token" in changes.model_fields_set:
        values["push_token"] = changes.push_token
    if not values:
        return account
    if changes.push_token:
        await release_push_token(connection, changes.push_token, account.id)
    result = await connection.execute(
        update(User).where(User.id == account.id).values(values).returning(User)
    )
    row = result.mappings().one_or_none()
    if row is None:
        raise UnauthorizedError
    return Account.model_validate(row)


async def release_push_token(
    connection: AsyncConnection, push_token: str, new_owner_id: UUID
) -> None:
    """Take `push_token` from the account that last used it on this phone."""
    await acquire_transaction_lock(connection, push_token)
    await connection.execute(
        update(User)
        .where(User.push_token == push_token, User.id != new_owner_id)
        .values(push_token=None)
    )
