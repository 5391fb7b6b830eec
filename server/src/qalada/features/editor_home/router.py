from fastapi import APIRouter

from qalada.features.editor_home import service
from qalada.features.editor_home.schemas import EditorSummary
from qalada.runtime import CurrentRuntime

editor_router = APIRouter(tags=["summary"])


@editor_router.get("/summary")
async def get_editor_summary(runtime: CurrentRuntime) -> EditorSummary:
    async with runtime.database.connect() as connection:
        return await service.get_summary(connection, runtime.now)
