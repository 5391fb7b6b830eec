import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from qalada.features.live.service import Broadcaster, Subscription

router = APIRouter()


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    """Send `{"type": topic}` whenever that data changes. Messages from the client are ignored."""
    broadcaster: Broadcaster = websocket.app.state.broadcaster
    with broadcaster.open_subscription() as subscription:
        await websocket.accept()
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(send_topics(websocket, subscription))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            sender.cancel()


async def send_topics(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for topic in await subscription.wait_for_topics():
                await websocket.send_json({"type": topic})
