from datetime import datetime
from uuid import UUID

from pydantic import Field

from qalada.core.pagination import PageQuery
from qalada.core.schemas import Markdown, RequestModel, ResponseModel, Timestamp, Version, WebUrl
from qalada.models.news import NewsScope, NewsStatus


class NewsQuery(PageQuery):
    scope: NewsScope | None = None


class NewsFields(ResponseModel):
    id: UUID
    title: str
    cover_url: str | None
    cover_thumb_url: str | None
    scope: NewsScope
    source_label: str | None
    status: NewsStatus


class NewsSummary(NewsFields):
    published_at: datetime


class NewsArticle(NewsFields):
    body_md: str
    # Null only in a draft, which only editors can read.
    published_at: datetime | None


class EditorNewsQuery(PageQuery):
    status: NewsStatus | None = None
    q: str = Field(default="", max_length=200)


class EditorNewsSummary(NewsFields):
    published_at: datetime | None
    updated_at: datetime
    version: int


class EditorNewsArticle(EditorNewsSummary):
    body_md: str


class NewsCreate(RequestModel):
    title: str = Field(min_length=1, max_length=200)
    body_md: Markdown
    cover_url: WebUrl | None = None
    scope: NewsScope
    source_label: str | None = Field(default=None, max_length=200)
    status: NewsStatus = NewsStatus.DRAFT
    published_at: Timestamp | None = None


class NewsUpdate(NewsCreate):
    version: Version
