import asyncio
import json
import socket

import pytest
import uvicorn
from sqlalchemy import text
from websockets.asyncio.client import connect

from qalada.main import create_app
from tests.support.rates import create_office, record_quotes

TIMEOUT_SECONDS = 10


@pytest.fixture
async def websocket(runtime):
    """A client of a second API instance, which shares only the database with the test's."""
    app = create_app(runtime.settings, runtime.integrations)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
        task = asyncio.create_task(server.serve([listener]))
        await asyncio.wait_for(app.state.broadcaster.is_listening.wait(), TIMEOUT_SECONDS)
        async with connect(url, proxy=None) as client:
            yield client
        server.should_exit = True
        await task


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def test_new_quote_is_announced(websocket, runtime):
    await record_quotes(runtime, {0: "470"})

    assert await receive_message(websocket) == {"type": "quotes"}


async def test_unchanged_quote_is_not_announced_but_an_office_rate_is(websocket, runtime, editor):
    await record_quotes(runtime, {0: "470"})
    await receive_message(websocket)

    await record_quotes(runtime, {0: "470"})
    await create_office(editor)

    assert await receive_message(websocket) == {"type": "officeRates"}


async def test_announcements_resume_after_the_database_connection_is_lost(websocket, runtime):
    async with runtime.database.connect() as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )
    catch_up_types = {(await receive_message(websocket))["type"] for _ in range(2)}

    await record_quotes(runtime, {0: "470"})

    assert catch_up_types == {"quotes", "officeRates"}
    assert await receive_message(websocket) == {"type": "quotes"}
