import asyncio
from datetime import timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.database import try_acquire_transaction_lock
from qalada.features.geocoding.service import load_geocoder
from qalada.features.imports.batches import split_batches, vacuum_tables
from qalada.features.imports.columns import ORGANIZATION_LAYOUT
from qalada.features.imports.organization_import import WRITTEN_MODELS, OrganizationImporter
from qalada.features.imports.report import ImportReport
from qalada.features.imports.tables import open_table
from qalada.models.organization_import import ImportStatus, OrganizationImport
from qalada.runtime import Runtime

# Attempts in a row that commit no batch.
MAX_ATTEMPT_COUNT = 3
RETENTION = timedelta(days=7)

IS_UNFINISHED = OrganizationImport.status.in_([ImportStatus.PENDING, ImportStatus.RUNNING])
NEXT_IMPORT = (
    select(OrganizationImport.id)
    .where(IS_UNFINISHED)
    .order_by(OrganizationImport.created_at, OrganizationImport.id)
    .limit(1)
)


async def run_pending_imports(runtime: Runtime) -> None:
    """Run the unfinished imports in upload order, unless another worker is doing so.

    The lock ends with its connection, so the import of a crashed worker is simply next in line.
    """
    async with runtime.database.begin() as lock_connection:
        if await try_acquire_transaction_lock(lock_connection, "import_queue"):
            while import_id := await lock_connection.scalar(NEXT_IMPORT):
                await run_import(runtime, import_id)


async def run_import(runtime: Runtime, import_id: UUID) -> None:
    async with runtime.database.begin() as connection:
        result = await connection.execute(
            update(OrganizationImport)
            .where(OrganizationImport.id == import_id)
            .values(status=ImportStatus.RUNNING, attempt_count=OrganizationImport.attempt_count + 1)
            .returning(OrganizationImport.__table__)
        )
        job = result.one()
        report = ImportReport.model_validate(job.report)
        if job.attempt_count > MAX_ATTEMPT_COUNT:
            await update_import(connection, import_id, status=ImportStatus.FAILED, content=None)
            return
        geocoder = await load_geocoder(connection)

    importer = OrganizationImporter(runtime.settings, geocoder, job.dry_run)
    table = await asyncio.to_thread(open_table, job.content, ORGANIZATION_LAYOUT)
    rows = table.read_rows()
    for batch in split_batches(islice(rows, report.processed_row_count)):
        await asyncio.to_thread(importer.skip_rows, batch)
    if not report.processed_row_count:
        report.add_issues(table.header_issues)
    for batch in split_batches(rows):
        async with runtime.database.begin() as connection:
            report.add_batch(await importer.import_rows(connection, batch, runtime.now))
            await update_import(
                connection, import_id, report=report.model_dump(mode="json"), attempt_count=1
            )
    if not job.dry_run:
        await vacuum_tables(runtime.database, *WRITTEN_MODELS)
    async with runtime.database.begin() as connection:
        content = OrganizationImport.content if job.dry_run else None
        await update_import(connection, import_id, status=ImportStatus.FINISHED, content=content)


async def update_import(connection: AsyncConnection, import_id: UUID, **values: object) -> None:
    await connection.execute(
        update(OrganizationImport).where(OrganizationImport.id == import_id).values(values)
    )


async def delete_old_imports(runtime: Runtime) -> None:
    async with runtime.database.begin() as connection:
        await connection.execute(
            delete(OrganizationImport).where(
                ~IS_UNFINISHED, OrganizationImport.created_at < runtime.now - RETENTION
            )
        )
