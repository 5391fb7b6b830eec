import asyncio

import pytest

from qalada import worker
from qalada.worker import Job, run_worker


@pytest.fixture
def stop_worker_during(runtime, monkeypatch):
    """Return a function that runs a worker and stops it as soon as `operation` has started."""

    async def stop_during(operation):
        stop_requested = asyncio.Event()

        async def run_operation(_runtime):
            stop_requested.set()
            await operation()

        monkeypatch.setattr(worker, "list_jobs", lambda _settings: [Job(run_operation, 60)])
        await run_worker(runtime, stop_requested)

    return stop_during


async def test_job_in_progress_finishes(stop_worker_during, guest):
    statuses = []

    async def record_status():
        statuses.append((await guest.get("/news")).status_code)

    await stop_worker_during(record_status)

    assert statuses == [200]


async def test_job_that_exceeds_the_timeout_is_cancelled(stop_worker_during, monkeypatch):
    monkeypatch.setattr(worker, "SHUTDOWN_TIMEOUT_SECONDS", 0.01)
    result = asyncio.Future()

    await stop_worker_during(lambda: result)

    assert result.cancelled()
