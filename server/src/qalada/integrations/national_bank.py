"""Official rates from the XML feed of the National Bank of Kazakhstan."""

from dataclasses import dataclass
from datetime import UTC, date, datetime

from defusedxml import ElementTree
from pydantic import BaseModel, ConfigDict, Field

from qalada.core.decimals import DecimalString
from qalada.core.schemas import MAX_POSTGRESQL_INTEGER
from qalada.integrations.http import FeedError, HttpService

DATE_FORMAT = "%d.%m.%Y"


class BankRate(BaseModel):
    model_config = ConfigDict(frozen=True)

    rate_date: date
    currency: str = Field(alias="title", pattern="^[A-Z]{3}$")
    name: str = Field(alias="fullname")
    rate_kzt: DecimalString = Field(alias="description", gt=0)
    quant: int = Field(gt=0, le=MAX_POSTGRESQL_INTEGER)


def parse_rates(document: bytes) -> list[BankRate]:
    root = ElementTree.fromstring(document)
    rate_date = datetime.strptime(root.findtext("date", ""), DATE_FORMAT).replace(tzinfo=UTC).date()
    return [
        BankRate.model_validate(
            {element.tag: (element.text or "").strip() for element in item}
            | {"rate_date": rate_date}
        )
        for item in root.findall("item")
    ]


@dataclass(frozen=True)
class NationalBank:
    service: HttpService

    async def fetch_rates(self, rate_date: date) -> list[BankRate]:
        """Return the rates that apply on `rate_date`; none if they are not published yet."""
        response = await self.service.fetch_response(
            "/rss/get_rates.cfm", {"fdate": rate_date.strftime(DATE_FORMAT)}
        )
        try:
            return parse_rates(response.content)
        except (ElementTree.ParseError, ValueError) as error:
            raise FeedError(f"HTTP {response.status_code} without valid rates: {error}") from error
