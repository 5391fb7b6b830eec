"""Reads the values that cells hold as text, and keeps exported text from running as a formula."""

import re

from qalada.core.errors import FieldValueError
from qalada.core.language import Message
from qalada.core.validation_messages import INCOMPLETE_POSITION
from qalada.features.imports import messages
from qalada.features.imports.positions import Position

# A spreadsheet that expects another delimiter starts a new cell after any of these characters.
FORMULA_START = re.compile(r"""(^|[;,\t\r\n])(?=['"]*[=+\-@])""")
ESCAPED_FORMULA_START = re.compile(r"""(^|[;,\t\r\n])'(?=['"]*[=+\-@])""")

DECIMAL_NUMBER = re.compile(r"[+-]?\d+([.,]\d+)?([eE][+-]?\d+)?")
SCIENTIFIC_NUMBER = re.compile(r"(\d)[.,](\d+)[eE]\+(\d{1,2})")
ZERO_FRACTION = re.compile(r"^(\d+)[.,]0{1,2}$")
MONTH = (
    "янв|фев|мар|апр|май|июн|июл|авг|сен|окт|ноя|дек|"
    "jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec"
)
# What a spreadsheet makes of a typed `12/1` or `24/7`: a workbook's date, or its text in CSV.
SPREADSHEET_DATE = re.compile(
    rf"\d{{4}}-\d\d-\d\d( 00:00:00)?|\d\d\.\d\d\.\d{{4}}|\d\d?[.-]({MONTH})|({MONTH})[.-]\d\d",
    re.IGNORECASE,
)
TRUE_WORDS = {"true", "1", "yes", "y", "да", "истина", "иә", "ия"}
FALSE_WORDS = {"false", "0", "no", "n", "нет", "ложь", "жоқ", "жок"}


def escape_formulas(text: str) -> str:
    """Put an apostrophe wherever a spreadsheet could read CSV text as the start of a formula."""
    return FORMULA_START.sub(r"\1'", text)


def unescape_formulas(text: str) -> str:
    return ESCAPED_FORMULA_START.sub(r"\1", text) if "'" in text else text


def parse_list(text: str, separators: str) -> list[str]:
    """Split `text` at line breaks and at each character of `separators`."""
    items = (item.strip() for item in re.split(rf"[{separators}\r\n]", text))
    return [item for item in items if item]


def restore_integer(text: str) -> str | None:
    """Undo a spreadsheet's number formatting of a phone or a code. None if it dropped digits."""
    match = SCIENTIFIC_NUMBER.fullmatch(text)
    if match is None:
        return ZERO_FRACTION.sub(r"\1", text)
    return match[1] + match[2] if len(match[2]) == int(match[3]) else None


def parse_flag(text: str, column_title: Message) -> bool:
    word = text.casefold().removesuffix(".0")
    if word not in TRUE_WORDS | FALSE_WORDS:
        message = messages.INVALID_FLAG.format(value=messages.shorten_value(text))
        raise FieldValueError(messages.prefix_column_title(column_title, message))
    return word in TRUE_WORDS


def parse_coordinate(text: str) -> float:
    number = text.removesuffix("°").replace("−", "-")
    if not DECIMAL_NUMBER.fullmatch(number):
        value = messages.shorten_value(text)
        raise FieldValueError(messages.INVALID_COORDINATE.format(value=value))
    return float(number.replace(",", "."))


def parse_position(cells: dict[str, str]) -> Position | None:
    """Return the row's latitude and longitude, or None if both cells are empty."""
    if "lat" not in cells and "lng" not in cells:
        return None
    if "lat" not in cells or "lng" not in cells:
        raise FieldValueError(INCOMPLETE_POSITION)
    return parse_coordinate(cells["lat"]), parse_coordinate(cells["lng"])
