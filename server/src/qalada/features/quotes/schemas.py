from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from pydantic import Field

from qalada.core.decimals import DecimalString
from qalada.core.pagination import Page
from qalada.core.schemas import ResponseModel
from qalada.models.quote import QuoteSymbol


class QuoteUnit(StrEnum):
    KZT = "KZT"
    USD = "USD"


class HistoryRange(StrEnum):
    DAY = "1d"
    WEEK = "7d"
    MONTH = "30d"


class QuotePoint(ResponseModel):
    at: datetime
    value: DecimalString


@dataclass(frozen=True)
class QuoteChange:
    symbol: QuoteSymbol
    latest: QuotePoint
    reference: QuotePoint


class Quote(QuotePoint):
    symbol: QuoteSymbol
    unit: QuoteUnit
    change_pct: DecimalString | None = Field(description="Over 24 h; null with a single sample.")
    sparkline: list[DecimalString] = Field(description="Values over 7 days, oldest first.")


class QuoteHistory(Page[QuotePoint]):
    """Points from the oldest to the latest sample. The extremes cover every sample in range."""

    symbol: QuoteSymbol
    unit: QuoteUnit
    minimum: DecimalString | None = None
    maximum: DecimalString | None = None
    change_pct: DecimalString | None = None
