"""The search statements. Building one costs as much as running it, so each shape is built once."""

from collections.abc import Iterable
from functools import cache

from sqlalchemy import CTE, Executable, func, select, union

from qalada.core.keyset import AnySelect
from qalada.features.organizations.service import SUMMARY_COLUMNS
from qalada.features.search.branches import (
    ROW_LIMIT,
    FilterShape,
    Order,
    Tier,
    list_order_columns,
    select_branches,
)
from qalada.models.organization import Organization


def merge_branches(branches: Iterable[AnySelect], order: Order) -> AnySelect:
    """Select a page of summaries from `branches` of sort keys. The first full branch suffices."""
    pages: list[CTE] = []
    for branch in branches:
        # PostgreSQL evaluates these once, and skips the branch when the page is already full.
        are_earlier_pages_short = [
            select(func.count()).select_from(earlier).scalar_subquery() < ROW_LIMIT
            for earlier in pages
        ]
        pages.append(branch.where(*are_earlier_pages_short).cte())
    keys = union(*map(select, pages)).subquery()
    tier, rating, distance, key_id = keys.c
    return (
        select(*SUMMARY_COLUMNS, tier, rating, distance)
        .join_from(keys, Organization, Organization.id == key_id)
        .order_by(tier, *list_order_columns(order, rating, distance, key_id))
        .limit(ROW_LIMIT)
    )


@cache
def build_search_statement(
    shape: FilterShape, order: Order, cursor_tier: Tier | None
) -> Executable:
    """`cursor_tier` is None for the first page."""
    return merge_branches(select_branches(shape, order, cursor_tier), order)
