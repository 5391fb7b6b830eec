"""Answers 401 or 403, not 422 or 413, when a private route receives an unreadable body.

FastAPI parses a JSON body before it runs the dependencies that check access.
"""

from fastapi import Request
from fastapi.dependencies.models import Dependant

from qalada.features.auth.dependencies import find_user, require_editor, require_user
from qalada.runtime import get_runtime

EDITOR_PREFIX = "/editor"


def requires_user(dependant: Dependant) -> bool:
    return dependant.call is require_user or any(map(requires_user, dependant.dependencies))


async def check_route_access(request: Request) -> None:
    is_editor_route = request.scope["path"].startswith(f"{EDITOR_PREFIX}/")
    if is_editor_route or requires_user(request.scope["route"].dependant):
        user = await require_user(await find_user(request, await get_runtime(request)), None)
        if is_editor_route:
            await require_editor(user)
