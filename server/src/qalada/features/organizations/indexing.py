"""Computes the derived columns of an organization."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from qalada.core.text import normalize_text
from qalada.features.categories.tree import CategoryTree
from qalada.features.organizations.hours import OpeningInterval, compute_open_bounds
from qalada.features.search.lexemes import build_search_vector
from qalada.features.search.projection import compute_mercator_y
from qalada.models.category import CategoryIcon


@dataclass(kw_only=True)
class OrganizationRecord:
    """The source columns of an organization, with values as `OrganizationCreate` returns them."""

    id: UUID = field(default_factory=uuid4)
    external_id: str | None = None
    name: str
    address: str
    lat: float
    lng: float
    category_ids: list[UUID] = field(default_factory=list)
    tags: list[str] = field(default_factory=list)
    phones: list[str] = field(default_factory=list)
    website: str | None = None
    hours: list[OpeningInterval] = field(default_factory=list)
    is_exchange_office: bool = False
    is_archived: bool = False


def build_name_address_key(name: str, address: str) -> str:
    return f"{normalize_text(name)}|{normalize_text(address)}"


def build_row(record: OrganizationRecord, tree: CategoryTree) -> dict[str, Any]:
    """Return all columns of `record`, in forms that PostgreSQL reads from JSON."""
    categories = [tree.summaries[category_id] for category_id in record.category_ids]
    path_categories = {
        category.id: category
        for category_id in record.category_ids
        for category in tree.paths[category_id]
    }
    search_vector = build_search_vector(
        name=record.name,
        address=record.address,
        category_names=[
            name
            for category in path_categories.values()
            for name in (category.name_ru, category.name_kk)
        ],
        tags=record.tags,
    )
    default_icon = CategoryIcon.EXCHANGE if record.is_exchange_office else CategoryIcon.OTHER
    specific_icons = (item.icon for item in categories if item.icon is not CategoryIcon.OTHER)
    open_bounds = compute_open_bounds(record.hours)
    return vars(record) | {
        "normalized_name": normalize_text(record.name),
        "name_address_key": build_name_address_key(record.name, record.address),
        "search_vector": search_vector,
        "mercator_y": compute_mercator_y(record.lat),
        "icon": next(specific_icons, default_icon),
        "categories": categories,
        "category_path_ids": list(path_categories),
        "open_minutes": format_multirange(open_bounds),
        "open_bounds": open_bounds,
    }


def format_multirange(bounds: list[int]) -> str:
    ranges = (f"[{start},{end})" for start, end in zip(bounds[::2], bounds[1::2], strict=True))
    return "{" + ",".join(ranges) + "}"
