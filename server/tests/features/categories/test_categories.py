from uuid import uuid4

import pytest

from qalada.features.categories.rules import guess_icon
from tests.support.organizations import create_category, create_organization, update_organization
from tests.support.responses import get_json
from tests.support.search import search_names


async def put_category(editor, category, **changes):
    return await editor.put(f"/editor/categories/{category['id']}", json=category | changes)


async def get_values_by_name(client, field, path="/categories"):
    return {item["nameRu"]: item[field] for item in get_json(await client.get(path))["items"]}


@pytest.fixture
async def parent(editor):
    return await create_category(editor, nameRu="Здоровье", nameKk="Денсаулық", icon="clinic")


@pytest.fixture
async def child(editor, parent):
    return await create_category(editor, parentId=parent["id"])


async def test_count_includes_descendants_once_and_no_archived_rows(editor, guest, parent, child):
    await create_organization(editor, categoryIds=[parent["id"], child["id"]])
    await create_organization(editor, categoryIds=[parent["id"]])
    archived = await create_organization(editor, categoryIds=[child["id"]])
    await update_organization(editor, archived, isArchived=True)
    deleted = await create_organization(editor, categoryIds=[child["id"]])
    await editor.delete(f"/editor/organizations/{deleted['id']}")

    assert await get_values_by_name(guest, "organizationCount") == {"Здоровье": 2, "Аптеки": 1}


async def test_icon_is_inherited(editor, guest, child):
    organization = await create_organization(editor, categoryIds=[child["id"]])

    assert organization["icon"] == "clinic"
    assert await get_values_by_name(guest, "icon") == {"Здоровье": "clinic", "Аптеки": "clinic"}


async def test_rename_reindexes_descendants_and_keeps_their_version(editor, guest, parent, child):
    organization = await create_organization(editor, name="Шипа", categoryIds=[child["id"]])

    await put_category(editor, parent, nameRu="Медицина")

    assert await search_names(guest, q="медицина") == ["Шипа"]
    assert await search_names(guest, q="здоровье") == []
    assert (await update_organization(editor, organization))["version"] == 2


async def test_move_takes_the_organizations_along(editor, guest, parent, child):
    await create_organization(editor, categoryIds=[child["id"]])

    await put_category(editor, child, parentId=None)

    assert await search_names(guest, categoryId=parent["id"]) == []
    assert await get_values_by_name(guest, "organizationCount") == {"Здоровье": 0, "Аптеки": 1}


@pytest.mark.parametrize("new_parent", ["itself", "child", "unknown"])
async def test_invalid_parent_is_refused(editor, parent, child, new_parent):
    parent_ids = {"itself": parent["id"], "child": child["id"], "unknown": str(uuid4())}

    response = await put_category(editor, parent, parentId=parent_ids[new_parent])

    assert (response.status_code, list(response.json()["fields"])) == (422, ["parentId"])


async def test_only_an_unused_category_can_be_deleted(editor, parent, child):
    await create_organization(editor, categoryIds=[child["id"]], isArchived=True)
    unused = await create_category(editor, nameRu="Спорт")

    responses = [
        await editor.delete(f"/editor/categories/{category['id']}")
        for category in (parent, child, unused)
    ]

    assert [response.status_code for response in responses] == [409, 409, 204]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Аптеки", "pharmacy"),
        ("Банкоматы", "bank"),
        ("Банкетные залы", None),
        ("Бары", "bar"),
        ("Барбершопы", "beauty"),
        ("Автосервисы", "car"),
    ],
)
def test_icon_is_guessed_from_the_name(name, expected):
    assert guess_icon(name) == expected
