"""The order in which the batches of several files run."""

from datetime import timedelta

import pytest

from qalada.features.imports import batches, jobs
from qalada.features.imports.organization_import import OrganizationImporter
from tests.support.imports import (
    IMPORTS_PATH,
    build_csv,
    build_row,
    get_import,
    get_organizations,
    import_file,
    upload_file,
)
from tests.support.responses import get_json


@pytest.fixture
def queue_file(editor, clock):
    """Return a function that uploads one row for each character of `names`."""

    async def upload_names(names, *, dry_run):
        clock.advance(timedelta(seconds=1))
        content = build_csv(*(build_row(name=name) for name in names))
        return get_json(await upload_file(editor, content, dryRun=dry_run))

    return upload_names


@pytest.fixture
def run_queue(runtime, monkeypatch):
    """Return a function that runs batches of one row and returns the rows' names in order."""
    import_rows = OrganizationImporter.import_rows

    async def run_and_record(before_batch=None):
        names = []

        async def record_and_import(importer, connection, rows, now):
            names.append(rows[0].cells["name"])
            if before_batch:
                await before_batch(names[-1])
            return await import_rows(importer, connection, rows, now)

        monkeypatch.setattr(batches, "BATCH_SIZE", 1)
        monkeypatch.setattr(OrganizationImporter, "import_rows", record_and_import)
        await jobs.run_pending_imports(runtime)
        return "".join(names)

    return run_and_record


@pytest.mark.parametrize(
    ("is_first_dry_run", "is_second_dry_run", "expected_order"),
    [
        (False, True, "a1b2c"),
        (True, False, "a1b2c"),
        (True, True, "a1b2c"),
        (False, False, "abc12"),
    ],
)
async def test_only_a_real_import_waits_for_a_real_import(
    queue_file, run_queue, is_first_dry_run, is_second_dry_run, expected_order
):
    await queue_file("abc", dry_run=is_first_dry_run)
    await queue_file("12", dry_run=is_second_dry_run)

    assert await run_queue() == expected_order


async def test_dry_run_joins_an_import_in_progress(queue_file, run_queue):
    await queue_file("abcd", dry_run=False)

    async def upload_during_first_batch(name):
        if name == "a":
            await queue_file("1", dry_run=True)

    assert await run_queue(upload_during_first_batch) == "ab1cd"


async def test_third_dry_run_waits(queue_file, run_queue):
    for names in ("ab", "12", "x"):
        await queue_file(names, dry_run=True)

    assert await run_queue() == "a1b2x"


@pytest.mark.parametrize("crashing_name", ["a", "1"])
async def test_file_that_keeps_crashing_fails_no_other(
    editor, queue_file, run_queue, crashing_name
):
    files = {
        "a": await queue_file("abcde", dry_run=False),
        "1": await queue_file("12", dry_run=True),
    }

    async def crash_batch(name):
        if name == crashing_name:
            raise MemoryError

    for _ in range(jobs.MAX_ATTEMPT_COUNT):
        with pytest.raises(MemoryError):
            await run_queue(crash_batch)
    await run_queue(crash_batch)

    statuses = {name: (await get_import(editor, file))["status"] for name, file in files.items()}
    assert statuses == {"a": "finished", "1": "finished", crashing_name: "failed"}


async def test_applied_dry_run_follows_the_imports_already_queued(editor, runtime, clock):
    dry_run = await import_file(editor, runtime, build_csv(build_row(phones="103")), dryRun=True)
    clock.advance(timedelta(minutes=1))
    await upload_file(editor, build_csv(build_row(phones="102")))
    clock.advance(timedelta(minutes=1))
    await editor.post(f"{IMPORTS_PATH}/{dry_run['id']}/apply")

    await jobs.run_pending_imports(runtime)

    [organization] = await get_organizations(editor)
    assert organization["phones"] == ["103"]
