from uuid import uuid4

import pytest

from dev.database import execute_on_server, replace_database_name


@pytest.fixture
async def create_empty_database(database):
    name = f"qalada_temporary_{uuid4().hex}"

    async def create(encoding):
        statement = f"CREATE DATABASE {name} TEMPLATE template0 ENCODING {encoding} LOCALE 'C'"
        await execute_on_server(database.url, statement)
        return replace_database_name(database.url, name)

    yield create
    await execute_on_server(database.url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
