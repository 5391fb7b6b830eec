"""The search statements. Building one costs as much as running it, so each shape is built once."""

from dataclasses import dataclass
from enum import Enum, IntEnum, auto
from functools import cache
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Executable,
    Integer,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    tuple_,
    union,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from qalada.features.organizations.service import SUMMARY_COLUMNS
from qalada.features.search.conditions import matches_tsquery
from qalada.models.organization import Organization

AnySelect = Select[*tuple[Any, ...]]

TOP_RATED_COUNT = 2000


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


ROW_LIMIT = bindparam("row_limit", type_=Integer)
CURSOR_RATING = bindparam("cursor_rating", type_=Double)
CURSOR_DISTANCE = bindparam("cursor_distance", type_=Double)
CURSOR_ID = bindparam("cursor_id", type_=Organization.id.type)
DISTANCE = func.point(Organization.lng, Organization.mercator_y).op("<->", return_type=Double)(
    func.point(bindparam("lng", type_=Double), bindparam("mercator_y", type_=Double))
)
LAST_TOP_RATED = (
    select(Organization.rating, Organization.id)
    .where(~Organization.is_archived)
    .order_by(Organization.rating.desc(), Organization.id.desc())
    .offset(literal_column(str(TOP_RATED_COUNT)))
    .limit(literal_column("1"))
    .cte()
)
IS_WHOLE_NAME = Organization.normalized_name == bindparam("normalized_text")
WHOLE_WORD_TSQUERY = bindparam("whole_word_tsquery", type_=Text)
PREFIX_TSQUERY = bindparam("prefix_tsquery", type_=Text)
HAS_PREFIXES = matches_tsquery(PREFIX_TSQUERY)


def build_conditions(shape: FilterShape, *, match_text: bool) -> list[ColumnElement[bool]]:
    conditions = [~Organization.is_archived]
    if match_text:
        conditions.append(HAS_PREFIXES)
    if shape.has_tags:
        conditions.append(Organization.tags.contains(bindparam("tags")))
    if shape.has_category:
        conditions.append(Organization.category_path_ids.contains(bindparam("category_ids")))
    if shape.open_now:
        conditions.append(Organization.open_minutes.contains(bindparam("minute", type_=Integer)))
    return conditions


def select_rows(tier: Tier, order: Order) -> AnySelect:
    """Select the summary and the sort key."""
    distance = literal_column("0") if order is Order.RATING else DISTANCE
    return select(
        *SUMMARY_COLUMNS,
        literal_column(str(tier.value)).label("tier"),
        Organization.rating,
        distance.label("distance"),
    )


def select_best_rated(
    tier: Tier, order: Order, *, has_cursor: bool, use_rating_index: bool = True
) -> AnySelect:
    statement = select_rows(tier, order).limit(ROW_LIMIT)
    # No index covers an expression.
    rating = Organization.rating if use_rating_index else Organization.rating + literal_column("0")
    if order is Order.RATING:
        statement = statement.order_by(rating.desc(), Organization.id.desc())
        is_after_cursor = tuple_(rating, Organization.id) < tuple_(CURSOR_RATING, CURSOR_ID)
    else:
        statement = statement.order_by(rating.desc(), DISTANCE, Organization.id.desc())
        is_after_cursor = (rating <= CURSOR_RATING) & (
            tuple_(rating, -DISTANCE, Organization.id)
            < tuple_(CURSOR_RATING, -CURSOR_DISTANCE, CURSOR_ID)
        )
    return statement.where(is_after_cursor) if has_cursor else statement


