from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import Executable, Row
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import InvalidFieldsError
from qalada.core.pagination import decode_cursor, encode_cursor
from qalada.core.validation_messages import POSITION_REQUIRED
from qalada.features.organizations.hours import WeekTime
from qalada.features.organizations.service import add_computed_fields, get_week_time
from qalada.features.search.branches import FilterShape, Order, Tier
from qalada.features.search.corrections import find_correction
from qalada.features.search.pin_statements import build_cluster_statement, build_pin_statement
from qalada.features.search.projection import compute_cell_size, compute_mercator_y
from qalada.features.search.schemas import (
    Pin,
    PinCluster,
    PinPage,
    PinQuery,
    SearchFilters,
    SearchPage,
    SearchQuery,
    SearchSort,
)
from qalada.features.search.statements import build_search_statement
from qalada.features.search.text_query import parse_text_query
from qalada.runtime import Runtime

MAX_PIN_COUNT = 5000
# Tier, rating, distance and ID.
SORT_KEY: TypeAdapter[tuple[Tier, float, float, UUID]] = TypeAdapter(
    tuple[Tier, FiniteFloat, FiniteFloat, UUID]
)


async def search_organizations(
    connection: AsyncConnection, runtime: Runtime, query: SearchQuery
) -> SearchPage:
    parameters: dict[str, object] = {"row_limit": query.row_limit}
    order = Order.RATING
    if query.lat is not None and query.lng is not None:
        parameters |= {"lng": query.lng, "mercator_y": compute_mercator_y(query.lat)}
        if query.sort is SearchSort.DISTANCE:
            order = Order.DISTANCE
        elif query.tags:
            order = Order.RATING_THEN_DISTANCE
    elif query.sort is SearchSort.DISTANCE:
        raise InvalidFieldsError({"sort": POSITION_REQUIRED})

    cursor_tier = None
    if query.cursor:
        cursor_tier, rating, distance, cursor_id = decode_cursor(query.cursor, SORT_KEY)
        parameters |= {"cursor_rating": rating, "cursor_distance": distance, "cursor_id": cursor_id}

    week_time = get_week_time(runtime)
    statement = build_search_statement(get_filter_shape(query), order, cursor_tier)
    rows, corrected_query = await fetch_rows(connection, statement, parameters, query, week_time)
    next_cursor = None
    if len(rows) > query.limit:
        last_row = rows[query.limit - 1]
        next_cursor = encode_cursor(
            (last_row.tier, last_row.rating, last_row.distance, last_row.id)
        )
    items = [add_computed_fields(row, week_time) for row in rows[: query.limit]]
    return SearchPage.model_validate(
        {"items": items, "next_cursor": next_cursor, "corrected_query": corrected_query}
    )


async def list_pins(connection: AsyncConnection, runtime: Runtime, query: PinQuery) -> PinPage:
    parameters = query.model_dump(include={"south", "north", "west", "east"})
    parameters["row_limit"] = MAX_PIN_COUNT + 1
    if query.zoom is None:
        statement = build_pin_statement(get_filter_shape(query))
    else:
        statement = build_cluster_statement(get_filter_shape(query))
        parameters["cell_size"] = compute_cell_size(query.zoom)

    week_time = get_week_time(runtime)
    rows, corrected_query = await fetch_rows(connection, statement, parameters, query, week_time)
    pins, clusters = [], []
    for count, lat, lng, pin_id, name, icon, open_bounds in rows:
        if count == 1:
            pins.append(Pin(pin_id, name, lat, lng, icon, week_time.get_open_status(open_bounds)))
        else:
            clusters.append(PinCluster(lat, lng, count))
    return PinPage(
        items=pins[:MAX_PIN_COUNT],
        clusters=clusters,
        truncated=len(pins) + sum(cluster.count for cluster in clusters) > MAX_PIN_COUNT,
        corrected_query=corrected_query,
    )


def get_filter_shape(filters: SearchFilters) -> FilterShape:
    return FilterShape(
        has_text=bool(filters.q),
        has_tags=bool(filters.tags),
        has_category=filters.category_id is not None,
        open_now=filters.open_now,
    )


async def fetch_rows(
    connection: AsyncConnection,
    statement: Executable,
    parameters: Mapping[str, object],
    filters: SearchFilters,
    week_time: WeekTime,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Run `statement`, and again with a corrected text if it finds nothing.

    Return the rows and the corrected text, if they are its results.
    """

    async def search_text(text: str) -> Sequence[Row[*tuple[Any, ...]]]:
        filter_parameters = {
            "tags": filters.tags,
            "category_ids": [filters.category_id],
            "minute": week_time.minute,
            **vars(parse_text_query(text, filters.mode)),
        }
        return (await connection.execute(statement, {**parameters, **filter_parameters})).all()

    rows = await search_text(filters.q)
    if rows or not filters.q:
        return rows, None
    corrected_query = await find_correction(connection, filters.q, filters.mode)
    return (await search_text(corrected_query) if corrected_query else rows), corrected_query
