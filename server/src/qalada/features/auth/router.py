from fastapi import APIRouter

from qalada.features.auth import codes, service
from qalada.features.auth.dependencies import ClientIp, CurrentSessionId, CurrentUser
from qalada.features.auth.rules import RESEND_DELAY
from qalada.features.auth.schemas import CodeDelivery, CodeRequest, Session, SignInRequest
from qalada.runtime import CurrentRuntime, RequestLanguage

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/codes", status_code=202)
async def request_code(
    body: CodeRequest, runtime: CurrentRuntime, client_ip: ClientIp, language: RequestLanguage
) -> CodeDelivery:
    await codes.send_code(runtime, body.email, client_ip, language)
    return CodeDelivery(resend_after_seconds=RESEND_DELAY.seconds)


@router.post("/sessions", status_code=201)
async def create_session(
    body: SignInRequest, runtime: CurrentRuntime, language: RequestLanguage
) -> Session:
    await codes.consume_code(runtime, body.email, body.code)
    async with runtime.database.begin() as connection:
        return await service.open_session(connection, runtime, body.email, language)


@router.delete("/sessions/current", status_code=204)
async def delete_session(
    user: CurrentUser, session_id: CurrentSessionId, runtime: CurrentRuntime
) -> None:
    async with runtime.database.begin() as connection:
        await service.close_session(connection, session_id, user.id)
