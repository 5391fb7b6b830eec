from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from qalada.core.pagination import PageQuery
from qalada.core.schemas import RequestModel, ResponseModel, Version
from qalada.features.search.text_query import SearchText
from qalada.features.tags.rules import validate_tag_label

MAX_LABEL_LENGTH = 50

TagLabel = Annotated[
    str, Field(min_length=1, max_length=MAX_LABEL_LENGTH), AfterValidator(validate_tag_label)
]


class TagQuery(PageQuery):
    q: SearchText = ""


class TagItem(ResponseModel):
    id: UUID
    label: str
    usage_count: int


class EditorTag(TagItem):
    version: int


class TagCreate(RequestModel):
    label: TagLabel


class TagUpdate(TagCreate):
    version: Version


class TagMerge(RequestModel):
    target_id: UUID = Field(description="The tag that remains.")
