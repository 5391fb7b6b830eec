from datetime import date, timedelta
from decimal import Decimal

from qalada.core.decimals import round_half_up
from qalada.core.language import Message
from qalada.features.official_rates.currency_names import CURRENCY_NAMES

BACKFILL_DAY_COUNT = 14
RETENTION_PERIOD = timedelta(days=30)
LEADING_CURRENCIES = ("USD", "EUR", "RUB")


def compute_unit_rate(rate_kzt: Decimal, quant: int) -> Decimal:
    return round_half_up(rate_kzt / quant, 4)


def list_dates_to_fetch(today: date, stored_dates: set[date]) -> list[date]:
    """Return `today`, which the bank may still correct, and the missing days before it."""
    earlier_dates = (today - timedelta(days=age) for age in range(1, BACKFILL_DAY_COUNT + 1))
    return [today, *(day for day in earlier_dates if day not in stored_dates)]


def get_currency_name(currency: str, bank_name: str) -> Message:
    return CURRENCY_NAMES.get(currency, Message(bank_name.capitalize(), bank_name.capitalize()))


def get_currency_sort_key(currency: str) -> tuple[int, str]:
    if currency in LEADING_CURRENCIES:
        return LEADING_CURRENCIES.index(currency), currency
    return len(LEADING_CURRENCIES), currency
