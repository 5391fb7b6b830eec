"""Loads the address file that the geocoder searches."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import FieldValueError
from qalada.core.settings import DatabaseSettings
from qalada.core.validation_messages import INCOMPLETE_POSITION, MESSAGES_BY_ERROR_TYPE, REQUIRED
from qalada.features.geocoding.service import AddressRecord, store_addresses
from qalada.features.imports import messages
from qalada.features.imports.cells import (
    SPREADSHEET_DATE,
    parse_list,
    parse_position,
    restore_integer,
)
from qalada.features.imports.columns import ADDRESS_LAYOUT
from qalada.features.imports.positions import check_position
from qalada.features.imports.report import BatchResult, Outcome
from qalada.features.imports.tables import TableRow

MAX_NAME_LENGTH = 200


async def import_address_rows(
    connection: AsyncConnection, rows: Sequence[TableRow], settings: DatabaseSettings
) -> BatchResult:
    result = BatchResult()
    records = []
    for row in rows:
        try:
            records.append(parse_address_row(row, settings))
        except FieldValueError as error:
            result.reject_row(row.number, error.message)
        else:
            result.accept_row(row.number, Outcome.UPDATED, [])
    await store_addresses(connection, records)
    return result


def parse_address_row(row: TableRow, settings: DatabaseSettings) -> AddressRecord:
    row.check_cells()
    street, house = get_required_name(row, "street"), get_required_name(row, "house")
    if SPREADSHEET_DATE.fullmatch(house):
        raise FieldValueError(messages.CONVERTED_TO_DATE.format(value=house))
    position = parse_position(row.cells)
    if position is None:
        raise FieldValueError(INCOMPLETE_POSITION)
    check_position(settings, position)
    aliases = parse_list(row.cells.get("street_aliases", ""), ";")
    return AddressRecord(street, restore_integer(house) or house, *position, street_aliases=aliases)


def get_required_name(row: TableRow, key: str) -> str:
    name = " ".join(row.cells.get(key, "").split())
    if name and len(name) <= MAX_NAME_LENGTH:
        return name
    too_long = MESSAGES_BY_ERROR_TYPE["string_too_long"].format(max_length=MAX_NAME_LENGTH)
    title = ADDRESS_LAYOUT.get_title(key)
    raise FieldValueError(messages.prefix_column_title(title, too_long if name else REQUIRED))
