import math
import random
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import httpx

from qalada.core.clock import Clock
from qalada.integrations.quote_feed import BAR_DURATION, FEED_SYMBOLS
from qalada.models.quote import QuoteSymbol

API_KEY = "fake-feed-key"
HISTORY_DURATION = timedelta(days=31)
TYPICAL_VALUES = {
    QuoteSymbol.USDKZT: 470,
    QuoteSymbol.EURKZT: 512,
    QuoteSymbol.RUBKZT: 5.84,
    QuoteSymbol.BRENT: 78.6,
    QuoteSymbol.XAU: 2684,
}
# The period in hours and the relative amplitude of each wave in the generated history.
WAVES = ((811, 0.009), (263, 0.005), (97, 0.0025), (37, 0.0013), (11, 0.0006), (3.1, 0.0003))
SYMBOLS_BY_FEED_SYMBOL = {feed_symbol: symbol for symbol, feed_symbol in FEED_SYMBOLS.items()}


def generate_history(symbol: QuoteSymbol, end: datetime) -> dict[datetime, Decimal]:
    """Each value depends only on `symbol` and its time, so a restart continues the same curve."""
    generator = random.Random(symbol)
    waves = [(hours, amplitude, generator.uniform(0, math.tau)) for hours, amplitude in WAVES]
    last_start = datetime.fromtimestamp(
        end.timestamp() - end.timestamp() % BAR_DURATION.seconds, UTC
    )
    history = {}
    for index in range(HISTORY_DURATION // BAR_DURATION):
        start = last_start - index * BAR_DURATION
        deviation = sum(
            amplitude * math.sin(math.tau * start.timestamp() / 3600 / hours + phase)
            for hours, amplitude, phase in waves
        )
        history[start] = Decimal(f"{TYPICAL_VALUES[symbol] * (1 + deviation):.4f}")
    return history


def create_error_response(code: int, message: str) -> httpx.Response:
    return httpx.Response(code, json={"status": "error", "code": code, "message": message})


@dataclass
class FakeQuoteFeed:
    """Twelve Data's `/time_series`. It has no data until it is stepped or given a clock."""

    # When set, a symbol has a generated history up to this time or up to its first step.
    history_clock: Clock | None = None
    steps: dict[QuoteSymbol, dict[datetime, Decimal]] = field(
        default_factory=lambda: defaultdict(dict)
    )
    refused_symbols: set[QuoteSymbol] = field(default_factory=set)
    request_count: int = 0

    def set_value(self, symbol: QuoteSymbol, value: Decimal, at: datetime) -> None:
        self.steps[symbol][at.replace(microsecond=0)] = value

    def reset(self) -> None:
        self.history_clock = None
        self.steps.clear()
        self.refused_symbols.clear()
        self.request_count = 0

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        self.request_count += 1
        if request.headers.get("authorization") != f"apikey {API_KEY}":
            return create_error_response(401, "apikey parameter is incorrect")
        symbol = SYMBOLS_BY_FEED_SYMBOL[request.url.params["symbol"]]
        if symbol in self.refused_symbols:
            return create_error_response(404, "The plan does not include this symbol")
        bars = self.steps[symbol]
        if self.history_clock:
            bars = generate_history(symbol, min(bars, default=self.history_clock())) | bars
        newest_bars = sorted(bars.items(), reverse=True)[: int(request.url.params["outputsize"])]
        values = [
            {"datetime": f"{start:%Y-%m-%d %H:%M:%S}", "close": f"{close:f}"}
            for start, close in newest_bars
        ]
        return httpx.Response(200, json={"status": "ok", "values": values})
