import asyncio
from uuid import uuid4

import pytest

from qalada.features.reviews.rules import format_rating_average
from tests.support.organizations import create_organization, post_review, update_organization
from tests.support.responses import get_all_items, get_item_values, get_json


@pytest.fixture
async def organization(editor):
    return await create_organization(editor, name="Шипа")


@pytest.fixture
async def review(user, organization):
    return await post_review(user, organization, stars=4)


@pytest.fixture
def create_users(sign_in):
    async def create(count):
        return [await sign_in(f"resident{number}@example.com") for number in range(count)]

    return create


async def get_detail(client, organization):
    return get_json(await client.get(f"/organizations/{organization['id']}"))


async def get_rating(client, organization):
    detail = await get_detail(client, organization)
    return detail["ratingAverage"], detail["ratingCount"]


async def get_public_reviews(client, organization):
    return await get_all_items(client, f"/organizations/{organization['id']}/reviews", limit=7)


async def get_queued_report_counts(editor):
    return get_item_values(await editor.get("/editor/moderation/reviews"), "reportCount")


async def moderate_review(editor, review, status):
    return await editor.put(f"/editor/moderation/reviews/{review['id']}", json={"status": status})


async def report_review(reporters, review):
    for reporter in reporters:
        assert (await reporter.post(f"/reviews/{review['id']}/reports")).status_code == 204


@pytest.mark.parametrize(
    ("rating_sum", "count", "expected"), [(17, 4, "4.3"), (4, 1, "4.0"), (0, 0, None)]
)
def test_average_rounds_half_up(rating_sum, count, expected):
    assert format_rating_average(rating_sum, count) == expected


async def test_second_review_replaces_the_first(user, organization, review):
    edited = await post_review(user, organization, stars=2)

    assert edited["id"] == review["id"]
    assert await get_rating(user, organization) == ("2.0", 1)
    assert (await get_detail(user, organization))["starCounts"] == [0, 1, 0, 0, 0]


async def test_deleted_review_leaves_the_rating(user, organization, review):
    await user.delete(f"/reviews/{review['id']}")

    assert await get_rating(user, organization) == (None, 0)


async def test_organization_edit_keeps_the_rating(editor, organization, review):
    assert (await update_organization(editor, organization, name="Арман"))["ratingSum"] == 4


async def test_only_the_author_deletes_a_review(editor, review):
    assert (await editor.delete(f"/reviews/{review['id']}")).status_code == 404


async def test_reviewed_organization_cannot_be_deleted(editor, organization, review):
    response = await editor.delete(f"/editor/organizations/{organization['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "organization_in_use")


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"text": "я" * 1000}, 200),
        ({"text": "я" * 1001}, 422),
        ({"stars": 0}, 422),
        ({"stars": 6}, 422),
        ({"organizationId": str(uuid4())}, 404),
    ],
)
async def test_review_is_validated(user, organization, fields, expected_status):
    body = {"organizationId": organization["id"], "stars": 5} | fields

    assert (await user.post("/reviews", json=body)).status_code == expected_status


async def test_archived_organization_takes_no_reviews(editor, user):
    archived = await create_organization(editor, isArchived=True)

    response = await user.post("/reviews", json={"organizationId": archived["id"], "stars": 5})

    assert response.status_code == 409


async def test_suspended_user_cannot_post(editor, user, organization):
    await editor.put(f"/editor/users/{user.user_id}/suspension")

    response = await user.post("/reviews", json={"organizationId": organization["id"], "stars": 5})

    assert response.status_code == 403


async def test_51st_review_of_a_day_is_refused(user, organization):
    for _ in range(50):
        await post_review(user, organization)

    response = await user.post("/reviews", json={"organizationId": organization["id"], "stars": 5})

    assert response.status_code == 429


async def test_own_reviews_are_filtered_by_organization(editor, user, organization, review):
    await post_review(user, await create_organization(editor))
    await post_review(editor, organization)

    response = await user.get("/me/reviews", params={"organizationId": organization["id"]})

    assert get_item_values(response, "organizationName") == ["Шипа"]


async def test_reviews_of_unknown_organization_are_not_found(guest):
    assert (await guest.get(f"/organizations/{uuid4()}/reviews")).status_code == 404


async def test_author_and_repeated_reports_do_not_count(editor, user, review, create_users):
    await report_review([user, *await create_users(2) * 2], review)

    assert await get_queued_report_counts(editor) == []


async def test_reported_review_is_queued_and_still_counted(
    editor, organization, review, create_users
):
    await report_review(await create_users(3), review)

    assert await get_queued_report_counts(editor) == [3]
    assert len(await get_public_reviews(editor, organization)) == 1
    assert await get_rating(editor, organization) == ("4.0", 1)


async def test_keeping_a_review_clears_its_reports(editor, review, create_users):
    reporters = await create_users(4)
    await report_review(reporters[:3], review)

    await moderate_review(editor, review, "visible")
    await report_review(reporters[3:], review)

    assert await get_queued_report_counts(editor) == []


@pytest.mark.parametrize("is_deleted_first", [False, True])
async def test_hidden_review_stays_hidden(editor, user, organization, review, is_deleted_first):
    await moderate_review(editor, review, "hidden")
    if is_deleted_first:
        await user.delete(f"/reviews/{review['id']}")

    await post_review(user, organization, stars=1)

    assert get_item_values(await user.get("/me/reviews"), "status") == ["hidden"]
    assert await get_public_reviews(editor, organization) == []
    assert await get_rating(editor, organization) == (None, 0)


async def test_40_concurrent_operations_equal_a_recount(editor, organization, create_users):
    authors = await create_users(30)
    reviews = [await post_review(author, organization, stars=3) for author in authors[:20]]

    await asyncio.gather(
        *(post_review(author, organization, stars=5) for author in authors[20:]),
        *(post_review(author, organization, stars=1) for author in authors[:10]),
        *(moderate_review(editor, review, "hidden") for review in reviews[5:15]),
        *(authors[index].delete(f"/reviews/{reviews[index]['id']}") for index in range(10, 20)),
    )

    detail = await get_detail(editor, organization)
    stars = [review["stars"] for review in await get_public_reviews(editor, organization)]
    assert (detail["ratingSum"], detail["ratingCount"]) == (sum(stars), len(stars)) == (55, 15)
