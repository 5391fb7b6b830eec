import pytest

from qalada.features.organizations.indexing import OrganizationRecord
from qalada.features.organizations.storage import write_organizations
from tests.support.organizations import create_organization
from tests.support.responses import get_json


async def store_organizations(runtime, count, name="Кафе", lat=51.1, lng=71.4):
    records = [OrganizationRecord(name=name, address="Б", lat=lat, lng=lng) for _ in range(count)]
    async with runtime.database.begin() as connection:
        await write_organizations(connection, records, runtime.now)


async def get_pins(client, **params):
    return get_json(await client.get("/organizations/pins", params=params))


def get_cluster_counts(page):
    return sorted(cluster["count"] for cluster in page["clusters"])


@pytest.mark.parametrize("zoom_params", [{}, {"zoom": 12}])
async def test_pins_are_the_matches_inside_the_bounds(editor, guest, zoom_params):
    await create_organization(editor, name="Аптека рядом", lat=51.1, lng=71.4)
    await create_organization(editor, name="Аптека далеко", lat=51.1, lng=71.6)
    await create_organization(editor, name="Кафе", lat=51.1, lng=71.4)
    bounds = {"south": 51, "north": 51.2, "west": 71.3, "east": 71.5}

    page = await get_pins(guest, q="apteka", **bounds, **zoom_params)

    assert [pin["name"] for pin in page["items"]] == ["Аптека рядом"]
    assert (page["truncated"], page["correctedQuery"]) == (False, "аптека")


async def test_pins_are_truncated_at_5000(runtime, guest):
    await store_organizations(runtime, 5001)

    page = await get_pins(guest)

    assert (len(page["items"]), page["clusters"], page["truncated"]) == (5000, [], True)


@pytest.mark.parametrize(("count", "is_truncated"), [(5000, False), (5001, True)])
async def test_clusters_are_truncated_above_5000(runtime, guest, count, is_truncated):
    await store_organizations(runtime, count)

    assert (await get_pins(guest, zoom=12))["truncated"] is is_truncated


@pytest.mark.parametrize(
    ("count", "pin_count", "cluster_counts"), [(200, 200, []), (201, 0, [201])]
)
async def test_matches_are_clustered_above_200(runtime, guest, count, pin_count, cluster_counts):
    await store_organizations(runtime, count)

    page = await get_pins(guest, zoom=12)

    assert (len(page["items"]), get_cluster_counts(page)) == (pin_count, cluster_counts)


async def test_cluster_lies_at_the_mean_position(runtime, guest):
    await store_organizations(runtime, 100, lat=51.100, lng=71.400)
    await store_organizations(runtime, 300, lat=51.104, lng=71.408)

    page = await get_pins(guest, zoom=8)

    assert page["clusters"] == [pytest.approx({"lat": 51.103, "lng": 71.406, "count": 400})]


@pytest.mark.parametrize("offset_position", [{"lat": 51.104}, {"lng": 71.408}])
async def test_cluster_splits_at_a_higher_zoom(runtime, guest, offset_position):
    await store_organizations(runtime, 100)
    await store_organizations(runtime, 300, **offset_position)

    assert get_cluster_counts(await get_pins(guest, zoom=15)) == [100, 300]


async def test_single_match_of_a_cell_is_a_whole_pin(runtime, guest):
    await store_organizations(runtime, 300)
    await store_organizations(runtime, 1, name="Аэропорт", lat=51.02, lng=71.46)
    expected_pins = (await get_pins(guest, q="аэропорт"))["items"]

    page = await get_pins(guest, zoom=12)

    assert (page["items"], get_cluster_counts(page)) == (expected_pins, [300])


async def test_clusters_count_only_the_matches(runtime, guest):
    await store_organizations(runtime, 250, name="Кафе")
    await store_organizations(runtime, 50, name="Склад")

    assert get_cluster_counts(await get_pins(guest, q="кафе", zoom=12)) == [250]


@pytest.mark.parametrize("zoom", [-1, 23, 12.5])
async def test_invalid_zoom_is_named(guest, zoom):
    response = await guest.get("/organizations/pins", params={"zoom": zoom})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["zoom"])
