"""Fictional, model-written content for an empty development database."""

from sqlalchemy import exists, or_, select

from dev.samples.accounts import load_accounts
from dev.samples.news import load_news
from dev.settings import EDITOR_EMAIL
from qalada.models.news import NewsItem
from qalada.models.organization import Organization
from qalada.runtime import Runtime


async def load_sample_content(runtime: Runtime) -> None:
    """Load the samples in one transaction, unless the database already has content."""
    async with runtime.database.begin() as connection:
        if await connection.scalar(select(or_(exists(NewsItem.id), exists(Organization.id)))):
            return
        accounts = await load_accounts(connection, runtime)
        await load_news(connection, runtime, accounts[EDITOR_EMAIL].id)
