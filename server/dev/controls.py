"""The /dev page and the JSON routes behind it, which the app's tests also call."""

from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Body
from fastapi.responses import FileResponse
from pydantic import Field

from dev import rates
from dev.database import delete_all_rows
from dev.fakes import Fakes
from dev.fakes.clock import AdjustableClock
from dev.fakes.expo_push import JsonObject
from dev.faults import FaultMode, FaultSwitch
from dev.settings import EDITOR_EMAIL
from qalada.core.decimals import DecimalString
from qalada.core.language import Language
from qalada.core.schemas import RequestModel
from qalada.features.accounts.service import set_role
from qalada.features.auth.schemas import Session
from qalada.features.auth.service import open_session
from qalada.integrations.smtp import Email
from qalada.models.quote import QuoteSymbol
from qalada.models.user import Role
from qalada.runtime import Runtime


@dataclass(frozen=True)
class DevEnvironment:
    runtime: Runtime
    fakes: Fakes
    clock: AdjustableClock
    fault_switch: FaultSwitch


class QuoteStep(RequestModel):
    symbol: QuoteSymbol
    value: DecimalString = Field(gt=0)
    minutes_ago: float = Field(default=0, ge=0, le=30 * 24 * 60)


async def create_editor_account(runtime: Runtime) -> None:
    async with runtime.database.begin() as connection:
        await set_role(connection, EDITOR_EMAIL, Role.EDITOR, runtime.now)


def create_control_router(environment: DevEnvironment) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("")
    async def get_page() -> FileResponse:
        return FileResponse(Path(__file__).with_name("page.html"))

    @router.get("/emails")
    async def list_emails() -> list[Email]:
        return environment.fakes.mailer.emails[::-1]

    @router.get("/pushes")
    async def list_pushes() -> list[JsonObject]:
        return environment.fakes.expo_push.messages[::-1]

    @router.post("/quotes")
    async def step_quote(step: QuoteStep) -> None:
        age = timedelta(minutes=step.minutes_ago)
        await rates.step_quote(environment.runtime, environment.fakes, step.symbol, step.value, age)

    @router.post("/official-rates")
    async def load_official_rates() -> None:
        await rates.load_official_rates(environment.runtime, environment.fakes)

    @router.get("/fault")
    async def get_fault() -> FaultSwitch:
        return environment.fault_switch

    @router.put("/fault")
    async def set_fault(mode: Annotated[FaultMode, Body(embed=True)]) -> None:
        environment.fault_switch.mode = mode

    return router


def create_test_router(environment: DevEnvironment) -> APIRouter:
    """Routes for automated tests. They exist only on a temporary database."""
    router = APIRouter(prefix="/dev", include_in_schema=False)
    runtime = environment.runtime

    @router.post("/sessions")
    async def create_session(email: Annotated[str, Body(embed=True)]) -> Session:
        async with runtime.database.begin() as connection:
            return await open_session(connection, runtime, email, Language.RU)

    @router.put("/clock")
    async def set_clock_offset(
        offset_seconds: Annotated[float, Body(embed=True, alias="offsetSeconds")],
    ) -> None:
        environment.clock.offset = timedelta(seconds=offset_seconds)

    @router.post("/reset")
    async def reset_state() -> None:
        environment.fakes.reset()
        environment.clock.offset = timedelta()
        environment.fault_switch.mode = "none"
        await delete_all_rows(runtime.database)
        await create_editor_account(runtime)

    return router
