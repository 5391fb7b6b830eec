"""Web pages for people without the app. They are HTML, so the OpenAPI file omits them."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import ApiError, InvalidFieldsError, NotFoundError
from qalada.core.schemas import ResponseModel
from qalada.features.accounts.deletion import delete_account
from qalada.features.auth.codes import consume_code, send_code
from qalada.features.auth.dependencies import ClientIp
from qalada.features.auth.rules import INVALID_EMAIL
from qalada.features.auth.schemas import CodeRequest
from qalada.features.events.service import get_event
from qalada.features.news.service import get_article
from qalada.features.organizations.service import get_organization
from qalada.features.pages.rendering import Renderer
from qalada.runtime import CurrentRuntime, Runtime

DELETION_TEMPLATE = "delete_account.html"

router = APIRouter(include_in_schema=False)


async def get_shared_item(
    connection: AsyncConnection, runtime: Runtime, kind: str, item_id: UUID
) -> ResponseModel:
    match kind:
        case "news":
            return await get_article(connection, runtime, item_id, include_unpublished=False)
        case "events":
            return await get_event(connection, runtime, item_id, include_drafts=False)
        case "organizations":
            return await get_organization(connection, runtime, item_id, user_id=None)
        case _:
            raise NotFoundError


@router.api_route("/share/{kind}/{id}", methods=["GET", "HEAD"])
async def show_shared_item(
    kind: str, id: str, runtime: CurrentRuntime, renderer: Renderer
) -> HTMLResponse:
    try:
        async with runtime.database.connect() as connection:
            item = await get_shared_item(connection, runtime, kind, parse_id(id))
    except NotFoundError:
        return renderer.render_page("not_found.html", 404)
    # The longest Markdown text would block the event loop.
    return await asyncio.to_thread(
        renderer.render_page, f"share/{kind}.html", item=item, app_url=f"qalada://{kind}/{id}"
    )


@router.get("/legal/terms")
async def show_terms(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page(f"legal/terms.{renderer.language}.html")


@router.get("/legal/privacy")
async def show_privacy_policy(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page(f"legal/privacy.{renderer.language}.html")


@router.get("/legal/delete-account")
async def show_deletion_form(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page(DELETION_TEMPLATE, step="email", email="")


@router.post("/legal/delete-account")
async def submit_deletion_form(
    runtime: CurrentRuntime,
    renderer: Renderer,
    client_ip: ClientIp,
    email: Annotated[str, Form()] = "",
    code: Annotated[str, Form()] = "",
) -> HTMLResponse:
    """Send a code to `email`, or delete its account if `code` is given."""
    try:
        address = parse_email(email)
        if not code:
            await send_code(runtime, address, client_ip, renderer.language)
            return renderer.render_page(DELETION_TEMPLATE, step="code", email=address)
        await consume_code(runtime, address, code.strip())
        await delete_account(runtime, address)
        return renderer.render_page(DELETION_TEMPLATE, step="done")
    except ApiError as error:
        return renderer.render_page(
            DELETION_TEMPLATE,
            error.status_code,
            step="code" if code else "email",
            email=email,
            error=error.message.translate(renderer.language),
        )


def parse_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError as error:
        raise NotFoundError from error


def parse_email(email: str) -> str:
    try:
        return CodeRequest(email=email).email
    except ValidationError as error:
        raise InvalidFieldsError({"email": INVALID_EMAIL}) from error
