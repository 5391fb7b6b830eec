from uuid import uuid4

import pytest

from tests.support.media import create_media, post_media
from tests.support.responses import get_item_values


@pytest.fixture
def suspension_path(user):
    return f"/editor/users/{user.user_id}/suspension"


async def test_suspended_user_cannot_upload(user, editor, suspension_path):
    await editor.put(suspension_path)

    response = await post_media(user)

    assert (response.status_code, response.json()["code"]) == (403, "user_suspended")


async def test_lifted_suspension_allows_uploads_again(user, editor, suspension_path):
    await editor.put(suspension_path)

    await editor.delete(suspension_path)

    assert (await post_media(user)).status_code == 201


async def test_suspended_users_are_listed(user, editor, suspension_path):
    await editor.put(suspension_path)

    response = await editor.get("/editor/users", params={"suspended": True})

    assert get_item_values(response, "id") == [user.user_id]


async def test_moderation_queue_shows_the_suspension(user, editor, suspension_path):
    await create_media(user)
    await editor.put(suspension_path)

    response = await editor.get("/editor/moderation/media")

    assert get_item_values(response, "isAuthorSuspended") == [True]


async def test_unknown_user_is_not_found(editor):
    assert (await editor.put(f"/editor/users/{uuid4()}/suspension")).status_code == 404
