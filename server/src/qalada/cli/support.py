"""Settings and database access for commands, with one-line errors."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import aclosing, contextmanager
from tempfile import TemporaryFile
from typing import NoReturn, TypeVar

import typer
from asyncpg import UndefinedTableError
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError

from qalada.core.database import Database, DatabaseUnavailableError
from qalada.core.settings import DatabaseSettings, Settings
from qalada.core.uploads import FULL_DISK_ERROR_NUMBERS

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)
Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_settings_errors(*map(describe_settings_error, error.errors()))


def describe_settings_error(detail: ErrorDetails) -> str:
    message = detail["msg"].removeprefix("Value error, ")
    return f"{str(detail['loc'][0]).upper()}: {message}" if detail["loc"] else message


def exit_with_settings_errors(*messages: str) -> NoReturn:
    exit_with_error("\n  ".join(["Invalid environment variables:", *messages]))


def load_server_settings() -> Settings:
    """Load the settings of the API and the worker, and create MEDIA_DIRECTORY if it is missing."""
    settings = load_settings(Settings)
    directory = settings.media_directory
    try:
        directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=directory).close()
    except OSError as error:
        # On a full disk the server still serves everything but uploads.
        if error.errno not in FULL_DISK_ERROR_NUMBERS:
            exit_with_settings_errors(
                f"MEDIA_DIRECTORY: cannot write to {directory}: {error.strerror}"
            )
    return settings


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except DatabaseUnavailableError as error:
        reason = str(error.__cause__ or "") or "no response"
        exit_with_error(f"Cannot reach PostgreSQL at DATABASE_URL: {reason}")
    except DBAPIError as error:
        if isinstance(error.driver_exception, UndefinedTableError):
            exit_with_error("The database has no schema. Run `qalada migrate` first.")
        exit_with_error(f"PostgreSQL refused a statement: {error.orig}")


def run_with_database(
    settings: DatabaseSettings, operation: Callable[[Database], Awaitable[Result]]
) -> Result:
    async def run_operation() -> Result:
        async with aclosing(
            Database(settings.database_url, settings.database_pool_size)
        ) as database:
            return await operation(database)

    with exit_on_database_error():
        return asyncio.run(run_operation())
