"""Converts the workbook on standard input to a JSON object of CSV texts, one per visible sheet.

This runs as a child process. Calamine allocates a dense matrix for a sheet and aborts when that
fails, so one stray cell far from the table could otherwise end the API process.
"""

import csv
import io
import json
import sys

from python_calamine import CalamineError, CalamineWorkbook, SheetTypeEnum, SheetVisibleEnum

MAX_MEMORY_BYTES = 2 * 1024**3
MAX_TEXT_LENGTH = 200_000_000
UNREADABLE_EXIT_STATUS = 3
OVERSIZED_EXIT_STATUS = 4


def format_cell(value: object) -> str:
    """Write a phone or a code that is stored as a number without a fraction or an exponent."""
    return str(int(value)) if isinstance(value, float) and value.is_integer() else str(value)


def convert_sheets(content: bytes) -> dict[str, str]:
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    texts = {}
    for metadata in workbook.sheets_metadata:
        if metadata.typ != SheetTypeEnum.WorkSheet or metadata.visible != SheetVisibleEnum.Visible:
            continue
        sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
        if sheet.height:
            output = io.StringIO()
            csv.writer(output).writerows(map(format_cell, row) for row in sheet.iter_rows())
            texts[metadata.name] = output.getvalue()
    return texts


if __name__ == "__main__":
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        sheets = convert_sheets(sys.stdin.buffer.read())
    except CalamineError as error:
        # Calamine has no exception class for its cell limit.
        sys.exit(OVERSIZED_EXIT_STATUS if "limit" in str(error) else UNREADABLE_EXIT_STATUS)
    if sum(map(len, sheets.values())) > MAX_TEXT_LENGTH:
        sys.exit(OVERSIZED_EXIT_STATUS)
    sys.stdout.buffer.write(json.dumps(sheets, ensure_ascii=False).encode())
