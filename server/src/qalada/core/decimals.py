"""Amounts and rates. They are decimal strings in JSON and never pass through a float."""

import re
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import BeforeValidator, PlainSerializer, WithJsonSchema

from qalada.core.errors import FieldValueError
from qalada.core.language import Message

DECIMAL_PATTERN = re.compile(r"-?[0-9]{1,20}(\.[0-9]{1,20})?")

INVALID_DECIMAL = Message(
    ru="Укажите число, например 469.90.", kk="Санды көрсетіңіз, мысалы 469.90."
)


def parse_decimal(value: object) -> Decimal:
    """Accept a `Decimal` or a plain decimal string. A JSON number has already lost precision."""
    if isinstance(value, Decimal):
        return value
    if isinstance(value, str) and DECIMAL_PATTERN.fullmatch(value):
        return Decimal(value)
    raise FieldValueError(INVALID_DECIMAL)


DecimalString = Annotated[
    Decimal,
    BeforeValidator(parse_decimal),
    # `str` would use an exponent for very small and very large values.
    PlainSerializer("{:f}".format, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "format": "decimal", "examples": ["469.90"]}),
]


def round_half_up(value: Decimal, decimal_places: int) -> Decimal:
    rounded = value.quantize(Decimal(1).scaleb(-decimal_places), ROUND_HALF_UP)
    # A small negative value would otherwise become "-0.00".
    return rounded if rounded else abs(rounded)


def compute_change_pct(value: Decimal, reference: Decimal) -> Decimal:
    """Return the change from `reference` to `value` in percent, rounded for display."""
    return round_half_up((value - reference) * 100 / reference, 2)


def format_decimal(value: Decimal, decimal_places: int = 2) -> str:
    """Return `value` as both interface languages write it: `1 234,50`."""
    grouped = f"{round_half_up(value, decimal_places):,f}"
    return grouped.replace(",", "\N{NO-BREAK SPACE}").replace(".", ",")
