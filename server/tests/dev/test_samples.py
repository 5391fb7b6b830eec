from sqlalchemy import func, select

from dev.samples import load_sample_content
from qalada.models.base import Base

SAMPLE_TABLES = (
    "addresses",
    "categories",
    "events",
    "favorites",
    "media_items",
    "news_items",
    "office_rates",
    "organizations",
    "rate_alerts",
    "review_reports",
    "reviews",
    "tags",
)


async def count_rows(database):
    async with database.connect() as connection:
        return {
            name: await connection.scalar(select(func.count()).select_from(table))
            for name, table in Base.metadata.tables.items()
        }


async def test_samples_are_loaded_only_into_an_empty_database(runtime):
    await load_sample_content(runtime)
    row_counts = await count_rows(runtime.database)

    await load_sample_content(runtime)

    assert [name for name in SAMPLE_TABLES if row_counts[name] == 0] == []
    assert await count_rows(runtime.database) == row_counts
