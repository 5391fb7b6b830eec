import pytest

from tests.support.media import create_approved_media, create_media
from tests.support.openapi import OPERATIONS
from tests.support.organizations import create_organization, post_review
from tests.support.rates import PUSH_TOKEN, subscribe_user
from tests.support.responses import get_item_values, get_json

OWNER_EMAIL = "owner@example.com"


@pytest.fixture
async def owner(sign_in):
    return await sign_in(OWNER_EMAIL)


@pytest.fixture
async def organization(editor, owner):
    """An organization that `owner`, who has one record of every kind, has reviewed."""
    organization = await create_organization(editor)
    await post_review(owner, organization, stars=5)
    await create_approved_media(owner, editor)
    await create_media(owner)
    await subscribe_user(owner)
    await owner.put(f"/me/favorites/{organization['id']}")
    await owner.put(f"/me/blocks/{editor.user_id}")
    return organization


@pytest.mark.parametrize("reader_email", ["user@example.com", "editor@example.com"])
async def test_no_read_returns_the_email_or_push_token_of_another_user(
    organization, owner, user, editor, reader_email
):
    reader = editor if reader_email.startswith("editor") else user
    await reader.put(f"/me/blocks/{owner.user_id}")
    blocks = await reader.get("/me/blocks")
    await reader.delete(f"/me/blocks/{owner.user_id}")
    paths = [
        path.replace("{id}", organization["id"]) for method, path in OPERATIONS if method == "GET"
    ]

    responses = [blocks] + [await reader.get(path) for path in paths]

    assert [
        response.url.path
        for response in responses
        if OWNER_EMAIL in response.text or PUSH_TOKEN in response.text
    ] == []


@pytest.mark.usefixtures("organization")
async def test_own_lists_hold_nothing_of_another_user(user):
    for name in ("reviews", "media", "favorites", "alerts", "blocks"):
        assert get_json(await user.get(f"/me/{name}"))["items"] == [], name


async def test_user_cannot_remove_the_favorite_of_another(organization, owner, user):
    await user.delete(f"/me/favorites/{organization['id']}")

    assert get_item_values(await owner.get("/me/favorites"), "id") == [organization["id"]]


async def test_review_cannot_be_posted_in_the_name_of_another(organization, owner, user):
    review = {"organizationId": organization["id"], "stars": 1, "userId": owner.user_id}

    get_json(await user.post("/reviews", json=review))

    assert get_item_values(await owner.get("/me/reviews"), "stars") == [5]


async def test_profile_update_ignores_email_and_id(owner, user):
    changes = {"id": owner.user_id, "email": "other@example.com", "displayName": "Имя"}

    account = get_json(await user.patch("/me", json=changes))

    assert (account["id"], account["email"]) == (user.user_id, "user@example.com")


@pytest.mark.parametrize("kind", ["reviews", "media"])
@pytest.mark.usefixtures("organization")
async def test_suspended_user_cannot_report(owner, user, editor, kind):
    item_id = get_item_values(await owner.get(f"/me/{kind}"), "id")[0]
    await editor.put(f"/editor/users/{user.user_id}/suspension")

    assert (await user.post(f"/{kind}/{item_id}/reports")).json()["code"] == "user_suspended"


async def test_suspended_user_cannot_lift_their_suspension(user, editor):
    await editor.put(f"/editor/users/{user.user_id}/suspension")

    await user.patch("/me", json={"isSuspended": False, "displayName": "Имя"})

    assert get_json(await user.get("/me"))["isSuspended"] is True


async def test_suspended_user_can_delete_their_account(user, editor):
    await editor.put(f"/editor/users/{user.user_id}/suspension")

    assert (await user.delete("/me")).status_code == 204
