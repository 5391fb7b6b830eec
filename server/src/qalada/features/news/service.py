"""News as readers see it."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import AnySelect, apply_keyset, build_keyset_parameters
from qalada.core.pagination import Page, create_page
from qalada.features.covers.rules import resolve_cover_urls
from qalada.features.news.rules import is_public
from qalada.features.news.schemas import NewsArticle, NewsQuery, NewsSummary
from qalada.models.news import NewsItem, NewsStatus
from qalada.runtime import Runtime

SUMMARY_COLUMNS = (
    NewsItem.id,
    NewsItem.title,
    NewsItem.cover_url,
    NewsItem.scope,
    NewsItem.source_label,
    NewsItem.status,
    NewsItem.published_at,
)
ARTICLE_STATEMENT = select(*SUMMARY_COLUMNS, NewsItem.body_md).where(
    NewsItem.id == bindparam("news_id")
)


# Building a statement costs about as much as running it, so each shape is built once.
@cache
def build_list_statement(*, has_scope: bool, has_cursor: bool) -> AnySelect:
    statement = select(*SUMMARY_COLUMNS).where(
        NewsItem.status == NewsStatus.PUBLISHED, NewsItem.published_at <= bindparam("now")
    )
    if has_scope:
        statement = statement.where(NewsItem.scope == bindparam("scope"))
    return apply_keyset(statement, NewsItem.published_at, has_cursor=has_cursor)


async def list_news(
    connection: AsyncConnection, runtime: Runtime, query: NewsQuery
) -> Page[NewsSummary]:
    parameters = build_keyset_parameters(query) | {"now": runtime.now, "scope": query.scope}
    statement = build_list_statement(has_scope=bool(query.scope), has_cursor=bool(query.cursor))
    result = await connection.execute(statement, parameters)
    items = [
        NewsSummary.model_validate(resolve_cover_urls(row, runtime.settings.public_url))
        for row in result.mappings()
    ]
    return create_page(items, query, lambda item: (item.published_at, item.id))


async def get_article(
    connection: AsyncConnection, runtime: Runtime, news_id: UUID, *, include_unpublished: bool
) -> NewsArticle:
    result = await connection.execute(ARTICLE_STATEMENT, {"news_id": news_id})
    row = result.mappings().one_or_none()
    if row is None:
        raise NotFoundError
    article = NewsArticle.model_validate(resolve_cover_urls(row, runtime.settings.public_url))
    if not (include_unpublished or is_public(article, runtime.now)):
        raise NotFoundError
    return article
