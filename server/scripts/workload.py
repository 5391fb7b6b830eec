"""Mixed writes that record what the API acknowledged."""

import asyncio
import random
from collections import Counter, defaultdict
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from io import BytesIO
from itertools import count
from typing import Any
from uuid import uuid4

import av
import httpx
from PIL import Image

from qalada.features.media.uploading import UPLOAD_LIMIT
from qalada.features.reviews.limits import REVIEW_LIMIT
from scripts.services import Services

EDITOR_EMAIL = "editor@example.com"
OFFICE_COUNT = 6
WRITES_PER_USER = min(UPLOAD_LIMIT.max_count, REVIEW_LIMIT.max_count)
WRITE_INTERVAL_SECONDS = 0.1

Headers = dict[str, str]
# ("review", email, organization ID), ("rate", organization ID) or ("media", email, caption).
RecordKey = tuple[str, ...]


def build_photo() -> bytes:
    output = BytesIO()
    Image.effect_noise((640, 480), 50).save(output, "JPEG")
    return output.getvalue()


def build_video() -> bytes:
    output = BytesIO()
    with av.open(output, "w", "mp4") as container:
        stream = container.add_stream("libx264", 10, width=320, height=240)
        for _ in range(20):
            frame = av.VideoFrame.from_image(Image.effect_noise((320, 240), 50).convert("RGB"))
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


@dataclass
class Workload:
    clients: list[httpx.AsyncClient]
    generator: random.Random
    editor: Headers = field(default_factory=dict)
    office_ids: list[str] = field(default_factory=list)
    photo: bytes = field(default_factory=build_photo)
    video: bytes = field(default_factory=build_video)
    # The last acknowledged value of each record, and the later ones whose outcome is unknown.
    # None stands for an absent record.
    allowed_values: dict[RecordKey, set[str | None]] = field(
        default_factory=lambda: defaultdict(lambda: {None})
    )
    outcomes: Counter[tuple[str, str]] = field(default_factory=Counter)
    stop_requested: asyncio.Event = field(default_factory=asyncio.Event)

    async def create_offices(self, services: Services) -> None:
        client = self.clients[0]
        self.editor = await services.sign_in(client, EDITOR_EMAIL)
        for index in range(OFFICE_COUNT):
            office = {"name": f"Обменник {index}", "address": "Достык, 1", "isExchangeOffice": True}
            response = await client.post(
                "/editor/organizations",
                json=office | {"lat": 51.128, "lng": 71.43},
                headers=self.editor,
            )
            self.office_ids.append(response.raise_for_status().json()["id"])

    async def send_write(
        self, key: RecordKey, value: str | None, method: str, path: str, **options: Any
    ) -> httpx.Response | None:
        """Set the record `key` to `value` through either API. Return a successful response."""
        await asyncio.sleep(WRITE_INTERVAL_SECONDS)
        self.allowed_values[key].add(value)
        try:
            response = await self.generator.choice(self.clients).request(method, path, **options)
        except httpx.TransportError as error:
            outcome = "timeout" if isinstance(error, httpx.TimeoutException) else "disconnected"
            self.outcomes[key[0], outcome] += 1
            return None
        self.outcomes[key[0], "ok" if response.is_success else str(response.status_code)] += 1
        if not response.is_success:
            return None
        self.allowed_values[key] = {value}
        return response

    async def write_rates(self, office_id: str) -> None:
        for sell in count(500):
            if self.stop_requested.is_set():
                return
            rate = {"organizationId": office_id, "currency": "USD", "buy": "470", "sell": str(sell)}
            await self.send_write(
                ("rate", office_id),
                str(sell),
                "PUT",
                "/editor/office-rates",
                json={"items": [rate]},
                headers=self.editor,
            )

    async def write_review(self, email: str, headers: Headers) -> None:
        office_id = self.generator.choice(self.office_ids)
        key, text = ("review", email, office_id), uuid4().hex
        review = {"organizationId": office_id, "stars": self.generator.randint(1, 5), "text": text}
        response = await self.send_write(
            key, text, "POST", "/reviews", json=review, headers=headers
        )
        if response and self.generator.random() < 0.2:
            path = f"/reviews/{response.json()['id']}"
            await self.send_write(key, None, "DELETE", path, headers=headers)

    async def upload_media(self, email: str, headers: Headers) -> None:
        caption = uuid4().hex
        key = ("media", email, caption)
        content = self.video if self.generator.random() < 0.15 else self.photo
        response = None
        # Like the app, which repeats an upload under the same idempotency key.
        while response is None and not self.stop_requested.is_set():
            response = await self.send_write(
                key,
                caption,
                "POST",
                "/media",
                files={"file": ("upload", content)},
                data={"caption": caption},
                headers=headers | {"Idempotency-Key": caption},
            )
        if response and self.generator.random() < 0.2:
            path = f"/media/{response.json()['id']}"
            await self.send_write(key, None, "DELETE", path, headers=headers)

    async def write_as_users(self, users: dict[str, Headers]) -> None:
        """Write as each of `users` in turn, within their daily limits."""
        actions: list[Callable[[str, Headers], Awaitable[None]]] = [
            self.write_review,
            self.upload_media,
        ]
        for _ in range(WRITES_PER_USER):
            for email, headers in users.items():
                if self.stop_requested.is_set():
                    return
                await self.generator.choice(actions)(email, headers)
