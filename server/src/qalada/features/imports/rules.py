"""Turns the cells of a row into the fields of an organization."""

import re
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any

from pydantic import Field, ValidationError

from qalada.core.errors import FieldValueError
from qalada.core.language import Message
from qalada.core.schemas import RequestModel
from qalada.core.validation_messages import describe_validation_error
from qalada.features.categories.paths import CategoryPath
from qalada.features.categories.schemas import CategoryName
from qalada.features.imports import messages
from qalada.features.imports.cells import (
    SPREADSHEET_DATE,
    parse_flag,
    parse_list,
    parse_position,
    restore_integer,
)
from qalada.features.imports.columns import ORGANIZATION_LAYOUT, normalize_header
from qalada.features.imports.hours import parse_hours
from qalada.features.imports.tables import TableRow
from qalada.features.organizations.contacts import normalize_phone, normalize_website
from qalada.features.organizations.indexing import build_name_address_key

MAX_CATEGORY_DEPTH = 10
# What people type in an optional cell that has no value.
PLACEHOLDERS = {"-", "–", "—", "n/a", "#n/a", "н/д", "#н/д", "null"}
# Windows-1251 has no Kazakh letters, and a spreadsheet saves each one as a question mark.
LOST_LETTER = re.compile(r"\?[а-яё]")


class ImportOnlyFields(RequestModel):
    """The limits on the cells that the organization form does not have."""

    external_id: str | None = Field(max_length=200)
    categories: list[tuple[CategoryName, ...]] = Field(max_length=20)


@dataclass
class ParsedRow:
    number: int
    external_id: str | None
    category_paths: list[CategoryPath]
    # The fields of `OrganizationCreate` that the row sets.
    values: dict[str, Any] = field(default_factory=dict)
    warnings: list[Message] = field(default_factory=list)

    @cached_property
    def name_address_key(self) -> str | None:
        if "name" not in self.values or "address" not in self.values:
            return None
        return build_name_address_key(self.values["name"], self.values["address"])

    def add_warning(self, message: Message, value: str) -> None:
        self.warnings.append(message.format(value=messages.shorten_value(value)))


def parse_organization_row(row: TableRow) -> ParsedRow:
    """Raise `FieldValueError` to reject `row`. An unreadable contact or schedule is a warning."""
    row.check_cells()
    cells = {key: text for key, text in row.cells.items() if text.casefold() not in PLACEHOLDERS}
    parsed = parse_import_only_cells(row.number, cells)
    for key in row.cells.keys() & {"name", "address"}:
        parsed.values[key] = row.cells[key]
    for key in ("name", "address", "categories"):
        if LOST_LETTER.search(cells.get(key, "")):
            parsed.add_warning(messages.LOST_LETTERS, cells[key])
    if position := parse_position(cells):
        parsed.values["lat"], parsed.values["lng"] = position
    if "tags" in cells:
        add_tags(parsed, cells["tags"])
    for key in ("is_exchange_office", "is_archived"):
        if key in cells:
            parsed.values[key] = parse_flag(cells[key], ORGANIZATION_LAYOUT.get_title(key))
    if "phones" in cells:
        add_phones(parsed, cells["phones"])
    if "website" in cells:
        add_website(parsed, cells["website"])
    if "hours" in cells:
        parsed.values["hours"] = parse_hours(cells["hours"])
        if not parsed.values["hours"]:
            parsed.add_warning(messages.UNREADABLE_HOURS, cells["hours"])
    return parsed


def parse_import_only_cells(row_number: int, cells: dict[str, str]) -> ParsedRow:
    code, categories = cells.get("external_id"), cells.get("categories", "")
    external_id = restore_integer(code) if code else None
    if code and not external_id:
        raise FieldValueError(messages.ROUNDED_CODE.format(value=messages.shorten_value(code)))
    paths = [path for item in parse_list(categories, ";") if (path := tuple(parse_list(item, ">")))]
    if any(len(path) > MAX_CATEGORY_DEPTH for path in paths):
        raise FieldValueError(messages.DEEP_CATEGORY.format(limit=MAX_CATEGORY_DEPTH))
    try:
        fields = ImportOnlyFields(external_id=external_id, categories=paths)
    except ValidationError as error:
        raise describe_invalid_cell(error) from error
    return ParsedRow(row_number, fields.external_id, fields.categories)


def add_tags(parsed: ParsedRow, text: str) -> None:
    if SPREADSHEET_DATE.fullmatch(text):
        parsed.add_warning(messages.CONVERTED_TO_DATE, text)
    elif tags := parse_list(text, ";,"):
        parsed.values["tags"] = tags


def add_phones(parsed: ParsedRow, text: str) -> None:
    number_text = restore_integer(text)
    if number_text is None:
        parsed.add_warning(messages.SKIPPED_PHONE, text)
        return
    for phone in parse_list(number_text, ";,/"):
        try:
            normalized_phone = normalize_phone(phone)
        except FieldValueError:
            parsed.add_warning(messages.SKIPPED_PHONE, phone)
        else:
            parsed.values.setdefault("phones", []).append(normalized_phone)


def add_website(parsed: ParsedRow, text: str) -> None:
    try:
        parsed.values["website"] = normalize_website(text)
    except FieldValueError:
        parsed.add_warning(messages.SKIPPED_WEBSITE, text)


def describe_invalid_cell(error: ValidationError) -> FieldValueError:
    detail = error.errors()[0]
    key = ORGANIZATION_LAYOUT.keys_by_header[normalize_header(str(detail["loc"][0]))]
    title = ORGANIZATION_LAYOUT.get_title(key)
    return FieldValueError(messages.prefix_column_title(title, describe_validation_error(detail)))
