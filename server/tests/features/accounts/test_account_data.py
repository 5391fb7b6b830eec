import pytest
from sqlalchemy import insert

from qalada.models.alert import PushTicket
from qalada.models.base import Base
from tests.support.events import create_event
from tests.support.media import (
    build_video,
    create_approved_media,
    create_media,
    list_stored_files,
)
from tests.support.news import create_article
from tests.support.organizations import create_organization, post_review
from tests.support.rates import PUSH_TOKEN, put_alert
from tests.support.responses import get_item_values, get_json


@pytest.fixture
async def organization(editor):
    return await create_organization(editor)


@pytest.fixture
async def active_user(user, editor, organization, runtime):
    """Has a row in every table that holds personal data."""
    editor_review = await post_review(editor, organization, stars=5)
    editor_item = await create_approved_media(editor, editor)
    await post_review(user, organization, stars=1)
    await create_approved_media(user, editor)
    await create_media(user, build_video())
    for response in (
        await user.patch("/me", json={"pushToken": PUSH_TOKEN}),
        await put_alert(user),
        await user.put(f"/me/favorites/{organization['id']}"),
        await user.post(f"/reviews/{editor_review['id']}/reports"),
        await user.post(f"/media/{editor_item['id']}/reports"),
        await user.put(f"/me/blocks/{editor.user_id}"),
        await editor.put(f"/me/blocks/{user.user_id}"),
        await user.post("/auth/codes", json={"email": "user@example.com"}),
    ):
        response.raise_for_status()
    async with runtime.database.begin() as connection:
        await connection.execute(
            insert(PushTicket).values(id="ticket", push_token=PUSH_TOKEN, sent_at=runtime.now)
        )
    return user


async def find_tables_containing(database, values):
    async with database.connect() as connection:
        contents = {
            name: str((await connection.execute(table.select())).all())
            for name, table in Base.metadata.tables.items()
        }
    return [name for name, rows in contents.items() if any(value in rows for value in values)]


async def test_summary_counts_the_users_own_data(active_user):
    assert get_json(await active_user.get("/me/summary")) == {
        "favoriteCount": 1,
        "reviewCount": 1,
        "mediaCount": 2,
        "alertCount": 1,
        "blockCount": 1,
    }


async def test_deletion_leaves_no_row_of_the_user(active_user, database):
    await active_user.delete("/me")

    identifiers = [active_user.user_id, "user@example.com", PUSH_TOKEN]
    assert await find_tables_containing(database, identifiers) == []


async def test_deletion_leaves_only_the_files_of_other_users(active_user, editor, settings):
    await active_user.delete("/me")

    remaining_ids = {path.parent.name for path in list_stored_files(settings)}
    assert remaining_ids == set(get_item_values(await editor.get("/me/media"), "id"))


async def test_deletion_recounts_ratings(active_user, guest, organization):
    await active_user.delete("/me")

    stored = get_json(await guest.get(f"/organizations/{organization['id']}"))
    assert (stored["ratingAverage"], stored["ratingCount"]) == ("5.0", 1)


async def test_deletion_revokes_every_session(user, sign_in):
    second_phone = await sign_in("user@example.com")

    await user.delete("/me")

    assert [(await client.get("/me")).status_code for client in (user, second_phone)] == [401, 401]


@pytest.mark.parametrize(("path", "create"), [("/news", create_article), ("/events", create_event)])
async def test_editorial_content_outlives_its_author(editor, guest, path, create):
    item = await create(editor)

    (await editor.delete("/me")).raise_for_status()

    assert get_item_values(await guest.get(path), "id") == [item["id"]]
