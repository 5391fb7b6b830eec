import pytest
from hypothesis import given
from hypothesis import strategies as st

from qalada.features.geocoding.parsing import parse_address
from qalada.features.geocoding.streets import StreetIndex
from tests.support.imports import create_addresses
from tests.support.responses import get_item_values, get_json


@pytest.fixture
async def addresses(runtime):
    await create_addresses(
        runtime,
        ("проспект Абая", "12", 51.10, 71.40, ["Абай даңғылы"]),
        ("проспект Абая", "12А", 51.11, 71.40),
        ("проспект Абая", "12/1", 51.12, 71.40),
        ("проспект Абая", "40 к2", 51.13, 71.40),
        ("проспект Абая", "С7", 51.14, 71.40),
        ("переулок Абая", "12", 51.20, 71.50),
        ("улица Сакена Сейфуллина", "5", 51.17, 71.42, ["Сәкен Сейфуллин көшесі"]),
        ("проспект Кабанбай Батыра", "62", 51.09, 71.41),
        ("улица Е-12", "3", 51.08, 71.39),
        ("улица 5", "12", 51.07, 71.38),
    )


async def geocode_address(editor, address):
    return await editor.get("/editor/geocode", params={"address": address})


@pytest.mark.parametrize(
    ("address", "expected_label"),
    [
        ("проспект Абая, 12", "проспект Абая, 12"),
        ("пр-т Абая д. 12a", "проспект Абая, 12А"),
        ("Абая 12 а", "проспект Абая, 12А"),
        ("Абая 12-А", "проспект Абая, 12А"),
        ("Абай даңғылы 12/1", "проспект Абая, 12/1"),
        ("Абая 40, корпус 2", "проспект Абая, 40 к2"),
        ("пер. Абая 12", "переулок Абая, 12"),
        ("12, Абая проспект", "проспект Абая, 12"),
        ("Abay Ave 12", "проспект Абая, 12"),
        ("Сейфуллина 5", "улица Сакена Сейфуллина, 5"),
        ("Сейфулина 5", "улица Сакена Сейфуллина, 5"),
        ("Сейфуллин Сәкен көшесі, 5 үй", "улица Сакена Сейфуллина, 5"),
        ("010000, г. Астана, ул. Сейфуллина, 5, 2-й этаж", "улица Сакена Сейфуллина, 5"),
        ("Кабанбая, офис 7, дом 62", "проспект Кабанбай Батыра, 62"),
        ("E12, 3", "улица Е-12, 3"),
        ("улица 5, дом 12", "улица 5, 12"),
    ],
)
async def test_spelling_finds_its_house(editor, addresses, address, expected_label):
    candidate = get_json(await geocode_address(editor, address))["items"][0]

    assert (candidate["label"], candidate["precision"]) == (expected_label, "house")


async def test_unknown_house_falls_back_to_the_closest_number_of_the_street(editor, addresses):
    results = get_json(await geocode_address(editor, "проспект Абая, 38"))

    expected = {"label": "проспект Абая", "lat": 51.13, "lng": 71.40, "precision": "street"}
    assert results["items"][0] == expected


async def test_house_with_a_letter_prefix_is_not_the_bare_number(editor, addresses):
    response = await geocode_address(editor, "проспект Абая, 7")

    assert "house" not in get_item_values(response, "precision")


async def test_unfinished_word_suggests_its_street(editor, addresses):
    response = await geocode_address(editor, "Сейф")

    assert get_item_values(response, "label") == ["улица Сакена Сейфуллина"]


@pytest.mark.parametrize(
    "address", ["", "Достык 12", "Сакена Иванова 5", "Богенбай батыра 62", "%"]
)
async def test_unknown_street_finds_nothing(editor, addresses, address):
    results = get_json(await geocode_address(editor, address))

    assert (results["items"], results["isAddressTableEmpty"]) == ([], False)


async def test_empty_address_table_is_reported(editor):
    assert get_json(await geocode_address(editor, "Абая 12"))["isAddressTableEmpty"]


async def test_at_most_five_candidates_are_returned(editor, runtime):
    await create_addresses(runtime, *((f"улица {x} Абая", "1", 51.1, 71.4) for x in "АБВГЖЗ"))

    assert len(get_json(await geocode_address(editor, "Абая 1"))["items"]) == 5


@given(st.text() | st.text("Абая улица12/-к,"))
def test_any_text_matches_only_indexed_streets(address):
    index = StreetIndex([["улица Абая"], ["улица 12"], ["улица"]])

    matches = index.find_matches(parse_address(address))

    assert {match.street for match in matches} <= {"улица Абая", "улица 12"}
