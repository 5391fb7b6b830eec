"""The durations of alerts and the text of their pushes."""

from datetime import timedelta, tzinfo

from qalada.core.decimals import compute_change_pct, format_decimal
from qalada.core.language import Message
from qalada.features.quotes.rules import UNITS
from qalada.features.quotes.schemas import QuoteChange, QuoteUnit
from qalada.models.alert import AlertWindow
from qalada.models.quote import QuoteSymbol

WINDOW_DURATIONS = {AlertWindow.HOUR: timedelta(hours=1), AlertWindow.DAY: timedelta(hours=24)}
MAX_RETRY_DELAY_SECONDS = 300

SYMBOL_NAMES = {
    QuoteSymbol.USDKZT: Message(ru="USD/KZT", kk="USD/KZT"),
    QuoteSymbol.EURKZT: Message(ru="EUR/KZT", kk="EUR/KZT"),
    QuoteSymbol.RUBKZT: Message(ru="RUB/KZT", kk="RUB/KZT"),
    QuoteSymbol.BRENT: Message(ru="Нефть Brent", kk="Brent мұнайы"),
    QuoteSymbol.XAU: Message(ru="Золото", kk="Алтын"),
}
UNIT_SIGNS = {QuoteUnit.KZT: "₸", QuoteUnit.USD: "$"}
WINDOW_BODIES = {
    AlertWindow.HOUR: Message(
        ru="За час: было {reference}, стало {latest}.",
        kk="Бір сағатта: {reference} еді, {latest} болды.",
    ),
    AlertWindow.DAY: Message(
        ru="За 24 часа: было {reference}, стало {latest}.",
        kk="24 сағатта: {reference} еді, {latest} болды.",
    ),
}
DATED_BODY = Message(
    ru="{reference_at} было {reference}, стало {latest}.",
    kk="{reference_at} кезінде {reference} еді, қазір {latest}.",
)


def create_push_title(change: QuoteChange) -> Message:
    change_pct = compute_change_pct(change.latest.value, change.reference.value)
    sign = "+" if change_pct > 0 else "\N{MINUS SIGN}"
    suffix = f": {sign}{format_decimal(abs(change_pct))}%"
    name = SYMBOL_NAMES[change.symbol]
    return Message(ru=name.ru + suffix, kk=name.kk + suffix)


def create_push_body(change: QuoteChange, window: AlertWindow, city_timezone: tzinfo) -> Message:
    """Name the reference's date if it is too old for "within the window" to be true."""
    is_reference_old = change.latest.at - change.reference.at > 2 * WINDOW_DURATIONS[window]
    unit_sign = UNIT_SIGNS[UNITS[change.symbol]]
    return (DATED_BODY if is_reference_old else WINDOW_BODIES[window]).format(
        reference=f"{format_decimal(change.reference.value)} {unit_sign}",
        latest=f"{format_decimal(change.latest.value)} {unit_sign}",
        reference_at=f"{change.reference.at.astimezone(city_timezone):%d.%m.%Y %H:%M}",
    )


def get_retry_delay(failed_attempt_count: int) -> timedelta:
    return timedelta(seconds=min(2**failed_attempt_count, MAX_RETRY_DELAY_SECONDS))
