"""Runs `alembic check` on a freshly migrated temporary database."""

import asyncio

from alembic import command

from dev.database import create_temporary_database
from qalada.migrations import create_alembic_config


async def check_migrations() -> None:
    async with create_temporary_database() as database_url:
        await asyncio.to_thread(command.check, create_alembic_config(database_url))
    print("The migrations match the models.")


if __name__ == "__main__":
    asyncio.run(check_migrations())
