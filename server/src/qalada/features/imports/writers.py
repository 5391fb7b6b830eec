"""Writes rows to a file without keeping them in memory. Every method here blocks."""

import csv
from collections.abc import Mapping
from pathlib import Path
from typing import Protocol

from qalada.core.language import Language
from qalada.features.imports.cells import escape_formulas
from qalada.features.imports.columns import ORGANIZATION_KEYS
from qalada.features.imports.schemas import ExportFormat


class TableWriter(Protocol):
    def write_row(self, row: Mapping[str, str]) -> None: ...

    def close(self) -> None: ...


class CsvWriter:
    def __init__(self, path: Path) -> None:
        # Excel recognizes UTF-8 only by its byte order mark.
        self.file = path.open("w", encoding="utf_8_sig", newline="")
        self.writer = csv.writer(self.file)
        self.writer.writerow(ORGANIZATION_KEYS)

    def write_row(self, row: Mapping[str, str]) -> None:
        self.writer.writerow(escape_formulas(row[key]) for key in ORGANIZATION_KEYS)

    def close(self) -> None:
        self.file.close()


def create_writer(path: Path, file_format: ExportFormat, language: Language) -> TableWriter:
    if file_format is ExportFormat.CSV:
        return CsvWriter(path)
    # Imported here, because openpyxl would add 10 MB to every API process.
    from qalada.features.imports.xlsx_writer import XlsxWriter

    return XlsxWriter(path, language)
