from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import insert

from qalada.features.office_rates.editing import count_stale_offices
from qalada.models.official_rate import OfficialRate
from tests.support.organizations import create_organization
from tests.support.rates import build_entry, create_office, put_rates
from tests.support.responses import get_item_values, get_json


@pytest.fixture
async def office(editor):
    return await create_organization(editor, isExchangeOffice=True)


@pytest.fixture
async def official_dollar_at_500(runtime):
    rate = {"currency": "USD", "rate_kzt": Decimal(500), "quant": 1, "name": "Доллар"}
    async with runtime.database.begin() as connection:
        await connection.execute(insert(OfficialRate).values(rate_date=runtime.now.date(), **rate))


async def test_grid_lists_missing_rates_then_the_oldest(editor, office, clock):
    await put_rates(editor, build_entry(office, currency="USD"))
    clock.advance(timedelta(hours=1))
    await put_rates(editor, build_entry(office, currency="EUR"))

    response = await editor.get("/editor/office-rates")

    assert get_item_values(response, "currency") == ["RUB", "USD", "EUR"]


@pytest.mark.usefixtures("official_dollar_at_500")
async def test_save_returns_the_stored_rows_with_the_official_rate(editor, office):
    [row] = get_json(await put_rates(editor, build_entry(office, "499.90", "499.90")))["items"]

    assert (row["buy"], row["sell"], row["officialRate"]) == ("499.90", "499.90", "500.0000")


async def test_save_refreshes_only_the_rows_sent(editor, guest, office, clock):
    await put_rates(editor, build_entry(office), build_entry(office, currency="EUR"))
    clock.advance(timedelta(hours=1))

    await put_rates(editor, build_entry(office))

    response = await guest.get(f"/organizations/{office['id']}/rates")
    assert get_item_values(response, "updatedAt") == [
        "2027-01-13T08:00:00Z",
        "2027-01-13T07:00:00Z",
    ]


@pytest.mark.parametrize(
    ("buy", "sell", "field"),
    [
        ("470.01", "470.00", "sell"),
        ("0", "470", "buy"),
        ("-1", "470", "buy"),
        (468.5, "470", "buy"),
        ("468", 470, "sell"),
        ("4,6,9", "470", "buy"),
        ("NaN", "470", "buy"),
        ("1e2", "470", "buy"),
        ("468.00001", "470", "buy"),
        ("468", "9" * 20, "sell"),
    ],
)
async def test_invalid_row_is_named_and_nothing_is_saved(editor, guest, office, buy, sell, field):
    response = await put_rates(editor, build_entry(office), build_entry(office, buy, sell, "EUR"))

    assert (response.status_code, list(response.json()["fields"])) == (422, [f"items.1.{field}"])
    assert get_json(await guest.get("/rates/offices"))["items"] == []


@pytest.mark.usefixtures("official_dollar_at_500")
@pytest.mark.parametrize(
    ("buy", "sell", "field"), [("474.99", "500", "buy"), ("500", "525.01", "sell")]
)
async def test_value_over_5_percent_off_needs_confirmation(editor, office, buy, sell, field):
    error = (await put_rates(editor, build_entry(office, buy, sell))).json()

    assert (error["code"], list(error["fields"])) == ("confirmation_required", [f"items.0.{field}"])


@pytest.mark.usefixtures("official_dollar_at_500")
@pytest.mark.parametrize(
    ("buy", "sell", "confirmed"), [("475", "525", False), ("400", "600", True)]
)
async def test_usual_or_confirmed_value_is_saved(editor, office, buy, sell, confirmed):
    response = await put_rates(editor, build_entry(office, buy, sell, confirmed=confirmed))

    assert get_item_values(response, "buy") == [buy]


async def test_rate_of_an_ordinary_organization_is_refused(editor):
    response = await put_rates(editor, build_entry(await create_organization(editor)))

    assert list(response.json()["fields"]) == ["items.0.organizationId"]


async def test_repeated_row_is_refused(editor, office):
    response = await put_rates(editor, build_entry(office), build_entry(office))

    assert list(response.json()["fields"]) == ["items.1.currency"]


async def test_deleted_rate_leaves_the_ranking(editor, guest):
    office = await create_office(editor)

    await editor.delete(f"/editor/office-rates/{office['id']}/USD")

    assert get_json(await guest.get("/rates/offices"))["items"] == []


async def test_deleting_a_missing_rate_is_not_found(editor, office):
    assert (await editor.delete(f"/editor/office-rates/{office['id']}/USD")).status_code == 404


async def test_office_with_rates_cannot_be_deleted(editor):
    office = await create_office(editor)

    assert (await editor.delete(f"/editor/organizations/{office['id']}")).status_code == 409


async def test_rate_outlives_its_editor(editor, guest):
    await create_office(editor, "Обменник")

    assert (await editor.delete("/me")).is_success
    assert get_item_values(await guest.get("/rates/offices"), "name") == ["Обменник"]


async def test_office_with_several_stale_rates_counts_once(editor, office, runtime, clock):
    await put_rates(editor, build_entry(office), build_entry(office, currency="EUR"))
    clock.advance(timedelta(seconds=1))
    await create_office(editor)
    clock.advance(timedelta(hours=24))

    async with runtime.database.connect() as connection:
        assert await count_stale_offices(connection, runtime.now) == 1
