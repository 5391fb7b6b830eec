from sqlalchemy import delete

from qalada.models.auth import SignInCode
from qalada.runtime import Runtime


async def delete_expired_codes(runtime: Runtime) -> None:
    async with runtime.database.begin() as connection:
        await connection.execute(delete(SignInCode).where(SignInCode.expires_at <= runtime.now))
