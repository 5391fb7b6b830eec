"""Categories addressed by their names, as an import file does."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.text import normalize_text
from qalada.features.categories.rules import guess_icon
from qalada.features.categories.tree import load_category_tree
from qalada.features.organizations.locking import lock_directory
from qalada.models.category import Category

# Names from the root down, such as ("Здоровье", "Аптеки").
CategoryPath = tuple[str, ...]


async def create_category_paths(
    connection: AsyncConnection, paths: Iterable[CategoryPath]
) -> dict[CategoryPath, UUID]:
    """Return the ID of the last category of each path, creating the levels that are missing.

    Each name must be a valid `CategoryName`. It matches a stored name in either language.
    """
    await lock_directory(connection)
    tree = await load_category_tree(connection)
    ids_by_parent_and_name = {
        (category.parent_id, normalize_text(getattr(category, name_field))): category.id
        for name_field in ("name_kk", "name_ru")
        for category in tree.categories.values()
    }
    new_rows = []
    ids_by_path = {}
    for path in dict.fromkeys(paths):
        parent_id = None
        for name in path:
            key = (parent_id, normalize_text(name))
            if key not in ids_by_parent_and_name:
                ids_by_parent_and_name[key] = uuid4()
                new_rows.append(build_imported_row(ids_by_parent_and_name[key], parent_id, name))
            parent_id = ids_by_path[path] = ids_by_parent_and_name[key]
    if new_rows:
        await connection.execute(insert(Category), new_rows)
    return ids_by_path


def build_imported_row(category_id: UUID, parent_id: UUID | None, name: str) -> dict[str, object]:
    return {
        "id": category_id,
        "parent_id": parent_id,
        "name_ru": name,
        "name_kk": name,
        "icon": guess_icon(name),
        "needs_translation": True,
    }
