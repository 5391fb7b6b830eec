import pytest

from tests.support.organizations import (
    ROUND_THE_CLOCK,
    build_daily_hours,
    create_category,
    create_organization,
    post_review,
    update_organization,
)
from tests.support.responses import get_all_items, get_item_values
from tests.support.search import search_names

POSITION = {"lat": 51.1, "lng": 71.4}


async def test_only_organizations_with_all_tags_are_listed(editor, guest):
    await create_organization(editor, name="Оба", tags=["24/7", "pharmacy"])
    await create_organization(editor, name="Один", tags=["pharmacy"])

    assert await search_names(guest, mode="tags", tags=["24/7", "Pharmacy"]) == ["Оба"]


@pytest.mark.parametrize("q", ["", "кафе"])
@pytest.mark.parametrize("limit", [1, 20])
async def test_tag_results_go_by_rating_then_distance(editor, user, guest, q, limit):
    for name, lat in [("Кафе В", 51.13), ("Кафе Б", 51.11), ("Кафе Г", 51.15)]:
        await create_organization(editor, name=name, lat=lat, tags=["wi-fi"])
    rated = await create_organization(editor, name="Кафе А", lat=51.3, tags=["wi-fi"])
    await post_review(user, rated, stars=1)

    items = await get_all_items(guest, "/organizations", q=q, tags="wi-fi", limit=limit, **POSITION)

    assert [item["name"] for item in items] == ["Кафе А", "Кафе Б", "Кафе В", "Кафе Г"]


async def test_category_filter_includes_children(editor, guest):
    parent = await create_category(editor, nameRu="Здоровье")
    child = await create_category(editor, parentId=parent["id"])
    await create_organization(editor, name="Шипа", categoryIds=[child["id"]])
    await create_organization(editor, name="Без категории")

    assert await search_names(guest, categoryId=parent["id"]) == ["Шипа"]


async def test_open_now_leaves_out_closed_and_unknown(editor, guest):
    await create_organization(editor, name="Всегда", hours=ROUND_THE_CLOCK)
    await create_organization(editor, name="До полудня", hours=build_daily_hours("09:00", "12:00"))
    await create_organization(editor, name="С полудня", hours=build_daily_hours("12:00", "18:00"))
    await create_organization(editor, name="Неизвестно")

    assert set(await search_names(guest, openNow=True)) == {"Всегда", "С полудня"}


async def test_nearest_first_measures_ground_distance(editor, guest):
    # 0.01° of latitude is 1,112 m; 0.015° of longitude is 1,047 m at this latitude.
    await create_organization(editor, name="Север", lat=51.11, lng=71.4)
    await create_organization(editor, name="Восток", lat=51.1, lng=71.415)

    assert await search_names(guest, sort="distance", **POSITION) == ["Восток", "Север"]


@pytest.mark.parametrize("sort", ["rating", "distance"])
async def test_tied_rows_appear_once_across_pages(editor, guest, sort):
    expected_ids = [(await create_organization(editor))["id"] for _ in range(5)]

    items = await get_all_items(guest, "/organizations", sort=sort, limit=2, **POSITION)

    assert sorted(item["id"] for item in items) == sorted(expected_ids)


@pytest.mark.parametrize("params", [{"sort": "distance"}, {"cursor": "WzFd"}])
async def test_unusable_parameter_is_named(guest, params):
    response = await guest.get("/organizations", params=params)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(params))


@pytest.mark.parametrize("path", ["/organizations", "/organizations/pins"])
async def test_archived_organization_is_not_listed(editor, guest, path):
    await update_organization(editor, await create_organization(editor), isArchived=True)

    assert get_item_values(await guest.get(path), "name") == []


@pytest.mark.parametrize("params", [{"q": "щщщщщ"}, {"tags": "wi-fi"}, {"openNow": True}])
async def test_nearest_first_without_matches_is_an_empty_page(editor, guest, params):
    await create_organization(editor)

    assert await search_names(guest, sort="distance", **POSITION, **params) == []


async def test_open_now_leaves_out_a_place_that_opens_later_in_the_hour(editor, guest):
    await create_organization(editor, hours=build_daily_hours("12:30", "18:00"))

    assert await search_names(guest, openNow=True) == []
