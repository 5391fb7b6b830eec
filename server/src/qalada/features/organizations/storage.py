"""Writes organizations together with their search index, tags, vocabulary and usage counts."""

from collections import Counter
from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from dataclasses import fields
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Integer,
    Text,
    Uuid,
    any_,
    cast,
    column,
    func,
    literal,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import InstrumentedAttribute

from qalada.core.errors import InvalidFieldsError
from qalada.core.language import Message
from qalada.core.text import normalize_text
from qalada.features.categories.tree import load_category_tree
from qalada.features.organizations.indexing import OrganizationRecord, build_row
from qalada.features.organizations.locking import lock_directory
from qalada.features.search.lexemes import extract_vocabulary
from qalada.models.category import Category
from qalada.models.organization import Organization, VocabularyWord
from qalada.models.tag import Tag

BATCH_SIZE = 1000
RECORD_COLUMNS = [getattr(Organization, field.name) for field in fields(OrganizationRecord)]
RECORD_LIST = TypeAdapter(list[OrganizationRecord])
# What the usage counts of tags and categories depend on.
USAGE_COLUMNS = (Organization.tags, Organization.category_path_ids, Organization.is_archived)

UNKNOWN_CATEGORY = Message(
    ru="Такой категории больше нет. Выберите другую.",
    kk="Мұндай санат енді жоқ. Басқасын таңдаңыз.",
)

ColumnValues = Mapping[Any, Any]


def has_id_in(organization_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return Organization.id == any_(literal(organization_ids, ARRAY(Uuid)))


async def load_records(
    connection: AsyncConnection, condition: ColumnElement[bool]
) -> list[OrganizationRecord]:
    result = await connection.execute(select(*RECORD_COLUMNS).where(condition))
    return RECORD_LIST.validate_python([dict(row) for row in result.mappings()])


async def load_record_batches(
    connection: AsyncConnection, condition: ColumnElement[bool]
) -> AsyncIterator[list[OrganizationRecord]]:
    """Yield the organizations that match `condition` now, in batches that may be written back."""
    result = await connection.scalars(select(Organization.id).where(condition))
    organization_ids = sorted(result)
    for start in range(0, len(organization_ids), BATCH_SIZE):
        yield await load_records(
            connection, has_id_in(organization_ids[start : start + BATCH_SIZE])
        )


async def write_organizations(
    connection: AsyncConnection,
    records: Sequence[OrganizationRecord],
    now: datetime,
    *,
    is_edit: bool = True,
) -> None:
    """Insert or replace `records`, whose IDs must be distinct, in a constant number of queries.

    Ratings are kept and unknown tags are created. Without `is_edit`, stored rows keep their
    `version` and `updated_at`. A caller that derives `records` from stored rows must call
    `lock_directory` before it reads them.
    """
    if not records:
        return
    await lock_directory(connection)
    tree = await load_category_tree(connection)
    if any(record.category_ids - tree.paths.keys() for record in records):
        raise InvalidFieldsError({"categoryIds": UNKNOWN_CATEGORY})

    rows = [build_row(record, tree) for record in records]
    previous_rows = await connection.execute(
        select(*USAGE_COLUMNS)
        .where(has_id_in([record.id for record in records]))
        .order_by(Organization.id)
        .with_for_update(key_share=True)
    )
    await upsert_rows(connection, rows, now, is_edit=is_edit)
    await create_missing_tags(connection, {label for record in records for label in record.tags})
    await update_usage_counts(connection, removed=previous_rows.mappings(), added=rows)
    await add_vocabulary(connection, extract_vocabulary(row["search_vector"] for row in rows))


async def upsert_rows(
    connection: AsyncConnection, rows: Sequence[ColumnValues], now: datetime, *, is_edit: bool
) -> None:
    names = list(rows[0])
    source = func.json_populate_recordset(
        literal_column(f"NULL::{Organization.__tablename__}"),
        cast(literal(to_json(rows, by_alias=False).decode(), Text), JSON),
    ).table_valued(*names)
    statement = insert(Organization).from_select(
        [*names, "updated_at"], select(*source.c, literal(now))
    )
    changes: dict[str, object] = {name: statement.excluded[name] for name in names if name != "id"}
    if is_edit:
        changes |= {"updated_at": now, "version": Organization.version + 1}
    await connection.execute(
        statement.on_conflict_do_update(index_elements=[Organization.id], set_=changes)
    )


async def create_missing_tags(connection: AsyncConnection, labels: set[str]) -> None:
    if labels:
        await connection.execute(
            insert(Tag).on_conflict_do_nothing(),
            [{"label": label, "normalized_label": normalize_text(label)} for label in labels],
        )


async def add_vocabulary(connection: AsyncConnection, words: Iterable[str]) -> None:
    await connection.execute(
        insert(VocabularyWord)
        .from_select(["word"], select(func.unnest(literal(sorted(words), ARRAY(Text)))))
        .on_conflict_do_nothing()
    )


async def update_usage_counts(
    connection: AsyncConnection, *, removed: Iterable[ColumnValues], added: Iterable[ColumnValues]
) -> None:
    """Adjust the counts of tags and categories. Each row holds the `USAGE_COLUMNS`."""
    tag_deltas: Counter[str] = Counter()
    category_deltas: Counter[UUID] = Counter()
    for delta, rows in ((-1, removed), (1, added)):
        for row in rows:
            if not row["is_archived"]:
                tag_deltas.update(dict.fromkeys(row["tags"], delta))
                category_deltas.update(dict.fromkeys(row["category_path_ids"], delta))
    await apply_deltas(connection, Tag.label, Tag.usage_count, tag_deltas)
    await apply_deltas(connection, Category.id, Category.organization_count, category_deltas)


async def apply_deltas(
    connection: AsyncConnection,
    key_column: InstrumentedAttribute[Any],
    count_column: InstrumentedAttribute[int],
    deltas: Mapping[Any, int],
) -> None:
    changed = {key: delta for key, delta in deltas.items() if delta}
    if not changed:
        return
    source = (
        func.unnest(
            literal(list(changed), ARRAY(key_column.type)),
            literal(list(changed.values()), ARRAY(Integer)),
        )
        .table_valued("key", column("delta", Integer))
        .render_derived()
    )
    await connection.execute(
        update(count_column.class_)
        .where(key_column == source.c.key)
        .values({count_column: count_column + source.c.delta})
    )
