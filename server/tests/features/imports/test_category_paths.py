import pytest

from tests.support.imports import build_csv, build_row, get_organizations, import_file
from tests.support.organizations import create_category, create_organization
from tests.support.responses import get_item_values, get_json


@pytest.fixture
def import_rows(editor, runtime):
    return lambda *rows: import_file(editor, runtime, build_csv(*rows))


@pytest.fixture
async def duplicate_ids(editor):
    return [(await create_category(editor, nameRu="Еда"))["id"] for _ in range(2)]


async def get_category_names(editor):
    return sorted(get_item_values(await editor.get("/editor/categories"), "nameRu"))


async def test_missing_categories_are_created_for_accepted_rows_only(import_rows, editor):
    await import_rows(
        build_row(categories="Здоровье > Аптеки; здоровье"), build_row(name="", categories="Еда")
    )

    assert await get_category_names(editor) == ["Аптеки", "Здоровье"]


async def test_path_matches_either_language_and_flags_only_its_new_levels(import_rows, editor):
    parent = await create_category(editor, nameRu="Здоровье", nameKk="Денсаулық")
    await create_category(editor, parentId=parent["id"])

    await import_rows(build_row(categories="ЗДОРОВЬЕ > Дәріханалар; Денсаулық > Стоматологии"))

    categories = get_json(await editor.get("/editor/categories"))["items"]
    assert {item["nameRu"]: item["needsTranslation"] for item in categories} == {
        "Здоровье": False,
        "Аптеки": False,
        "Стоматологии": True,
    }


@pytest.mark.parametrize("cell", ["Еда", "Еда > Кафе", "Спорт; Еда"])
async def test_ambiguous_category_rejects_its_row(import_rows, editor, duplicate_ids, cell):
    report = await import_rows(build_row(categories=cell))

    assert (report["rejectedCount"], await get_category_names(editor)) == (1, ["Еда", "Еда"])
    assert "несколько категорий «Еда»" in report["issues"][0]["message"]


@pytest.mark.parametrize("index", [0, 1])
async def test_child_is_found_under_either_duplicate(import_rows, editor, duplicate_ids, index):
    child = await create_category(editor, nameRu="Кафе", parentId=duplicate_ids[index])

    await import_rows(build_row(categories="Еда > Кафе"))

    [organization] = await get_organizations(editor)
    assert organization["categoryIds"] == [child["id"]]


@pytest.mark.parametrize("index", [0, 1])
async def test_organization_keeps_its_duplicate_when_a_category_is_added(
    import_rows, editor, duplicate_ids, index
):
    organization = await create_organization(editor, categoryIds=[duplicate_ids[index]])

    await import_rows({"external_id": organization["id"], "categories": "Еда; Спорт"})

    [stored] = await get_organizations(editor)
    assert (len(stored["categoryIds"]), stored["categoryIds"][0]) == (2, duplicate_ids[index])


async def test_organization_in_both_duplicates_imports_back_unchanged(
    editor, runtime, duplicate_ids
):
    await create_organization(editor, categoryIds=duplicate_ids)
    export = await editor.get("/editor/organization-exports")

    assert (await import_file(editor, runtime, export.content))["unchangedCount"] == 1


async def test_category_with_a_line_break_imports_back_unchanged(editor, runtime):
    category = await create_category(editor, nameRu="Еда\nи напитки")
    await create_organization(editor, categoryIds=[category["id"]])
    export = await editor.get("/editor/organization-exports")

    assert (await import_file(editor, runtime, export.content))["unchangedCount"] == 1
