from sqlalchemy import ColumnElement, cast, select
from sqlalchemy.dialects.postgresql import TSQUERY

from qalada.models.organization import Organization


def matches_tsquery(tsquery: str | ColumnElement[str]) -> ColumnElement[bool]:
    # A cast, unlike `to_tsquery`, does not depend on the database's locale.
    return Organization.search_vector.bool_op("@@")(cast(tsquery, TSQUERY))


def matches_tsquery_by_row(tsquery: ColumnElement[str]) -> ColumnElement[bool]:
    """Like `matches_tsquery`, for rows that another condition finds.

    `IS TRUE` keeps the condition away from its index, and the subquery spares the planner a
    selectivity estimate.
    """
    return matches_tsquery(
        select(cast(tsquery, TSQUERY)).correlate_except(None).scalar_subquery()
    ).is_(True)
