from uuid import uuid4

import pytest

from tests.support.organizations import create_organization
from tests.support.responses import get_all_items, get_item_values, get_json


@pytest.fixture
async def favorite(editor, user):
    organization = await create_organization(editor, name="Шипа")
    await user.put(f"/me/favorites/{organization['id']}")
    return organization


async def test_adding_twice_lists_once(user, favorite):
    response = await user.put(f"/me/favorites/{favorite['id']}")

    assert response.status_code == 204
    assert get_item_values(await user.get("/me/favorites"), "name") == ["Шипа"]


async def test_favorite_is_private(user, editor, guest, favorite):
    path = f"/organizations/{favorite['id']}"

    flags = [get_json(await client.get(path))["isFavorite"] for client in (user, editor, guest)]

    assert flags == [True, False, False]
    assert get_item_values(await editor.get("/me/favorites"), "name") == []


async def test_removed_favorite_leaves_the_list(user, favorite):
    await user.delete(f"/me/favorites/{favorite['id']}")

    assert get_item_values(await user.get("/me/favorites"), "name") == []


async def test_favorite_organization_cannot_be_deleted(editor, favorite):
    assert (await editor.delete(f"/editor/organizations/{favorite['id']}")).status_code == 409


async def test_unknown_organization_cannot_be_added(user):
    assert (await user.put(f"/me/favorites/{uuid4()}")).status_code == 404


async def test_pages_cover_favorites_with_equal_times(editor, user):
    ids = [(await create_organization(editor))["id"] for _ in range(3)]
    for organization_id in ids:
        await user.put(f"/me/favorites/{organization_id}")

    items = await get_all_items(user, "/me/favorites", limit=1)

    assert [item["id"] for item in items] == sorted(ids, reverse=True)
