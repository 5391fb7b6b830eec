"""Writes the organization table as a workbook of text cells."""

import re
from collections.abc import Mapping
from pathlib import Path

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from qalada.core.language import Language, Message
from qalada.features.imports.cells import escape_formulas, unescape_formulas
from qalada.features.imports.column_hints import COLUMN_HINTS, HINTS_SHEET_TITLE
from qalada.features.imports.columns import ORGANIZATION_KEYS, ORGANIZATION_LAYOUT

SHEET_TITLE = Message(ru="Организации", kk="Ұйымдар")
NARROW_COLUMN_KEYS = {"lat", "lng", "is_exchange_office", "is_archived"}
NARROW_WIDTH = 18
WIDE_WIDTH = 36
HINT_WIDTH = 110
# XLSX spells a character that XML cannot hold as `_x000B_`, so that form is escaped as well.
XLSX_ESCAPED_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")


class XlsxWriter:
    def __init__(self, path: Path, language: Language) -> None:
        self.path = path
        self.workbook = Workbook(write_only=True)
        self.sheet = self.workbook.create_sheet(SHEET_TITLE.translate(language))
        self.sheet.freeze_panes = "A2"
        for index, key in enumerate(ORGANIZATION_KEYS, start=1):
            dimension = self.sheet.column_dimensions[get_column_letter(index)]
            dimension.width = NARROW_WIDTH if key in NARROW_COLUMN_KEYS else WIDE_WIDTH
            # In the general format, a typed `9-18` or `24/7` would become a date.
            dimension.number_format = FORMAT_TEXT
        titles = [column.title.translate(language) for column in ORGANIZATION_LAYOUT.columns]
        self.sheet.append([self.create_title_cell(title) for title in titles])

        hints_sheet = self.workbook.create_sheet(HINTS_SHEET_TITLE.translate(language))
        hints_sheet.column_dimensions["A"].width = NARROW_WIDTH
        hints_sheet.column_dimensions["B"].width = HINT_WIDTH
        for key, title in zip(ORGANIZATION_KEYS, titles, strict=True):
            hints_sheet.append([title, COLUMN_HINTS[key].translate(language)])

    def create_title_cell(self, title: str) -> Cell:
        cell = WriteOnlyCell(self.sheet, title)
        cell.font = Font(bold=True)
        return cell

    def create_text_cell(self, text: str) -> Cell:
        # A text cell never runs, so only an apostrophe that the import would drop is doubled.
        if unescape_formulas(text) != text:
            text = escape_formulas(text)
        text = XLSX_ESCAPED_CHARACTER.sub(lambda match: f"_x{ord(match[0]):04X}_", text)
        cell = WriteOnlyCell(self.sheet, text)
        cell.data_type = "s"
        cell.number_format = FORMAT_TEXT
        return cell

    def write_row(self, row: Mapping[str, str]) -> None:
        self.sheet.append(
            [self.create_text_cell(row[key]) if row[key] else None for key in ORGANIZATION_KEYS]
        )

    def close(self) -> None:
        self.workbook.save(self.path)
