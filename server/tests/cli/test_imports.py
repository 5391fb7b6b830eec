import asyncio

import pytest
from typer.testing import CliRunner

from qalada.cli import app
from tests.support.imports import build_csv, build_row, get_organizations
from tests.support.responses import get_item_values

ADDRESS = {"street": "улица Достык", "house": "1", "lat": "51.2", "lng": "71.4"}


@pytest.fixture
def run_import(runtime, tmp_path):
    async def run_command(command, content, *options):
        path = tmp_path / "table.csv"
        path.write_bytes(content)
        environment = {"DATABASE_URL": runtime.settings.database_url}
        arguments = [command, str(path), *options]
        return await asyncio.to_thread(CliRunner().invoke, app, arguments, env=environment)

    return run_command


async def test_clean_file_exits_with_success(run_import):
    result = await run_import("import-organizations", build_csv(build_row()))

    assert result.exit_code == 0
    assert result.stdout == "Organizations: 1 created, 0 updated, 0 unchanged, 0 rejected.\n"


async def test_rejected_row_is_named_and_the_others_are_imported(run_import, editor):
    result = await run_import("import-organizations", build_csv(build_row(), build_row(name="")))

    assert (result.exit_code, len(await get_organizations(editor))) == (1, 1)
    assert result.stdout.startswith("Row 3: error: «Название»")


async def test_dry_run_stores_nothing(run_import, editor):
    result = await run_import("import-organizations", build_csv(build_row()), "--dry-run")

    assert "1 created" in result.stdout
    assert await get_organizations(editor) == []


async def test_unusable_file_exits_with_its_cause(run_import):
    result = await run_import("import-addresses", build_csv(build_row()))

    assert result.exit_code == 1
    assert "Улица, Дом, Широта, Долгота" in result.stderr


async def test_second_address_import_moves_a_house_and_keeps_its_aliases(run_import, editor):
    await run_import("import-addresses", build_csv(ADDRESS | {"street_aliases": "Дружбы; Dostyq"}))

    await run_import("import-addresses", build_csv(ADDRESS | {"lat": "51.3"}))

    response = await editor.get("/editor/geocode", params={"address": "Дружбы 1"})
    assert get_item_values(response, "lat") == [51.3]


@pytest.mark.parametrize(
    "cells", [{"house": ""}, {"street": "я" * 201}, {"lat": "", "lng": ""}, {"lat": "43.24"}]
)
async def test_invalid_address_row_is_rejected(run_import, cells):
    result = await run_import("import-addresses", build_csv(ADDRESS, ADDRESS | cells))

    assert result.exit_code == 1
    assert result.stdout.endswith("Addresses: 1 stored, 1 rejected.\n")


@pytest.mark.parametrize("house", ["12.янв", "янв.45", "2027-01-12"])
async def test_house_number_that_became_a_date_is_rejected(run_import, house):
    result = await run_import("import-addresses", build_csv(ADDRESS | {"house": house}))

    assert result.stdout.startswith(f"Row 2: error: Таблица превратила значение в дату «{house}»")


async def test_house_number_loses_a_zero_fraction(run_import, editor):
    await run_import("import-addresses", build_csv(ADDRESS | {"house": "12.0"}))

    response = await editor.get("/editor/geocode", params={"address": "Достык 12"})
    assert get_item_values(response, "label") == ["улица Достык, 12"]
