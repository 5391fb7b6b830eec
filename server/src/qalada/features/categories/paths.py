"""Categories addressed by their names, as an import file does."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import FieldValueError
from qalada.core.text import normalize_text
from qalada.features.categories.errors import AMBIGUOUS_NAME
from qalada.features.categories.rules import guess_icon
from qalada.features.categories.tree import CategoryTree
from qalada.models.category import Category

# Names from the root down, such as ("Здоровье", "Аптеки").
CategoryPath = tuple[str, ...]
# By parent and normalized name. Siblings may share a name.
NameIndex = dict[tuple[UUID | None, str], list[UUID]]


class PathResolver:
    """Finds the categories that paths name, and collects the missing ones.

    Hold `lock_directory` from before `tree` is loaded until `save_new_categories` commits.
    """

    def __init__(self, tree: CategoryTree) -> None:
        self.tree = tree
        self.ids_by_name_ru: NameIndex = defaultdict(list)
        self.ids_by_name_kk: NameIndex = defaultdict(list)
        for item in tree.categories.values():
            self.ids_by_name_ru[item.parent_id, normalize_text(item.name_ru)].append(item.id)
            self.ids_by_name_kk[item.parent_id, normalize_text(item.name_kk)].append(item.id)
        self.new_rows: list[dict[str, object]] = []

    def resolve_paths(self, paths: Sequence[CategoryPath], stored_ids: list[UUID]) -> list[UUID]:
        """Return the categories that `paths` give an organization which now has `stored_ids`.

        Each name must be a valid `CategoryName`. An ambiguous path raises `FieldValueError`, and
        no category is then added for any of `paths`.
        """
        if paths == list_paths(self.tree, stored_ids):
            return stored_ids
        matches = [self.match_path(path, stored_ids) for path in paths]
        category_ids = [self.add_levels(*match) for match in matches]
        return list(dict.fromkeys(filter(None, category_ids)))

    def match_path(
        self, path: CategoryPath, stored_ids: list[UUID]
    ) -> tuple[UUID | None, CategoryPath]:
        """Return the deepest category on `path` that exists, and the names below it."""
        candidate_ids: Sequence[UUID | None] = [None]
        depth = 0
        while depth < len(path) and (child_ids := self.find_children(candidate_ids, path[depth])):
            candidate_ids = child_ids
            depth += 1
        candidate_ids = [item for item in candidate_ids if item in stored_ids] or candidate_ids
        if len(candidate_ids) > 1:
            raise FieldValueError(AMBIGUOUS_NAME.format(name=" > ".join(path[:depth])))
        return candidate_ids[0], path[depth:]

    def find_children(self, parent_ids: Sequence[UUID | None], name: str) -> list[UUID]:
        """Match `name` in Russian, which an export writes, else in Kazakh."""
        keys = [(parent_id, normalize_text(name)) for parent_id in parent_ids]
        russian_ids = [child_id for key in keys for child_id in self.ids_by_name_ru[key]]
        return russian_ids or [child_id for key in keys for child_id in self.ids_by_name_kk[key]]

    def add_levels(self, parent_id: UUID | None, names: CategoryPath) -> UUID | None:
        """Add `names` below `parent_id`, each below the previous one, and return the last ID."""
        for name in names:
            category_ids = self.ids_by_name_ru[parent_id, normalize_text(name)]
            if not category_ids:
                category_ids.append(uuid4())
                self.new_rows.append(build_imported_row(category_ids[0], parent_id, name))
            parent_id = category_ids[0]
        return parent_id

    async def save_new_categories(self, connection: AsyncConnection) -> None:
        if self.new_rows:
            await connection.execute(insert(Category), self.new_rows)


def list_paths(tree: CategoryTree, category_ids: Sequence[UUID]) -> list[CategoryPath]:
    """Return the Russian paths, without line breaks, which would split a cell."""
    return [
        tuple(" ".join(category.name_ru.split()) for category in tree.paths[category_id])
        for category_id in category_ids
    ]


def build_imported_row(category_id: UUID, parent_id: UUID | None, name: str) -> dict[str, object]:
    return {
        "id": category_id,
        "parent_id": parent_id,
        "name_ru": name,
        "name_kk": name,
        "icon": guess_icon(name),
        "needs_translation": True,
    }
