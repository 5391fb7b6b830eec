"""The whole category tree, which is small enough to hold in memory."""

from collections.abc import Sequence
from functools import cached_property
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.features.categories.schemas import CategorySummary, EditorCategory
from qalada.models.category import Category, CategoryIcon

TREE_STATEMENT = select(Category.__table__).order_by(Category.name_ru, Category.id)


class CategoryTree:
    def __init__(self, categories: Sequence[EditorCategory]) -> None:
        self.categories = {category.id: category for category in categories}
        # The categories from the root down to each category, inclusive.
        self.paths = {category.id: self.build_path(category) for category in categories}

    def build_path(self, category: EditorCategory) -> list[EditorCategory]:
        path = [category]
        while path[0].parent_id:
            path.insert(0, self.categories[path[0].parent_id])
        return path

    def resolve_icon(self, category_id: UUID) -> CategoryIcon:
        icons = (category.icon for category in reversed(self.paths[category_id]) if category.icon)
        return next(icons, CategoryIcon.OTHER)

    @cached_property
    def summaries(self) -> dict[UUID, CategorySummary]:
        return {
            category.id: CategorySummary(
                id=category.id,
                name_ru=category.name_ru,
                name_kk=category.name_kk,
                icon=self.resolve_icon(category.id),
            )
            for category in self.categories.values()
        }


async def load_category_tree(connection: AsyncConnection) -> CategoryTree:
    result = await connection.execute(TREE_STATEMENT)
    return CategoryTree([EditorCategory.model_validate(row._asdict()) for row in result])
