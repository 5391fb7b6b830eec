"""Reads a CSV file or a workbook as rows of text. Every function here blocks."""

import csv
import io
import json
import subprocess
import sys
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from charset_normalizer import from_bytes

from qalada.core.body_limit import BodyLimit
from qalada.core.errors import FieldValueError
from qalada.core.schemas import NUL_CHARACTER
from qalada.features.imports import errors, messages, workbook_converter
from qalada.features.imports.cells import unescape_formulas
from qalada.features.imports.columns import TableLayout
from qalada.features.imports.report import RowIssue
from qalada.features.imports.schemas import Severity

FILE_LIMIT = BodyLimit(megabytes=50)
MAX_ROW_COUNT = 500_000
MAX_HEADER_ROW_NUMBER = 50
CONVERSION_TIMEOUT_SECONDS = 120

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1251"]
# XLSX and ODS are ZIP archives; XLS is a compound file.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")


@dataclass(frozen=True)
class TableRow:
    number: int
    # The non-empty cells, by column key.
    cells: dict[str, str]
    has_extra_cells: bool = False

    def check_cells(self) -> None:
        if self.has_extra_cells:
            raise FieldValueError(messages.EXTRA_CELLS)
        if any("\0" in value for value in self.cells.values()):
            raise FieldValueError(NUL_CHARACTER)


@dataclass(frozen=True)
class Sheet:
    name: str
    content: bytes
    encoding: str = "utf_8"

    def read_records(self, delimiter: str, *, strict: bool) -> Iterator[tuple[int, list[str]]]:
        """Yield each record with the row number that a spreadsheet shows for it."""
        encoding = "utf_8_sig" if self.encoding == "utf_8" else self.encoding
        lines = io.TextIOWrapper(io.BytesIO(self.content), encoding, newline="")
        reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
        row_number = 0
        try:
            for row_number, cells in enumerate(reader, start=1):
                yield row_number, cells
        except csv.Error as error:
            if strict:
                raise errors.MalformedCsvError(row_number=row_number + 1) from error
        except UnicodeError as error:
            raise errors.UnreadableFileError from error


@dataclass(frozen=True)
class Header:
    sheet: Sheet
    delimiter: str
    row_number: int
    cells: list[str]

    def read_data_records(self) -> Iterator[tuple[int, list[str]]]:
        """Yield the records below the header, without empty rows and repeats of the header."""
        records = self.sheet.read_records(self.delimiter, strict=True)
        for row_number, cells in islice(records, self.row_number, None):
            if "".join(cells).strip() and cells != self.cells:
                yield row_number, cells


@dataclass(frozen=True)
class Table:
    header: Header
    keys_by_index: dict[int, str]
    row_count: int
    header_issues: list[RowIssue]

    def read_rows(self) -> Iterator[TableRow]:
        for row_number, cells in self.header.read_data_records():
            values = {
                key: unescape_formulas(value)
                for index, key in self.keys_by_index.items()
                if index < len(cells) and (value := cells[index].strip())
            }
            extra_text = "".join(cells[len(self.header.cells) :]).strip()
            yield TableRow(row_number, values, has_extra_cells=bool(extra_text))


def open_table(content: bytes, layout: TableLayout) -> Table:
    """Find the table in `content` and count its rows. Raises `ImportFileError`."""
    headers = [header for sheet in read_sheets(content) if (header := find_header(sheet, layout))]
    if not headers:
        titles = [column.title for column in layout.columns if column.key in layout.required_keys]
        raise errors.MissingHeaderError(
            ru=", ".join(title.ru for title in titles), kk=", ".join(title.kk for title in titles)
        )
    header, *other_headers = headers
    keys_by_index = map_columns(header, layout)
    warnings = [
        messages.UNKNOWN_COLUMN.format(value=messages.shorten_value(cell))
        for index, cell in enumerate(header.cells)
        if cell.strip() and index not in keys_by_index
    ] + [messages.SKIPPED_SHEET.format(value=other.sheet.name) for other in other_headers]
    issues = [RowIssue(header.row_number, Severity.WARNING, message) for message in warnings]
    return Table(header, keys_by_index, count_rows(header), issues)


def read_sheets(content: bytes) -> list[Sheet]:
    if content.startswith(WORKBOOK_SIGNATURES):
        return [Sheet(name, text.encode()) for name, text in convert_workbook(content).items()]
    # `best()` takes some short UTF-8 files for Windows-1251, so the order of ENCODINGS decides.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=1)
    if not matches:
        raise errors.UnreadableFileError
    return [Sheet("", content, min((match.encoding for match in matches), key=ENCODINGS.index))]


def convert_workbook(content: bytes) -> dict[str, str]:
    try:
        result = subprocess.run(
            # Without -P, a module in the working directory could replace a library.
            [sys.executable, "-P", "-m", workbook_converter.__name__],
            input=content,
            capture_output=True,
            timeout=CONVERSION_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise errors.OversizedWorkbookError from error
    if result.returncode == workbook_converter.UNREADABLE_EXIT_STATUS:
        raise errors.UnreadableFileError
    if result.returncode != 0:
        raise errors.OversizedWorkbookError
    sheets: dict[str, str] = json.loads(result.stdout)
    return sheets


def find_header(sheet: Sheet, layout: TableLayout) -> Header | None:
    """The delimiter is the one that splits a row into known headers."""
    for delimiter in DELIMITERS:
        records = sheet.read_records(delimiter, strict=False)
        for row_number, cells in islice(records, MAX_HEADER_ROW_NUMBER):
            if layout.is_header_row(cells):
                return Header(sheet, delimiter, row_number, cells)
    return None


def map_columns(header: Header, layout: TableLayout) -> dict[int, str]:
    indexes_by_key: dict[str, int] = {}
    for index, cell in enumerate(header.cells):
        key = layout.find_key(cell)
        if key in indexes_by_key:
            raise errors.DuplicateColumnError(first=header.cells[indexes_by_key[key]], second=cell)
        if key:
            indexes_by_key[key] = index
    return {index: key for key, index in indexes_by_key.items()}


def count_rows(header: Header) -> int:
    row_count = sum(1 for _record in islice(header.read_data_records(), MAX_ROW_COUNT + 1))
    if row_count > MAX_ROW_COUNT:
        raise errors.TooManyRowsError(limit=f"{MAX_ROW_COUNT:,}".replace(",", " "))
    if row_count == 0:
        raise errors.EmptyTableError
    return row_count
