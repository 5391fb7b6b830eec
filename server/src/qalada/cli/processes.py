import asyncio
import signal
from typing import Annotated

import typer
import uvicorn

from qalada.cli.support import (
    exit_on_database_error,
    exit_with_error,
    load_server_settings,
    load_settings,
    run_with_database,
)
from qalada.core.clock import get_system_time
from qalada.core.database import Database
from qalada.core.logging import configure_logging
from qalada.core.settings import DatabaseSettings
from qalada.runtime import Runtime, create_integrations

GRACEFUL_SHUTDOWN_SECONDS = 30
# Longer than the idle timeout of clients and load balancers, so that they close first.
KEEP_ALIVE_SECONDS = 75
# /live ignores what clients send.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096

commands = typer.Typer()


@commands.command("migrate")
def migrate_schema() -> None:
    """Upgrade the database schema."""
    # Imported here to keep Alembic out of the memory of `serve`.
    from qalada.migrations import UnsupportedEncodingError, upgrade_database

    try:
        with exit_on_database_error():
            upgrade_database(load_settings(DatabaseSettings).database_url)
    except UnsupportedEncodingError as error:
        exit_with_error(str(error))
    typer.echo("The schema is up to date.")


@commands.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to bind.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Run the HTTP API."""
    load_server_settings()
    configure_logging()
    uvicorn.run(
        "qalada.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        # The application reads forwarded headers itself, from TRUSTED_PROXIES only.
        proxy_headers=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


@commands.command("worker")
def start_worker() -> None:
    """Run the background jobs."""
    # Imported here to keep the scheduler and the jobs out of the memory of `serve`.
    from qalada.worker import run_worker

    settings = load_server_settings()
    configure_logging()

    async def run_until_signal(database: Database) -> None:
        stop_requested = asyncio.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
        runtime = Runtime(settings, create_integrations(settings), database, get_system_time)
        await run_worker(runtime, stop_requested)

    run_with_database(settings, run_until_signal)
