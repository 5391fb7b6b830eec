import csv
import io

import pytest
from openpyxl import load_workbook

from tests.support.imports import get_organizations, import_file, upload_file
from tests.support.organizations import create_category, create_organization

SPECIAL_CHARACTER_NAMES = [
    "=1+1",
    "+7 небо",
    "-",
    "@home",
    "'=quoted",
    "a;=1+1,@x",
    '"Ромашка", ТОО',
    "две\r\nстроки\x0bи _x0041_",
    "#N/A",
    "007",
]
HOURS = [
    {"day": 6, "open": "20:00", "close": "02:00"},
    {"day": 0, "open": "09:00", "close": "13:00"},
    {"day": 0, "open": "14:00", "close": "00:00"},
]
COMPARED_FIELDS = ["name", "address", "lat", "lng", "tags", "phones", "website", "isExchangeOffice"]


@pytest.fixture
async def organizations(editor):
    parent = await create_category(editor, nameRu="=Еда, напитки")
    child = await create_category(editor, nameRu="Кафе", parentId=parent["id"])
    for name in SPECIAL_CHARACTER_NAMES:
        await create_organization(
            editor,
            name=name,
            lat=51.123456789012345,
            categoryIds=[child["id"], parent["id"]],
            tags=["-50%", "24/7"],
            phones=["+77172000001", "103"],
            website="https://example.com/?a=1,-2",
            hours=HOURS,
            isExchangeOffice=True,
        )
    return await get_organizations(editor)


async def download_file(editor, file_format, path="/editor/organization-exports"):
    response = await editor.get(path, params={"format": file_format})
    return response.raise_for_status().content


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
async def test_export_imports_back_unchanged(editor, runtime, organizations, file_format):
    report = await import_file(editor, runtime, await download_file(editor, file_format))

    assert await get_organizations(editor) == organizations
    assert (report["unchangedCount"], report["issues"]) == (len(organizations), [])


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
async def test_export_restores_deleted_organizations(editor, runtime, organizations, file_format):
    content = await download_file(editor, file_format)
    for organization in organizations:
        await editor.delete(f"/editor/organizations/{organization['id']}")

    await import_file(editor, runtime, content)

    for restored, original in zip(await get_organizations(editor), organizations, strict=True):
        for field in [*COMPARED_FIELDS, "categoryIds", "openStatus"]:
            assert restored[field] == original[field]


async def test_archived_organization_stays_archived(editor, runtime):
    organization = await create_organization(editor, isArchived=True)
    content = await download_file(editor, "csv")
    await editor.delete(f"/editor/organizations/{organization['id']}")

    await import_file(editor, runtime, content)

    assert len(await get_organizations(editor, isArchived=True)) == 1


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
async def test_no_csv_cell_starts_a_formula(editor, organizations, delimiter):
    text = (await download_file(editor, "csv")).decode("utf_8_sig")

    rows = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter)

    assert [cell for row in rows for cell in row if cell.startswith(tuple("=+-@"))] == []


async def test_workbook_holds_only_text(editor, organizations):
    sheet = load_workbook(io.BytesIO(await download_file(editor, "xlsx"))).active

    assert {cell.data_type for row in sheet.iter_rows() for cell in row} == {"s"}


@pytest.mark.parametrize("language", ["ru", "kk"])
async def test_filled_template_imports(editor, runtime, language):
    editor.headers["Accept-Language"] = language
    content = await download_file(editor, "xlsx", "/editor/organization-template")
    workbook = load_workbook(io.BytesIO(content))
    workbook.active.append([None, "Шипа", None, None, "Достык, 1", "51,128", "71,43"])
    output = io.BytesIO()
    workbook.save(output)

    report = await import_file(editor, runtime, output.getvalue())

    assert (report["createdCount"], report["issues"]) == (1, [])


async def test_unfilled_template_is_refused(editor):
    content = await download_file(editor, "csv", "/editor/organization-template")

    assert (await upload_file(editor, content)).json()["code"] == "import_table_empty"
