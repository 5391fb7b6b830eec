"""A write whose account is deleted after the request was authenticated."""

import pytest

from qalada.features.accounts.deletion import delete_account
from qalada.features.auth import dependencies
from qalada.models.user import Role
from tests.support.events import build_event
from tests.support.imports import build_csv, build_row, upload_file
from tests.support.media import create_approved_media, post_media
from tests.support.news import build_article
from tests.support.organizations import post_review
from tests.support.rates import build_entry, create_office, put_alert, put_rates

WRITES = {
    "profile": lambda client, _: client.patch("/me", json={"displayName": "Имя"}),
    "alert": lambda client, _: put_alert(client),
    "upload": lambda client, _: post_media(client),
    "review": lambda client, stored: client.post(
        "/reviews", json={"organizationId": stored["office"]["id"], "stars": 5}
    ),
    "review report": lambda client, stored: client.post(
        f"/reviews/{stored['review']['id']}/reports"
    ),
    "media report": lambda client, stored: client.post(f"/media/{stored['media']['id']}/reports"),
    "favorite": lambda client, stored: client.put(f"/me/favorites/{stored['office']['id']}"),
    "block": lambda client, stored: client.put(f"/me/blocks/{stored['media']['userId']}"),
    "news": lambda client, _: client.post("/editor/news", json=build_article()),
    "event": lambda client, _: client.post("/editor/events", json=build_event()),
    "rates": lambda client, stored: put_rates(client, build_entry(stored["office"])),
    "import": lambda client, _: upload_file(client, build_csv(build_row())),
}


@pytest.mark.parametrize("send_write", WRITES.values(), ids=WRITES)
async def test_write_of_a_deleted_account_is_refused(
    send_write, editor, sign_in, runtime, monkeypatch
):
    office = await create_office(editor)
    stored = {
        "office": office,
        "review": await post_review(editor, office),
        "media": await create_approved_media(editor, editor),
    }
    client = await sign_in("leaving@example.com", Role.EDITOR)
    find_session_account = dependencies.find_session_account

    async def find_and_delete_account(connection, session_id):
        account = await find_session_account(connection, session_id)
        await delete_account(runtime, account.email)
        return account

    monkeypatch.setattr(dependencies, "find_session_account", find_and_delete_account)

    assert (await send_write(client, stored)).status_code in (401, 404)
