"""Who is calling. The account and its role are read from the database on each request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param

from qalada.core.errors import ForbiddenError, UnauthorizedError
from qalada.features.accounts.schemas import Account
from qalada.features.auth.errors import SuspendedUserError
from qalada.features.auth.rules import decode_token
from qalada.features.auth.service import find_session_account
from qalada.models.user import Role
from qalada.runtime import CurrentRuntime, Runtime

# Marks a route as authenticated in the OpenAPI file.
BEARER_SCHEME = Depends(HTTPBearer(auto_error=False))


def read_session_id(request: Request, runtime: Runtime) -> UUID | None:
    scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
    return decode_token(token, runtime.settings.secret_key) if scheme.lower() == "bearer" else None


async def find_user(request: Request, runtime: CurrentRuntime) -> Account | None:
    session_id = read_session_id(request, runtime)
    if session_id is None:
        return None
    async with runtime.database.connect() as connection:
        return await find_session_account(connection, session_id)


# None for a guest and for an invalid token.
OptionalUser = Annotated[Account | None, Depends(find_user)]


async def require_user(user: OptionalUser, _scheme: Annotated[object, BEARER_SCHEME]) -> Account:
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[Account, Depends(require_user)]


async def require_session_id(request: Request, runtime: CurrentRuntime) -> UUID:
    session_id = read_session_id(request, runtime)
    if session_id is None:
        raise UnauthorizedError
    return session_id


async def require_contributor(user: CurrentUser) -> Account:
    if user.is_suspended:
        raise SuspendedUserError
    return user


def is_editor(user: Account | None) -> bool:
    return user is not None and user.role is Role.EDITOR


async def require_editor(user: CurrentUser) -> Account:
    if not is_editor(user):
        raise ForbiddenError
    return user


CurrentSessionId = Annotated[UUID, Depends(require_session_id)]
# A signed-in user who may post: one who is not suspended.
CurrentContributor = Annotated[Account, Depends(require_contributor)]
CurrentEditor = Annotated[Account, Depends(require_editor)]


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]
