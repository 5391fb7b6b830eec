from contextlib import AsyncExitStack
from datetime import UTC, datetime

import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings

from dev.database import create_temporary_database, delete_all_rows
from dev.fakes import Fakes
from dev.fakes.clock import AdjustableClock
from dev.settings import create_dev_settings
from qalada.core.database import Database
from qalada.core.language import Language
from qalada.features.accounts.service import set_role
from qalada.features.auth.service import open_session
from qalada.main import create_app
from qalada.models.user import Role
from qalada.runtime import Runtime

PUBLIC_URL = "http://api.test"
# A Wednesday, 12:00 in the city.
START_TIME = datetime(2027, 1, 13, 7, 0, tzinfo=UTC)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database():
    async with create_temporary_database() as database_url:
        database = Database(database_url)
        yield database
        await database.aclose()


@pytest.fixture(scope="session")
def shared_app(database, tmp_path_factory):
    """Registering the routes is slow, so the tests share one app and replace its runtime."""
    settings = create_dev_settings(database.url, PUBLIC_URL, tmp_path_factory.mktemp("media"))
    return create_app(settings, Fakes().create_integrations(settings))


@pytest.fixture
def clock():
    """Stands still at START_TIME until a test moves it."""
    return AdjustableClock(source=lambda: START_TIME)


@pytest.fixture
def fakes():
    return Fakes()


@pytest.fixture
def settings(database, tmp_path):
    return create_dev_settings(database.url, PUBLIC_URL, tmp_path / "media")


@pytest.fixture
async def runtime(settings, fakes, database, clock):
    await delete_all_rows(database)
    return Runtime(settings, fakes.create_integrations(settings), database, clock)


@pytest.fixture
def app(shared_app, runtime):
    shared_app.state.runtime = runtime
    return shared_app


@pytest.fixture
async def create_client(app):
    async with AsyncExitStack() as stack:

        async def create(**options):
            client = AsyncClient(transport=ASGITransport(app), base_url=PUBLIC_URL, **options)
            return await stack.enter_async_context(client)

        yield create


@pytest.fixture
def sign_in(runtime, create_client):
    """Return a function that gives a client signed in as `email`, with a `user_id` attribute."""

    async def create(email, role=Role.USER):
        async with runtime.database.begin() as connection:
            await set_role(connection, email, role, runtime.now)
            session = await open_session(connection, runtime, email, Language.RU)
        client = await create_client(headers={"Authorization": f"Bearer {session.token}"})
        client.user_id = str(session.user.id)
        return client

    return create


@pytest.fixture
async def guest(create_client):
    return await create_client()


@pytest.fixture
async def user(sign_in):
    return await sign_in("user@example.com")


@pytest.fixture
async def editor(sign_in):
    return await sign_in("editor@example.com", Role.EDITOR)
