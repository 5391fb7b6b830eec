from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.features.editor_home.schemas import EditorSummary
from qalada.features.media.moderation import IS_PENDING, IS_REPORTED
from qalada.features.office_rates.editing import count_stale_offices
from qalada.models.category import Category
from qalada.models.event import Event, EventStatus
from qalada.models.news import NewsItem, NewsStatus
from qalada.models.review import Review, ReviewStatus

CONDITIONS = {
    "pending_media_count": IS_PENDING,
    "reported_media_count": IS_REPORTED,
    "reported_review_count": Review.status == ReviewStatus.REPORTED,
    "draft_news_count": NewsItem.status == NewsStatus.DRAFT,
    "draft_event_count": Event.status == EventStatus.DRAFT,
    "untranslated_category_count": Category.needs_translation.is_(True),
}
COUNTS_STATEMENT = select(
    *(select(func.count()).where(condition).label(name) for name, condition in CONDITIONS.items())
)


async def get_summary(connection: AsyncConnection, now: datetime) -> EditorSummary:
    result = await connection.execute(COUNTS_STATEMENT)
    stale_office_count = await count_stale_offices(connection, now)
    return EditorSummary(**result.one()._asdict(), stale_office_count=stale_office_count)
