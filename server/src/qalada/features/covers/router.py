from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from qalada.core.file_responses import create_file_response
from qalada.core.uploads import describe_upload_body, receive_upload
from qalada.features.covers import service
from qalada.features.covers.schemas import CoverImage
from qalada.features.media.rules import MAX_PHOTO_MEGABYTES
from qalada.integrations.file_storage import FileGroup
from qalada.runtime import CurrentRuntime

IMMUTABLE = "public, max-age=31536000, immutable"

# Clients receive these addresses in responses and never build them.
router = APIRouter(prefix="/covers", include_in_schema=False)
editor_router = APIRouter(tags=["covers"])


@router.api_route("/{id}-thumb.jpg", methods=["GET", "HEAD"])
async def get_cover_thumb(id: UUID, runtime: CurrentRuntime) -> FileResponse:
    directory = runtime.integrations.file_storage.get_directory(FileGroup.COVERS, id)
    return await create_file_response(directory / service.THUMB_NAME, IMMUTABLE)


@router.api_route("/{id}.jpg", methods=["GET", "HEAD"])
async def get_cover(id: UUID, runtime: CurrentRuntime) -> FileResponse:
    directory = runtime.integrations.file_storage.get_directory(FileGroup.COVERS, id)
    return await create_file_response(directory / service.IMAGE_NAME, IMMUTABLE)


@editor_router.post("/images", status_code=201, openapi_extra=describe_upload_body())
async def upload_cover(request: Request, runtime: CurrentRuntime) -> CoverImage:
    async with receive_upload(request, MAX_PHOTO_MEGABYTES) as upload:
        return await service.create_cover(runtime, upload)