def select_tier_branches(tier: Tier, order: Order, *, has_cursor: bool) -> list[AnySelect]:
    """Return queries for a page of `tier`, of which the first full one suffices.

    The rating index is fastest for frequent words, but the planner would walk all of it for two
    that never occur together. So the walk stops at the top rated, and GIN finds the rest.
    """
    indexed = select_best_rated(tier, order, has_cursor=has_cursor)
    if tier is Tier.WHOLE_NAME:
        return [indexed.where(IS_WHOLE_NAME, HAS_PREFIXES)]
    tsquery = WHOLE_WORD_TSQUERY if tier is Tier.WHOLE_WORDS else PREFIX_TSQUERY
    is_in_no_earlier_tier = ~IS_WHOLE_NAME
    if tier is Tier.PREFIXES:
        is_in_no_earlier_tier &= ~matches_tsquery(WHOLE_WORD_TSQUERY)
    unindexed = select_best_rated(tier, order, has_cursor=has_cursor, use_rating_index=False)
    if order is Order.RATING:
        is_top_rated = tuple_(Organization.rating, Organization.id) > (
            select(LAST_TOP_RATED).scalar_subquery()
        )
    else:
        is_top_rated = Organization.rating > select(LAST_TOP_RATED.c.rating).scalar_subquery()
    # The planner cannot see into a subquery and assumes few matches. With the real estimate, a
    # frequent word would get a sequential scan and JIT compilation even for a skipped branch.
    hidden_tsquery = select(cast(tsquery, TSQUERY)).scalar_subquery()
    return [
        indexed.where(matches_tsquery(tsquery), is_in_no_earlier_tier, is_top_rated),
        unindexed.where(matches_tsquery(hidden_tsquery), is_in_no_earlier_tier),
    ]


def build_nearest_statement(shape: FilterShape, *, has_cursor: bool) -> AnySelect:
    # A second sort column would lose the GiST index, so the outer query breaks the ties.
    nearest = (
        select_rows(Tier.PREFIXES, Order.DISTANCE)
        .where(*build_conditions(shape, match_text=shape.has_text))
        .order_by(DISTANCE)
        .fetch(ROW_LIMIT, with_ties=True)
    )
    if has_cursor:
        nearest = nearest.where(
            tuple_(DISTANCE, Organization.id) > tuple_(CURSOR_DISTANCE, CURSOR_ID)
        )
    rows = nearest.subquery()
    return select(rows).order_by(rows.c.distance, rows.c.id).limit(ROW_LIMIT)


def build_tiered_statement(shape: FilterShape, order: Order, cursor_tier: Tier | None) -> AnySelect:
    """Give each tier its own query: the tier as a sort expression would lose the rating index."""
    conditions = build_conditions(shape, match_text=False)
    branches: list[CTE] = []
    for tier in list(Tier)[cursor_tier:]:
        for branch in select_tier_branches(tier, order, has_cursor=tier is cursor_tier):
            # PostgreSQL evaluates these once, and skips the branch when the page is already full.
            are_earlier_pages_short = [
                select(func.count()).select_from(earlier).scalar_subquery() < ROW_LIMIT
                for earlier in branches
            ]
            branches.append(branch.where(*conditions, *are_earlier_pages_short).cte())
    rows = union(*map(select, branches)).subquery()
    return (
        select(rows)
        .order_by(rows.c.tier, rows.c.rating.desc(), rows.c.distance, rows.c.id.desc())
        .limit(ROW_LIMIT)
    )


@cache
def build_search_statement(
    shape: FilterShape, order: Order, cursor_tier: Tier | None
) -> Executable:
    """`cursor_tier` is None for the first page."""
    has_cursor = cursor_tier is not None
    if order is Order.DISTANCE:
        return build_nearest_statement(shape, has_cursor=has_cursor)
    if shape.has_text:
        return build_tiered_statement(shape, order, cursor_tier)
    return select_best_rated(Tier.PREFIXES, order, has_cursor=has_cursor).where(
        *build_conditions(shape, match_text=False)
    )


@cache
def build_pin_statement(shape: FilterShape) -> Executable:
    return (
        select(
            Organization.id,
            Organization.name,
            Organization.lat,
            Organization.lng,
            Organization.icon,
            Organization.open_bounds,
        )
        .where(
            *build_conditions(shape, match_text=shape.has_text),
            Organization.lat.between(bindparam("south"), bindparam("north")),
            Organization.lng.between(bindparam("west"), bindparam("east")),
        )
        .order_by(Organization.rating.desc(), Organization.id.desc())
        .limit(ROW_LIMIT)
    )
