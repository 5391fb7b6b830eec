"""Creates and updates organizations from the rows of a table, one batch at a time."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import FieldValueError
from qalada.core.settings import DatabaseSettings
from qalada.core.text import normalize_text
from qalada.core.validation_messages import REQUIRED
from qalada.features.categories.paths import PathResolver
from qalada.features.categories.tree import load_category_tree
from qalada.features.geocoding.rules import is_certain
from qalada.features.geocoding.schemas import Precision
from qalada.features.geocoding.service import Geocoder
from qalada.features.imports import messages
from qalada.features.imports.columns import ORGANIZATION_LAYOUT
from qalada.features.imports.matching import RowRegistry, load_stored_organizations
from qalada.features.imports.positions import check_position
from qalada.features.imports.report import BatchResult, Outcome
from qalada.features.imports.rules import ParsedRow, describe_invalid_cell, parse_organization_row
from qalada.features.imports.tables import TableRow
from qalada.features.organizations.hours import compute_open_bounds
from qalada.features.organizations.indexing import OrganizationRecord
from qalada.features.organizations.locking import lock_directory
from qalada.features.organizations.schemas import OrganizationCreate
from qalada.features.organizations.storage import write_organizations
from qalada.models.category import Category
from qalada.models.organization import Organization, VocabularyWord
from qalada.models.tag import Tag

WRITTEN_MODELS = (Organization, VocabularyWord, Category, Tag)


@dataclass(frozen=True)
class Change:
    row: ParsedRow
    stored: OrganizationRecord | None
    record: OrganizationRecord

    @property
    def outcome(self) -> Outcome:
        if self.stored is None:
            return Outcome.CREATED
        return Outcome.UNCHANGED if self.record == self.stored else Outcome.UPDATED


@dataclass(frozen=True)
class OrganizationImporter:
    """Imports the rows of one file, in their order."""

    settings: DatabaseSettings
    geocoder: Geocoder
    dry_run: bool
    registry: RowRegistry = field(default_factory=RowRegistry)

    def skip_rows(self, rows: Iterable[TableRow]) -> None:
        """Account for rows that an interrupted run has already imported."""
        self.parse_rows(rows, BatchResult())

    async def import_rows(
        self, connection: AsyncConnection, rows: Sequence[TableRow], now: datetime
    ) -> BatchResult:
        """Import `rows` within the transaction of `connection`."""
        result = BatchResult()
        parsed_rows = self.parse_rows(rows, result)
        await lock_directory(connection)
        stored_organizations = await load_stored_organizations(connection, parsed_rows)
        categories = PathResolver(await load_category_tree(connection))
        changes = []
        for row in parsed_rows:
            try:
                stored = stored_organizations.claim_record(row)
                self.check_row_position(row, stored)
                if stored is None:
                    await self.complete_new_row(connection, row)
                record = build_record(row, stored)
                # The last check, so that a rejected row creates no category.
                if paths := row.category_paths:
                    record.category_ids = categories.resolve_paths(paths, record.category_ids)
                changes.append(Change(row, stored, record))
            except FieldValueError as error:
                result.reject_row(row.number, error.message)

        if not self.dry_run:
            await categories.save_new_categories(connection)
            records = [item.record for item in changes if item.outcome is not Outcome.UNCHANGED]
            await write_organizations(connection, records, now)
        for change in changes:
            result.accept_row(change.row.number, change.outcome, change.row.warnings)
        return result

    def parse_rows(self, rows: Iterable[TableRow], result: BatchResult) -> list[ParsedRow]:
        parsed_rows = []
        for row in rows:
            try:
                parsed_row = parse_organization_row(row)
                self.registry.register_row(parsed_row)
            except FieldValueError as error:
                result.reject_row(row.number, error.message)
            else:
                parsed_rows.append(parsed_row)
        return parsed_rows

    def check_row_position(self, row: ParsedRow, stored: OrganizationRecord | None) -> None:
        if "lat" in row.values:
            stored_position = (stored.lat, stored.lng) if stored else None
            check_position(self.settings, (row.values["lat"], row.values["lng"]), stored_position)

    async def complete_new_row(self, connection: AsyncConnection, row: ParsedRow) -> None:
        """Check the cells that a new organization needs, and geocode it if it has no position."""
        for key in ("name", "address"):
            if key not in row.values:
                title = ORGANIZATION_LAYOUT.get_title(key)
                raise FieldValueError(messages.prefix_column_title(title, REQUIRED))
        if "lat" in row.values:
            return
        if self.geocoder.is_empty:
            raise FieldValueError(messages.EMPTY_ADDRESS_TABLE)
        locations = await self.geocoder.find_locations(connection, row.values["address"])
        if not locations or locations[0].precision is not Precision.HOUSE:
            address = messages.shorten_value(row.values["address"])
            raise FieldValueError(messages.HOUSE_NOT_FOUND.format(value=address))
        row.values |= {"lat": locations[0].lat, "lng": locations[0].lng}
        if not is_certain(locations):
            row.add_warning(messages.UNCERTAIN_POSITION, locations[0].label)


def build_record(row: ParsedRow, stored: OrganizationRecord | None) -> OrganizationRecord:
    """Return `stored`, or a new organization, with the values that `row` sets."""
    try:
        fields = OrganizationCreate.model_validate((vars(stored) if stored else {}) | row.values)
    except ValidationError as error:
        raise describe_invalid_cell(error) from error
    if stored is None:
        return OrganizationRecord(external_id=row.external_id, **dict(fields))

    record = replace(stored, **dict(fields))
    if not stored.external_id and row.external_id != str(stored.id):
        record.external_id = row.external_id
    if compute_open_bounds(record.hours) == compute_open_bounds(stored.hours):
        record.hours = stored.hours
    if "lat" not in row.values and normalize_text(record.address) != normalize_text(stored.address):
        row.warnings.append(messages.KEPT_POSITION)
    return record
