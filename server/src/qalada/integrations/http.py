"""What the clients of outside HTTP services share."""

import asyncio
from dataclasses import dataclass, field

import httpx

TIMEOUT_SECONDS = 10


class FeedError(Exception):
    """A feed was unreachable, refused the request or sent an unreadable response."""


@dataclass(frozen=True)
class HttpService:
    base_url: str
    # None selects the network.
    transport: httpx.AsyncBaseTransport | None = field(default=None, repr=False)
    timeout_seconds: float = TIMEOUT_SECONDS

    async def fetch_response(
        self, path: str, parameters: dict[str, str], headers: dict[str, str] | None = None
    ) -> httpx.Response:
        """GET `path`. The timeout covers the whole exchange; httpx's own restarts on each read."""
        try:
            async with (
                asyncio.timeout(self.timeout_seconds),
                httpx.AsyncClient(transport=self.transport, timeout=None) as client,
            ):
                return await client.get(self.base_url + path, params=parameters, headers=headers)
        except (httpx.HTTPError, TimeoutError) as error:
            raise FeedError(f"GET {path} failed: {type(error).__name__}") from error
