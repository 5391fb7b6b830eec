"""The background worker. Any number of workers may run against one database."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass, field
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
from qalada.features.covers.jobs import delete_unused_covers
from qalada.features.imports.jobs import delete_old_imports, run_pending_imports
from qalada.features.media.jobs import clean_up_media_files, convert_next_video
from qalada.features.official_rates.jobs import refresh_official_rates
from qalada.features.quotes.jobs import delete_old_quotes, refresh_quote
from qalada.features.rate_limits.jobs import delete_expired_rate_limit_events
from qalada.models.quote import QuoteSymbol
from qalada.runtime import Runtime

HOUR_SECONDS = 3600
QUEUE_POLL_SECONDS = 1
OFFICIAL_RATE_POLL_SECONDS = 600
RECEIPT_POLL_SECONDS = 300
SHUTDOWN_TIMEOUT_SECONDS = 30
# Each holds a connection, so the minimum DATABASE_POOL_SIZE depends on this.
MAX_PARALLEL_CONVERSIONS = 3

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    """`function` runs at start and then every `interval_seconds`."""

    function: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int
    # A job that polls an outside service runs in one worker only, so its requests do not multiply.
    is_leader_only: bool = False
    running: asyncio.Lock = field(default_factory=asyncio.Lock)


def create_quote_job(symbol: QuoteSymbol, interval_seconds: int) -> Job:
    async def refresh_symbol_quote(runtime: Runtime) -> None:
        await refresh_quote(runtime, symbol)

    return Job(refresh_symbol_quote, interval_seconds, is_leader_only=True)


def list_jobs(settings: Settings) -> list[Job]:
    return [
        # Separate jobs, so that a symbol whose request hangs delays no other.
        *(create_quote_job(symbol, settings.quote_poll_seconds) for symbol in QuoteSymbol),
        Job(refresh_official_rates, OFFICIAL_RATE_POLL_SECONDS, is_leader_only=True),
        Job(check_push_receipts, RECEIPT_POLL_SECONDS, is_leader_only=True),
        Job(send_pending_pushes, QUEUE_POLL_SECONDS),
        # Separate jobs, so that a long video does not delay the next one.
        *(Job(convert_next_video, QUEUE_POLL_SECONDS) for _ in range(MAX_PARALLEL_CONVERSIONS)),
        Job(run_pending_imports, QUEUE_POLL_SECONDS),
        Job(clean_up_media_files, HOUR_SECONDS),
        Job(delete_unused_covers, HOUR_SECONDS),
        Job(delete_old_quotes, HOUR_SECONDS),
        Job(delete_expired_pushes, HOUR_SECONDS),
        Job(delete_old_imports, HOUR_SECONDS),
        Job(delete_expired_codes, HOUR_SECONDS),
        Job(delete_expired_rate_limit_events, HOUR_SECONDS),
    ]


async def run_job(job: Job, runtime: Runtime, leadership: Leadership) -> None:
    """Run `job` unless its previous run is still in progress. A failure affects no other job."""
    if job.running.locked():
        return
    async with job.running:
        try:
            if not job.is_leader_only or await leadership.try_acquire():
                await job.function(runtime)
        except DatabaseUnavailableError:
            logger.warning("job_postponed", job=job.function.__name__)
        except Exception:
            logger.exception("job_failed", job=job.function.__name__)


async def wait_for_jobs(jobs: Iterable[Job]) -> None:
    for job in jobs:
        async with job.running:
            pass


async def run_worker(runtime: Runtime, stop_requested: asyncio.Event) -> None:
    """Run the jobs until `stop_requested` is set, then wait for those in progress.

    A job that exceeds SHUTDOWN_TIMEOUT_SECONDS is cancelled, and the next worker resumes it.
    """
    scheduler = AsyncIOScheduler(timezone=UTC)
    leadership = Leadership(runtime.database)
    jobs = list_jobs(runtime.settings)
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=[job, runtime, leadership],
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
        await asyncio.wait_for(wait_for_jobs(jobs), SHUTDOWN_TIMEOUT_SECONDS)
    except TimeoutError:
        logger.warning("worker_shutdown_timed_out")
    # Cancels the jobs that are still running.
    scheduler.shutdown()
    await wait_for_jobs(jobs)
    leadership.release()
    logger.info("worker_stopped")
