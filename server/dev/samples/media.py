import asyncio
from uuid import uuid4

from dev.samples.context import SampleContext
from dev.samples.files import read_csv_rows
from dev.samples.illustrations import create_upload, encode_photo, encode_video
from qalada.features.media.conversion_queue import process_video
from qalada.features.media.moderation import apply_decision
from qalada.features.media.schemas import MediaDecision
from qalada.features.media.uploading import create_item
from qalada.models.media import MediaStatus, MediaType


async def load_media(context: SampleContext) -> None:
    async with asyncio.TaskGroup() as tasks:
        for row in read_csv_rows("media"):
            tasks.create_task(load_media_item(context, row))


async def load_media_item(context: SampleContext, row: dict[str, str]) -> None:
    is_video = row["type"] == MediaType.VIDEO
    if is_video:
        content = await asyncio.to_thread(encode_video, row["cover"])
    else:
        content = await asyncio.to_thread(encode_photo, row["cover"], float(row["zoom"]))
    item = await create_item(
        context.create_past_runtime(float(row["age_hours"])),
        create_upload(content, caption=row["caption"]),
        context.accounts[row["author"]].id,
        idempotency_key=str(uuid4()),
    )
    if is_video:
        await process_video(context.runtime, item.id)
    if row["status"] != MediaStatus.PENDING:
        decision = MediaDecision.model_validate(row)
        async with context.runtime.database.begin() as connection:
            await apply_decision(connection, context.runtime, item.id, decision)
