from uuid import uuid4

import pytest

from tests.support.organizations import create_organization, post_review
from tests.support.responses import get_all_items, get_item_values


@pytest.fixture
async def reviews_path(editor):
    organization = await create_organization(editor)
    await post_review(editor, organization)
    return f"/organizations/{organization['id']}/reviews"


async def test_block_hides_reviews_from_the_blocker_only(user, editor, guest, reviews_path):
    await user.put(f"/me/blocks/{editor.user_id}")

    assert get_item_values(await user.get("/me/blocks"), "userId") == [editor.user_id]
    assert get_item_values(await user.get(reviews_path), "userId") == []
    assert get_item_values(await guest.get(reviews_path), "userId") == [editor.user_id]


async def test_unblocking_shows_the_reviews_again(user, editor, reviews_path):
    await user.put(f"/me/blocks/{editor.user_id}")

    await user.delete(f"/me/blocks/{editor.user_id}")

    assert get_item_values(await user.get(reviews_path), "userId") == [editor.user_id]


async def test_user_cannot_block_themselves(user):
    assert (await user.put(f"/me/blocks/{user.user_id}")).status_code == 422


async def test_unknown_user_cannot_be_blocked(user):
    assert (await user.put(f"/me/blocks/{uuid4()}")).status_code == 404


async def test_pages_cover_blocks_with_equal_times(user, sign_in):
    ids = [(await sign_in(f"author{index}@example.com")).user_id for index in range(3)]
    for user_id in ids:
        await user.put(f"/me/blocks/{user_id}")

    items = await get_all_items(user, "/me/blocks", limit=1)

    assert [item["userId"] for item in items] == sorted(ids, reverse=True)
