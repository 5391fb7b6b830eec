"""Matches on both sides of the row at which an index walk stops."""

from random import Random

import pytest
from sqlalchemy import update

from qalada.features.organizations.indexing import OrganizationRecord
from qalada.features.organizations.storage import has_id_in, write_organizations
from qalada.models.organization import Organization
from tests.support.responses import get_all_items

POSITION = {"lat": 51.0, "lng": 71.4}
ORGANIZATION_COUNT = 2600
MATCH_INTERVAL = 100
RATING_SUMS = (5, 5, 5, 4, 0)


@pytest.fixture
async def matches(runtime):
    """Return the rating and record of each match. Latitude rises with the index."""
    records = [
        OrganizationRecord(
            name="Склад" if index % MATCH_INTERVAL else "Кафе",
            address="Достык, 1",
            lat=51 + index // 200 / 100,
            lng=71.4,
            tags=[] if index % MATCH_INTERVAL else ["wi-fi"],
        )
        for index in range(ORGANIZATION_COUNT)
    ]
    ratings = Random(0).choices(RATING_SUMS, k=ORGANIZATION_COUNT)
    rated_records = list(zip(ratings, records, strict=True))
    async with runtime.database.begin() as connection:
        await write_organizations(connection, records, runtime.now)
        for rating_sum in set(RATING_SUMS):
            ids = [record.id for rating, record in rated_records if rating == rating_sum]
            await connection.execute(
                update(Organization).where(has_id_in(ids)).values(rating_sum=rating_sum)
            )
    return rated_records[::MATCH_INTERVAL]


def sort_by_rating(rating, record):
    return -rating, -record.id.int


def sort_by_rating_then_distance(rating, record):
    return -rating, record.lat, -record.id.int


def sort_by_distance(_rating, record):
    return record.lat, record.id.int


@pytest.mark.parametrize(
    ("params", "get_sort_key"),
    [
        ({"q": "каф"}, sort_by_rating),
        ({"tags": "wi-fi"}, sort_by_rating),
        ({"tags": "wi-fi"} | POSITION, sort_by_rating_then_distance),
        ({"q": "каф", "sort": "distance"} | POSITION, sort_by_distance),
        ({"tags": "wi-fi", "sort": "distance"} | POSITION, sort_by_distance),
    ],
)
async def test_pages_list_every_match_in_order(matches, guest, params, get_sort_key):
    expected_ids = [
        str(record.id) for _, record in sorted(matches, key=lambda match: get_sort_key(*match))
    ]

    # The first page is filled by the walk, by the top-rated matches, and by all matches.
    for limit in (3, 12, 24):
        items = await get_all_items(guest, "/organizations", limit=limit, **params)

        assert [item["id"] for item in items] == expected_ids
