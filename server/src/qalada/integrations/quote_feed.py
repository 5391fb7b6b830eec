"""Market quotes from Twelve Data. Each request costs one credit, whatever its size."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import BaseModel, Field, NaiveDatetime, SecretStr, TypeAdapter, ValidationError

from qalada.core.decimals import DecimalString
from qalada.integrations.http import FeedError, HttpService
from qalada.models.quote import QuoteSymbol

BAR_DURATION = timedelta(minutes=15)
BAR_INTERVAL = "15min"
FEED_SYMBOLS = {
    QuoteSymbol.USDKZT: "USD/KZT",
    QuoteSymbol.EURKZT: "EUR/KZT",
    QuoteSymbol.RUBKZT: "RUB/KZT",
    QuoteSymbol.BRENT: "XBR/USD",
    QuoteSymbol.XAU: "XAU/USD",
}


class Bar(BaseModel):
    start: NaiveDatetime = Field(alias="datetime")
    close: DecimalString


class TimeSeries(BaseModel):
    status: Literal["ok"]
    values: list[Bar]


class Refusal(BaseModel):
    """Arrives with the matching HTTP status or inside a 200."""

    status: Literal["error"]
    code: int
    message: str


RESPONSE_BODY: TypeAdapter[TimeSeries | Refusal] = TypeAdapter(
    Annotated[TimeSeries | Refusal, Field(discriminator="status")]
)


@dataclass(frozen=True)
class QuoteFeed:
    service: HttpService
    api_key: SecretStr

    async def fetch_values(self, symbol: QuoteSymbol, period: timedelta) -> dict[datetime, Decimal]:
        """Return the closing values of the newest bars that fill `period`, by start time."""
        response = await self.service.fetch_response(
            "/time_series",
            {
                "symbol": FEED_SYMBOLS[symbol],
                "interval": BAR_INTERVAL,
                "outputsize": str(period // BAR_DURATION + 1),
                "timezone": "UTC",
            },
            headers={"Authorization": f"apikey {self.api_key.get_secret_value()}"},
        )
        try:
            body = RESPONSE_BODY.validate_json(response.content)
        except ValidationError as error:
            raise FeedError(f"HTTP {response.status_code} without a time series") from error
        if isinstance(body, Refusal):
            raise FeedError(f"error {body.code}: {body.message}")
        return {bar.start.replace(tzinfo=UTC): bar.close for bar in body.values}
