from datetime import datetime

from qalada.features.news.schemas import NewsArticle, NewsCreate
from qalada.models.news import NewsStatus


def resolve_published_at(
    article: NewsCreate, stored: datetime | None, now: datetime
) -> datetime | None:
    """Return the supplied time, else the stored one, else `now` on first publication.

    An explicit null cancels a `stored` time that is still in the future.
    """
    if "published_at" in article.model_fields_set and stored and stored > now:
        stored = None
    first_publication = now if article.status is NewsStatus.PUBLISHED else None
    return article.published_at or stored or first_publication


def is_public(article: NewsArticle, now: datetime) -> bool:
    """An archived article keeps its link; a draft and a scheduled article have none yet."""
    return (
        article.status is not NewsStatus.DRAFT
        and article.published_at is not None
        and article.published_at <= now
    )
