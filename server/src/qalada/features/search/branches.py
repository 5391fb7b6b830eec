"""Queries for the sort keys of a page of results. Of a list, the first full one suffices."""

from dataclasses import dataclass
from enum import Enum, IntEnum, auto
from functools import cache
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
)

from qalada.features.search.conditions import matches_tsquery, matches_tsquery_by_index
from qalada.models.organization import Organization

AnySelect = Select[*tuple[Any, ...]]

# An ordered index is fastest for frequent matches, but the planner would walk all of it for
# conditions that never hold together. So a walk stops here, and a GIN index finds the rest.
MAX_WALKED_ROW_COUNT = 2000


class Tier(IntEnum):
    """Text results come in this order."""

    WHOLE_NAME = 0
    WHOLE_WORDS = 1
    PREFIXES = 2


class Order(Enum):
    RATING = auto()
    RATING_THEN_DISTANCE = auto()
    DISTANCE = auto()


@dataclass(frozen=True)
class FilterShape:
    has_text: bool
    has_tags: bool
    has_category: bool
    open_now: bool


WALK_LIMIT = literal_column(str(MAX_WALKED_ROW_COUNT), Integer)
ROW_LIMIT = bindparam("row_limit", type_=Integer)
CURSOR_RATING = bindparam("cursor_rating", type_=Double)
CURSOR_DISTANCE = bindparam("cursor_distance", type_=Double)
CURSOR_ID = bindparam("cursor_id", type_=Organization.id.type)
DISTANCE = func.point(Organization.lng, Organization.mercator_y).op("<->", return_type=Double)(
    func.point(bindparam("lng", type_=Double), bindparam("mercator_y", type_=Double))
)
MAX_RATING = (
    select(func.max(Organization.rating))
    .where(~Organization.is_archived)
    .correlate(None)
    .scalar_subquery()
)
IS_WHOLE_NAME = Organization.normalized_name == bindparam("normalized_text")
WHOLE_WORD_TSQUERY = bindparam("whole_word_tsquery", type_=Text)
PREFIX_TSQUERY = bindparam("prefix_tsquery", type_=Text)
HAS_PREFIXES = matches_tsquery(PREFIX_TSQUERY)


def build_filters(shape: FilterShape) -> list[ColumnElement[bool]]:
    """Return the conditions of `shape` other than its text."""
    conditions: list[ColumnElement[bool]] = []
    if shape.has_tags:
        conditions.append(Organization.tags.contains(bindparam("tags")))
    if shape.has_category:
        conditions.append(Organization.category_path_ids.contains(bindparam("category_ids")))
    if shape.open_now:
        conditions.append(Organization.open_minutes.contains(bindparam("minute", type_=Integer)))
    return conditions


def select_sort_keys(tier: Tier, order: Order) -> AnySelect:
    distance = literal_column("0") if order is Order.RATING else DISTANCE
    return select(
        literal_column(str(tier.value)).label("tier"),
        Organization.rating,
        distance.label("distance"),
        Organization.id,
    ).where(~Organization.is_archived)


def build_cursor_condition(order: Order, rating: SQLColumnExpression[float]) -> ColumnElement[bool]:
    if order is Order.RATING:
        return tuple_(rating, Organization.id) < tuple_(CURSOR_RATING, CURSOR_ID)
    return (rating <= CURSOR_RATING) & (
        tuple_(rating, -DISTANCE, Organization.id)
        < tuple_(CURSOR_RATING, -CURSOR_DISTANCE, CURSOR_ID)
    )


def select_best_rated(
    tier: Tier, order: Order, *, has_cursor: bool, use_rating_index: bool = True
) -> AnySelect:
    # No index covers an expression.
    rating = Organization.rating if use_rating_index else Organization.rating + literal_column("0")
    distance = [] if order is Order.RATING else [DISTANCE]
    statement = (
        select_sort_keys(tier, order)
        .order_by(rating.desc(), *distance, Organization.id.desc())
        .limit(ROW_LIMIT)
    )
    return statement.where(build_cursor_condition(order, rating)) if has_cursor else statement


@cache
def build_walk_end(*, has_cursor: bool) -> CTE:
    """Select the row of the rating index at which a walk stops."""
    return (
        select_best_rated(Tier.PREFIXES, Order.RATING, has_cursor=has_cursor)
        .offset(WALK_LIMIT)
        .limit(literal_column("1"))
        .cte()
    )


