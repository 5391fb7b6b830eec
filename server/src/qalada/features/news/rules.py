from datetime import datetime

from qalada.features.news.schemas import NewsArticle
from qalada.models.news import NewsStatus


def resolve_published_at(
    status: NewsStatus, supplied: datetime | None, stored: datetime | None, now: datetime
) -> datetime | None:
    """Return the supplied time, else the stored one, else `now` on first publication."""
    return supplied or stored or (now if status is NewsStatus.PUBLISHED else None)


def is_public(article: NewsArticle, now: datetime) -> bool:
    """An archived article keeps its link; a draft and a scheduled article have none yet."""
    return (
        article.status is not NewsStatus.DRAFT
        and article.published_at is not None
        and article.published_at <= now
    )
