from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from qalada.core.errors import FieldValueError
from qalada.core.language import Message
from qalada.core.schemas import RequestModel, ResponseModel, Version
from qalada.models.category import CategoryIcon

MAX_NAME_LENGTH = 100
# These separate categories and their levels in an exported spreadsheet.
SEPARATORS = frozenset(";>")

SEPARATOR_IN_NAME = Message(
    ru="В названии не может быть знаков «;» и «>».",
    kk="Атауда «;» және «>» таңбалары болмауы керек.",
)


def reject_separators(name: str) -> str:
    if SEPARATORS.intersection(name):
        raise FieldValueError(SEPARATOR_IN_NAME)
    return name


CategoryName = Annotated[
    str, Field(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(reject_separators)
]


class CategorySummary(ResponseModel):
    id: UUID
    name_ru: str
    name_kk: str
    icon: CategoryIcon = Field(description="The category's own icon, else the inherited one.")


class CategoryItem(CategorySummary):
    parent_id: UUID | None
    organization_count: int = Field(description="Includes the descendants' organizations.")


class EditorCategory(ResponseModel):
    id: UUID
    name_ru: str
    name_kk: str
    parent_id: UUID | None
    icon: CategoryIcon | None = Field(description="Null inherits the parent's icon.")
    needs_translation: bool
    organization_count: int
    version: int


class CategoryCreate(RequestModel):
    name_ru: CategoryName
    name_kk: CategoryName
    parent_id: UUID | None = None
    icon: CategoryIcon | None = None


class CategoryUpdate(CategoryCreate):
    version: Version
