from sqlalchemy import ColumnElement, cast, select
from sqlalchemy.dialects.postgresql import TSQUERY

from qalada.models.organization import Organization


def matches_tsquery(tsquery: str | ColumnElement[str]) -> ColumnElement[bool]:
    # A cast, unlike `to_tsquery`, does not depend on the database's locale.
    return Organization.search_vector.bool_op("@@")(cast(tsquery, TSQUERY))


def matches_tsquery_by_index(tsquery: ColumnElement[str]) -> ColumnElement[bool]:
    """Hide `tsquery` in a subquery, so that the planner assumes few matches and uses GIN.

    With the real estimate, two frequent words that seldom occur together get a sequential scan.
    """
    return matches_tsquery(select(cast(tsquery, TSQUERY)).scalar_subquery())
