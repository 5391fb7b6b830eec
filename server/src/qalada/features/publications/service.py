"""What editing news and editing events have in common."""

from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import InstrumentedAttribute

from qalada.core.keyset import fetch_keyset_rows
from qalada.core.pagination import Page, create_page
from qalada.core.text import normalize_text, split_words
from qalada.features.covers.rules import get_stored_cover_url, resolve_cover_urls
from qalada.features.events.schemas import EditorEventQuery, EditorEventSummary, EventCreate
from qalada.features.news.schemas import EditorNewsQuery, EditorNewsSummary, NewsCreate
from qalada.models.event import Event
from qalada.models.news import NewsItem
from qalada.runtime import Runtime

Summary = TypeVar("Summary", bound=EditorNewsSummary | EditorEventSummary)


async def list_publications(
    connection: AsyncConnection,
    runtime: Runtime,
    model: type[NewsItem] | type[Event],
    summary_columns: Sequence[InstrumentedAttribute[Any]],
    query: EditorNewsQuery | EditorEventQuery,
    summary_type: type[Summary],
) -> Page[Summary]:
    """Return the rows of `model` that match `query`, most recently edited first."""
    statement = select(*summary_columns, model.updated_at, model.version).where(
        *(model.normalized_title.contains(word) for word in split_words(query.q))
    )
    if query.status:
        statement = statement.where(model.status == query.status)
    result = await fetch_keyset_rows(connection, statement, query, model.updated_at)
    items = [
        summary_type(**resolve_cover_urls(row, runtime.settings.public_url))
        for row in result.mappings()
    ]
    return create_page(items, query, lambda item: (item.updated_at, item.id))


def build_publication_values(runtime: Runtime, body: NewsCreate | EventCreate) -> dict[str, Any]:
    return body.model_dump(exclude={"version"}) | {
        "normalized_title": normalize_text(body.title),
        "cover_url": get_stored_cover_url(body.cover_url, runtime.settings.public_url),
        "updated_at": runtime.now,
    }
