import calendar
import random
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta

import httpx

from qalada.features.official_rates.currency_names import CURRENCY_NAMES
from qalada.integrations.national_bank import DATE_FORMAT

# The typical price in tenge and the number of units that it buys.
TYPICAL_RATES = {
    "AED": (128, 1),
    "AMD": (12.1, 10),
    "CAD": (338, 1),
    "CHF": (545, 1),
    "CNY": (65.2, 1),
    "EUR": (512, 1),
    "GBP": (603, 1),
    "GEL": (173, 1),
    "JPY": (3.1, 1),
    "KGS": (5.38, 1),
    "KRW": (34.4, 100),
    "RUB": (5.84, 1),
    "THB": (13.9, 1),
    "TRY": (13.4, 1),
    "USD": (470, 1),
    "UZS": (3.7, 100),
}


def get_fixing_date(rate_date: date) -> date:
    """Return the last working day before `rate_date`: Saturday to Monday share Friday's set."""
    day = rate_date - timedelta(days=1)
    return day - timedelta(days=max(day.weekday() - calendar.FRIDAY, 0))


def render_item(currency: str, fixing_date: date) -> str:
    typical_rate, quant = TYPICAL_RATES[currency]
    rate = typical_rate * random.Random(f"{currency}{fixing_date}").uniform(0.997, 1.003)
    return (
        f"<item><fullname>{CURRENCY_NAMES[currency].ru.upper()}</fullname><title>{currency}</title>"
        f"<description>{round(rate, 2):g}</description><quant>{quant}</quant></item>"
    )


@dataclass
class FakeNationalBank:
    """The bank's `/rss/get_rates.cfm`. Every date is unpublished until `is_publishing` is set."""

    is_publishing: bool = False
    requested_dates: list[date] = field(default_factory=list)

    def reset(self) -> None:
        self.is_publishing = False
        self.requested_dates.clear()

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        date_text = request.url.params["fdate"]
        rate_date = datetime.strptime(date_text, DATE_FORMAT).replace(tzinfo=UTC).date()
        self.requested_dates.append(rate_date)
        content = "<info>нет данных</info>"
        if self.is_publishing:
            content = "".join(
                render_item(code, get_fixing_date(rate_date)) for code in TYPICAL_RATES
            )
        return httpx.Response(200, text=f"<rates><date>{date_text}</date>{content}</rates>")
