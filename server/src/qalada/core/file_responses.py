import asyncio
from pathlib import Path

from starlette.responses import FileResponse

from qalada.core.errors import NotFoundError


async def create_file_response(path: Path, cache_control: str) -> FileResponse:
    """Serve `path` with support for ranges and HEAD, or raise `NotFoundError`."""
    try:
        stat_result = await asyncio.to_thread(path.stat)
    except FileNotFoundError as error:
        raise NotFoundError from error
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    return FileResponse(path, headers=headers, stat_result=stat_result)
