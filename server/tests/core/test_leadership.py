import pytest
from sqlalchemy import func, select

from qalada.core.leadership import Leadership


@pytest.fixture
async def candidates(database):
    first, second = Leadership(database), Leadership(database)
    await first.try_acquire()
    yield first, second
    for candidate in (first, second):
        if candidate.connection:
            await candidate.connection.close()


async def test_first_candidate_stays_the_only_leader(candidates):
    first, second = candidates

    assert (await second.try_acquire(), await first.try_acquire()) == (False, True)


async def test_leadership_moves_when_the_leader_loses_its_connection(candidates, database):
    first, second = candidates
    async with database.connect() as connection:
        backend_id = first.connection.get_server_pid()
        await connection.execute(select(func.pg_terminate_backend(backend_id, 5000)))

    assert (await second.try_acquire(), await first.try_acquire()) == (True, False)
