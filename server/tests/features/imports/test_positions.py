import pytest

from tests.support.imports import build_csv, get_organizations, import_file
from tests.support.organizations import create_organization

OUTSIDE_CITY = {"lat": 43.24, "lng": 76.89}


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
async def test_organization_outside_the_city_imports_back_unchanged(editor, runtime, file_format):
    await create_organization(editor, **OUTSIDE_CITY)
    export = await editor.get("/editor/organization-exports", params={"format": file_format})

    report = await import_file(editor, runtime, export.content)

    assert (report["unchangedCount"], report["issues"]) == (1, [])


async def test_import_moves_no_organization_out_of_the_city(editor, runtime):
    organization = await create_organization(editor)

    await import_file(
        editor, runtime, build_csv({"external_id": organization["id"]} | OUTSIDE_CITY)
    )

    assert await get_organizations(editor) == [organization]
