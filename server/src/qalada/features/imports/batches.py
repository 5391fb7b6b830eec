"""Feeds a table to an importer in transactions of bounded size."""

from collections.abc import Iterator
from itertools import islice

from sqlalchemy import text

from qalada.core.database import Database
from qalada.features.imports.tables import TableRow
from qalada.models.base import Base

BATCH_SIZE = 1000


def split_batches(rows: Iterator[TableRow]) -> Iterator[list[TableRow]]:
    while batch := list(islice(rows, BATCH_SIZE)):
        yield batch


async def vacuum_tables(database: Database, *models: type[Base]) -> None:
    """Refresh the planner's statistics; until then, searches of new rows are many times slower."""
    table_names = ", ".join(model.__tablename__ for model in models)
    async with database.connect() as connection:
        await connection.execute(text(f"VACUUM ANALYZE {table_names}"))
