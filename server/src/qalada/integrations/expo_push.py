"""Expo's push service. Its SDK is synchronous, so each call runs in a thread."""

import asyncio
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

import exponent_server_sdk as sdk
import requests
from pydantic import SecretStr

from qalada.integrations.http import TIMEOUT_SECONDS

MAX_MESSAGES_PER_REQUEST = 100
MAX_MESSAGES_PER_SECOND = 600
MAX_RECEIPTS_PER_REQUEST = 1000

DEVICE_NOT_REGISTERED = "DeviceNotRegistered"
MESSAGE_RATE_EXCEEDED = "MessageRateExceeded"
MIXED_PROJECTS = "PUSH_TOO_MANY_EXPERIENCE_IDS"


@dataclass(frozen=True)
class Push:
    token: str
    title: str
    body: str
    channel_id: str
    data: dict[str, str]


@dataclass(frozen=True)
class PushResult:
    """A ticket or a receipt. `error` is Expo's error code, or None on success."""

    ticket_id: str
    error: str | None


class PushRequestError(Exception):
    """The whole request failed. Only a request that Expo calls malformed is not retryable."""

    def __init__(self, response: requests.Response | None) -> None:
        super().__init__("no response" if response is None else f"HTTP {response.status_code}")
        self.is_retryable = response is None or response.status_code != HTTPStatus.BAD_REQUEST
        # One request may hold the tokens of only one Expo project.
        self.has_mixed_projects = response is not None and MIXED_PROJECTS in response.text


class ExpoPush:
    def __init__(
        self, base_url: str, access_token: SecretStr | None, session: requests.Session
    ) -> None:
        session.headers.update({"Accept": "application/json", "Content-Type": "application/json"})
        if access_token:
            session.headers["Authorization"] = f"Bearer {access_token.get_secret_value()}"
        self.client = sdk.PushClient(host=base_url, session=session, timeout=TIMEOUT_SECONDS)

    async def send_pushes(self, pushes: Sequence[Push]) -> list[PushResult]:
        """Return one ticket for each of `pushes`, in the same order."""
        messages = [
            sdk.PushMessage(
                to=push.token,
                title=push.title,
                body=push.body,
                data=push.data,
                channel_id=push.channel_id,
                priority="high",
                sound="default",
            )
            for push in pushes
        ]
        return await call_sdk(self.client.publish_multiple, messages)

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> list[PushResult]:
        """Return the receipts that are ready."""
        tickets = [
            sdk.PushTicket(id=ticket_id, push_message=None, status="ok", message="", details=None)
            for ticket_id in ticket_ids
        ]
        # `check_receipts` would bypass the session and its access token.
        return await call_sdk(self.client.check_receipts_multiple, tickets)


async def call_sdk(
    method: Callable[[list[Any]], list[Any]], arguments: list[Any]
) -> list[PushResult]:
    try:
        results = await asyncio.to_thread(method, arguments)
    except (sdk.PushServerError, requests.RequestException) as error:
        raise PushRequestError(error.response) from error
    return [
        PushResult(
            ticket_id=result.id,
            error=None if result.is_success() else (result.details or {}).get("error", "Unknown"),
        )
        for result in results
    ]
