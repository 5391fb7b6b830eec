"""The queue of uploaded files, as editors see it."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import fetch_keyset_rows
from qalada.core.language import Language
from qalada.core.pagination import Page, PageQuery, create_page
from qalada.features.imports import messages
from qalada.features.imports.errors import UnfinishedDryRunError
from qalada.features.imports.report import ImportReport, Outcome
from qalada.features.imports.schemas import (
    ImportIssue,
    OrganizationImportDetail,
    OrganizationImportSummary,
    Severity,
)
from qalada.models.organization_import import ImportStatus, OrganizationImport

SELECT_IMPORTS = select(
    OrganizationImport.id,
    OrganizationImport.file_name,
    OrganizationImport.dry_run,
    OrganizationImport.status,
    OrganizationImport.total_row_count,
    OrganizationImport.report,
    OrganizationImport.created_at,
)
QUEUED_VALUES = {"status": ImportStatus.PENDING, "attempt_count": 0, "report": {}}


async def queue_import(
    connection: AsyncConnection,
    *,
    file_name: str,
    content: bytes,
    row_count: int,
    dry_run: bool,
    author_id: UUID,
    now: datetime,
) -> UUID:
    result = await connection.execute(
        insert(OrganizationImport)
        .values(
            file_name=messages.shorten_value(file_name),
            content=content,
            total_row_count=row_count,
            dry_run=dry_run,
            author_id=author_id,
            created_at=now,
            **QUEUED_VALUES,
        )
        .returning(OrganizationImport.id)
    )
    return result.scalar_one()


async def apply_dry_run(
    connection: AsyncConnection, import_id: UUID, language: Language, now: datetime
) -> OrganizationImportDetail:
    """Queue a finished dry run as the newest real import. Repeating the call changes nothing."""
    await connection.execute(
        update(OrganizationImport)
        .where(
            OrganizationImport.id == import_id,
            OrganizationImport.dry_run,
            OrganizationImport.status == ImportStatus.FINISHED,
        )
        .values(dry_run=False, created_at=now, **QUEUED_VALUES)
    )
    organization_import = await get_import(connection, import_id, language)
    if organization_import.dry_run:
        raise UnfinishedDryRunError
    return organization_import


async def get_import(
    connection: AsyncConnection, import_id: UUID, language: Language
) -> OrganizationImportDetail:
    result = await connection.execute(SELECT_IMPORTS.where(OrganizationImport.id == import_id))
    row = result.mappings().one_or_none()
    if row is None:
        raise NotFoundError
    report = ImportReport.model_validate(row["report"])
    is_failed = row["status"] is ImportStatus.FAILED
    return OrganizationImportDetail(
        **build_summary_fields(row, report),
        issues=[
            ImportIssue(
                row_number=issue.row_number,
                severity=issue.severity,
                message=issue.message.translate(language),
            )
            for issue in report.issues
        ],
        is_report_truncated=report.issue_counts.total() > len(report.issues),
        failure_message=messages.IMPORT_FAILED.translate(language) if is_failed else None,
    )


async def list_imports(
    connection: AsyncConnection, query: PageQuery
) -> Page[OrganizationImportSummary]:
    result = await fetch_keyset_rows(
        connection, SELECT_IMPORTS, query, OrganizationImport.created_at
    )
    items = [
        OrganizationImportSummary(
            **build_summary_fields(row, ImportReport.model_validate(row["report"]))
        )
        for row in result.mappings()
    ]
    return create_page(items, query, lambda item: (item.created_at, item.id))


def build_summary_fields(row: RowMapping, report: ImportReport) -> dict[str, Any]:
    return dict(row) | {
        "processed_row_count": report.processed_row_count,
        "created_count": report.outcomes[Outcome.CREATED],
        "updated_count": report.outcomes[Outcome.UPDATED],
        "unchanged_count": report.outcomes[Outcome.UNCHANGED],
        "rejected_count": report.outcomes[Outcome.REJECTED],
        "warning_count": report.issue_counts[Severity.WARNING],
    }
