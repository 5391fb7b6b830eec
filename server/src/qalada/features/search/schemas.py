from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from qalada.core.pagination import Page, PageQuery
from qalada.core.schemas import Latitude, Longitude, RequestModel
from qalada.features.organizations.hours import OpenStatus
from qalada.features.organizations.schemas import OrganizationSummary
from qalada.features.search.text_query import SearchMode, SearchText
from qalada.features.tags.rules import normalize_tag_label
from qalada.models.category import CategoryIcon

TagFilter = Annotated[str, Field(max_length=200), AfterValidator(normalize_tag_label)]


class SearchSort(StrEnum):
    RATING = "rating"
    DISTANCE = "distance"


class SearchFilters(RequestModel):
    q: SearchText = ""
    mode: SearchMode = SearchMode.ALL
    tags: list[TagFilter] = Field(default_factory=list, max_length=20)
    category_id: UUID | None = None
    open_now: bool = False


class SearchQuery(SearchFilters, PageQuery):
    lat: Latitude | None = None
    lng: Longitude | None = None
    sort: SearchSort = SearchSort.RATING


class SearchPage(Page[OrganizationSummary]):
    corrected_query: str | None = Field(description="The text searched for in place of `q`.")


class PinQuery(SearchFilters):
    south: Latitude = -90
    north: Latitude = 90
    west: Longitude = -180
    east: Longitude = 180
    zoom: int | None = Field(
        default=None,
        ge=0,
        le=22,
        description="The map's zoom level. With it, numerous matches are merged into `clusters`.",
    )


# A response holds thousands, and a model is several times larger and slower to create.
@dataclass(slots=True)
class Pin:
    id: UUID
    name: str
    lat: float
    lng: float
    icon: CategoryIcon
    open_status: OpenStatus


@dataclass(slots=True)
class PinCluster:
    lat: float
    lng: float
    count: int


class PinPage(Page[Pin]):
    clusters: list[PinCluster] = Field(description="Stand for the matches that `items` omits.")
    truncated: bool = Field(description="More organizations match; the best rated are included.")
    corrected_query: str | None = Field(description="The text searched for in place of `q`.")