def select_rating_branches(
    tier: Tier, order: Order, *, has_cursor: bool
) -> tuple[AnySelect, AnySelect]:
    """Return a bounded walk of the rating index and a query that sorts all matches."""
    if order is Order.RATING:
        end = build_walk_end(has_cursor=has_cursor)
        end_key = select(end.c.rating, end.c.id).scalar_subquery()
        is_before_end = tuple_(Organization.rating, Organization.id) > end_key
    else:
        end = build_walk_end(has_cursor=False)
        is_before_end = Organization.rating > select(end.c.rating).scalar_subquery()
    return (
        select_best_rated(tier, order, has_cursor=has_cursor).where(is_before_end),
        select_best_rated(tier, order, has_cursor=has_cursor, use_rating_index=False),
    )


def select_tier_branches(tier: Tier, order: Order, *, has_cursor: bool) -> list[AnySelect]:
    """Give each tier its own queries: as a sort expression it would lose the rating index."""
    if tier is Tier.WHOLE_NAME:
        indexed = select_best_rated(tier, order, has_cursor=has_cursor)
        return [indexed.where(IS_WHOLE_NAME, HAS_PREFIXES)]
    tsquery = WHOLE_WORD_TSQUERY if tier is Tier.WHOLE_WORDS else PREFIX_TSQUERY
    is_in_no_earlier_tier = ~IS_WHOLE_NAME
    if tier is Tier.PREFIXES:
        is_in_no_earlier_tier &= ~matches_tsquery(WHOLE_WORD_TSQUERY)
    walk, unindexed = select_rating_branches(tier, order, has_cursor=has_cursor)
    return [
        walk.where(matches_tsquery(tsquery), is_in_no_earlier_tier),
        unindexed.where(matches_tsquery_by_index(tsquery), is_in_no_earlier_tier),
    ]


def select_best_rated_branches(
    shape: FilterShape, order: Order, cursor_tier: Tier | None
) -> list[AnySelect]:
    filters, has_cursor = build_filters(shape), cursor_tier is not None
    if shape.has_text:
        return [
            branch.where(*filters)
            for tier in list(Tier)[cursor_tier:]
            for branch in select_tier_branches(tier, order, has_cursor=tier is cursor_tier)
        ]
    if not filters:
        return [select_best_rated(Tier.PREFIXES, order, has_cursor=has_cursor)]
    walk, unindexed = select_rating_branches(Tier.PREFIXES, order, has_cursor=has_cursor)
    if order is Order.RATING:
        return [walk.where(*filters), unindexed.where(*filters)]
    # Many organizations share the highest rating, and the nearest of them come first.
    conditions = [Organization.rating == MAX_RATING, *filters]
    if has_cursor:
        conditions.append(build_cursor_condition(order, Organization.rating))
    nearest = select_nearest_walk(select_sort_keys(Tier.PREFIXES, order), *conditions)
    return [nearest, unindexed.where(*filters)]


def select_nearest_walk(rows: AnySelect, *conditions: ColumnElement[bool]) -> AnySelect:
    """Select the nearest matches in a bounded walk of the position index.

    A second sort column would lose that index, so the ties are kept for `merge_branches`.
    """
    walked = (
        rows.add_columns(and_(*conditions).label("is_match"))
        .order_by(DISTANCE)
        .fetch(WALK_LIMIT, with_ties=True)
        .subquery()
    )
    *sort_keys, is_match = walked.c
    return (
        select(*sort_keys)
        .where(is_match)
        .order_by(walked.c.distance)
        .fetch(ROW_LIMIT, with_ties=True)
    )


def select_nearest_branches(shape: FilterShape, *, has_cursor: bool) -> list[AnySelect]:
    rows = select_sort_keys(Tier.PREFIXES, Order.DISTANCE)
    if has_cursor:
        rows = rows.where(tuple_(DISTANCE, Organization.id) > tuple_(CURSOR_DISTANCE, CURSOR_ID))
    filters = build_filters(shape)
    unindexed = (
        rows.where(matches_tsquery_by_index(PREFIX_TSQUERY) if shape.has_text else true(), *filters)
        .order_by(DISTANCE + literal_column("0"), Organization.id)
        .limit(ROW_LIMIT)
    )
    return [
        select_nearest_walk(rows, HAS_PREFIXES if shape.has_text else true(), *filters),
        unindexed,
    ]
