from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Header, Path, Query, Request
from fastapi.responses import FileResponse

from qalada.core.file_responses import create_file_response
from qalada.core.pagination import Page, PageQuery
from qalada.core.uploads import describe_upload_body, receive_upload
from qalada.features.auth.dependencies import CurrentContributor, CurrentUser, OptionalUser
from qalada.features.media import moderation, service, uploading
from qalada.features.media.rules import MAX_VIDEO_MEGABYTES, SIGNATURE_PERIOD_SECONDS
from qalada.features.media.schemas import (
    MediaDecision,
    MediaModerationQuery,
    MediaUploadFields,
    ModeratedMedia,
    OwnMedia,
    PublicMedia,
)
from qalada.models.media import MediaStatus
from qalada.runtime import CurrentRuntime

# At most an hour, so that a withdrawal or an account deletion reaches every cache.
PUBLIC_CACHE_CONTROL = "public, max-age=3600"
PRIVATE_CACHE_CONTROL = f"private, max-age={SIGNATURE_PERIOD_SECONDS}"

IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,200}$")]

router = APIRouter(tags=["media"])
editor_router = APIRouter(prefix="/moderation/media", tags=["media"])


@router.get("/media")
async def list_media(
    query: Annotated[PageQuery, Query()], user: OptionalUser, runtime: CurrentRuntime
) -> Page[PublicMedia]:
    async with runtime.database.connect() as connection:
        return await service.list_feed(connection, runtime, query, user.id if user else None)


@router.get("/me/media")
async def list_my_media(
    query: Annotated[PageQuery, Query()], user: CurrentUser, runtime: CurrentRuntime
) -> Page[OwnMedia]:
    async with runtime.database.connect() as connection:
        return await service.list_own_media(connection, runtime, query, user.id)


@router.post(
    "/media",
    status_code=201,
    tags=["summary"],
    openapi_extra=describe_upload_body(MediaUploadFields),
)
async def upload_media(
    request: Request,
    user: CurrentContributor,
    runtime: CurrentRuntime,
    idempotency_key: IdempotencyKey = None,
) -> OwnMedia:
    """A repeated `Idempotency-Key` returns the item that the first request created."""
    key = idempotency_key or uuid4().hex
    async with runtime.database.begin() as connection:
        if item := await uploading.find_item_by_key(connection, runtime, user.id, key):
            return item
        await uploading.check_upload_limit(connection, runtime, user.id)
    async with receive_upload(request, MAX_VIDEO_MEGABYTES) as upload:
        return await uploading.create_item(runtime, upload, user.id, key)


@router.delete("/media/{id}", status_code=204, tags=["summary"])
async def delete_media(id: UUID, user: CurrentUser, runtime: CurrentRuntime) -> None:
    await service.delete_item(runtime, id, user.id)


@router.post("/media/{id}/reports", status_code=204, tags=["summary"])
async def report_media(id: UUID, user: CurrentContributor, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await service.report_item(connection, runtime, id, user.id)


# Clients receive this address in responses and never build it.
@router.api_route("/media/{id}/files/{name}", methods=["GET", "HEAD"], include_in_schema=False)
async def get_media_file(
    id: UUID,
    name: Annotated[str, Path(pattern=r"^\w+\.\w+$")],
    runtime: CurrentRuntime,
    token: str = "",
) -> FileResponse:
    async with runtime.database.connect() as connection:
        path, status = await service.locate_file(connection, runtime, id, name, token)
    is_public = status is MediaStatus.APPROVED
    return await create_file_response(
        path, PUBLIC_CACHE_CONTROL if is_public else PRIVATE_CACHE_CONTROL
    )


@editor_router.get("")
async def list_moderation_media(
    query: Annotated[MediaModerationQuery, Query()], runtime: CurrentRuntime
) -> Page[ModeratedMedia]:
    async with runtime.database.connect() as connection:
        return await moderation.list_items(connection, runtime, query)


@editor_router.put("/{id}", tags=["summary"])
async def moderate_media(id: UUID, body: MediaDecision, runtime: CurrentRuntime) -> ModeratedMedia:
    async with runtime.database.begin() as connection:
        return await moderation.apply_decision(connection, runtime, id, body)
