from datetime import date

from pydantic import Field

from qalada.core.decimals import DecimalString
from qalada.core.schemas import RequestModel, ResponseModel


class OfficialRateQuery(RequestModel):
    currencies: list[str] = Field(
        default=[], max_length=100, description="ISO codes to keep; empty keeps all."
    )


class OfficialRateItem(ResponseModel):
    currency: str
    name_ru: str
    name_kk: str
    rate_kzt: DecimalString = Field(description="Tenge per `quant` units.")
    quant: int
    unit_rate: DecimalString = Field(description="Tenge per unit, with four decimals.")
    change: DecimalString | None = Field(description="Per unit, since the previous different set.")
    change_pct: DecimalString | None
    rate_date: date = Field(description="The day to which the rate applies.")
    fixed_on: date = Field(description="The day on which the bank set the rate.")
