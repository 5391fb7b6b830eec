"""News as editors manage it."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.pagination import Page
from qalada.core.versioning import lock_version
from qalada.features.covers.rules import resolve_cover_urls
from qalada.features.news.rules import resolve_published_at
from qalada.features.news.schemas import (
    EditorNewsArticle,
    EditorNewsQuery,
    EditorNewsSummary,
    NewsCreate,
    NewsUpdate,
)
from qalada.features.news.service import SUMMARY_COLUMNS
from qalada.features.publications.service import build_publication_values, list_publications
from qalada.models.news import NewsItem
from qalada.runtime import Runtime


async def list_news(
    connection: AsyncConnection, runtime: Runtime, query: EditorNewsQuery
) -> Page[EditorNewsSummary]:
    return await list_publications(
        connection, runtime, NewsItem, SUMMARY_COLUMNS, query, EditorNewsSummary
    )


async def get_article(
    connection: AsyncConnection, runtime: Runtime, news_id: UUID
) -> EditorNewsArticle:
    result = await connection.execute(select(NewsItem).where(NewsItem.id == news_id))
    row = result.mappings().one_or_none()
    if row is None:
        raise NotFoundError
    return EditorNewsArticle.model_validate(resolve_cover_urls(row, runtime.settings.public_url))


async def create_article(
    connection: AsyncConnection, runtime: Runtime, article: NewsCreate, author_id: UUID
) -> EditorNewsArticle:
    values = build_column_values(runtime, article, stored_published_at=None)
    result = await connection.execute(
        insert(NewsItem).values(**values, author_id=author_id).returning(NewsItem.id)
    )
    return await get_article(connection, runtime, result.scalar_one())


async def update_article(
    connection: AsyncConnection, runtime: Runtime, news_id: UUID, article: NewsUpdate
) -> EditorNewsArticle:
    await lock_version(connection, NewsItem.version, news_id, article.version)
    stored = await get_article(connection, runtime, news_id)
    values = build_column_values(runtime, article, stored.published_at)
    await connection.execute(
        update(NewsItem).where(NewsItem.id == news_id).values(**values, version=article.version + 1)
    )
    return await get_article(connection, runtime, news_id)


async def delete_article(connection: AsyncConnection, news_id: UUID) -> None:
    result = await connection.execute(delete(NewsItem).where(NewsItem.id == news_id))
    if result.rowcount == 0:
        raise NotFoundError


def build_column_values(
    runtime: Runtime, article: NewsCreate, stored_published_at: datetime | None
) -> dict[str, Any]:
    return build_publication_values(runtime, article) | {
        "published_at": resolve_published_at(article, stored_published_at, runtime.now),
    }
