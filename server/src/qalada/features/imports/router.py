import asyncio
from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated, Any
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response
from fastapi.responses import FileResponse

from qalada.core.pagination import Page, PageQuery
from qalada.core.uploads import describe_upload_body, receive_upload
from qalada.features.accounts.locking import lock_account
from qalada.features.auth.dependencies import CurrentEditor
from qalada.features.imports import export, service
from qalada.features.imports.columns import ORGANIZATION_LAYOUT
from qalada.features.imports.schemas import (
    ExportFormat,
    ExportQuery,
    ImportQuery,
    OrganizationImportDetail,
    OrganizationImportSummary,
)
from qalada.features.imports.tables import FILE_LIMIT, open_table
from qalada.runtime import CurrentRuntime, RequestLanguage

MEDIA_TYPES = {
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ExportFormat.CSV: "text/csv",
}
FILE_SCHEMA = {"schema": {"type": "string", "format": "binary"}}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": dict.fromkeys(MEDIA_TYPES.values(), FILE_SCHEMA)}
}

editor_router = APIRouter(tags=["imports"])


def reserve_output_path() -> Iterator[Path]:
    """Yield a path that is deleted once the response has been sent."""
    with TemporaryDirectory() as directory:
        yield Path(directory, "output")


OutputPath = Annotated[Path, Depends(reserve_output_path)]


@editor_router.post("/organization-imports", status_code=202, openapi_extra=describe_upload_body())
async def create_organization_import(
    query: Annotated[ImportQuery, Query()],
    request: Request,
    editor: CurrentEditor,
    language: RequestLanguage,
    runtime: CurrentRuntime,
) -> OrganizationImportDetail:
    async with receive_upload(request, FILE_LIMIT.megabytes) as upload:
        content = await asyncio.to_thread(upload.file.read)
    table = await asyncio.to_thread(open_table, content, ORGANIZATION_LAYOUT)
    async with runtime.database.begin() as connection:
        await lock_account(connection, editor.id)
        import_id = await service.queue_import(
            connection,
            # React Native's FormData percent-encodes the name.
            file_name=unquote(upload.filename),
            content=content,
            row_count=table.row_count,
            dry_run=query.dry_run,
            author_id=editor.id,
            now=runtime.now,
        )
        return await service.get_import(connection, import_id, language)


@editor_router.get("/organization-imports")
async def list_organization_imports(
    query: Annotated[PageQuery, Query()], runtime: CurrentRuntime
) -> Page[OrganizationImportSummary]:
    async with runtime.database.connect() as connection:
        return await service.list_imports(connection, query)


@editor_router.get("/organization-imports/{id}")
async def get_organization_import(
    id: UUID, language: RequestLanguage, runtime: CurrentRuntime
) -> OrganizationImportDetail:
    async with runtime.database.connect() as connection:
        return await service.get_import(connection, id, language)


@editor_router.post("/organization-imports/{id}/apply", status_code=202)
async def apply_organization_import(
    id: UUID, language: RequestLanguage, runtime: CurrentRuntime
) -> OrganizationImportDetail:
    """Import the file of a finished dry run. The import keeps its ID and starts a new report."""
    async with runtime.database.begin() as connection:
        return await service.apply_dry_run(connection, id, language, runtime.now)


@editor_router.get("/organization-exports", response_class=Response, responses=FILE_RESPONSES)
async def export_organizations(
    query: Annotated[ExportQuery, Query()],
    path: OutputPath,
    language: RequestLanguage,
    runtime: CurrentRuntime,
) -> Response:
    async with runtime.database.begin() as connection:
        await export.export_organizations(connection, path, query.format, language)
    date = runtime.now.astimezone(runtime.settings.city_timezone).date()
    return create_download_response(path, f"organizations-{date}", query.format)


@editor_router.get("/organization-template", response_class=Response, responses=FILE_RESPONSES)
async def get_organization_template(
    query: Annotated[ExportQuery, Query()], path: OutputPath, language: RequestLanguage
) -> Response:
    await asyncio.to_thread(export.write_template, path, query.format, language)
    return create_download_response(path, "organizations-template", query.format)


def create_download_response(path: Path, name: str, file_format: ExportFormat) -> Response:
    return FileResponse(path, media_type=MEDIA_TYPES[file_format], filename=f"{name}.{file_format}")
