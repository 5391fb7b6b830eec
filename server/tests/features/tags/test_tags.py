import pytest

from tests.support.organizations import create_organization, update_organization
from tests.support.responses import get_all_items, get_item_values, get_json
from tests.support.search import search_names


async def get_tag(editor, label):
    tags = await get_all_items(editor, "/editor/tags")
    return next(tag for tag in tags if tag["label"] == label)


async def get_usage(client):
    tags = await get_all_items(client, "/tags", limit=1)
    return [(tag["label"], tag["usageCount"]) for tag in tags]


async def get_organization_tags(client, organization):
    return get_json(await client.get(f"/organizations/{organization['id']}"))["tags"]


async def test_tags_are_listed_by_current_usage(editor, guest):
    await create_organization(editor, tags=["парковка", "wi-fi"])
    edited = await create_organization(editor, tags=["доставка"])
    await update_organization(editor, edited, tags=["парковка"])
    await create_organization(editor, tags=["wi-fi"], isArchived=True)

    assert await get_usage(guest) == [("парковка", 2), ("wi-fi", 1), ("доставка", 0)]


@pytest.mark.parametrize(("q", "expected"), [("ТЕР", ["летняя терраса"]), ("рас", [])])
async def test_tags_are_filtered_by_word_prefix(editor, guest, q, expected):
    await create_organization(editor, tags=["летняя терраса", "wi-fi"])

    assert get_item_values(await guest.get("/tags", params={"q": q}), "label") == expected


async def test_duplicate_label_is_refused(editor):
    await editor.post("/editor/tags", json={"label": "wi-fi"})

    response = await editor.post("/editor/tags", json={"label": " Wi-Fi"})

    assert (response.status_code, list(response.json()["fields"])) == (409, ["label"])


async def test_rename_reaches_organizations_and_search(editor, guest):
    await create_organization(editor, name="Шипа", tags=["стоянка"])
    tag = await get_tag(editor, "стоянка")

    await editor.put(f"/editor/tags/{tag['id']}", json=tag | {"label": "Парковка"})

    assert await get_usage(guest) == [("парковка", 1)]
    assert await search_names(guest, q="парковка") == ["Шипа"]


async def test_merge_counts_an_organization_with_both_tags_once(editor, guest):
    with_both = await create_organization(editor, tags=["wifi", "wi-fi"])
    await create_organization(editor, tags=["wifi"])
    source, target = await get_tag(editor, "wifi"), await get_tag(editor, "wi-fi")

    await editor.post(f"/editor/tags/{source['id']}/merge", json={"targetId": target["id"]})

    assert await get_usage(guest) == [("wi-fi", 2)]
    assert await get_organization_tags(guest, with_both) == ["wi-fi"]


async def test_tag_cannot_be_merged_into_itself(editor):
    tag = get_json(await editor.post("/editor/tags", json={"label": "wi-fi"}))

    response = await editor.post(f"/editor/tags/{tag['id']}/merge", json={"targetId": tag["id"]})

    assert response.status_code == 422


async def test_deleted_tag_leaves_its_organizations(editor, guest):
    organization = await create_organization(editor, tags=["wi-fi", "парковка"])
    tag = await get_tag(editor, "wi-fi")

    await editor.delete(f"/editor/tags/{tag['id']}")

    assert await get_usage(guest) == [("парковка", 1)]
    assert await get_organization_tags(guest, organization) == ["парковка"]
