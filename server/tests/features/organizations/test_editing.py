from uuid import uuid4

import pytest

from tests.support.organizations import (
    build_organization,
    create_category,
    create_organization,
    update_organization,
)
from tests.support.responses import get_item_values, get_json


async def test_guest_reads_every_stored_field(editor, guest):
    category = await create_category(editor, icon="pharmacy")
    fields = build_organization(
        categoryIds=[category["id"]],
        tags=["парковка"],
        phones=["+77172000000", "103"],
        website="https://example.com",
        hours=[{"day": 2, "open": "09:00", "close": "18:00"}],
        isExchangeOffice=True,
    )
    organization = await create_organization(editor, **fields)

    detail = get_json(await guest.get(f"/organizations/{organization['id']}"))

    assert detail.items() >= fields.items()
    assert detail["category"]["nameKk"] == "Дәріханалар"
    assert (detail["icon"], detail["phone"]) == ("pharmacy", "+77172000000")
    assert detail["openStatus"] == {"state": "open", "changesAt": "2027-01-13T13:00:00Z"}
    assert (detail["ratingAverage"], detail["ratingCount"]) == (None, 0)


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("phones", ["8 (7172) 00-00-00", "+7 7172 000000"], ["+77172000000"]),
        ("phones", ["700 000 00 00", " 1414 "], ["+77000000000", "1414"]),
        ("tags", [" Wi-Fi ", "wi-fi", "Летняя   Терраса"], ["wi-fi", "летняя терраса"]),
        ("website", "example.com/menu", "https://example.com/menu"),
        ("website", "", None),
        ("website", None, None),
    ],
)
async def test_input_is_normalized(editor, field, value, expected):
    organization = await create_organization(editor, **{field: value})

    assert organization[field] == expected


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"name": " "}, "name"),
        ({"lat": 91}, "lat"),
        ({"phones": ["12-34-56"]}, "phones.0"),
        ({"phones": ["нет"]}, "phones.0"),
        ({"website": "javascript:alert(1)"}, "website"),
        ({"website": "ftp://example.com"}, "website"),
        ({"tags": ["чай, кофе"]}, "tags.0"),
        ({"tags": ["a\0"]}, "tags"),
        ({"categoryIds": [str(uuid4())]}, "categoryIds"),
        ({"hours": [{"day": 7, "open": "09:00", "close": "18:00"}]}, "hours.0.day"),
        ({"hours": [{"day": 0, "open": "24:00", "close": "18:00"}]}, "hours.0.open"),
        ({"hours": [{"day": 0, "open": "09:00", "close": "09:00"}]}, "hours.0"),
    ],
)
async def test_invalid_field_is_named(editor, fields, expected_path):
    response = await editor.post("/editor/organizations", json=build_organization(**fields))

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_path]


async def test_update_from_outdated_version_is_refused(editor):
    organization = await create_organization(editor)
    await update_organization(editor, organization, name="Первая правка")

    response = await editor.put(f"/editor/organizations/{organization['id']}", json=organization)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_editor_list_filters_by_text_and_archive_state(editor):
    await create_organization(editor, name="Шипа")
    await create_organization(editor, name="Шипа старая", isArchived=True)
    await create_organization(editor, name="Арман", isArchived=True)

    response = await editor.get("/editor/organizations", params={"q": "шип", "isArchived": True})

    assert get_item_values(response, "name") == ["Шипа старая"]


async def test_link_to_archived_organization_still_opens(editor, guest):
    organization = await create_organization(editor, isArchived=True)

    assert get_json(await guest.get(f"/organizations/{organization['id']}"))["isArchived"]


async def test_deleted_organization_is_not_found(editor, guest):
    organization = await create_organization(editor)

    await editor.delete(f"/editor/organizations/{organization['id']}")

    assert (await guest.get(f"/organizations/{organization['id']}")).status_code == 404
