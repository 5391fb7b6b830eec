from tests.support.events import create_event
from tests.support.responses import get_all_items, get_item_values, get_json


async def test_list_is_ordered_by_start(editor, guest):
    await create_event(editor, title="Позже", startsAt="2027-01-15T10:00:00Z")
    await create_event(editor, title="Раньше", startsAt="2027-01-14T10:00:00Z")

    assert get_item_values(await guest.get("/events"), "title") == ["Раньше", "Позже"]


async def test_pages_cover_events_with_equal_starts(editor, guest):
    ids = [(await create_event(editor))["id"] for _ in range(5)]

    items = await get_all_items(guest, "/events", limit=2)

    assert [item["id"] for item in items] == sorted(ids)


async def test_list_is_filtered_by_category(editor, guest):
    await create_event(editor, category="cinema")
    await create_event(editor, category="sport")

    response = await guest.get("/events", params={"category": "sport"})

    assert get_item_values(response, "category") == ["sport"]


async def test_list_has_cancelled_events_and_no_drafts(editor, guest):
    await create_event(editor, status="cancelled")
    await create_event(editor, status="draft")

    assert get_item_values(await guest.get("/events"), "status") == ["cancelled"]


async def test_only_an_editor_opens_a_draft(editor, user):
    path = f"/events/{(await create_event(editor, status='draft'))['id']}"

    assert [(await client.get(path)).status_code for client in (editor, user)] == [200, 404]


async def test_finished_event_keeps_its_link(editor, guest):
    event = await create_event(editor, startsAt="2026-12-01T10:00:00Z")

    assert (await guest.get(f"/events/{event['id']}")).status_code == 200


async def test_event_without_a_position_or_an_organization_has_no_position(editor, guest):
    event = await create_event(editor)

    detail = get_json(await guest.get(f"/events/{event['id']}"))

    assert (detail["lat"], detail["lng"]) == (None, None)
