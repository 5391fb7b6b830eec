"""Writes to two API processes and two workers while it kills each and disrupts PostgreSQL."""

import asyncio
import random
from collections.abc import Sequence
from contextlib import AsyncExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import asyncpg
import httpx
import typer

from qalada.cli.support import exit_with_error
from scripts import invariants
from scripts.cluster import Cluster, run_cluster
from scripts.processes import QALADA, ApiProcess, ServerProcess, supervise_processes
from scripts.services import Services, run_services
from scripts.workload import EDITOR_EMAIL, Workload

FAULT_INTERVAL_SECONDS = 2
FREEZE_SECONDS = 8
# The app's own timeout.
REQUEST_TIMEOUT_SECONDS = 15
CLEANUP_TIMEOUT_SECONDS = 90
RUN_TIMEOUT_SECONDS = 900
WRITER_COUNT = 6
# All accounts must fit in the limit of 100 codes an hour per client IP.
USERS_PER_WRITER = 10


async def run_command(services: Services, *arguments: str) -> None:
    process = await asyncio.create_subprocess_exec(QALADA, *arguments, env=services.environment)
    if await process.wait():
        exit_with_error(f"qalada {arguments[0]} failed")


async def announce_fault(description: str) -> None:
    await asyncio.sleep(FAULT_INTERVAL_SECONDS)
    typer.echo(description)


async def inject_faults(cluster: Cluster, processes: Sequence[ServerProcess]) -> None:
    for process in processes:
        await announce_fault(f"Killing {process.log_path.stem}")
        await process.restart()
    for mode in ("fast", "immediate"):
        await announce_fault(f"Restarting PostgreSQL in {mode} mode")
        await asyncio.to_thread(cluster.stop, mode)
        await asyncio.to_thread(cluster.start)
    await announce_fault(f"Freezing PostgreSQL for {FREEZE_SECONDS} s")
    with cluster.suspend_processes():
        await asyncio.sleep(FREEZE_SECONDS)


async def start_writers(workload: Workload, services: Services, tasks: asyncio.TaskGroup) -> None:
    await workload.create_offices(services)
    for writer_index in range(WRITER_COUNT):
        emails = [f"user{writer_index}-{index}@example.com" for index in range(USERS_PER_WRITER)]
        users = {email: await services.sign_in(workload.clients[0], email) for email in emails}
        tasks.create_task(workload.write_as_users(users))
    for office_id in workload.office_ids[:2]:
        tasks.create_task(workload.write_rates(office_id))


async def find_violations(cluster: Cluster, workload: Workload, media_directory: Path) -> list[str]:
    connection = await asyncpg.connect(cluster.url)
    try:
        for _ in range(CLEANUP_TIMEOUT_SECONDS):
            if not await invariants.check_media(connection, media_directory):
                break
            await asyncio.sleep(1)
        return [
            *invariants.check_outcomes(workload),
            *await invariants.check_records(connection, workload),
            *await invariants.check_ratings(connection),
            *await invariants.check_media(connection, media_directory),
        ]
    finally:
        await connection.close()


async def run_scenario(directory: Path, round_count: int, seed: int) -> list[str]:
    async with asyncio.timeout(RUN_TIMEOUT_SECONDS), AsyncExitStack() as stack:
        cluster = stack.enter_context(run_cluster())
        services = stack.enter_context(run_services(cluster.url, directory / "media"))
        await run_command(services, "migrate")
        await run_command(services, "grant-editor", EDITOR_EMAIL)
        apis = [ApiProcess(services.environment, directory / f"api-{name}.log") for name in "12"]
        workers = [
            ServerProcess(["worker"], services.environment, directory / f"worker-{name}.log")
            for name in "12"
        ]
        await stack.enter_async_context(supervise_processes(*apis, *workers))
        clients = [
            await stack.enter_async_context(
                httpx.AsyncClient(base_url=api.url, timeout=REQUEST_TIMEOUT_SECONDS)
            )
            for api in apis
        ]
        workload = Workload(clients, random.Random(seed))
        async with asyncio.TaskGroup() as tasks:
            await start_writers(workload, services, tasks)
            for _ in range(round_count):
                await inject_faults(cluster, [*apis, *workers])
            await announce_fault("Checking the result")
            workload.stop_requested.set()
        for client in clients:
            (await client.get("/health/ready")).raise_for_status()
        # The file clean-up runs when a worker starts, and then only hourly.
        await workers[0].restart()

        for (kind, outcome), write_count in sorted(workload.outcomes.items()):
            typer.echo(f"{kind:8}{outcome:14}{write_count:6}")
        return await find_violations(cluster, workload, directory / "media")


def check_fault_tolerance(
    rounds: Annotated[int, typer.Option(min=1, max=3, help="Repeats of every fault.")] = 1,
    seed: Annotated[int, typer.Option(help="Seed of the workload.")] = 1,
) -> None:
    """Exit with status 1 if a write was lost, a rating is off or a file is orphaned."""
    with TemporaryDirectory(prefix="qalada-faults-") as name:
        directory = Path(name)
        if violations := asyncio.run(run_scenario(directory, rounds, seed)):
            for log_path in directory.glob("*.log"):
                for line in log_path.read_text("utf-8").splitlines():
                    if '"exception"' in line:
                        typer.echo(f"{log_path.stem}: {line}", err=True)
            exit_with_error("\n".join(violations))
    typer.echo("Every acknowledged write is present, the ratings are exact, no file is orphaned.")


if __name__ == "__main__":
    typer.run(check_fault_tolerance)
