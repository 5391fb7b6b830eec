from datetime import date
from decimal import Decimal

import httpx
import pytest

from dev.fakes.transports import create_http_service
from qalada.integrations.http import FeedError
from qalada.integrations.national_bank import NationalBank

RATE_DATE = date(2027, 1, 5)


def build_document(rate="3.7", quant="100"):
    return f"""<?xml version="1.0" encoding="utf-8"?>
        <rates>
          <title>Rates</title><description>Daily rates</description><date>05.01.2027</date>
          <item>
            <fullname>СУМ</fullname><title>UZS</title><description>{rate}</description>
            <quant>{quant}</quant><index></index><change>0.00</change>
          </item>
        </rates>"""


async def fetch_rates(body, status_code=200):
    service = create_http_service(lambda _: httpx.Response(status_code, text=body))
    return await NationalBank(service).fetch_rates(RATE_DATE)


async def test_item_keeps_its_exact_rate_and_quantity():
    [rate] = await fetch_rates(build_document())

    assert rate.model_dump() == {
        "rate_date": RATE_DATE,
        "currency": "UZS",
        "name": "СУМ",
        "rate_kzt": Decimal("3.7"),
        "quant": 100,
    }


async def test_unpublished_date_has_no_rates():
    assert await fetch_rates("<rates><date>05.01.2027</date><info>Нет данных</info></rates>") == []


@pytest.mark.parametrize(
    ("body", "status_code"),
    [
        ('{"code": 500, "message": "Bad date"}', 200),
        ("", 429),
        ("<html><body>Maintenance</body></html>", 503),
        (build_document(rate="0"), 200),
        (build_document(quant="0"), 200),
        ('<!DOCTYPE rates [<!ENTITY day "05.01.2027">]><rates><date>&day;</date></rates>', 200),
    ],
)
async def test_unreadable_response_is_a_feed_error(body, status_code):
    with pytest.raises(FeedError, match=f"HTTP {status_code}"):
        await fetch_rates(body, status_code)


async def test_network_failure_is_a_feed_error():
    def refuse_connection(_request):
        raise httpx.ConnectError("refused")

    with pytest.raises(FeedError, match="ConnectError"):
        await NationalBank(create_http_service(refuse_connection)).fetch_rates(RATE_DATE)
