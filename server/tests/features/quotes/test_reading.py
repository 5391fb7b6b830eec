from datetime import timedelta

import pytest

from qalada.models.quote import QuoteSymbol
from tests.support.rates import record_quotes
from tests.support.responses import get_item_values, get_json

DAY_MINUTES = 24 * 60


async def test_market_is_empty_without_samples(guest):
    assert get_json(await guest.get("/quotes"))["items"] == []


async def test_quote_holds_its_latest_sample(runtime, guest):
    await record_quotes(runtime, {DAY_MINUTES: "470.00", 0: "475.50"})

    assert get_json(await guest.get("/quotes"))["items"] == [
        {
            "symbol": "USDKZT",
            "value": "475.50",
            "unit": "KZT",
            "at": "2027-01-13T07:00:00Z",
            "changePct": "1.17",
            "sparkline": ["470.00", "475.50"],
        }
    ]


async def test_each_symbol_is_computed_from_its_own_samples(runtime, guest):
    await record_quotes(runtime, {90: "2000", 30: "2100"}, QuoteSymbol.XAU)
    await record_quotes(runtime, {60: "500", 0: "495"}, QuoteSymbol.EURKZT)

    quotes = get_json(await guest.get("/quotes"))["items"]

    assert [(quote["symbol"], quote["changePct"], quote["sparkline"]) for quote in quotes] == [
        ("EURKZT", "-1.00", ["500", "495"]),
        ("XAU", "5.00", ["2000", "2100"]),
    ]


@pytest.mark.parametrize(
    ("earlier_samples", "expected_change"),
    [
        pytest.param({}, None, id="single sample"),
        pytest.param({DAY_MINUTES + 10: "100", DAY_MINUTES - 11: "50"}, "10.00", id="earlier"),
        pytest.param({DAY_MINUTES + 11: "50", DAY_MINUTES - 10: "100"}, "10.00", id="later"),
        pytest.param({DAY_MINUTES + 10: "100", DAY_MINUTES - 10: "50"}, "10.00", id="tie"),
        pytest.param({5 * DAY_MINUTES: "100"}, "10.00", id="gap"),
    ],
)
async def test_reference_is_the_closest_other_sample(
    runtime, guest, earlier_samples, expected_change
):
    await record_quotes(runtime, earlier_samples | {0: "110"})

    assert get_item_values(await guest.get("/quotes"), "changePct") == [expected_change]


async def test_change_is_measured_from_the_latest_sample_not_the_clock(runtime, guest, clock):
    await record_quotes(runtime, {DAY_MINUTES: "100", 60: "50", 0: "110"})
    clock.advance(timedelta(days=3))

    assert get_item_values(await guest.get("/quotes"), "changePct") == ["10.00"]


@pytest.mark.parametrize(
    ("history_range", "expected_values", "expected_change"),
    [
        ("1d", ["400", "500"], "25.00"),
        ("7d", ["250", "400", "500"], "100.00"),
        ("30d", ["100", "250", "400", "500"], "400.00"),
    ],
)
async def test_history_covers_its_range(
    runtime, guest, history_range, expected_values, expected_change
):
    values_by_days_ago = {31: "1", 30: "100", 7: "250", 1: "400", 0: "500"}
    await record_quotes(runtime, {days * DAY_MINUTES: v for days, v in values_by_days_ago.items()})

    history = get_json(await guest.get(f"/quotes/USDKZT/history?range={history_range}"))

    assert [point["value"] for point in history["items"]] == expected_values
    assert (history["minimum"], history["changePct"]) == (expected_values[0], expected_change)


async def test_downsampled_history_keeps_both_ends_and_the_true_extremes(runtime, guest):
    samples = dict.fromkeys(range(0, 30 * DAY_MINUTES + 1, 15), "470")
    await record_quotes(
        runtime, samples | {30 * DAY_MINUTES: "469", 30: "400", 15: "500", 0: "471"}
    )

    history = get_json(await guest.get("/quotes/USDKZT/history?range=30d"))

    values = [point["value"] for point in history["items"]]
    assert (len(values), values[0], values[-1]) == (200, "469", "471")
    assert (history["minimum"], history["maximum"]) == ("400", "500")


async def test_history_without_samples_is_empty(guest):
    history = get_json(await guest.get("/quotes/BRENT/history?range=1d"))

    assert (history["items"], history["minimum"], history["changePct"]) == ([], None, None)


async def test_history_of_an_unknown_symbol_is_not_found(guest):
    assert (await guest.get("/quotes/BTC/history")).status_code == 404
