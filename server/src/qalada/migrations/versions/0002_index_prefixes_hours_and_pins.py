"""Index word prefixes, opening hours and the columns of map clusters"""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"

# The high cost makes the planner read these values from an index and never compute them in a scan.
CREATE_LIST_SEARCH_KEYS = """
CREATE FUNCTION list_search_keys(search_vector tsvector) RETURNS tsvector
IMMUTABLE STRICT PARALLEL SAFE COST 10000
RETURN array_to_tsvector(ARRAY(
    SELECT weight || left(key, generate_series(
        -- A stem starts with an underscore, and never matches by prefix.
        CASE WHEN starts_with(key, '_') THEN char_length(key) ELSE 1 END, char_length(key)
    ))
    FROM (
        SELECT unnest(weights) AS weight, left(lexeme || '.', 16) AS key FROM unnest(search_vector)
    ) AS whole_keys
))
"""
CREATE_LIST_OPEN_HOURS = """
CREATE FUNCTION list_open_hours(open_minutes int4multirange) RETURNS integer[]
IMMUTABLE STRICT PARALLEL SAFE COST 10000
RETURN ARRAY(
    SELECT generate_series(lower(minutes) / 60, (upper(minutes) - 1) / 60)
    FROM unnest(open_minutes) AS minutes
)
"""


def upgrade() -> None:
    op.execute(CREATE_LIST_SEARCH_KEYS)
    op.execute(CREATE_LIST_OPEN_HOURS)
    for name in ("category_path_ids", "tags", "top_rated", "rating_id", "lat_lng"):
        op.drop_index(f"organizations_{name}_idx", "organizations")

    create_search_index("organizations_search_idx")
    create_search_index("organizations_top_rated_idx", condition=sa.text("rating >= 5"))
    op.create_index(
        "organizations_rating_id_idx",
        "organizations",
        ["rating", "id"],
        postgresql_include=["lat", "lng", "mercator_y"],
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.create_index(
        "organizations_lat_lng_idx",
        "organizations",
        ["lat", "lng"],
        postgresql_include=["rating", "id", "mercator_y"],
        postgresql_where=sa.text("NOT is_archived"),
    )


def create_search_index(name: str, condition: sa.TextClause | None = None) -> None:
    op.create_index(
        name,
        "organizations",
        [
            sa.text("list_search_keys(search_vector)"),
            sa.text("list_open_hours(open_minutes)"),
            "category_path_ids",
            "tags",
        ],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "256"},
        postgresql_where=condition,
    )
    # No plan depends on statistics of the two expressions, and they would add seconds to ANALYZE.
    for column_number in (1, 2):
        op.execute(f"ALTER INDEX {name} ALTER COLUMN {column_number} SET STATISTICS 0")
