"""A switch that makes the API slow, failing or unauthorized."""

import asyncio
from dataclasses import dataclass
from typing import Literal

from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from qalada.core.error_handlers import create_error_response
from qalada.core.errors import ApiError, UnauthorizedError

FaultMode = Literal["none", "delay", "fail", "unauthorized"]

# Longer than the app's 15 s timeout.
DELAY_SECONDS = 20


@dataclass
class FaultSwitch:
    mode: FaultMode = "none"


class FaultMiddleware:
    def __init__(self, app: ASGIApp, switch: FaultSwitch) -> None:
        self.app = app
        self.switch = switch

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith("/dev"):
            return await self.app(scope, receive, send)

        request = Request(scope)
        if self.switch.mode == "delay":
            await asyncio.sleep(DELAY_SECONDS)
        if self.switch.mode == "fail":
            return await create_error_response(request, ApiError())(scope, receive, send)
        if self.switch.mode == "unauthorized" and "authorization" in request.headers:
            return await create_error_response(request, UnauthorizedError())(scope, receive, send)
        await self.app(scope, receive, send)
