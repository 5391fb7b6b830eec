"""The statements for the map, each built once for a shape of filters."""

from functools import cache

from sqlalchemy import Double, Executable, bindparam, case, func, literal_column, select, true

from qalada.core.keyset import AnySelect
from qalada.features.search.branches import (
    PREFIX_TSQUERY,
    ROW_LIMIT,
    Column,
    FilterShape,
    build_filters,
)
from qalada.features.search.conditions import matches_tsquery
from qalada.models.organization import Organization

# A response of this many pins is small, and lets the app pan and zoom without another request.
MAX_UNCLUSTERED_PIN_COUNT = 200
CELL_SIZE = bindparam("cell_size", type_=Double)
POSITION_COLUMNS = (Organization.lat, Organization.lng)
PIN_COLUMNS = (Organization.id, Organization.name, Organization.icon, Organization.open_bounds)


def select_matches(shape: FilterShape, *columns: Column) -> AnySelect:
    """Select the best-rated matches inside the bounds."""
    return (
        select(*columns)
        .where(
            ~Organization.is_archived,
            matches_tsquery(PREFIX_TSQUERY) if shape.has_text else true(),
            *build_filters(shape),
            Organization.lat.between(bindparam("south"), bindparam("north")),
            Organization.lng.between(bindparam("west"), bindparam("east")),
        )
        .order_by(Organization.rating.desc(), Organization.id.desc())
        .limit(ROW_LIMIT)
    )


@cache
def build_pin_statement(shape: FilterShape) -> Executable:
    """Select a row for each match, in the columns of `build_cluster_statement`."""
    return select_matches(shape, literal_column("1"), *POSITION_COLUMNS, *PIN_COLUMNS)


@cache
def build_cluster_statement(shape: FilterShape) -> Executable:
    """Select a row for each occupied grid cell: its number of matches and their mean position.

    `PIN_COLUMNS` follow, and are null unless the cell has a single match.
    """
    # An index holds these columns, so without filters the table is not read.
    matches = select_matches(
        shape, Organization.id, *POSITION_COLUMNS, Organization.mercator_y
    ).cte()
    total_count = select(func.count()).select_from(matches).correlate(None).scalar_subquery()
    cells = (
        select(
            func.count().label("match_count"),
            func.avg(matches.c.lat).label("lat"),
            func.avg(matches.c.lng).label("lng"),
            func.array_agg(matches.c.id)[1].label("first_id"),
        )
        .group_by(
            func.floor(matches.c.lng / CELL_SIZE),
            func.floor(matches.c.mercator_y / CELL_SIZE),
            case((total_count <= MAX_UNCLUSTERED_PIN_COUNT, matches.c.id)),
        )
        .subquery()
    )
    # The limit makes this a lookup for each cell. As a plain join, it scans the table.
    pin = (
        select(*PIN_COLUMNS)
        .where(cells.c.match_count == 1, Organization.id == cells.c.first_id)
        .limit(1)
        .lateral()
    )
    return select(cells.c.match_count, cells.c.lat, cells.c.lng, pin).outerjoin_from(
        cells, pin, true()
    )
