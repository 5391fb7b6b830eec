import asyncio
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import httpx
import pytest
from pydantic import SecretStr

from qalada.integrations.http import FeedError, HttpService
from qalada.integrations.quote_feed import QuoteFeed
from qalada.models.quote import QuoteSymbol


async def fetch_values(handler, **options):
    service = HttpService("http://feed.invalid", httpx.MockTransport(handler), **options)
    feed = QuoteFeed(service, SecretStr("key"))
    return await feed.fetch_values(QuoteSymbol.BRENT, timedelta(days=30))


def build_series(*bars):
    return httpx.Response(200, json={"status": "ok", "values": bars})


async def test_request_names_the_symbol_in_utc_and_keeps_the_key_out_of_the_url():
    requests = []

    await fetch_values(lambda request: requests.append(request) or build_series())

    assert requests[0].headers["authorization"] == "apikey key"
    assert dict(requests[0].url.params) == {
        "symbol": "XBR/USD",
        "interval": "15min",
        "outputsize": "2881",
        "timezone": "UTC",
    }


@pytest.mark.parametrize(
    ("start", "expected_time"),
    [
        ("2027-01-13 06:45:00", datetime(2027, 1, 13, 6, 45, tzinfo=UTC)),
        ("2027-01-13", datetime(2027, 1, 13, tzinfo=UTC)),
    ],
)
async def test_bar_becomes_its_exact_close_at_its_start(start, expected_time):
    response = build_series({"datetime": start, "open": "70", "close": "78.64001"})

    assert await fetch_values(lambda _: response) == {expected_time: Decimal("78.64001")}


@pytest.mark.parametrize(("status_code", "code"), [(200, 429), (429, 429), (401, 401), (404, 404)])
async def test_refusal_is_reported_with_its_code(status_code, code):
    response = httpx.Response(status_code, json={"status": "error", "code": code, "message": "No"})

    with pytest.raises(FeedError, match=f"error {code}: No"):
        await fetch_values(lambda _: response)


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(502, text="<html>Bad gateway</html>"),
        httpx.Response(200, json={"status": "ok"}),
        build_series({"datetime": "2027-01-13 06:45:00", "close": "NaN"}),
    ],
)
async def test_unreadable_response_is_a_feed_error(response):
    with pytest.raises(FeedError, match="without a time series"):
        await fetch_values(lambda _: response)


async def test_unresponsive_server_times_out():
    async def wait_forever(_request):
        await asyncio.Event().wait()

    with pytest.raises(FeedError, match="TimeoutError"):
        await fetch_values(wait_forever, timeout_seconds=0.01)
