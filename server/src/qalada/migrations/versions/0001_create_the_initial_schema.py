"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name_ru", sa.Text(), nullable=False),
        sa.Column("name_kk", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column(
            "icon",
            sa.Enum(
                "pharmacy",
                "clinic",
                "dentist",
                "food",
                "cafe",
                "bar",
                "exchange",
                "bank",
                "shop",
                "grocery",
                "clothes",
                "electronics",
                "flowers",
                "home",
                "car",
                "fuel",
                "transport",
                "beauty",
                "education",
                "sport",
                "hotel",
                "culture",
                "leisure",
                "government",
                "service",
                "other",
                name="categoryicon",
                native_enum=False,
                length=20,
            ),
            nullable=True,
        ),
        sa.Column("needs_translation", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("organization_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["categories.id"], name=op.f("categories_parent_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("categories_pkey")),
    )
    op.create_index(op.f("categories_parent_id_idx"), "categories", ["parent_id"], unique=False)
    op.create_table(
        "covers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("unused_since", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("covers_pkey")),
    )
    op.create_table(
        "official_rates",
        sa.Column("rate_date", sa.Date(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("rate_kzt", sa.Numeric(), nullable=False),
        sa.Column("quant", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "rate_kzt > 0 AND quant > 0", name=op.f("official_rates_positive_check")
        ),
        sa.PrimaryKeyConstraint("rate_date", "currency", name=op.f("official_rates_pkey")),
    )
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("category_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("phones", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column(
            "hours", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("is_exchange_office", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_archived", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("rating_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "star_counts",
            postgresql.ARRAY(sa.Integer()),
            server_default="{0,0,0,0,0}",
            nullable=False,
        ),
        sa.Column(
            "rating",
            sa.Double(),
            sa.Computed("rating_sum::double precision / greatest(rating_count, 1)", persisted=True),
            nullable=False,
        ),
        sa.Column("normalized_name", sa.Text(), server_default="", nullable=False),
        sa.Column("name_address_key", sa.Text(), server_default="", nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.Column("mercator_y", sa.Double(), server_default="0", nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "pharmacy",
                "clinic",
                "dentist",
                "food",
                "cafe",
                "bar",
                "exchange",
                "bank",
                "shop",
                "grocery",
                "clothes",
                "electronics",
                "flowers",
                "home",
                "car",
                "fuel",
                "transport",
                "beauty",
                "education",
                "sport",
                "hotel",
                "culture",
                "leisure",
                "government",
                "service",
                "other",
                name="categoryicon",
                native_enum=False,
                length=20,
            ),
            server_default="other",
            nullable=False,
        ),
        sa.Column(
            "categories",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.Column(
            "category_path_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("open_minutes", postgresql.INT4MULTIRANGE(), server_default="{}", nullable=False),
        sa.Column(
            "open_bounds", postgresql.ARRAY(sa.Integer()), server_default="{}", nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("organizations_pkey")),
        sa.UniqueConstraint("external_id", name=op.f("organizations_external_id_key")),
    )
    op.create_index(
        op.f("organizations_category_path_ids_idx"),
        "organizations",
        ["category_path_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "256"},
    )
    op.create_index(
        "organizations_exchange_office_idx",
        "organizations",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_exchange_office"),
    )
    op.create_index(
        op.f("organizations_is_archived_updated_at_id_idx"),
        "organizations",
        ["is_archived", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("organizations_lat_lng_idx"),
        "organizations",
        ["lat", "lng"],
        unique=False,
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.create_index(
        op.f("organizations_name_address_key_idx"),
        "organizations",
        ["name_address_key"],
        unique=False,
    )
    op.create_index(
        op.f("organizations_normalized_name_rating_id_idx"),
        "organizations",
        ["normalized_name", "rating", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.create_index(
        "organizations_position_idx",
        "organizations",
        [sa.literal_column("point(lng, mercator_y)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.create_index(
        op.f("organizations_rating_id_idx"),
        "organizations",
        ["rating", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.create_index(
        op.f("organizations_search_vector_idx"),
        "organizations",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "256"},
    )
    op.create_index(
        op.f("organizations_tags_idx"),
        "organizations",
        ["tags"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "256"},
    )
    op.create_index(
        "organizations_top_rated_idx",
        "organizations",
        ["search_vector", "category_path_ids", "tags"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "256"},
        postgresql_where=sa.text("rating >= 5"),
    )
    op.create_table(
        "orphaned_media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("orphaned_media_pkey")),
    )
    op.create_table(
        "push_tickets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("push_tickets_pkey")),
    )
    op.create_index(op.f("push_tickets_sent_at_idx"), "push_tickets", ["sent_at"], unique=False)
    op.create_table(
        "quote_samples",
        sa.Column(
            "symbol",
            sa.Enum(
                "USDKZT",
                "EURKZT",
                "RUBKZT",
                "BRENT",
                "XAU",
                name="quotesymbol",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.Numeric(), nullable=False),
        sa.CheckConstraint("value > 0", name=op.f("quote_samples_value_check")),
        sa.PrimaryKeyConstraint("symbol", "at", name=op.f("quote_samples_pkey")),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("rate_limit_events_pkey")),
    )
    op.create_index(
        op.f("rate_limit_events_key_expires_at_idx"),
        "rate_limit_events",
        ["key", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("sign_in_codes_pkey")),
    )
    op.create_table(
        "streets",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("streets_pkey")),
    )
    op.create_table(
        "tags",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("normalized_label", sa.Text(), nullable=False),
        sa.Column("usage_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("tags_pkey")),
        sa.UniqueConstraint("label", name=op.f("tags_label_key")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "editor", name="role", native_enum=False, length=20),
            server_default="user",
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("ru", "kk", name="language", native_enum=False, length=20),
            server_default="ru",
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("is_suspended", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
        sa.UniqueConstraint("push_token", name=op.f("users_push_token_key")),
    )
    op.create_table(
        "vocabulary_words",
        sa.Column("word", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("vocabulary_words_pkey")),
    )
    op.create_table(
        "addresses",
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("house", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["street"], ["streets.name"], name=op.f("addresses_street_fkey")),
        sa.PrimaryKeyConstraint("street", "house", name=op.f("addresses_pkey")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("normalized_title", sa.Text(), nullable=False),
        sa.Column("description_md", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "cinema",
                "theatre",
                "exhibition",
                "gathering",
                "contest",
                "sport",
                "other",
                name="eventcategory",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("effective_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("venue_text", sa.Text(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("price_text", sa.Text(), nullable=True),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column("ticket_url", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "cancelled", name="eventstatus", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("events_position_check")),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("events_ends_at_check")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("events_author_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("events_organization_id_fkey"),
            ondelete="RESTRICT",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("events_pkey")),
    )
    op.create_index(op.f("events_author_id_idx"), "events", ["author_id"], unique=False)
    op.create_index(
        op.f("events_effective_ends_at_idx"), "events", ["effective_ends_at"], unique=False
    )
    op.create_index(op.f("events_organization_id_idx"), "events", ["organization_id"], unique=False)
    op.create_index(op.f("events_updated_at_id_idx"), "events", ["updated_at", "id"], unique=False)
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("favorites_organization_id_fkey"),
            ondelete="RESTRICT",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("favorites_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "organization_id", name=op.f("favorites_pkey")),
    )
    op.create_index(
        op.f("favorites_organization_id_idx"), "favorites", ["organization_id"], unique=False
    )
    op.create_table(
        "hidden_review_tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("hidden_review_tombstones_organization_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("hidden_review_tombstones_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "organization_id", name=op.f("hidden_review_tombstones_pkey")
        ),
    )
    op.create_index(
        op.f("hidden_review_tombstones_organization_id_idx"),
        "hidden_review_tombstones",
        ["organization_id"],
        unique=False,
    )
    op.create_table(
        "media_items",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("photo", "video", name="mediatype", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("file_id", sa.Text(), nullable=True),
        sa.Column("thumb_id", sa.Text(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("original_id", sa.Text(), nullable=True),
        sa.Column("conversion_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "approved", "rejected", name="mediastatus", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'approved' OR file_id IS NOT NULL",
            name=op.f("media_items_approved_file_check"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("media_items_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("media_items_pkey")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("media_items_user_id_idempotency_key_key")
        ),
    )
    op.create_index(
        op.f("media_items_created_at_idx"),
        "media_items",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("original_id IS NOT NULL"),
    )
    op.create_index(
        op.f("media_items_status_created_at_id_idx"),
        "media_items",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("media_items_user_id_created_at_id_idx"),
        "media_items",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "news_items",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("normalized_title", sa.Text(), nullable=False),
        sa.Column("body_md", sa.Text(), nullable=False),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column(
            "scope",
            sa.Enum("city", "country", name="newsscope", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("source_label", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "archived", name="newsstatus", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint(
            "status <> 'published' OR published_at IS NOT NULL",
            name=op.f("news_items_published_at_check"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("news_items_author_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("news_items_pkey")),
    )
    op.create_index(op.f("news_items_author_id_idx"), "news_items", ["author_id"], unique=False)
    op.create_index(
        op.f("news_items_status_published_at_id_idx"),
        "news_items",
        ["status", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("news_items_status_scope_published_at_id_idx"),
        "news_items",
        ["status", "scope", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("news_items_updated_at_id_idx"), "news_items", ["updated_at", "id"], unique=False
    )
    op.create_table(
        "office_rates",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum("USD", "EUR", "RUB", name="officecurrency", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("buy", sa.Numeric(), nullable=False),
        sa.Column("sell", sa.Numeric(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint("0 < buy AND buy <= sell", name=op.f("office_rates_spread_check")),
        sa.ForeignKeyConstraint(
            ["entered_by"],
            ["users.id"],
            name=op.f("office_rates_entered_by_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("office_rates_organization_id_fkey"),
            ondelete="RESTRICT",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("office_rates_pkey")),
        sa.UniqueConstraint(
            "organization_id", "currency", name=op.f("office_rates_organization_id_currency_key")
        ),
    )
    op.create_index(
        op.f("office_rates_currency_updated_at_idx"),
        "office_rates",
        ["currency", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("office_rates_entered_by_idx"), "office_rates", ["entered_by"], unique=False
    )
    op.create_table(
        "organization_imports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("dry_run", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "running",
                "finished",
                "failed",
                name="importstatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("total_row_count", sa.Integer(), nullable=False),
        sa.Column("report", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("organization_imports_author_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("organization_imports_pkey")),
    )
    op.create_index(
        op.f("organization_imports_author_id_idx"),
        "organization_imports",
        ["author_id"],
        unique=False,
    )
    op.create_index(
        op.f("organization_imports_created_at_id_idx"),
        "organization_imports",
        ["created_at", "id"],
        unique=False,
    )
    op.create_table(
        "rate_alerts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "symbol",
            sa.Enum(
                "USDKZT",
                "EURKZT",
                "RUBKZT",
                "BRENT",
                "XAU",
                name="quotesymbol",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("threshold_pct", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.Column(
            "window",
            sa.Enum("1h", "24h", name="alertwindow", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("last_fired_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "threshold_pct BETWEEN 0.5 AND 20", name=op.f("rate_alerts_threshold_pct_check")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("rate_alerts_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("rate_alerts_pkey")),
        sa.UniqueConstraint(
            "user_id", "symbol", "window", name=op.f("rate_alerts_user_id_symbol_window_key")
        ),
    )
    op.create_index(
        op.f("rate_alerts_symbol_window_threshold_pct_idx"),
        "rate_alerts",
        ["symbol", "window", "threshold_pct"],
        unique=False,
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible", "reported", "hidden", name="reviewstatus", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("reviews_stars_check")),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("reviews_organization_id_fkey"),
            ondelete="RESTRICT",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("reviews_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reviews_pkey")),
        sa.UniqueConstraint(
            "user_id", "organization_id", name=op.f("reviews_user_id_organization_id_key")
        ),
    )
    op.create_index(
        op.f("reviews_organization_id_created_at_id_idx"),
        "reviews",
        ["organization_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("reviews_status_created_at_id_idx"),
        "reviews",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "user_blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("user_blocks_blocked_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("user_blocks_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("user_blocks_pkey")),
    )
    op.create_index(
        op.f("user_blocks_blocked_user_id_idx"), "user_blocks", ["blocked_user_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("user_sessions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("user_sessions_pkey")),
    )
    op.create_index(op.f("user_sessions_user_id_idx"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "media_reports",
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"],
            ["media_items.id"],
            name=op.f("media_reports_media_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("media_reports_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("media_id", "user_id", name=op.f("media_reports_pkey")),
    )
    op.create_index(op.f("media_reports_user_id_idx"), "media_reports", ["user_id"], unique=False)
    op.create_table(
        "pending_pushes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column(
            "symbol",
            sa.Enum(
                "USDKZT",
                "EURKZT",
                "RUBKZT",
                "BRENT",
                "XAU",
                name="quotesymbol",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["rate_alerts.id"],
            name=op.f("pending_pushes_alert_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pending_pushes_pkey")),
    )
    op.create_index(
        op.f("pending_pushes_alert_id_idx"), "pending_pushes", ["alert_id"], unique=False
    )
    op.create_index(
        op.f("pending_pushes_next_attempt_at_idx"),
        "pending_pushes",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "review_reports",
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["reviews.id"],
            name=op.f("review_reports_review_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("review_reports_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("review_id", "user_id", name=op.f("review_reports_pkey")),
    )
    op.create_index(op.f("review_reports_user_id_idx"), "review_reports", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("review_reports_user_id_idx"), table_name="review_reports")
    op.drop_table("review_reports")
    op.drop_index(op.f("pending_pushes_next_attempt_at_idx"), table_name="pending_pushes")
    op.drop_index(op.f("pending_pushes_alert_id_idx"), table_name="pending_pushes")
    op.drop_table("pending_pushes")
    op.drop_index(op.f("media_reports_user_id_idx"), table_name="media_reports")
    op.drop_table("media_reports")
    op.drop_index(op.f("user_sessions_user_id_idx"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("user_blocks_blocked_user_id_idx"), table_name="user_blocks")
    op.drop_table("user_blocks")
    op.drop_index(op.f("reviews_status_created_at_id_idx"), table_name="reviews")
    op.drop_index(op.f("reviews_organization_id_created_at_id_idx"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("rate_alerts_symbol_window_threshold_pct_idx"), table_name="rate_alerts")
    op.drop_table("rate_alerts")
    op.drop_index(op.f("organization_imports_created_at_id_idx"), table_name="organization_imports")
    op.drop_index(op.f("organization_imports_author_id_idx"), table_name="organization_imports")
    op.drop_table("organization_imports")
    op.drop_index(op.f("office_rates_entered_by_idx"), table_name="office_rates")
    op.drop_index(op.f("office_rates_currency_updated_at_idx"), table_name="office_rates")
    op.drop_table("office_rates")
    op.drop_index(op.f("news_items_updated_at_id_idx"), table_name="news_items")
    op.drop_index(op.f("news_items_status_scope_published_at_id_idx"), table_name="news_items")
    op.drop_index(op.f("news_items_status_published_at_id_idx"), table_name="news_items")
    op.drop_index(op.f("news_items_author_id_idx"), table_name="news_items")
    op.drop_table("news_items")
    op.drop_index(op.f("media_items_user_id_created_at_id_idx"), table_name="media_items")
    op.drop_index(op.f("media_items_status_created_at_id_idx"), table_name="media_items")
    op.drop_index(
        op.f("media_items_created_at_idx"),
        table_name="media_items",
        postgresql_where=sa.text("original_id IS NOT NULL"),
    )
    op.drop_table("media_items")
    op.drop_index(
        op.f("hidden_review_tombstones_organization_id_idx"), table_name="hidden_review_tombstones"
    )
    op.drop_table("hidden_review_tombstones")
    op.drop_index(op.f("favorites_organization_id_idx"), table_name="favorites")
    op.drop_table("favorites")
    op.drop_index(op.f("events_updated_at_id_idx"), table_name="events")
    op.drop_index(op.f("events_organization_id_idx"), table_name="events")
    op.drop_index(op.f("events_effective_ends_at_idx"), table_name="events")
    op.drop_index(op.f("events_author_id_idx"), table_name="events")
    op.drop_table("events")
    op.drop_table("addresses")
    op.drop_table("vocabulary_words")
    op.drop_table("users")
    op.drop_table("tags")
    op.drop_table("streets")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("rate_limit_events_key_expires_at_idx"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_table("quote_samples")
    op.drop_index(op.f("push_tickets_sent_at_idx"), table_name="push_tickets")
    op.drop_table("push_tickets")
    op.drop_table("orphaned_media")
    op.drop_index(
        "organizations_top_rated_idx",
        table_name="organizations",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "256"},
        postgresql_where=sa.text("rating >= 5"),
    )
    op.drop_index(
        op.f("organizations_tags_idx"),
        table_name="organizations",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "256"},
    )
    op.drop_index(
        op.f("organizations_search_vector_idx"),
        table_name="organizations",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "256"},
    )
    op.drop_index(
        op.f("organizations_rating_id_idx"),
        table_name="organizations",
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.drop_index(
        "organizations_position_idx",
        table_name="organizations",
        postgresql_using="gist",
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.drop_index(
        op.f("organizations_normalized_name_rating_id_idx"),
        table_name="organizations",
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.drop_index(op.f("organizations_name_address_key_idx"), table_name="organizations")
    op.drop_index(
        op.f("organizations_lat_lng_idx"),
        table_name="organizations",
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.drop_index(op.f("organizations_is_archived_updated_at_id_idx"), table_name="organizations")
    op.drop_index(
        "organizations_exchange_office_idx",
        table_name="organizations",
        postgresql_where=sa.text("is_exchange_office"),
    )
    op.drop_index(
        op.f("organizations_category_path_ids_idx"),
        table_name="organizations",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "256"},
    )
    op.drop_table("organizations")
    op.drop_table("official_rates")
    op.drop_table("covers")
    op.drop_index(op.f("categories_parent_id_idx"), table_name="categories")
    op.drop_table("categories")
