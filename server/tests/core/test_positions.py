"""The city's bounds, in each route that stores a position."""

from dataclasses import replace

import pytest

from tests.support.events import build_event
from tests.support.imports import build_csv, get_organizations, import_file
from tests.support.organizations import build_organization
from tests.support.responses import get_json

BUILDERS = {"organizations": build_organization, "events": build_event}
OUTSIDE_CITY = {"lat": 43.24, "lng": 76.89}


@pytest.fixture
def create_outside_city(app, editor, runtime):
    """Return a function that stores a row at OUTSIDE_CITY, under wider bounds."""

    async def create_row(kind):
        settings = runtime.settings.model_copy(update={"city_south": 40, "city_east": 80})
        app.state.runtime = replace(runtime, settings=settings)
        row = get_json(await editor.post(f"/editor/{kind}", json=BUILDERS[kind](**OUTSIDE_CITY)))
        app.state.runtime = runtime
        return row

    return create_row


@pytest.mark.parametrize("kind", BUILDERS)
@pytest.mark.parametrize(
    ("position", "expected_text"),
    [(OUTSIDE_CITY, "за пределами города"), ({"lat": 71.43, "lng": 51.128}, "перепутаны")],
)
async def test_new_row_outside_the_city_is_refused(editor, kind, position, expected_text):
    response = await editor.post(f"/editor/{kind}", json=BUILDERS[kind](**position))

    assert response.status_code == 422
    assert expected_text in response.json()["fields"]["lat"]


@pytest.mark.parametrize("kind", BUILDERS)
async def test_move_out_of_the_city_is_refused(editor, kind):
    row = get_json(await editor.post(f"/editor/{kind}", json=BUILDERS[kind]()))

    response = await editor.put(f"/editor/{kind}/{row['id']}", json=row | OUTSIDE_CITY)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["lat"])


@pytest.mark.parametrize("kind", BUILDERS)
async def test_row_stored_outside_the_city_stays_editable(editor, create_outside_city, kind):
    row = await create_outside_city(kind)

    response = await editor.put(f"/editor/{kind}/{row['id']}", json=row)

    assert get_json(response)["version"] == 2


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
async def test_organization_stored_outside_the_city_imports_back_unchanged(
    editor, runtime, create_outside_city, file_format
):
    await create_outside_city("organizations")
    export = await editor.get("/editor/organization-exports", params={"format": file_format})

    report = await import_file(editor, runtime, export.content)

    assert (report["unchangedCount"], report["issues"]) == (1, [])


async def test_import_moves_no_organization_out_of_the_city(editor, runtime):
    row = get_json(await editor.post("/editor/organizations", json=build_organization()))

    await import_file(editor, runtime, build_csv({"external_id": row["id"]} | OUTSIDE_CITY))

    assert await get_organizations(editor) == [row]
