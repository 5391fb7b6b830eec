"""What a released revision stored is whole after the upgrade."""

import asyncio
from contextlib import aclosing
from dataclasses import replace

import pytest
from alembic import command
from sqlalchemy import text

from qalada.core.database import Database
from qalada.migrations import create_alembic_config, upgrade_database
from tests.support.search import search_names

INSERT_ORGANIZATION = text("""
    INSERT INTO organizations (
        name, normalized_name, address, search_vector,
        lat, lng, tags, open_minutes, open_bounds, updated_at
    ) VALUES (
        'Шипа', 'шипа', 'Абая, 5', 'шипа:1A абая:2B 5:2B',
        51.1, 71.4, '{wi-fi}', '{[0,10080)}', '{0,10080}', now()
    )
""")


@pytest.fixture
async def first_release(create_empty_database):
    """Return a database at revision 0001 that holds one organization."""
    url = await create_empty_database("UTF8")
    await asyncio.to_thread(command.upgrade, create_alembic_config(url), "0001")
    async with aclosing(Database(url)) as database:
        async with database.begin() as connection:
            await connection.execute(INSERT_ORGANIZATION)
        yield database


async def load_organization(database):
    async with database.connect() as connection:
        return await connection.scalar(text("SELECT to_jsonb(organizations) FROM organizations"))


async def test_upgrade_keeps_every_column_of_an_organization(first_release):
    expected_row = await load_organization(first_release)

    await asyncio.to_thread(upgrade_database, first_release.url)

    assert (await load_organization(first_release)).items() >= expected_row.items()


async def test_stored_organization_is_found_after_the_upgrade(first_release, app, runtime, guest):
    await asyncio.to_thread(upgrade_database, first_release.url)
    app.state.runtime = replace(runtime, database=first_release)

    assert await search_names(guest, q="ши аб", tags="wi-fi", openNow=True) == ["Шипа"]
