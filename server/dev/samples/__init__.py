"""Fictional, model-written content for an empty development database."""

from sqlalchemy import exists, or_, select

from dev.samples.accounts import load_accounts, load_favorites
from dev.samples.context import SampleContext
from dev.samples.directory import load_addresses, load_organizations
from dev.samples.media import load_media
from dev.samples.publications import load_covers, load_events, load_news
from dev.samples.rates import load_alerts, load_office_rates
from dev.samples.reviews import load_generated_reviews, load_written_reviews
from qalada.models.category import Category
from qalada.models.event import Event
from qalada.models.media import MediaItem
from qalada.models.news import NewsItem
from qalada.models.organization import Organization
from qalada.runtime import Runtime

CONTENT_MODELS = (NewsItem, Event, MediaItem, Organization, Category)
HAS_CONTENT = select(or_(*(exists().select_from(model) for model in CONTENT_MODELS)))


async def load_sample_content(runtime: Runtime) -> None:
    """Load the samples unless the database already has content."""
    async with runtime.database.begin() as connection:
        if await connection.scalar(HAS_CONTENT):
            return
        context = SampleContext(
            runtime=runtime,
            accounts=await load_accounts(connection, runtime),
            organization_ids=await load_organizations(connection, runtime),
            cover_urls=await load_covers(runtime),
        )
        await load_addresses(connection)
        await load_news(connection, context)
        await load_events(connection, context)
        await load_office_rates(connection, context)
        await load_alerts(connection, context)
        await load_generated_reviews(connection, context)
        await load_written_reviews(connection, context)
        await load_favorites(connection, context)
    # Each upload opens its own transaction, which needs the accounts to be committed.
    await load_media(context)
