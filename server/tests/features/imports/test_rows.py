from datetime import date

import pytest

from tests.support.imports import (
    build_csv,
    build_row,
    build_workbook,
    create_addresses,
    get_organizations,
    import_file,
)
from tests.support.organizations import create_organization, post_review, update_organization

NO_POSITION = {"lat": "", "lng": ""}


@pytest.fixture
def import_rows(editor, runtime):
    return lambda *rows: import_file(editor, runtime, build_csv(*rows))


@pytest.mark.parametrize(
    ("cells", "field", "expected"),
    [
        ({"lat": "51,2"}, "lat", 51.2),
        ({"tags": "Wi-Fi, 24/7; wi-fi"}, "tags", ["wi-fi", "24/7"]),
        ({"tags": "—"}, "tags", []),
        ({"phones": "8 (7172) 00-00-01, 1414"}, "phones", ["+77172000001", "1414"]),
        ({"phones": "87172000001 / 87172000002"}, "phones", ["+77172000001", "+77172000002"]),
        ({"phones": "77172000001.0"}, "phones", ["+77172000001"]),
        ({"phones": "7,7172000001E+10"}, "phones", ["+77172000001"]),
        ({"website": "example.com"}, "website", "https://example.com"),
        ({"is_exchange_office": "Да"}, "isExchangeOffice", True),
        ({"hours": "вс 20-02"}, "hours", [{"day": 6, "open": "20:00", "close": "02:00"}]),
        ({"external_id": "101.0"}, "externalId", "101"),
    ],
)
async def test_cell_is_stored(import_rows, editor, cells, field, expected):
    report = await import_rows(build_row(**cells))

    [organization] = await get_organizations(editor)
    assert (organization[field], report["issues"]) == (expected, [])


@pytest.mark.parametrize(
    ("cells", "expected_text"),
    [
        ({"name": ""}, "«Название»"),
        ({"name": "я" * 201}, "200"),
        ({"name": "a\0b"}, "недопустимый символ"),
        ({"lat": "71.43", "lng": "51.128"}, "перепутаны"),
        ({"lat": "43.24", "lng": "76.89"}, "за пределами города"),
        ({"lat": "nan"}, "не является числом"),
        ({"lng": ""}, "и широту, и долготу"),
        (NO_POSITION, "адресный справочник не загружен"),
        ({"is_exchange_office": "возможно"}, "«Обменник»"),
        ({"external_id": "1,23E+11"}, "округлила"),
        ({"external_id": "я" * 201}, "«Код»"),
        ({"categories": "я" * 101}, "«Категории»"),
        ({"categories": ">".join("я" * 11)}, "10 уровней"),
        ({"tags": "я" * 500}, "«Теги»"),
    ],
)
async def test_invalid_row_is_rejected_and_the_others_are_imported(
    import_rows, cells, expected_text
):
    report = await import_rows(build_row(name="Первая"), build_row(**cells))

    [issue] = report["issues"]
    assert (report["createdCount"], issue["rowNumber"], issue["severity"]) == (1, 3, "error")
    assert expected_text in issue["message"]


@pytest.mark.parametrize("cell", [date(2027, 7, 24), "24.июл", "24-Jul", "24.07.2027"])
async def test_tag_that_became_a_date_keeps_the_stored_tags(editor, runtime, cell):
    organization = await create_organization(editor, tags=["24/7"])
    content = build_workbook(Sheet=[["external_id", "tags"], [organization["id"], cell]])

    report = await import_file(editor, runtime, content)

    assert await get_organizations(editor) == [organization]
    assert "в дату" in report["issues"][0]["message"]


async def test_row_shifted_by_an_unquoted_delimiter_is_rejected(editor, runtime):
    content = "lat,lng,name,address\n51.1,71.4,Шипа,Абая, 5".encode()

    assert (await import_file(editor, runtime, content))["rejectedCount"] == 1


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("hours", "по записи"),
        ("phones", "12-34-56"),
        ("phones", "7,71E+10"),
        ("website", "javascript:alert(1)"),
        ("name", "Д?ріхана"),
    ],
)
async def test_unreadable_cell_is_a_warning(import_rows, column, value):
    report = await import_rows(build_row(**{column: value}))

    [issue] = report["issues"]
    assert (report["createdCount"], issue["severity"]) == (1, "warning")
    assert value in issue["message"]


