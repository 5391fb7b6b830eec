import asyncio
from datetime import timedelta

from sqlalchemy import Uuid, case, delete, func, select, union, update

from qalada.core.database import acquire_transaction_lock
from qalada.features.covers.rules import COVER_PATH_PREFIX
from qalada.integrations.file_storage import UUID_PATTERN, FileGroup
from qalada.models.cover import Cover
from qalada.models.event import Event
from qalada.models.news import NewsItem
from qalada.runtime import Runtime

# A cover may be referenced only by an unsent form on an editor's phone.
GRACE_PERIOD = timedelta(days=30)
# A cover is used as one or as an image in Markdown.
COVER_MATCHES = [
    func.regexp_matches(column, f"{COVER_PATH_PREFIX}({UUID_PATTERN})", "g")
    for column in (NewsItem.cover_url, NewsItem.body_md, Event.cover_url, Event.description_md)
]
USED_COVER_IDS = union(
    *(select(func.array_to_string(match, "").cast(Uuid)) for match in COVER_MATCHES)
)


async def delete_unused_covers(runtime: Runtime) -> None:
    """Delete the covers that every run during GRACE_PERIOD has found unused."""
    storage = runtime.integrations.file_storage
    unused_since = case(
        (Cover.id.in_(USED_COVER_IDS), None), else_=func.coalesce(Cover.unused_since, runtime.now)
    )
    async with runtime.database.begin() as connection:
        await acquire_transaction_lock(connection, "cover_cleanup")
        await connection.execute(update(Cover).values(unused_since=unused_since))
        cover_ids = await connection.scalars(
            delete(Cover).where(Cover.unused_since < runtime.now - GRACE_PERIOD).returning(Cover.id)
        )
        for cover_id in cover_ids:
            await asyncio.to_thread(storage.delete_files, FileGroup.COVERS, cover_id)
