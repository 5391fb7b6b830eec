from sqlalchemy import ColumnElement, cast
from sqlalchemy.dialects.postgresql import TSQUERY

from qalada.models.organization import Organization


def matches_tsquery(tsquery: str | ColumnElement[str]) -> ColumnElement[bool]:
    # A cast, unlike `to_tsquery`, does not depend on the database's locale.
    return Organization.search_vector.bool_op("@@")(cast(tsquery, TSQUERY))
