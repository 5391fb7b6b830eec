from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from qalada.core.decimals import DecimalString, round_half_up
from qalada.core.errors import FieldValueError
from qalada.core.pagination import Page
from qalada.core.schemas import Latitude, Longitude, RequestModel, ResponseModel
from qalada.features.office_rates.errors import SELL_BELOW_BUY, TOO_MANY_DECIMALS
from qalada.features.organizations.hours import OpenStatus
from qalada.models.office_rate import OfficeCurrency


class OfficeSort(StrEnum):
    BEST_BUY = "bestBuy"
    BEST_SELL = "bestSell"
    DISTANCE = "distance"


class RankingQuery(RequestModel):
    currency: OfficeCurrency = OfficeCurrency.USD
    sort: OfficeSort = OfficeSort.BEST_SELL
    open_now: bool = False
    lat: Latitude | None = None
    lng: Longitude | None = None


class OfficeRateItem(ResponseModel):
    organization_id: UUID
    currency: OfficeCurrency
    buy: DecimalString
    sell: DecimalString
    updated_at: datetime
    stale_at: datetime = Field(description="The rate is stale after this time.")
    expires_at: datetime = Field(description="The rate leaves the ranking after this time.")


class RankedOffice(OfficeRateItem):
    name: str
    address: str
    lat: float
    lng: float
    open_status: OpenStatus
    is_best_buy: bool = False
    is_best_sell: bool = False


class OfficeRanking(Page[RankedOffice]):
    """The whole ranking.

    `bestBuy` and `bestSell` are the rates of the flagged rows. When every office is closed or
    stale no row is flagged, and they are the best of all rows.
    """

    best_buy: DecimalString | None = None
    best_sell: DecimalString | None = None


class EditorOfficeRate(ResponseModel):
    """A row of the entry grid. The rate's fields are null until the first entry."""

    organization_id: UUID
    name: str
    address: str
    currency: OfficeCurrency
    buy: DecimalString | None
    sell: DecimalString | None
    updated_at: datetime | None
    stale_at: datetime | None
    official_rate: DecimalString | None = Field(description="Tenge per unit.")


def check_decimal_places(price: Decimal) -> Decimal:
    if round_half_up(price, 4) != price:
        raise FieldValueError(TOO_MANY_DECIMALS)
    return price


Price = Annotated[DecimalString, Field(gt=0, le=1_000_000), AfterValidator(check_decimal_places)]


class OfficeRateEntry(RequestModel):
    organization_id: UUID
    currency: OfficeCurrency
    buy: Price
    sell: Price
    confirmed: bool = Field(default=False, description="Accept a value far from the official rate.")

    @field_validator("sell")
    @classmethod
    def check_spread(cls, sell: Decimal, info: ValidationInfo) -> Decimal:
        if "buy" in info.data and sell < info.data["buy"]:
            raise FieldValueError(SELL_BELOW_BUY)
        return sell


class OfficeRateBatch(RequestModel):
    items: list[OfficeRateEntry] = Field(max_length=1000)
