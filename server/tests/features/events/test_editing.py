from uuid import uuid4

import pytest

from tests.support.events import build_event, create_event
from tests.support.responses import get_item_values


async def replace_event(editor, event, **fields):
    body = build_event(version=event["version"], **fields)
    return await editor.put(f"/editor/events/{event['id']}", json=body)


async def test_rescheduled_event_leaves_today(editor, guest):
    event = await create_event(editor)

    await replace_event(editor, event, startsAt="2027-01-12T19:00:00+05:00")

    assert get_item_values(await guest.get("/events", params={"period": "today"}), "id") == []


async def test_update_from_an_outdated_version_is_refused(editor):
    event = await create_event(editor)
    await replace_event(editor, event, title="Первая правка")

    response = await replace_event(editor, event, title="Вторая правка")

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_deleted_event_is_not_found(editor):
    event = await create_event(editor)

    await editor.delete(f"/editor/events/{event['id']}")

    assert (await editor.get(f"/editor/events/{event['id']}")).status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"endsAt": "2027-01-13T19:00:00+05:00"}, "endsAt"),
        ({"lat": 51.1}, "lng"),
        ({"lng": 71.4}, "lat"),
        ({"organizationId": str(uuid4())}, "organizationId"),
        ({"ticketUrl": "javascript:alert(1)"}, "ticketUrl"),
        ({"venueText": " "}, "venueText"),
    ],
)
async def test_invalid_field_is_named(editor, fields, expected_field):
    response = await editor.post("/editor/events", json=build_event(**fields))

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


@pytest.mark.parametrize("params", [{"status": "draft"}, {"q": "ЁЛК"}])
async def test_list_is_filtered(editor, params):
    await create_event(editor, title="Елка", status="draft")
    await create_event(editor, title="Марафон")

    assert get_item_values(await editor.get("/editor/events", params=params), "title") == ["Елка"]
