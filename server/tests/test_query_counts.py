"""A list route runs the same number of queries for one row as for several."""

import pytest
from sqlalchemy import event

from qalada.features.official_rates.service import save_rates
from qalada.integrations.national_bank import BankRate
from qalada.models.quote import QuoteSymbol
from tests.support.events import create_event
from tests.support.imports import build_csv, build_row, create_addresses, upload_file
from tests.support.media import create_approved_media, create_media
from tests.support.news import create_article
from tests.support.organizations import create_category, post_review
from tests.support.rates import build_entry, create_office, put_alert, put_rates, record_quotes
from tests.support.responses import get_json

CURRENCIES = ("USD", "EUR", "RUB")
STREET_TYPES = ("улица", "проспект", "переулок")
QUERY_STRINGS = {
    "/editor/geocode": "?address=Достык, 1",
    "/editor/moderation/reviews": "?status=visible",
    "/editor/users": "?suspended=true",
}


def list_page_paths(openapi):
    """Return the path of every GET route whose response has `items`."""

    def has_items(operation):
        content = operation["responses"]["200"].get("content", {}).get("application/json", {})
        name = content.get("schema", {}).get("$ref", "").rpartition("/")[2]
        return "items" in openapi["components"]["schemas"].get(name, {}).get("properties", {})

    return [
        path for path, item in openapi["paths"].items() if "get" in item and has_items(item["get"])
    ]


@pytest.fixture
async def office(editor):
    return await create_office(editor)


@pytest.fixture
def add_rows(runtime, editor, sign_in, office):
    """Return a function that adds at least one row to every list that `editor` reads."""

    async def add(index):
        currency, symbol = CURRENCIES[index], list(QuoteSymbol)[index]
        category = await create_category(editor, nameRu=f"Раздел {index}")
        other = await create_office(editor, categoryIds=[category["id"]], tags=[f"тег {index}"])
        author = await sign_in(f"author{index}@example.com")
        suspended = await sign_in(f"suspended{index}@example.com")
        await post_review(author, office)
        await post_review(editor, other)
        await create_article(editor)
        await create_event(editor, organizationId=other["id"])
        await create_approved_media(author, editor)
        await create_media(editor)
        await create_addresses(
            runtime, (f"{STREET_TYPES[index]} Достык", "1", 51.1 + index / 10, 71.4)
        )
        await record_quotes(runtime, {60 * (index + 1): "470"})
        await record_quotes(runtime, {0: "470"}, symbol)
        for response in (
            await put_rates(editor, build_entry(office, currency=currency)),
            await put_alert(editor, symbol=symbol),
            await upload_file(editor, build_csv(build_row())),
            await editor.put(f"/me/favorites/{other['id']}"),
            await editor.put(f"/me/blocks/{suspended.user_id}"),
            await editor.put(f"/editor/users/{suspended.user_id}/suspension"),
        ):
            response.raise_for_status()
        rate = BankRate(
            rate_date=runtime.now.date(),
            title=currency,
            fullname=currency,
            description="469",
            quant=1,
        )
        async with runtime.database.begin() as connection:
            await save_rates(connection, [rate])

    return add


@pytest.fixture
def statements(database):
    executed = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        executed.append(statement)

    event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement)
    yield executed
    event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)


async def test_no_list_runs_more_queries_for_more_rows(app, editor, office, add_rows, statements):
    async def count_rows_and_queries():
        row_counts, query_counts = {}, {}
        for path in list_page_paths(app.openapi()):
            statements.clear()
            url = path.format(id=office["id"], symbol="USDKZT") + QUERY_STRINGS.get(path, "")
            row_counts[path] = len(get_json(await editor.get(url))["items"])
            query_counts[path] = len(statements)
        return row_counts, query_counts

    await add_rows(0)
    first_row_counts, first_query_counts = await count_rows_and_queries()
    await add_rows(1)
    await add_rows(2)
    row_counts, query_counts = await count_rows_and_queries()

    assert [path for path in row_counts if not 0 < first_row_counts[path] < row_counts[path]] == []
    assert min(query_counts.values()) > 0
    assert query_counts == first_query_counts
