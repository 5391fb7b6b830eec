"""Writes the directory in the import format."""

import asyncio
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import RowMapping, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.language import Language, Message
from qalada.features.categories.paths import list_paths
from qalada.features.categories.tree import CategoryTree, load_category_tree
from qalada.features.imports.batches import BATCH_SIZE
from qalada.features.imports.hours import format_hours
from qalada.features.imports.schemas import ExportFormat
from qalada.features.imports.writers import create_writer
from qalada.features.organizations.indexing import OrganizationRecord
from qalada.features.organizations.storage import RECORD_COLUMNS, RECORD_LIST
from qalada.models.organization import Organization

FLAG_WORDS = {True: Message(ru="да", kk="иә"), False: Message(ru="нет", kk="жоқ")}
EXPORT_STATEMENT = select(*RECORD_COLUMNS).order_by(Organization.normalized_name, Organization.id)


def write_template(path: Path, file_format: ExportFormat, language: Language) -> None:
    create_writer(path, file_format, language).close()


async def export_organizations(
    connection: AsyncConnection, path: Path, file_format: ExportFormat, language: Language
) -> None:
    """Write the file at `path`. `connection` must be at the start of a transaction."""
    # One snapshot, so that the tree holds every category of the organizations.
    await connection.execute(text("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ"))
    tree = await load_category_tree(connection)
    writer = await asyncio.to_thread(create_writer, path, file_format, language)

    def write_batch(rows: Sequence[RowMapping]) -> None:
        for record in RECORD_LIST.validate_python([dict(row) for row in rows]):
            writer.write_row(format_record(record, tree, language))

    try:
        async with connection.stream(EXPORT_STATEMENT) as result:
            async for rows in result.mappings().partitions(BATCH_SIZE):
                await asyncio.to_thread(write_batch, rows)
    finally:
        await asyncio.to_thread(writer.close)


def format_record(
    record: OrganizationRecord, tree: CategoryTree, language: Language
) -> dict[str, str]:
    category_paths = list_paths(tree, record.category_ids)
    return {
        "external_id": record.external_id or str(record.id),
        "name": record.name,
        "categories": "; ".join(" > ".join(path) for path in category_paths),
        "tags": "; ".join(record.tags),
        "address": record.address,
        # As numbers, a spreadsheet would round them to 15 digits.
        "lat": str(record.lat),
        "lng": str(record.lng),
        "phones": "; ".join(record.phones),
        "website": record.website or "",
        "hours": format_hours(record.hours),
        "is_exchange_office": FLAG_WORDS[record.is_exchange_office].translate(language),
        "is_archived": FLAG_WORDS[record.is_archived].translate(language),
    }
