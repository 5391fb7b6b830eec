from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.organizations import (
    ROUND_THE_CLOCK,
    build_daily_hours,
    create_organization,
    update_organization,
)
from tests.support.rates import build_entry, create_office, put_rates
from tests.support.responses import get_item_values, get_json

EVENING_HOURS = build_daily_hours("18:00", "22:00")


def list_flagged_names(ranking, flag):
    return [office["name"] for office in ranking["items"] if office[flag]]


@pytest.mark.parametrize(
    ("sort", "expected_names"), [("bestSell", ["Б", "А"]), ("bestBuy", ["А", "Б"])]
)
async def test_best_rate_is_listed_first(editor, guest, sort, expected_names):
    await create_office(editor, "А", buy="468.80", sell="470.50")
    await create_office(editor, "Б", buy="468.00", sell="469.90")

    response = await guest.get("/rates/offices", params={"currency": "USD", "sort": sort})

    assert get_item_values(response, "name") == expected_names


@pytest.mark.parametrize(("sort", "flag"), [("bestSell", "isBestSell"), ("bestBuy", "isBestBuy")])
async def test_tie_goes_to_the_fresher_rate(editor, guest, clock, sort, flag):
    await create_office(editor, "Старый")
    clock.advance(timedelta(minutes=1))
    await create_office(editor, "Свежий")

    ranking = get_json(await guest.get("/rates/offices", params={"sort": sort}))

    assert [(row["name"], row[flag]) for row in ranking["items"]] == [
        ("Свежий", True),
        ("Старый", False),
    ]


@pytest.mark.parametrize(
    ("age", "expected_flags"),
    [
        (timedelta(hours=24), [True]),
        (timedelta(hours=24, seconds=1), [False]),
        (timedelta(hours=72), [False]),
        (timedelta(hours=72, seconds=1), []),
    ],
)
async def test_rate_loses_its_badge_then_its_rank(editor, guest, clock, age, expected_flags):
    await create_office(editor)
    clock.advance(age)

    assert get_item_values(await guest.get("/rates/offices"), "isBestSell") == expected_flags


async def test_row_states_when_it_turns_stale_and_expires(editor, guest, clock):
    await create_office(editor)

    [row] = get_json(await guest.get("/rates/offices"))["items"]

    assert datetime.fromisoformat(row["staleAt"]) == clock() + timedelta(hours=24)
    assert datetime.fromisoformat(row["expiresAt"]) == clock() + timedelta(hours=72)


async def test_closed_office_gets_neither_badge_nor_header(editor, guest):
    await create_office(editor, "Закрыт", buy="469.00", sell="469.50", hours=EVENING_HOURS)
    await create_office(editor, "Без графика", buy="468.00", sell="470.00")

    ranking = get_json(await guest.get("/rates/offices"))

    assert list_flagged_names(ranking, "isBestSell") == ["Без графика"]
    assert (ranking["bestBuy"], ranking["bestSell"]) == ("468.00", "470.00")


async def test_header_keeps_its_values_when_every_office_is_closed(editor, guest):
    await create_office(editor, sell="469.50", hours=EVENING_HOURS)

    ranking = get_json(await guest.get("/rates/offices"))

    assert (ranking["bestSell"], list_flagged_names(ranking, "isBestSell")) == ("469.50", [])


async def test_open_now_keeps_only_offices_known_to_be_open(editor, guest):
    await create_office(editor, "Открыт", hours=ROUND_THE_CLOCK)
    await create_office(editor, "Закрыт", hours=EVENING_HOURS)
    await create_office(editor, "Без графика")

    response = await guest.get("/rates/offices", params={"openNow": True})

    assert get_item_values(response, "name") == ["Открыт"]


async def test_distance_order_keeps_both_badges(editor, guest):
    # 0.010° of latitude is 1.1 km; 0.014° of longitude is 1.0 km.
    await create_office(editor, "Севернее", buy="469.00", sell="471.00", lat=51.11, lng=71.4)
    await create_office(editor, "Восточнее", buy="468.00", sell="470.00", lat=51.1, lng=71.414)

    response = await guest.get("/rates/offices?sort=distance&lat=51.1&lng=71.4")

    assert [(r["name"], r["isBestBuy"], r["isBestSell"]) for r in get_json(response)["items"]] == [
        ("Восточнее", False, True),
        ("Севернее", True, False),
    ]


@pytest.mark.parametrize(("position", "status"), [("", 422), ("&lat=-90&lng=180", 200)])
async def test_distance_order_needs_any_valid_position(guest, position, status):
    assert (await guest.get(f"/rates/offices?sort=distance{position}")).status_code == status


@pytest.mark.parametrize("change", [{"isArchived": True}, {"isExchangeOffice": False}])
async def test_former_office_is_excluded(editor, guest, change):
    await update_organization(editor, await create_office(editor), **change)

    assert get_json(await guest.get("/rates/offices"))["items"] == []


async def test_ranking_holds_only_the_requested_currency(editor, guest):
    office = await create_office(editor)
    await put_rates(editor, build_entry(office, "5.80", "5.90", "RUB"))

    assert get_item_values(await guest.get("/rates/offices?currency=RUB"), "buy") == ["5.80"]


async def test_organization_keeps_old_rates_of_every_currency(editor, guest, clock):
    office = await create_office(editor)
    await put_rates(editor, build_entry(office, "510", "515", "EUR"))
    clock.advance(timedelta(days=10))

    response = await guest.get(f"/organizations/{office['id']}/rates")

    assert get_item_values(response, "currency") == ["USD", "EUR"]


async def test_ordinary_organization_has_no_rates(editor, guest):
    organization = await create_organization(editor)

    assert get_json(await guest.get(f"/organizations/{organization['id']}/rates"))["items"] == []


async def test_rates_of_an_unknown_organization_are_not_found(guest):
    assert (await guest.get(f"/organizations/{uuid4()}/rates")).status_code == 404
