"""Keyset pagination on (time, id), through bind parameters so that a statement can be prebuilt."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import CursorResult, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import InstrumentedAttribute

from qalada.core.pagination import PageQuery, decode_cursor
from qalada.core.schemas import Timestamp

AnySelect = Select[*tuple[Any, ...]]
TimeColumn = InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]

TIME_AND_ID: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Timestamp, UUID])


def apply_keyset(
    statement: AnySelect,
    time_column: TimeColumn,
    id_column: InstrumentedAttribute[UUID] | None = None,
    *,
    has_cursor: bool,
    descending: bool = True,
) -> AnySelect:
    """Order and limit `statement`. Execute it with `build_keyset_parameters`."""
    if id_column is None:
        id_column = time_column.class_.id
    if has_cursor:
        sort_key = tuple_(time_column, id_column)
        cursor = tuple_(bindparam("cursor_time"), bindparam("cursor_id"))
        statement = statement.where(sort_key < cursor if descending else sort_key > cursor)
    order = (time_column.desc(), id_column.desc()) if descending else (time_column, id_column)
    return statement.order_by(*order).limit(bindparam("row_limit"))


def build_keyset_parameters(query: PageQuery) -> dict[str, object]:
    if not query.cursor:
        return {"row_limit": query.row_limit}
    cursor_time, cursor_id = decode_cursor(query.cursor, TIME_AND_ID)
    return {"row_limit": query.row_limit, "cursor_time": cursor_time, "cursor_id": cursor_id}


async def fetch_keyset_rows(
    connection: AsyncConnection,
    statement: AnySelect,
    query: PageQuery,
    time_column: TimeColumn,
    id_column: InstrumentedAttribute[UUID] | None = None,
    *,
    descending: bool = True,
) -> CursorResult[*tuple[Any, ...]]:
    """Return the rows for the page `query` of a `statement` that is not prebuilt."""
    return await connection.execute(
        apply_keyset(
            statement, time_column, id_column, has_cursor=bool(query.cursor), descending=descending
        ),
        build_keyset_parameters(query),
    )
