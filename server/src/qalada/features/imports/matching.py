"""Decides which organization a row describes."""

from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import Text, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import FieldValueError
from qalada.features.imports import messages
from qalada.features.imports.rules import ParsedRow
from qalada.features.organizations.indexing import OrganizationRecord, build_name_address_key
from qalada.features.organizations.storage import has_id_in, load_records
from qalada.models.organization import Organization


class RowRegistry:
    """Remembers the rows of one file, to reject a second row for the same organization."""

    def __init__(self) -> None:
        self.numbers_by_code: dict[str, int] = {}
        # With whether that row has a code: two rows with different codes may share a key.
        self.numbers_by_key: dict[str, tuple[int, bool]] = {}

    def register_row(self, row: ParsedRow) -> None:
        number = row.number
        if row.external_id:
            number = self.numbers_by_code.setdefault(row.external_id, number)
        if row.name_address_key and number == row.number:
            first_number, has_code = self.numbers_by_key.setdefault(
                row.name_address_key, (number, bool(row.external_id))
            )
            if not (has_code and row.external_id):
                number = first_number
        if number != row.number:
            raise FieldValueError(messages.DUPLICATE_ROW.format(row_number=number))


class StoredOrganizations:
    """The organizations that the rows of one batch may describe."""

    def __init__(self, records: Sequence[OrganizationRecord]) -> None:
        # An export gives an organization without a code its ID as one.
        self.records_by_code = {str(record.id): record for record in records} | {
            record.external_id: record for record in records if record.external_id
        }
        self.records_by_key: dict[str | None, list[OrganizationRecord]] = defaultdict(list)
        for record in records:
            self.records_by_key[build_name_address_key(record.name, record.address)].append(record)
        self.row_numbers_by_id: dict[UUID, int] = {}

    def claim_record(self, row: ParsedRow) -> OrganizationRecord | None:
        """Return the organization that `row` updates, or None if it describes a new one."""
        record = self.find_record(row)
        if record:
            number = self.row_numbers_by_id.setdefault(record.id, row.number)
            if number != row.number:
                raise FieldValueError(messages.DUPLICATE_ROW.format(row_number=number))
        return record

    def find_record(self, row: ParsedRow) -> OrganizationRecord | None:
        if row.external_id in self.records_by_code:
            return self.records_by_code[row.external_id]
        records = self.records_by_key[row.name_address_key]
        if row.external_id:
            # A new code goes to the organization that was entered without one.
            records = [
                record
                for record in records
                if not record.external_id and record.id not in self.row_numbers_by_id
            ]
            if not records and self.records_by_key[row.name_address_key]:
                row.warnings.append(messages.POSSIBLE_DUPLICATE)
        if len(records) > 1:
            raise FieldValueError(messages.AMBIGUOUS_ROW)
        return records[0] if records else None


async def load_stored_organizations(
    connection: AsyncConnection, rows: Sequence[ParsedRow]
) -> StoredOrganizations:
    codes = [row.external_id for row in rows if row.external_id]
    keys = [row.name_address_key for row in rows if row.name_address_key]
    organization_ids = []
    for code in codes:
        with suppress(ValueError):
            organization_ids.append(UUID(code))
    condition = (
        has_id_in(organization_ids)
        | (Organization.external_id == any_(literal(codes, ARRAY(Text))))
        | (Organization.name_address_key == any_(literal(keys, ARRAY(Text))))
    )
    return StoredOrganizations(await load_records(connection, condition))
