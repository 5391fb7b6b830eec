import csv
import io

from openpyxl import Workbook

from qalada.features.geocoding.service import AddressRecord, store_addresses
from qalada.features.imports.jobs import run_pending_imports
from tests.support.responses import get_all_items, get_json

IMPORTS_PATH = "/editor/organization-imports"


def build_row(**cells):
    return {"name": "Шипа", "address": "Достык, 1", "lat": "51.128", "lng": "71.43"} | cells


def build_csv(*rows):
    output = io.StringIO()
    writer = csv.DictWriter(output, list(dict.fromkeys(key for row in rows for key in row)))
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode()


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


async def upload_file(editor, content, **params):
    return await editor.post(IMPORTS_PATH, params=params, files={"file": ("table.csv", content)})


async def get_import(editor, organization_import, **options):
    return get_json(await editor.get(f"{IMPORTS_PATH}/{organization_import['id']}", **options))


async def import_file(editor, runtime, content, **params):
    """Upload `content`, run the worker's job and return the report."""
    queued = get_json(await upload_file(editor, content, **params))
    await run_pending_imports(runtime)
    return await get_import(editor, queued)


async def get_organizations(editor, **params):
    summaries = await get_all_items(editor, "/editor/organizations", **params)
    return [
        get_json(await editor.get(f"/editor/organizations/{summary['id']}"))
        for summary in sorted(summaries, key=lambda summary: summary["name"])
    ]


async def create_addresses(runtime, *values):
    async with runtime.database.begin() as connection:
        await store_addresses(connection, [AddressRecord(*value) for value in values])
