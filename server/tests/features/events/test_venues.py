import pytest

from tests.support.events import create_event
from tests.support.organizations import create_organization
from tests.support.responses import get_json


@pytest.fixture
async def organization(editor):
    return await create_organization(editor, name="Астана Опера", lat=51.12, lng=71.41)


@pytest.mark.parametrize(
    ("position", "expected_position"),
    [({}, (51.12, 71.41)), ({"lat": 51.2, "lng": 71.5}, (51.2, 71.5))],
)
async def test_own_position_overrides_the_organizations(
    editor, guest, organization, position, expected_position
):
    event = await create_event(editor, organizationId=organization["id"], **position)

    detail = get_json(await guest.get(f"/events/{event['id']}"))

    assert (detail["lat"], detail["lng"]) == expected_position


async def test_editor_form_gets_the_name_but_not_the_inherited_position(editor, organization):
    event = await create_event(editor, organizationId=organization["id"])

    assert (event["organizationName"], event["lat"]) == ("Астана Опера", None)


async def test_organization_with_an_event_cannot_be_deleted(editor, organization):
    await create_event(editor, organizationId=organization["id"])

    assert (await editor.delete(f"/editor/organizations/{organization['id']}")).status_code == 409
