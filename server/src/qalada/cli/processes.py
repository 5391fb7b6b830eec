import asyncio
import signal

import typer
import uvicorn

from qalada.cli.support import exit_on_database_error, load_settings, run_with_database
from qalada.core.clock import get_system_time
from qalada.core.database import Database
from qalada.core.logging import configure_logging
from qalada.core.settings import DatabaseSettings, Settings
from qalada.migrations import upgrade_database
from qalada.runtime import Runtime, create_integrations
from qalada.worker import run_worker

GRACEFUL_SHUTDOWN_SECONDS = 30

commands = typer.Typer()


@commands.command("migrate")
def migrate_schema() -> None:
    """Upgrade the database schema."""
    with exit_on_database_error():
        upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The schema is up to date.")


@commands.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the HTTP API."""
    load_settings(Settings)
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
    )


@commands.command("worker")
def start_worker() -> None:
    """Run the background jobs."""
    settings = load_settings(Settings)
    configure_logging()

    async def run_until_signal(database: Database) -> None:
        stop_requested = asyncio.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
        runtime = Runtime(settings, create_integrations(settings), database, get_system_time)
        await run_worker(runtime, stop_requested)

    run_with_database(settings, run_until_signal)
