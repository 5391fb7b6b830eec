"""Runs the uploaded imports.

Real imports run one after another, because a later file may correct the rows of an earlier one.
A dry run writes nothing, so its batches alternate with those of the other files.
"""

import asyncio
from collections.abc import AsyncIterator
from datetime import timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy import delete, select, union_all, update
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
# Each run keeps its file in memory.
MAX_PARALLEL_DRY_RUNS = 2
RETENTION = timedelta(days=7)

IS_UNFINISHED = OrganizationImport.status.in_([ImportStatus.PENDING, ImportStatus.RUNNING])
QUEUE_STATEMENT = (
    select(OrganizationImport.id, OrganizationImport.created_at)
    .where(IS_UNFINISHED)
    .order_by(OrganizationImport.created_at, OrganizationImport.id)
)
DUE_IMPORTS_STATEMENT = union_all(
    QUEUE_STATEMENT.where(~OrganizationImport.dry_run).limit(1),
    QUEUE_STATEMENT.where(OrganizationImport.dry_run).limit(MAX_PARALLEL_DRY_RUNS),
).order_by("created_at", "id")


async def run_pending_imports(runtime: Runtime) -> None:
    """Advance each due import by one batch in turn, unless another worker is doing so.

    The lock ends with its connection, so the next worker resumes the imports of a crashed one.
    """
    async with runtime.database.begin() as lock_connection:
        if not await try_acquire_transaction_lock(lock_connection, "import_queue"):
            return
        runs: dict[UUID, AsyncIterator[ImportReport]] = {}
        while due_ids := (await lock_connection.scalars(DUE_IMPORTS_STATEMENT)).all():
            runs = {
                import_id: runs.get(import_id) or run_import(runtime, import_id)
                for import_id in due_ids
            }
            for import_id in due_ids:
                if await anext(runs[import_id], None) is None:
                    del runs[import_id]


async def run_import(runtime: Runtime, import_id: UUID) -> AsyncIterator[ImportReport]:
    """Start or resume `import_id`, and yield its report after each committed batch."""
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
        yield report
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
