"""News as editors manage it."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.pagination import TIME_AND_ID, Page, create_page, decode_cursor
from qalada.core.text import normalize_text, split_words
from qalada.core.versioning import lock_version
from qalada.features.covers.rules import get_stored_cover_url, resolve_cover_urls
from qalada.features.news.rules import resolve_published_at
from qalada.features.news.schemas import (
    EditorNewsArticle,
    EditorNewsQuery,
    EditorNewsSummary,
    NewsCreate,
    NewsUpdate,
)
from qalada.features.news.service import SUMMARY_COLUMNS
from qalada.models.news import NewsItem
from qalada.runtime import Runtime


async def list_news(
    connection: AsyncConnection, runtime: Runtime, query: EditorNewsQuery
) -> Page[EditorNewsSummary]:
    statement = (
        select(*SUMMARY_COLUMNS, NewsItem.updated_at, NewsItem.version)
        .where(*(NewsItem.normalized_title.contains(word) for word in split_words(query.q)))
        .order_by(NewsItem.updated_at.desc(), NewsItem.id.desc())
        .limit(query.row_limit)
    )
    if query.status:
        statement = statement.where(NewsItem.status == query.status)
    if query.cursor:
        cursor = decode_cursor(query.cursor, TIME_AND_ID)
        statement = statement.where(tuple_(NewsItem.updated_at, NewsItem.id) < cursor)
    result = await connection.execute(statement)
    items = [
        EditorNewsSummary.model_validate(resolve_cover_urls(row, runtime.settings.public_url))
        for row in result.mappings()
    ]
    return create_page(items, query, lambda item: (item.updated_at, item.id))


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
    return article.model_dump(exclude={"version"}) | {
        "normalized_title": normalize_text(article.title),
        "cover_url": get_stored_cover_url(article.cover_url, runtime.settings.public_url),
        "published_at": resolve_published_at(
            article.status, article.published_at, stored_published_at, runtime.now
        ),
        "updated_at": runtime.now,
    }
