from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import delete, exists, insert, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import InvalidFieldsError, NotFoundError
from qalada.core.pagination import Page, create_page, decode_cursor
from qalada.core.schemas import MAX_POSTGRESQL_INTEGER
from qalada.core.text import normalize_text, split_words
from qalada.core.versioning import lock_version
from qalada.features.organizations.locking import lock_directory
from qalada.features.organizations.schemas import remove_duplicates
from qalada.features.organizations.storage import load_record_batches, write_organizations
from qalada.features.tags.errors import INVALID_MERGE_TARGET, DuplicateTagError
from qalada.features.tags.schemas import EditorTag, TagCreate, TagQuery, TagUpdate
from qalada.models.organization import Organization
from qalada.models.tag import Tag
from qalada.runtime import Runtime

USAGE_AND_LABEL: TypeAdapter[tuple[int, str]] = TypeAdapter(
    tuple[
        Annotated[int, Field(ge=0, le=MAX_POSTGRESQL_INTEGER)],
        Annotated[str, Field(pattern=r"^[^\x00]*$")],
    ]
)
TAG_STATEMENT = select(Tag.id, Tag.label, Tag.usage_count, Tag.version)
LIST_STATEMENT = TAG_STATEMENT.order_by(Tag.usage_count.desc(), Tag.label)


async def list_tags(connection: AsyncConnection, query: TagQuery) -> Page[EditorTag]:
    statement = LIST_STATEMENT.limit(query.row_limit)
    for word in split_words(query.q):
        statement = statement.where((" " + Tag.normalized_label).contains(f" {word}"))
    if query.cursor:
        usage_count, label = decode_cursor(query.cursor, USAGE_AND_LABEL)
        statement = statement.where(tuple_(-Tag.usage_count, Tag.label) > (-usage_count, label))
    result = await connection.execute(statement)
    items = [EditorTag.model_validate(row._asdict()) for row in result]
    return create_page(items, query, lambda item: (item.usage_count, item.label))


async def find_tag(connection: AsyncConnection, tag_id: UUID) -> EditorTag | None:
    row = (await connection.execute(TAG_STATEMENT.where(Tag.id == tag_id))).one_or_none()
    return EditorTag.model_validate(row._asdict()) if row else None


async def get_tag(connection: AsyncConnection, tag_id: UUID) -> EditorTag:
    tag = await find_tag(connection, tag_id)
    if tag is None:
        raise NotFoundError
    return tag


async def create_tag(connection: AsyncConnection, tag: TagCreate) -> EditorTag:
    await lock_directory(connection)
    await check_label_is_unique(connection, tag.label)
    result = await connection.execute(
        insert(Tag)
        .values(label=tag.label, normalized_label=normalize_text(tag.label))
        .returning(Tag.id)
    )
    return await get_tag(connection, result.scalar_one())


async def rename_tag(
    connection: AsyncConnection, runtime: Runtime, tag_id: UUID, tag: TagUpdate
) -> EditorTag:
    await lock_directory(connection)
    await lock_version(connection, Tag.version, tag_id, tag.version)
    stored = await get_tag(connection, tag_id)
    statement = update(Tag).where(Tag.id == tag_id).values(version=tag.version + 1)
    if tag.label == stored.label:
        await connection.execute(statement)
    else:
        await check_label_is_unique(connection, tag.label)
        # Rewriting the organizations counts each of them under the new label.
        await connection.execute(
            statement.values(
                label=tag.label, normalized_label=normalize_text(tag.label), usage_count=0
            )
        )
        await replace_label(connection, runtime, stored.label, tag.label)
    return await get_tag(connection, tag_id)


async def merge_tag(
    connection: AsyncConnection, runtime: Runtime, tag_id: UUID, target_id: UUID
) -> EditorTag:
    """Move the organizations of `tag_id` to `target_id`, delete the former, return the latter."""
    await lock_directory(connection)
    target = await find_tag(connection, target_id)
    if target is None or target_id == tag_id:
        raise InvalidFieldsError({"targetId": INVALID_MERGE_TARGET})
    await delete_tag(connection, runtime, tag_id, replacement_label=target.label)
    return await get_tag(connection, target_id)


async def delete_tag(
    connection: AsyncConnection,
    runtime: Runtime,
    tag_id: UUID,
    replacement_label: str | None = None,
) -> None:
    await lock_directory(connection)
    label = await connection.scalar(delete(Tag).where(Tag.id == tag_id).returning(Tag.label))
    if label is None:
        raise NotFoundError
    await replace_label(connection, runtime, label, replacement_label)


async def check_label_is_unique(connection: AsyncConnection, label: str) -> None:
    if await connection.scalar(select(exists().where(Tag.label == label))):
        raise DuplicateTagError


async def replace_label(
    connection: AsyncConnection, runtime: Runtime, old_label: str, new_label: str | None
) -> None:
    """Replace `old_label` on every organization, or remove it if `new_label` is None."""
    async for records in load_record_batches(connection, Organization.tags.contains([old_label])):
        for record in records:
            labels = (new_label if label == old_label else label for label in record.tags)
            record.tags = remove_duplicates([label for label in labels if label])
        await write_organizations(connection, records, runtime.now)
