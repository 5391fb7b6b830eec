"""Creates, empties and drops databases on the server that DATABASE_URL names."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

from dev.settings import DATABASE_URL
from qalada.core.database import Database
from qalada.migrations import upgrade_database
from qalada.models.base import Base


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}" + (f"?{parts.query}" if parts.query else "")


async def execute_on_server(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"), timeout=5)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it.

    Locale C is the strictest case: PostgreSQL cannot case-fold Cyrillic there.
    """
    try:
        connection = await asyncpg.connect(database_url, timeout=5)
    except asyncpg.InvalidCatalogNameError:
        name = urlsplit(database_url).path.lstrip("/")
        await execute_on_server(
            database_url,
            f"""CREATE DATABASE "{name}" TEMPLATE template0 ENCODING UTF8 LOCALE 'C'""",
        )
    else:
        await connection.close()
    await asyncio.to_thread(upgrade_database, database_url)


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the address of a new migrated database, and drop it on exit."""
    name = f"qalada_temporary_{uuid4().hex}"
    database_url = replace_database_name(DATABASE_URL, name)
    await prepare_database(database_url)
    try:
        yield database_url
    finally:
        await execute_on_server(DATABASE_URL, f'DROP DATABASE "{name}" WITH (FORCE)')


async def delete_all_rows(database: Database) -> None:
    async with database.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
