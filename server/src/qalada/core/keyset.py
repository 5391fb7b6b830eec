"""Keyset pagination on (time, id), through bind parameters so that a statement can be prebuilt."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from qalada.core.pagination import TIME_AND_ID, PageQuery, decode_cursor


def apply_keyset(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None],
    *,
    has_cursor: bool,
    descending: bool = True,
) -> Select[*tuple[Any, ...]]:
    """Order and limit `statement`. Execute it with `build_keyset_parameters`."""
    id_column: InstrumentedAttribute[UUID] = time_column.class_.id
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
