import asyncio

from alembic import context
from sqlalchemy import Connection, text

from qalada.core.database import Database, acquire_transaction_lock
from qalada.core.settings import DatabaseSettings
from qalada.migrations import UnsupportedEncodingError
from qalada.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def migrate_database() -> None:
    url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    database = Database(url)
    try:
        async with database.begin() as connection:
            encoding = await connection.scalar(text("SHOW server_encoding"))
            if encoding != "UTF8":
                raise UnsupportedEncodingError(str(encoding))
            # Several machines may migrate at once during a deployment.
            await acquire_transaction_lock(connection, "migrations")
            await connection.run_sync(run_migrations)
    finally:
        await database.aclose()


asyncio.run(migrate_database())
