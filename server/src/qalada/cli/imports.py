from collections.abc import Awaitable, Callable
from functools import partial
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.cli.support import exit_with_error, load_settings, run_with_database
from qalada.core.clock import get_system_time
from qalada.core.database import Database
from qalada.core.errors import BodyTooLargeError
from qalada.core.language import Language
from qalada.core.settings import DatabaseSettings
from qalada.features.geocoding.service import load_geocoder
from qalada.features.imports.address_import import import_address_rows
from qalada.features.imports.batches import split_batches, vacuum_tables
from qalada.features.imports.columns import ADDRESS_LAYOUT, ORGANIZATION_LAYOUT, TableLayout
from qalada.features.imports.errors import ImportFileError
from qalada.features.imports.organization_import import WRITTEN_MODELS, OrganizationImporter
from qalada.features.imports.report import BatchResult, Outcome
from qalada.features.imports.tables import FILE_LIMIT, Table, TableRow, open_table
from qalada.models.address import Address, Street

TableFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or XLSX file.")]
DryRun = Annotated[bool, typer.Option("--dry-run", help="Print the report and store nothing.")]
ReportLanguage = Annotated[Language, typer.Option(help="Language of the report's messages.")]
BatchImporter = Callable[[AsyncConnection, list[TableRow]], Awaitable[BatchResult]]

commands = typer.Typer()


@commands.command("import-organizations")
def import_organizations(
    file: TableFile, dry_run: DryRun = False, language: ReportLanguage = Language.RU
) -> None:
    """Create and update organizations from FILE. Exits with status 1 if a row is rejected."""
    settings = load_settings(DatabaseSettings)
    table = load_table(file, ORGANIZATION_LAYOUT, language)

    async def import_file(database: Database) -> BatchResult:
        async with database.connect() as connection:
            importer = OrganizationImporter(settings, await load_geocoder(connection), dry_run)
        import_rows = partial(importer.import_rows, now=get_system_time())
        result = await import_table(database, table, import_rows)
        if not dry_run:
            await vacuum_tables(database, *WRITTEN_MODELS)
        return result

    result = run_with_database(settings, import_file)
    counts = ", ".join(f"{result.outcomes[outcome]} {outcome}" for outcome in Outcome)
    title = "Dry run, nothing stored" if dry_run else "Organizations"
    finish_with_report(result, f"{title}: {counts}", language)


@commands.command("import-addresses")
def import_addresses(file: TableFile, language: ReportLanguage = Language.RU) -> None:
    """Load the geocoder's houses from FILE. Exits with status 1 if a row is rejected."""
    settings = load_settings(DatabaseSettings)
    table = load_table(file, ADDRESS_LAYOUT, language)

    async def import_file(database: Database) -> BatchResult:
        result = await import_table(
            database, table, partial(import_address_rows, settings=settings)
        )
        await vacuum_tables(database, Street, Address)
        return result

    result = run_with_database(settings, import_file)
    rejected_count = result.outcomes[Outcome.REJECTED]
    summary = f"Addresses: {table.row_count - rejected_count} stored, {rejected_count} rejected"
    finish_with_report(result, summary, language)


def load_table(file: Path, layout: TableLayout, language: Language) -> Table:
    try:
        FILE_LIMIT.check_size(file.stat().st_size)
        return open_table(file.read_bytes(), layout)
    except (ImportFileError, BodyTooLargeError) as error:
        exit_with_error(f"{file}: {error.message.translate(language)}")


async def import_table(database: Database, table: Table, import_rows: BatchImporter) -> BatchResult:
    total = BatchResult(issues=list(table.header_issues))
    with Progress(console=Console(stderr=True)) as progress:
        task_id = progress.add_task("Importing", total=table.row_count)
        for rows in split_batches(table.read_rows()):
            async with database.begin() as connection:
                result = await import_rows(connection, rows)
            total.outcomes += result.outcomes
            total.issues += result.issues
            progress.advance(task_id, len(rows))
    return total


def finish_with_report(result: BatchResult, summary: str, language: Language) -> None:
    for issue in sorted(result.issues, key=lambda issue: issue.row_number):
        typer.echo(f"Row {issue.row_number}: {issue.severity}: {issue.message.translate(language)}")
    typer.echo(f"{summary}.")
    if result.outcomes[Outcome.REJECTED]:
        raise typer.Exit(1)
