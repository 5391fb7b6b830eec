from sqlalchemy import delete

from qalada.models.rate_limit import RateLimitEvent
from qalada.runtime import Runtime


async def delete_expired_rate_limit_events(runtime: Runtime) -> None:
    async with runtime.database.begin() as connection:
        await connection.execute(
            delete(RateLimitEvent).where(RateLimitEvent.expires_at <= runtime.now)
        )