@pytest.mark.parametrize(
    ("address", "expected_latitudes", "expected_severities"),
    [
        ("ул. Сейфуллина 5", [51.17], []),
        ("Сейфулина 5", [51.17], ["warning"]),
        ("Ахмета Сейфуллина 5", [51.17], ["warning"]),
        ("Сейфуллина 7", [], ["error"]),
        ("Астана", [], ["error"]),
    ],
)
async def test_row_without_a_position_needs_a_house_level_match(
    import_rows, editor, runtime, address, expected_latitudes, expected_severities
):
    await create_addresses(runtime, ("улица Сакена Сейфуллина", "5", 51.17, 71.42))

    report = await import_rows(build_row(address=address, **NO_POSITION))

    assert [item["lat"] for item in await get_organizations(editor)] == expected_latitudes
    assert [issue["severity"] for issue in report["issues"]] == expected_severities


@pytest.mark.parametrize("code", ["", "A-1"])
async def test_second_import_changes_nothing(import_rows, editor, code):
    row = build_row(external_id=code, categories="Еда > Кафе", tags="wi-fi", hours="9-18")
    await import_rows(row)
    organizations = await get_organizations(editor)

    report = await import_rows(row)

    assert (report["unchangedCount"], await get_organizations(editor)) == (1, organizations)


async def test_empty_cells_keep_the_stored_values_and_a_dragged_pin(import_rows, editor):
    row = build_row(external_id="1", categories="Еда", tags="a", phones="103", hours="9-18")
    await import_rows(row)
    [organization] = await get_organizations(editor)
    dragged = await update_organization(editor, organization, lat=51.2, isExchangeOffice=True)

    await import_rows(dict.fromkeys(row, "") | {"external_id": "1", "website": "example.com"})

    changes = {"website": "https://example.com", "version": dragged["version"] + 1}
    assert await get_organizations(editor) == [dragged | changes]


async def test_update_keeps_the_reviews(import_rows, editor, user):
    organization = await create_organization(editor)
    await post_review(user, organization, stars=4)

    await import_rows({"external_id": organization["id"], "name": "Новое название"})

    [stored] = await get_organizations(editor)
    assert (stored["name"], stored["ratingAverage"]) == ("Новое название", "4.0")


async def test_changed_address_without_a_position_is_a_warning(import_rows):
    await import_rows(build_row(external_id="1"))

    report = await import_rows({"external_id": "1", "address": "Абая, 5"})

    assert "метка осталась" in report["issues"][0]["message"]


async def test_new_code_goes_to_the_organization_with_that_name_and_address(import_rows, editor):
    organization = await create_organization(editor, name="Шипа", address="Достык, 1")

    await import_rows(build_row(external_id="7", name="ШИПА", address="достык 1"))

    stored = await get_organizations(editor)
    assert [(item["id"], item["externalId"]) for item in stored] == [(organization["id"], "7")]


async def test_other_code_for_a_stored_name_and_address_is_a_warning(import_rows):
    await import_rows(build_row(external_id="007"))

    report = await import_rows(build_row(external_id="7"))

    assert (report["createdCount"], report["warningCount"]) == (1, 1)


@pytest.mark.parametrize(
    ("codes", "expected_created_count"),
    [(("1", "1"), 1), (("", ""), 1), (("1", ""), 1), (("", "1"), 1), (("1", "2"), 2)],
)
async def test_repeated_row_needs_its_own_code(import_rows, codes, expected_created_count):
    report = await import_rows(*(build_row(external_id=code) for code in codes))

    assert report["createdCount"] == expected_created_count
    assert report["rejectedCount"] == 2 - expected_created_count


async def test_row_that_matches_two_organizations_is_rejected(import_rows):
    await import_rows(build_row(external_id="1"), build_row(external_id="2"))

    report = await import_rows(build_row())

    assert "несколько организаций" in report["issues"][0]["message"]
