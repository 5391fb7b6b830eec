"""News, events and their covers."""

import asyncio
import calendar
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncConnection

from dev.samples.context import SampleContext
from dev.samples.files import read_toml_items
from dev.samples.illustrations import create_upload, encode_photo, list_illustrations
from qalada.features.covers.service import create_cover
from qalada.features.events.editing import create_event
from qalada.features.events.schemas import EventCreate
from qalada.features.news.editing import create_article
from qalada.features.news.schemas import NewsCreate
from qalada.runtime import Runtime


async def load_covers(runtime: Runtime) -> dict[str, str]:
    """Return the cover URLs by illustration name."""

    async def load_cover(name: str) -> tuple[str, str]:
        content = await asyncio.to_thread(encode_photo, name)
        cover = await create_cover(runtime, create_upload(content))
        return name, cover.url

    return dict(await asyncio.gather(*map(load_cover, list_illustrations())))


async def load_news(connection: AsyncConnection, context: SampleContext) -> None:
    for item in read_toml_items("news"):
        article = NewsCreate.model_validate(item)
        if "age_hours" in item:
            article.published_at = context.get_past_time(item["age_hours"])
        if "cover" in item:
            article.cover_url = context.cover_urls[item["cover"]]
        runtime = context.create_past_runtime(max(item.get("age_hours", 0), 0))
        await create_article(connection, runtime, article, context.editor_id)


async def load_events(connection: AsyncConnection, context: SampleContext) -> None:
    timezone = context.runtime.settings.city_timezone
    today = context.runtime.now.astimezone(timezone).date()
    saturday = today + timedelta(days=calendar.SATURDAY - today.weekday())
    base_days = {"today": today, "saturday": saturday}
    for item in read_toml_items("events"):
        day = base_days[item["base_day"]] + timedelta(days=item["day_offset"])
        starts_at = datetime.combine(day, item["time"], timezone)
        event = EventCreate.model_validate(item | {"starts_at": starts_at})
        if "duration_hours" in item:
            event.ends_at = event.starts_at + timedelta(hours=item["duration_hours"])
        if "organization" in item:
            event.organization_id = context.organization_ids[item["organization"]]
        if "cover" in item:
            event.cover_url = context.cover_urls[item["cover"]]
        await create_event(connection, context.runtime, event, context.editor_id)
