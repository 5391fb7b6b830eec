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
    Text,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.orm import InstrumentedAttribute

from qalada.core.keyset import AnySelect
from qalada.features.search.conditions import matches_tsquery_by_row
from qalada.features.search.index_keys import has_search_keys, is_open_in_hour_of
from qalada.models.organization import IS_TOP_RATED, Organization

Column = ColumnElement[Any] | InstrumentedAttribute[Any]

# An ordered index is fastest for frequent matches, but the planner would walk all of it for
# conditions that never hold together. So a walk stops here, and a GIN index finds the rest.
MAX_POSITION_WALK_ROW_COUNT = 2000
# Lower, because the next branch reads only the top-rated matches.
MAX_RATING_WALK_ROW_COUNT = 1000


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


POSITION_WALK_LIMIT = literal_column(str(MAX_POSITION_WALK_ROW_COUNT), Integer)
RATING_WALK_LIMIT = literal_column(str(MAX_RATING_WALK_ROW_COUNT), Integer)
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
MINUTE = bindparam("minute", type_=Integer)
HAS_WHOLE_WORDS = matches_tsquery_by_row(WHOLE_WORD_TSQUERY)
HAS_PREFIXES = matches_tsquery_by_row(PREFIX_TSQUERY)
HAS_WHOLE_WORD_KEYS = has_search_keys(bindparam("whole_word_key_tsquery", type_=Text))
HAS_PREFIX_KEYS = has_search_keys(bindparam("prefix_key_tsquery", type_=Text))


def build_filters(shape: FilterShape) -> list[ColumnElement[bool]]:
    """Return the conditions of `shape` other than its text."""
    conditions: list[ColumnElement[bool]] = []
    if shape.has_tags:
        conditions.append(Organization.tags.contains(bindparam("tags")))
    if shape.has_category:
        conditions.append(Organization.category_path_ids.contains(bindparam("category_ids")))
    if shape.open_now:
        conditions.append(Organization.open_minutes.contains(MINUTE))
    return conditions


def get_tier_column(tier: Tier) -> ColumnElement[int]:
    return literal_column(str(tier.value), Integer)


def list_order_columns(
    order: Order, rating: Column, distance: Column, row_id: Column
) -> list[Column]:
    match order:
        case Order.RATING:
            return [rating.desc(), row_id.desc()]
        case Order.RATING_THEN_DISTANCE:
            return [rating.desc(), distance, row_id.desc()]
        case Order.DISTANCE:
            return [distance, row_id]


def build_cursor_condition(order: Order, rating: Column) -> ColumnElement[bool]:
    match order:
        case Order.RATING:
            return tuple_(rating, Organization.id) < tuple_(CURSOR_RATING, CURSOR_ID)
        case Order.RATING_THEN_DISTANCE:
            cursor = tuple_(CURSOR_RATING, -CURSOR_DISTANCE, CURSOR_ID)
            return tuple_(rating, -DISTANCE, Organization.id) < cursor
        case Order.DISTANCE:
            return tuple_(DISTANCE, Organization.id) > tuple_(CURSOR_DISTANCE, CURSOR_ID)


def select_sort_keys(
    tier: ColumnElement[int], order: Order, rating: Column, *, has_cursor: bool
) -> AnySelect:
    distance = literal_column("0") if order is Order.RATING else DISTANCE
    return select(
        tier.label("tier"), Organization.rating, distance.label("distance"), Organization.id
    ).where(
        ~Organization.is_archived, build_cursor_condition(order, rating) if has_cursor else true()
    )


def select_by_sorting(tier: Tier, order: Order, *, has_cursor: bool) -> AnySelect:
    """Sort every match. No index covers a sum, so the planner cannot choose a walk."""
    rating, distance = Organization.rating + literal_column("0"), DISTANCE + literal_column("0")
    return (
        select_sort_keys(get_tier_column(tier), order, rating, has_cursor=has_cursor)
        .order_by(*list_order_columns(order, rating, distance, Organization.id))
        .limit(ROW_LIMIT)
    )


@cache
def build_walk(shape: FilterShape, order: Order, *, has_cursor: bool) -> CTE:
    """Select the first rows of an ordered index, with a null `tier` for those that do not match."""
    conditions = [HAS_PREFIXES if shape.has_text else true(), *build_filters(shape)]
    if order is Order.RATING_THEN_DISTANCE:
        # Many organizations share the highest rating, and the nearest of them come first.
        conditions.append(Organization.rating == MAX_RATING)
    tier = get_tier_column(Tier.PREFIXES)
    if shape.has_text and order is not Order.DISTANCE:
        tier = case(
            (IS_WHOLE_NAME, get_tier_column(Tier.WHOLE_NAME)),
            (HAS_WHOLE_WORDS, get_tier_column(Tier.WHOLE_WORDS)),
            else_=tier,
        )
    rows = select_sort_keys(
        case((and_(*conditions), tier)), order, Organization.rating, has_cursor=has_cursor
    )
    if order is Order.RATING:
        return (
            rows.order_by(Organization.rating.desc(), Organization.id.desc())
            .limit(RATING_WALK_LIMIT)
            .cte()
        )
    # A second sort column would lose the GiST index.
    return rows.order_by(DISTANCE).fetch(POSITION_WALK_LIMIT, with_ties=True).cte()


def select_from_walk(walk: CTE, tier: Tier, order: Order) -> AnySelect:
    rows = select(walk).where(walk.c.tier == get_tier_column(tier))
    if order is Order.RATING:
        return rows.order_by(walk.c.rating.desc(), walk.c.id.desc()).limit(ROW_LIMIT)
    return rows.order_by(walk.c.distance).fetch(ROW_LIMIT, with_ties=True)


def build_text_condition(tier: Tier, order: Order) -> ColumnElement[bool]:
    if tier is Tier.WHOLE_NAME:
        return IS_WHOLE_NAME & HAS_PREFIXES
    if tier is Tier.WHOLE_WORDS:
        return HAS_WHOLE_WORD_KEYS & HAS_WHOLE_WORDS & ~IS_WHOLE_NAME
    has_prefixes = HAS_PREFIX_KEYS & HAS_PREFIXES
    # Results by distance have a single tier.
    return (
        has_prefixes
        if order is Order.DISTANCE
        else has_prefixes & ~IS_WHOLE_NAME & ~HAS_WHOLE_WORDS
    )


def select_branches(shape: FilterShape, order: Order, cursor_tier: Tier | None) -> list[AnySelect]:
    """Give each tier its own queries: as a sort expression it would need every match."""
    has_tiers = shape.has_text and order is not Order.DISTANCE
    branches = []
    for tier in list(Tier)[cursor_tier:] if has_tiers else [Tier.PREFIXES]:
        has_cursor = tier is cursor_tier if has_tiers else cursor_tier is not None
        if tier is not Tier.WHOLE_NAME:
            walk = build_walk(shape, order, has_cursor=has_cursor)
            branches.append(select_from_walk(walk, tier, order))
        text_condition = build_text_condition(tier, order) if shape.has_text else true()
        rows = select_by_sorting(tier, order, has_cursor=has_cursor)
        rows = rows.where(text_condition, *build_filters(shape))
        if tier is not Tier.WHOLE_NAME and shape.open_now:
            rows = rows.where(is_open_in_hour_of(MINUTE))
        if tier is not Tier.WHOLE_NAME and order is not Order.DISTANCE:
            # Top-rated matches sort first and often fill the page, from a smaller GIN index.
            branches.append(rows.where(IS_TOP_RATED))
        branches.append(rows)
    return branches
