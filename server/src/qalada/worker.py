"""The background worker. Any number of workers may run against one database."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from qalada.core.settings import Settings
from qalada.features.auth.jobs import delete_expired_codes
from qalada.features.imports.jobs import delete_old_imports, run_pending_imports
from qalada.features.media.jobs import convert_pending_videos, delete_unreferenced_files
from qalada.features.rate_limits.jobs import delete_expired_rate_limit_events
from qalada.runtime import Runtime

HOUR_SECONDS = 3600
QUEUE_POLL_SECONDS = 1

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    """`function` runs at start and then every `interval_seconds`, in every worker."""

    function: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int


def list_jobs(settings: Settings) -> list[Job]:
    return [
        Job(convert_pending_videos, QUEUE_POLL_SECONDS),
        Job(run_pending_imports, QUEUE_POLL_SECONDS),
        Job(delete_unreferenced_files, HOUR_SECONDS),
        Job(delete_old_imports, HOUR_SECONDS),
        Job(delete_expired_codes, HOUR_SECONDS),
        Job(delete_expired_rate_limit_events, HOUR_SECONDS),
    ]


async def run_job(job: Job, runtime: Runtime, running: asyncio.Lock) -> None:
    """Run `job` unless its previous run is still in progress. A failure affects no other job."""
    if running.locked():
        return
    async with running:
        try:
            await job.function(runtime)
        except Exception:
            logger.exception("job_failed", job=job.function.__name__)


async def run_worker(runtime: Runtime, stop_requested: asyncio.Event) -> None:
    """Run the jobs until `stop_requested` is set, then wait for those in progress."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    locks = {job: asyncio.Lock() for job in list_jobs(runtime.settings)}
    for job, lock in locks.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[job, runtime, lock],
            seconds=job.interval_seconds,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
            # `run_job` skips an overlapping run without the scheduler's warning.
            max_instances=2,
        )
    scheduler.start()
    await stop_requested.wait()
    scheduler.pause()
    for lock in locks.values():
        await lock.acquire()
    scheduler.shutdown()
