from datetime import UTC, date, datetime, timedelta

import pytest

from dev.rates import load_official_rates
from qalada.features.official_rates.jobs import refresh_official_rates
from qalada.features.official_rates.service import list_stored_dates, save_rates
from qalada.integrations.national_bank import BankRate
from tests.support.responses import get_item_values, get_json


async def save_rate(runtime, day, rate, currency="USD", quant=1):
    item = {"title": currency, "fullname": "НОВАЯ ВАЛЮТА", "description": rate, "quant": quant}
    async with runtime.database.begin() as connection:
        await save_rates(connection, [BankRate(rate_date=date(2027, 1, day), **item)])


async def get_first_rate(guest):
    return get_json(await guest.get("/official-rates"))["items"][0]


async def test_list_is_empty_before_the_first_publication(runtime, guest):
    await refresh_official_rates(runtime)

    assert get_json(await guest.get("/official-rates"))["items"] == []


async def test_backfill_requests_the_city_date_and_14_days_before(runtime, fakes, clock):
    clock.set_time(datetime(2027, 1, 14, 19, 0, tzinfo=UTC))

    await load_official_rates(runtime, fakes)

    assert sorted(fakes.national_bank.requested_dates) == [date(2027, 1, n) for n in range(1, 16)]


async def test_stored_earlier_dates_are_not_requested_again(runtime, fakes):
    await load_official_rates(runtime, fakes)
    fakes.national_bank.requested_dates.clear()

    await refresh_official_rates(runtime)

    assert fakes.national_bank.requested_dates == [date(2027, 1, 13)]


@pytest.mark.parametrize(("day", "fixing_day"), [(8, 7), (9, 8), (10, 8), (11, 8), (12, 11)])
async def test_weekend_and_monday_show_the_rate_fixed_on_friday(
    runtime, fakes, clock, guest, day, fixing_day
):
    clock.set_time(datetime(2027, 1, day, 7, tzinfo=UTC))
    await load_official_rates(runtime, fakes)

    rate = await get_first_rate(guest)

    assert (rate["rateDate"], rate["fixedOn"]) == (f"2027-01-{day:02}", f"2027-01-{fixing_day:02}")


async def test_unpublished_date_keeps_the_stored_set(runtime, fakes, clock, guest):
    await load_official_rates(runtime, fakes)
    fakes.national_bank.is_publishing = False
    clock.advance(timedelta(days=60))

    await refresh_official_rates(runtime)

    assert (await get_first_rate(guest))["rateDate"] == "2027-01-13"


async def test_sets_older_than_30_days_are_pruned(runtime, fakes, clock):
    await load_official_rates(runtime, fakes)
    clock.advance(timedelta(days=30))

    await refresh_official_rates(runtime)

    async with runtime.database.connect() as connection:
        assert min(await list_stored_dates(connection)) == date(2027, 1, 13)


@pytest.mark.parametrize(
    ("query", "expected"),
    [("", ["USD", "EUR", "RUB", "AED"]), ("?currencies=RUB&currencies=USD", ["USD", "RUB"])],
)
async def test_main_currencies_come_first(runtime, guest, query, expected):
    for currency in ("AED", "EUR", "RUB", "USD"):
        await save_rate(runtime, 13, "100", currency)

    assert get_item_values(await guest.get(f"/official-rates{query}"), "currency") == expected


async def test_change_is_against_the_previous_different_set(runtime, guest):
    for day, rate in {7: "400", 8: "470", 9: "474.7", 10: "474.7"}.items():
        await save_rate(runtime, day, rate)

    rate = await get_first_rate(guest)

    assert (rate["change"], rate["changePct"]) == ("4.7000", "1.00")


async def test_unchanged_currency_in_a_new_set_has_zero_change(runtime, guest):
    for day, euro_rate in {7: "510", 8: "511"}.items():
        await save_rate(runtime, day, "470")
        await save_rate(runtime, day, euro_rate, "EUR")

    assert get_item_values(await guest.get("/official-rates"), "change") == ["0.0000", "1.0000"]


async def test_change_compares_unit_rates_when_the_quantity_changes(runtime, guest):
    await save_rate(runtime, 7, "3.7", "UZS", quant=100)
    await save_rate(runtime, 8, "37.45", "UZS", quant=1000)

    rate = await get_first_rate(guest)

    assert (rate["unitRate"], rate["change"], rate["changePct"]) == ("0.0375", "0.0005", "1.22")


async def test_first_set_has_no_change(runtime, guest):
    await save_rate(runtime, 13, "470")

    assert (await get_first_rate(guest))["change"] is None


@pytest.mark.parametrize(
    ("currency", "names"),
    [("USD", ("Доллар США", "АҚШ доллары")), ("XTS", ("Новая валюта", "Новая валюта"))],
)
async def test_name_is_translated_or_taken_from_the_bank(runtime, guest, currency, names):
    await save_rate(runtime, 13, "470", currency)

    rate = await get_first_rate(guest)

    assert (rate["nameRu"], rate["nameKk"]) == names
