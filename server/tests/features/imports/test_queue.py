import asyncio
from datetime import timedelta

import pytest

from qalada.features.imports import batches, jobs, organization_import
from tests.support.imports import (
    IMPORTS_PATH,
    build_csv,
    build_row,
    get_import,
    get_organizations,
    import_file,
    upload_file,
)
from tests.support.responses import get_item_values, get_json

CONTENT = build_csv(build_row(categories="Еда"))


async def test_upload_is_queued_with_its_row_count(editor):
    response = await upload_file(editor, CONTENT)

    queued = response.json()
    assert (response.status_code, queued["status"], queued["totalRowCount"]) == (202, "pending", 1)


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [("%D2%9A%201.csv", "Қ 1.csv"), ("Қ 100%.csv", "Қ 100%.csv"), ("a%00b.csv", "a b.csv")],
)
async def test_percent_encoded_file_name_is_decoded(editor, sent_name, expected_name):
    response = await editor.post(IMPORTS_PATH, files={"file": (sent_name, CONTENT)})

    assert response.json()["fileName"] == expected_name


@pytest.mark.parametrize(
    ("line", "line_count", "expected_status", "expected_text"),
    [(b"A,B\n", 500_001, 422, "500 000"), (b"A" * 1024, 50 * 1024, 413, "50 МБ")],
    ids=["rows", "bytes"],
)
async def test_file_past_a_limit_is_refused(
    editor, line, line_count, expected_status, expected_text
):
    response = await upload_file(editor, b"name,address\n" + line * line_count)

    assert response.status_code == expected_status
    assert expected_text in response.json()["message"]


async def test_dry_run_reports_and_stores_nothing(editor, runtime):
    report = await import_file(editor, runtime, CONTENT, dryRun=True)

    assert (report["status"], report["createdCount"]) == ("finished", 1)
    assert await get_organizations(editor) == []
    assert get_json(await editor.get("/editor/categories"))["items"] == []


@pytest.mark.parametrize("request_count", [1, 2])
async def test_applied_dry_run_imports_its_file_once(editor, runtime, request_count):
    dry_run = await import_file(editor, runtime, CONTENT, dryRun=True)

    for _ in range(request_count):
        get_json(await editor.post(f"{IMPORTS_PATH}/{dry_run['id']}/apply"))
        await jobs.run_pending_imports(runtime)

    assert await get_import(editor, dry_run) == dry_run | {"dryRun": False}
    assert len(await get_organizations(editor)) == 1


async def test_unfinished_dry_run_cannot_be_applied(editor):
    dry_run = get_json(await upload_file(editor, CONTENT, dryRun=True))

    assert (await editor.post(f"{IMPORTS_PATH}/{dry_run['id']}/apply")).status_code == 409


async def test_report_is_in_the_language_of_the_request(editor, runtime):
    report = await import_file(editor, runtime, build_csv(build_row(lng="")))

    translated = await get_import(editor, report, headers={"Accept-Language": "kk"})

    assert translated["issues"][0]["message"] == "Ендікті де, бойлықты да көрсетіңіз."


async def test_long_report_keeps_exact_counts_and_its_errors(editor, runtime):
    rows = [build_row(name=f"№{index}", hours="?") for index in range(501)]

    report = await import_file(editor, runtime, build_csv(*rows, build_row(lng="")), dryRun=True)

    assert (report["warningCount"], report["isReportTruncated"]) == (501, True)
    assert [issue["severity"] for issue in report["issues"]] == ["warning"] * 500 + ["error"]


async def test_two_workers_import_a_file_once(editor, runtime):
    queued = get_json(await upload_file(editor, CONTENT))

    await asyncio.gather(jobs.run_pending_imports(runtime), jobs.run_pending_imports(runtime))

    report = await get_import(editor, queued)
    assert (report["createdCount"], report["processedRowCount"]) == (1, 1)


@pytest.fixture
def crashing_names(monkeypatch):
    """Makes batches of one row, and crashes the batch of each name in the returned set."""
    names = set()
    write_organizations = organization_import.write_organizations

    async def write_and_crash(connection, records, now):
        await write_organizations(connection, records, now)
        if any(record.name in names for record in records):
            raise MemoryError

    monkeypatch.setattr(batches, "BATCH_SIZE", 1)
    monkeypatch.setattr(organization_import, "write_organizations", write_and_crash)
    return names


async def test_interrupted_import_resumes_after_its_last_batch(editor, runtime, crashing_names):
    content = build_csv(*(build_row(name=name) for name in ("А", "Б", "А")))
    queued = get_json(await upload_file(editor, content))
    crashing_names.add("Б")
    with pytest.raises(MemoryError):
        await jobs.run_pending_imports(runtime)
    crashing_names.clear()

    await jobs.run_pending_imports(runtime)

    report = await get_import(editor, queued)
    assert (report["status"], report["createdCount"], report["rejectedCount"]) == ("finished", 2, 1)


async def test_import_that_keeps_crashing_fails(editor, runtime, crashing_names):
    queued = get_json(await upload_file(editor, CONTENT))
    crashing_names.add("Шипа")
    for _ in range(jobs.MAX_ATTEMPT_COUNT):
        with pytest.raises(MemoryError):
            await jobs.run_pending_imports(runtime)

    await jobs.run_pending_imports(runtime)

    report = await get_import(editor, queued)
    assert (report["status"], bool(report["failureMessage"])) == ("failed", True)


@pytest.mark.parametrize(
    ("age", "expected_statuses"),
    [(timedelta(days=7), ["finished", "pending"]), (timedelta(days=7, seconds=1), ["pending"])],
)
async def test_finished_import_is_kept_for_a_week(editor, runtime, clock, age, expected_statuses):
    await import_file(editor, runtime, CONTENT)
    await upload_file(editor, CONTENT)
    clock.advance(age)

    await jobs.delete_old_imports(runtime)

    assert sorted(get_item_values(await editor.get(IMPORTS_PATH), "status")) == expected_statuses
