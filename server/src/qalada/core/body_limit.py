"""Request body limits.

Starlette's own limiter answers in plain text; this one raises an error in the API's format.
"""

from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from qalada.core.errors import BodyTooLargeError

MEGABYTE = 1024 * 1024
SCOPE_KEY = "qalada.body_limit"


@dataclass(frozen=True)
class BodyLimit:
    megabytes: int
    overhead_bytes: int = 0

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.megabytes * MEGABYTE + self.overhead_bytes:
            raise BodyTooLargeError(megabytes=self.megabytes)


JSON_BODY_LIMIT = BodyLimit(megabytes=1)


def set_body_limit(request: Request, limit: BodyLimit) -> None:
    """Replace the default limit of `request`. Call before reading its body."""
    request.scope[SCOPE_KEY] = limit


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            limit: BodyLimit = scope.get(SCOPE_KEY, JSON_BODY_LIMIT)
            limit.check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            limit.check_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
