"""The dev server: the API and the worker in one process, with fakes for outside services."""

import asyncio
import signal
import socket
from contextlib import AsyncExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import asyncpg
import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.controls import (
    DevEnvironment,
    create_control_router,
    create_editor_account,
    create_test_router,
)
from dev.database import create_temporary_database, prepare_database
from dev.fakes import Fakes
from dev.fakes.clock import AdjustableClock
from dev.faults import FaultMiddleware, FaultSwitch
from dev.rates import load_official_rates, load_quote_history
from dev.samples import load_sample_content
from dev.settings import DATABASE_URL, create_dev_settings
from qalada.cli.support import exit_with_error
from qalada.core.logging import configure_logging
from qalada.core.settings import Settings
from qalada.main import create_app
from qalada.worker import run_worker

MEDIA_DIRECTORY = Path(__file__).parents[1] / ".dev-media"


async def prepare_storage(stack: AsyncExitStack, *, temporary: bool) -> tuple[str, Path]:
    """Return the database address and the media directory."""
    try:
        if temporary:
            database_url = await stack.enter_async_context(create_temporary_database())
            return database_url, Path(stack.enter_context(TemporaryDirectory()))
        await prepare_database(DATABASE_URL)
    except (OSError, asyncpg.PostgresError) as error:
        exit_with_error(
            f"Cannot use PostgreSQL: {error}\nStart it, or set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST/qalada_dev for a role that may create databases."
        )
    return DATABASE_URL, MEDIA_DIRECTORY


async def serve_dev_app(
    settings: Settings, listener: socket.socket, *, empty: bool, temporary: bool
) -> None:
    fakes, clock, fault_switch = Fakes(), AdjustableClock(), FaultSwitch()
    app = create_app(settings, fakes.create_integrations(settings), clock)
    environment = DevEnvironment(app.state.runtime, fakes, clock, fault_switch)
    app.include_router(create_control_router(environment))
    if temporary:
        app.include_router(create_test_router(environment))
    app.add_middleware(FaultMiddleware, switch=fault_switch)
    # The browser preview has its own origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )

    await create_editor_account(environment.runtime)
    if not empty:
        await load_quote_history(environment.runtime, fakes)
        await load_official_rates(environment.runtime, fakes)
        await load_sample_content(environment.runtime)

    stop_requested = asyncio.Event()
    # Uvicorn raises the signal again after its shutdown; these handlers let the clean-up run.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    worker = asyncio.create_task(run_worker(environment.runtime, stop_requested))
    print(f"API ready at {settings.public_url}", flush=True)
    config = uvicorn.Config(app, log_config=None, access_log=False, timeout_graceful_shutdown=2)
    await uvicorn.Server(config).serve([listener])
    stop_requested.set()
    await worker
    await environment.runtime.database.aclose()


def start_dev_server(
    host: Annotated[str, typer.Option(help="The address to bind.")] = "127.0.0.1",
    public_host: Annotated[str, typer.Option(help="The address that clients use.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="0 selects a free port.")] = 8000,
    empty: Annotated[bool, typer.Option(help="Skip the sample content.")] = False,
    temporary: Annotated[bool, typer.Option(help="Use a database dropped on exit.")] = False,
) -> None:
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        exit_with_error(f"Cannot listen on {host}:{port}: {error.strerror}")
    # Uvicorn leaves a given socket as it is, and Nagle's algorithm would delay each response.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    public_url = f"http://{public_host}:{listener.getsockname()[1]}"

    async def run_server() -> None:
        async with AsyncExitStack() as stack:
            database_url, media_directory = await prepare_storage(stack, temporary=temporary)
            settings = create_dev_settings(database_url, public_url, media_directory)
            await serve_dev_app(settings, listener, empty=empty, temporary=temporary)

    configure_logging()
    asyncio.run(run_server())


if __name__ == "__main__":
    typer.run(start_dev_server)
