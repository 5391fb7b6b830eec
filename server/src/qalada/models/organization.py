from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, Index, Integer, Text, TextClause, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, INT4MULTIRANGE, JSONB, TSVECTOR, Range
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, PrimaryKey, VersionColumn
from qalada.models.category import CategoryIcon

IS_LISTED = text("NOT is_archived")
IS_TOP_RATED = text("rating >= 5")
# Every search scans the pending list, so it is kept far below the default of 4096 kB.
GIN_PARAMETERS = {"gin_pending_list_limit": "256"}


def create_search_index(name: str, condition: TextClause | None = None) -> Index:
    """The migrations define both functions, and `features.search.index_keys` queries them."""
    return Index(
        name,
        text("list_search_keys(search_vector)"),
        text("list_open_hours(open_minutes)"),
        "category_path_ids",
        "tags",
        postgresql_using="gin",
        postgresql_with=GIN_PARAMETERS,
        postgresql_where=condition,
    )


class Organization(Base):
    """Write rows through `features.organizations.storage`, which fills the derived columns."""

    __tablename__ = "organizations"
    __table_args__ = (
        # With the included columns, map clusters are computed without reading the table.
        Index(
            None,
            "rating",
            "id",
            postgresql_include=["lat", "lng", "mercator_y"],
            postgresql_where=IS_LISTED,
        ),
        Index(
            None,
            "lat",
            "lng",
            postgresql_include=["rating", "id", "mercator_y"],
            postgresql_where=IS_LISTED,
        ),
        Index(None, "normalized_name", "rating", "id", postgresql_where=IS_LISTED),
        Index(
            "organizations_position_idx",
            text("point(lng, mercator_y)"),
            postgresql_using="gist",
            postgresql_where=IS_LISTED,
        ),
        Index(
            "organizations_exchange_office_idx", "id", postgresql_where=text("is_exchange_office")
        ),
        Index(None, "is_archived", "updated_at", "id"),
        # For the map and the editor's list, where the planner chooses between it and a walk.
        Index(None, "search_vector", postgresql_using="gin", postgresql_with=GIN_PARAMETERS),
        create_search_index("organizations_search_idx"),
        create_search_index("organizations_top_rated_idx", IS_TOP_RATED),
    )

    id: Mapped[PrimaryKey]
    external_id: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    category_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    phones: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    website: Mapped[str | None]
    hours: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    is_exchange_office: Mapped[bool] = mapped_column(server_default="false")
    is_archived: Mapped[bool] = mapped_column(server_default="false")
    updated_at: Mapped[datetime]
    version: Mapped[VersionColumn]

    # Derived from the reviews.
    rating_sum: Mapped[int] = mapped_column(server_default="0")
    rating_count: Mapped[int] = mapped_column(server_default="0")
    star_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer), server_default="{0,0,0,0,0}")
    # The sort key. It is 0 without reviews, which puts unrated organizations last.
    rating: Mapped[float] = mapped_column(
        Computed("rating_sum::double precision / greatest(rating_count, 1)", persisted=True)
    )

    # Derived from the columns above and the category tree, so that reads need no join.
    normalized_name: Mapped[str] = mapped_column(server_default="")
    # Identifies an imported row that has no `external_id`.
    name_address_key: Mapped[str] = mapped_column(server_default="", index=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, server_default="")
    mercator_y: Mapped[float] = mapped_column(server_default="0")
    icon: Mapped[CategoryIcon] = mapped_column(server_default=CategoryIcon.OTHER.value)
    categories: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    # `category_ids` and all their ancestors.
    category_path_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    # Minutes since Monday 00:00. Filters use the multirange; responses read its flattened
    # bounds, which are much cheaper to decode.
    open_minutes: Mapped[list[Range[int]]] = mapped_column(INT4MULTIRANGE, server_default="{}")
    open_bounds: Mapped[list[int]] = mapped_column(ARRAY(Integer), server_default="{}")


class VocabularyWord(Base):
    """A lexeme that has occurred in the search index, and so a candidate for a typo correction."""

    __tablename__ = "vocabulary_words"

    word: Mapped[str] = mapped_column(primary_key=True)
