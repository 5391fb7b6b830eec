"""The background worker. Any number of workers may run against one database."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from qalada.core.database import DatabaseUnavailableError
from qalada.core.leadership import Leadership
from qalada.core.settings import Settings
from qalada.features.alerts.jobs import (
    check_push_receipts,
    delete_expired_pushes,
    send_pending_pushes,
)
from qalada.features.auth.jobs import delete_expired_codes
from qalada.features.imports.jobs import delete_old_imports, run_pending_imports
from qalada.features.media.jobs import convert_pending_videos, delete_unreferenced_files
from qalada.features.official_rates.jobs import refresh_official_rates
from qalada.features.quotes.jobs import delete_old_quotes, refresh_quotes
from qalada.features.rate_limits.jobs import delete_expired_rate_limit_events
from qalada.runtime import Runtime

HOUR_SECONDS = 3600
QUEUE_POLL_SECONDS = 1
OFFICIAL_RATE_POLL_SECONDS = 600
RECEIPT_POLL_SECONDS = 300
SHUTDOWN_TIMEOUT_SECONDS = 30

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    """`function` runs at start and then every `interval_seconds`."""

    function: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int
    # A job that polls an outside service runs in one worker only, so its requests do not multiply.
    is_leader_only: bool = False


def list_jobs(settings: Settings) -> list[Job]:
    return [
        Job(refresh_quotes, settings.quote_poll_seconds, is_leader_only=True),
        Job(refresh_official_rates, OFFICIAL_RATE_POLL_SECONDS, is_leader_only=True),
        Job(check_push_receipts, RECEIPT_POLL_SECONDS, is_leader_only=True),
        Job(send_pending_pushes, QUEUE_POLL_SECONDS),
        Job(convert_pending_videos, QUEUE_POLL_SECONDS),
        Job(run_pending_imports, QUEUE_POLL_SECONDS),
        Job(delete_unreferenced_files, HOUR_SECONDS),
        Job(delete_old_quotes, HOUR_SECONDS),
        Job(delete_expired_pushes, HOUR_SECONDS),
        Job(delete_old_imports, HOUR_SECONDS),
        Job(delete_expired_codes, HOUR_SECONDS),
        Job(delete_expired_rate_limit_events, HOUR_SECONDS),
    ]


async def run_job(
    job: Job, runtime: Runtime, running: asyncio.Lock, leadership: Leadership
) -> None:
    """Run `job` unless its previous run is still in progress. A failure affects no other job."""
    if running.locked():
        return
    async with running:
        try:
            if not job.is_leader_only or await leadership.try_acquire():
                await job.function(runtime)
        except DatabaseUnavailableError:
            logger.warning("job_postponed", job=job.function.__name__)
        except Exception:
            logger.exception("job_failed", job=job.function.__name__)


async def wait_for_jobs(locks: Iterable[asyncio.Lock]) -> None:
    for lock in locks:
        async with lock:
            pass


async def run_worker(runtime: Runtime, stop_requested: asyncio.Event) -> None:
    """Run the jobs until `stop_requested` is set, then wait for those in progress.

    A job that exceeds SHUTDOWN_TIMEOUT_SECONDS is cancelled, and the next worker resumes it.
    """
    scheduler = AsyncIOScheduler(timezone=UTC)
    leadership = Leadership(runtime.database)
    locks = {job: asyncio.Lock() for job in list_jobs(runtime.settings)}
    for job, lock in locks.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[job, runtime, lock, leadership],
            seconds=job.interval_seconds,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
            # `run_job` skips an overlapping run without the scheduler's warning.
            max_instances=2,
        )
    scheduler.start()
    logger.info("worker_started")
    await stop_requested.wait()
    scheduler.pause()
    try:
        await asyncio.wait_for(wait_for_jobs(locks.values()), SHUTDOWN_TIMEOUT_SECONDS)
    except TimeoutError:
        logger.warning("worker_shutdown_timed_out")
    # Cancels the jobs that are still running.
    scheduler.shutdown()
    await wait_for_jobs(locks.values())
    leadership.release()
    logger.info("worker_stopped")
