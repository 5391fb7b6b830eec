from datetime import datetime
from enum import StrEnum
from uuid import UUID

from qalada.core.schemas import RequestModel, ResponseModel
from qalada.models.organization_import import ImportStatus


class Severity(StrEnum):
    """An error rejects its row; a row with a warning is imported."""

    ERROR = "error"
    WARNING = "warning"


class ExportFormat(StrEnum):
    XLSX = "xlsx"
    CSV = "csv"


class ImportQuery(RequestModel):
    dry_run: bool = False


class ExportQuery(RequestModel):
    format: ExportFormat = ExportFormat.XLSX


class ImportIssue(ResponseModel):
    row_number: int
    severity: Severity
    message: str


class OrganizationImportSummary(ResponseModel):
    """The counts of a dry run are those that applying it would give."""

    id: UUID
    file_name: str
    dry_run: bool
    status: ImportStatus
    total_row_count: int
    processed_row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    rejected_count: int
    warning_count: int
    created_at: datetime


class OrganizationImportDetail(OrganizationImportSummary):
    issues: list[ImportIssue]
    is_report_truncated: bool
    failure_message: str | None
