"""Settings and database access for commands, with one-line errors."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import aclosing, contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError

from qalada.core.database import Database, DatabaseUnavailableError
from qalada.core.settings import DatabaseSettings

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)
Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"  {'.'.join(map(str, detail['loc'])).upper() or 'CITY_*'}: {detail['msg']}"
            for detail in error.errors()
        ]
        exit_with_error("\n".join(["Invalid environment variables:", *lines]))


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except DatabaseUnavailableError as error:
        exit_with_error(f"Cannot reach PostgreSQL at DATABASE_URL: {error.__cause__}")


def run_with_database(
    settings: DatabaseSettings, operation: Callable[[Database], Awaitable[Result]]
) -> Result:
    async def run_operation() -> Result:
        async with aclosing(Database(settings.database_url)) as database:
            return await operation(database)

    with exit_on_database_error():
        return asyncio.run(run_operation())
