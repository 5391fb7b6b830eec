from uuid import UUID

from sqlalchemy import delete, exists, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import InvalidFieldsError, NotFoundError
from qalada.core.pagination import Page
from qalada.core.versioning import lock_version
from qalada.features.categories.errors import CYCLIC_PARENT, UNKNOWN_PARENT, CategoryInUseError
from qalada.features.categories.schemas import (
    CategoryCreate,
    CategoryItem,
    CategoryUpdate,
    EditorCategory,
)
from qalada.features.categories.tree import load_category_tree
from qalada.features.organizations.locking import lock_directory
from qalada.features.organizations.storage import load_record_batches, write_organizations
from qalada.models.category import Category
from qalada.models.organization import Organization
from qalada.runtime import Runtime


async def list_categories(connection: AsyncConnection) -> Page[CategoryItem]:
    tree = await load_category_tree(connection)
    return Page(
        items=[
            CategoryItem.model_validate(vars(category) | {"icon": tree.resolve_icon(category.id)})
            for category in tree.categories.values()
        ]
    )


async def list_editor_categories(connection: AsyncConnection) -> Page[EditorCategory]:
    tree = await load_category_tree(connection)
    return Page(items=list(tree.categories.values()))


async def get_category(connection: AsyncConnection, category_id: UUID) -> EditorCategory:
    result = await connection.execute(select(Category).where(Category.id == category_id))
    row = result.mappings().one_or_none()
    if row is None:
        raise NotFoundError
    return EditorCategory.model_validate(row)


async def create_category(connection: AsyncConnection, category: CategoryCreate) -> EditorCategory:
    await lock_directory(connection)
    await check_parent(connection, category.parent_id, category_id=None)
    result = await connection.execute(
        insert(Category).values(category.model_dump()).returning(Category.id)
    )
    return await get_category(connection, result.scalar_one())


async def update_category(
    connection: AsyncConnection, runtime: Runtime, category_id: UUID, category: CategoryUpdate
) -> EditorCategory:
    await lock_directory(connection)
    await lock_version(connection, Category.version, category_id, category.version)
    await check_parent(connection, category.parent_id, category_id)
    # An editor who saves the form has seen both names, which may rightly be equal.
    changes = category.model_dump() | {"needs_translation": False, "version": category.version + 1}
    await connection.execute(update(Category).where(Category.id == category_id).values(changes))
    is_in_category = Organization.category_path_ids.contains([category_id])
    async for records in load_record_batches(connection, is_in_category):
        await write_organizations(connection, records, runtime.now, is_edit=False)
    return await get_category(connection, category_id)


async def delete_category(connection: AsyncConnection, category_id: UUID) -> None:
    await lock_directory(connection)
    has_children = exists().where(Category.parent_id == category_id)
    has_organizations = exists().where(Organization.category_path_ids.contains([category_id]))
    if await connection.scalar(select(has_children | has_organizations)):
        raise CategoryInUseError
    result = await connection.execute(delete(Category).where(Category.id == category_id))
    if result.rowcount == 0:
        raise NotFoundError


async def check_parent(
    connection: AsyncConnection, parent_id: UUID | None, category_id: UUID | None
) -> None:
    if parent_id is None:
        return
    tree = await load_category_tree(connection)
    if parent_id not in tree.paths:
        raise InvalidFieldsError({"parentId": UNKNOWN_PARENT})
    if any(ancestor.id == category_id for ancestor in tree.paths[parent_id]):
        raise InvalidFieldsError({"parentId": CYCLIC_PARENT})
