import math
from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from qalada.core.decimals import DecimalString, compute_change_pct, format_decimal, round_half_up

ADAPTER = TypeAdapter(DecimalString)
prices = st.decimals(min_value="0.0001", max_value="1000000", places=4)
amounts = st.decimals(min_value="-1000000", max_value="1000000", places=8)


def round_fraction(value, decimal_places):
    magnitude = math.floor(abs(value) * 10**decimal_places + Fraction(1, 2))
    return Fraction(magnitude if value >= 0 else -magnitude, 10**decimal_places)


@given(amounts, st.integers(0, 6))
def test_rounding_matches_exact_arithmetic(value, decimal_places):
    assert round_half_up(value, decimal_places) == round_fraction(Fraction(value), decimal_places)


@given(prices, prices)
def test_change_matches_exact_arithmetic(value, reference):
    exact_change = (Fraction(value) / Fraction(reference) - 1) * 100

    assert compute_change_pct(value, reference) == round_fraction(exact_change, 2)


@given(amounts)
def test_value_survives_json(value):
    assert ADAPTER.validate_json(ADAPTER.dump_json(value)) == value


@pytest.mark.parametrize(
    ("value", "expected"), [("2.665", "2.67"), ("-2.665", "-2.67"), ("-0.004", "0.00")]
)
def test_half_rounds_away_from_zero_and_zero_has_no_sign(value, expected):
    assert str(round_half_up(Decimal(value), 2)) == expected


@pytest.mark.parametrize("document", ["469.9", "469", '"1e3"', '"Infinity"', '"٤٦٩"', '""', "null"])
def test_anything_but_a_plain_decimal_string_is_rejected(document):
    with pytest.raises(ValidationError):
        ADAPTER.validate_json(document)


def test_text_groups_thousands_and_uses_a_comma():
    assert format_decimal(Decimal("1234.5")) == "1\N{NO-BREAK SPACE}234,50"
