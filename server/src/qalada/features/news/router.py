from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from qalada.core.pagination import Page
from qalada.features.accounts.locking import lock_account
from qalada.features.auth.dependencies import CurrentEditor, OptionalUser, is_editor
from qalada.features.news import editing, service
from qalada.features.news.schemas import (
    EditorNewsArticle,
    EditorNewsQuery,
    EditorNewsSummary,
    NewsArticle,
    NewsCreate,
    NewsQuery,
    NewsSummary,
    NewsUpdate,
)
from qalada.runtime import CurrentRuntime

router = APIRouter(prefix="/news", tags=["news"])
editor_router = APIRouter(prefix="/news", tags=["news"])


@router.get("")
async def list_news(
    query: Annotated[NewsQuery, Query()], runtime: CurrentRuntime
) -> Page[NewsSummary]:
    async with runtime.database.connect() as connection:
        return await service.list_news(connection, runtime, query)


@router.get("/{id}")
async def get_article(id: UUID, user: OptionalUser, runtime: CurrentRuntime) -> NewsArticle:
    async with runtime.database.connect() as connection:
        return await service.get_article(
            connection, runtime, id, include_unpublished=is_editor(user)
        )


@editor_router.get("")
async def list_editor_news(
    query: Annotated[EditorNewsQuery, Query()], runtime: CurrentRuntime
) -> Page[EditorNewsSummary]:
    async with runtime.database.connect() as connection:
        return await editing.list_news(connection, runtime, query)


@editor_router.post("", status_code=201, tags=["summary"])
async def create_article(
    body: NewsCreate, editor: CurrentEditor, runtime: CurrentRuntime
) -> EditorNewsArticle:
    async with runtime.database.begin() as connection:
        await lock_account(connection, editor.id)
        return await editing.create_article(connection, runtime, body, editor.id)


@editor_router.get("/{id}")
async def get_editor_article(id: UUID, runtime: CurrentRuntime) -> EditorNewsArticle:
    async with runtime.database.connect() as connection:
        return await editing.get_article(connection, runtime, id)


@editor_router.put("/{id}", tags=["summary"])
async def update_article(id: UUID, body: NewsUpdate, runtime: CurrentRuntime) -> EditorNewsArticle:
    async with runtime.database.begin() as connection:
        return await editing.update_article(connection, runtime, id, body)


@editor_router.delete("/{id}", status_code=204, tags=["summary"])
async def delete_article(id: UUID, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await editing.delete_article(connection, id)
