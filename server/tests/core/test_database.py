import asyncio
from contextlib import aclosing
from dataclasses import replace

import pytest
from sqlalchemy import func, make_url, select, text

from qalada.core import database as database_module
from qalada.core import watchdog
from qalada.core.database import Database, DatabaseUnavailableError
from tests.support.database_proxy import DatabaseProxy


@pytest.fixture
async def proxy(app, runtime, guest):
    """Puts a proxy between the app and PostgreSQL, with one connection already in the pool."""
    proxy = DatabaseProxy(runtime.database.url)
    await proxy.start()
    async with aclosing(Database(proxy.url)) as database:
        app.state.runtime = replace(runtime, database=database)
        (await guest.get("/health/ready")).raise_for_status()
        yield proxy
        proxy.stop()


@pytest.fixture
def short_timeouts(monkeypatch):
    monkeypatch.setattr(watchdog, "PROBE_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr(database_module, "CONNECT_TIMEOUT_SECONDS", 1)


async def get_status(client, path="/news"):
    return (await client.get(path)).status_code


async def test_stopped_database_gives_503_until_it_restarts(proxy, guest):
    proxy.stop()
    outage_status = await get_status(guest)
    await proxy.start()

    assert (outage_status, await get_status(guest)) == (503, 200)


async def test_process_is_live_but_not_ready_without_its_database(proxy, guest):
    proxy.stop()

    assert await get_status(guest, "/health/live") == 200
    assert await get_status(guest, "/health/ready") == 503


async def test_restart_between_requests_fails_none(proxy, guest):
    proxy.stop()
    await proxy.start()

    assert await get_status(guest) == 200


@pytest.mark.usefixtures("short_timeouts")
async def test_frozen_database_gives_503_until_it_resumes(proxy, guest):
    proxy.is_forwarding.clear()
    outage_statuses = await asyncio.gather(get_status(guest), get_status(guest))
    proxy.is_forwarding.set()

    assert (outage_statuses, await get_status(guest)) == ([503, 503], 200)


@pytest.mark.usefixtures("short_timeouts")
async def test_requests_during_a_known_freeze_share_one_probe(proxy, guest):
    proxy.is_forwarding.clear()
    await get_status(guest)
    earlier_count = proxy.connection_count

    await asyncio.gather(*(get_status(guest) for _ in range(20)))

    assert proxy.connection_count - earlier_count == 1


async def test_slow_statement_on_a_responsive_database_completes(database, monkeypatch):
    monkeypatch.setattr(watchdog, "PROBE_INTERVAL_SECONDS", 0.01)

    async with database.connect() as connection:
        assert await connection.scalar(select(1, func.pg_sleep(0.2))) == 1


async def test_backend_terminated_in_a_transaction_is_unavailability(database):
    with pytest.raises(DatabaseUnavailableError):
        async with database.begin() as connection:
            await connection.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))


@pytest.mark.parametrize(
    "condition", ["disk_full", "deadlock_detected", "read_only_sql_transaction", "admin_shutdown"]
)
async def test_transient_server_error_is_unavailability(database, condition):
    with pytest.raises(DatabaseUnavailableError):
        async with database.begin() as connection:
            await connection.execute(text(f"DO $$ BEGIN RAISE {condition}; END $$"))


async def test_address_may_have_libpq_options(database):
    url = make_url(database.url).update_query_dict({"sslmode": "prefer"})

    async with (
        aclosing(Database(url.render_as_string(hide_password=False))) as other_database,
        other_database.connect() as connection,
    ):
        assert await connection.scalar(text("SHOW jit")) == "off"
