from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field

from qalada.core.pagination import PageQuery
from qalada.core.schemas import Latitude, Longitude, RequestModel, ResponseModel, Version
from qalada.features.categories.schemas import CategorySummary
from qalada.features.organizations.contacts import normalize_phone, normalize_website
from qalada.features.organizations.hours import OpeningInterval, OpenStatus
from qalada.features.search.text_query import SearchText
from qalada.features.tags.schemas import TagLabel
from qalada.models.category import CategoryIcon

Value = TypeVar("Value")


def remove_duplicates(values: list[Value]) -> list[Value]:
    return list(dict.fromkeys(values))


Phone = Annotated[str, Field(max_length=50), AfterValidator(normalize_phone)]
Website = Annotated[str | None, Field(max_length=2000), AfterValidator(normalize_website)]


class OrganizationCreate(RequestModel):
    name: str = Field(min_length=1, max_length=200)
    address: str = Field(min_length=1, max_length=300)
    lat: Latitude
    lng: Longitude
    category_ids: Annotated[list[UUID], AfterValidator(remove_duplicates)] = Field(
        default_factory=list, max_length=20
    )
    tags: Annotated[list[TagLabel], AfterValidator(remove_duplicates)] = Field(
        default_factory=list, max_length=50
    )
    phones: Annotated[list[Phone], AfterValidator(remove_duplicates)] = Field(
        default_factory=list, max_length=20
    )
    website: Website = None
    hours: list[OpeningInterval] = Field(default_factory=list, max_length=70)
    is_exchange_office: bool = False
    is_archived: bool = False


class OrganizationUpdate(OrganizationCreate):
    version: Version


class OrganizationSummary(ResponseModel):
    """A list row. `category` and `phone` are the first of their lists."""

    id: UUID
    name: str
    address: str
    lat: float
    lng: float
    icon: CategoryIcon
    category: CategorySummary | None
    phone: str | None
    rating_average: str | None
    rating_count: int
    open_status: OpenStatus
    is_exchange_office: bool
    is_archived: bool


class OrganizationFields(OrganizationSummary):
    category_ids: list[UUID]
    categories: list[CategorySummary]
    tags: list[str]
    phones: list[str]
    website: str | None
    hours: list[OpeningInterval]
    rating_sum: int
    star_counts: list[int] = Field(description="The number of reviews with 1, 2, 3, 4 and 5 stars.")
    updated_at: datetime


class OrganizationDetail(OrganizationFields):
    is_favorite: bool = Field(description="Always false for a guest.")


class EditorOrganizationQuery(PageQuery):
    q: SearchText = ""
    is_archived: bool = False


class EditorOrganizationSummary(OrganizationSummary):
    updated_at: datetime
    version: int


class EditorOrganization(OrganizationFields):
    external_id: str | None
    version: int
