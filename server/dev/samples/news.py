from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from dev.samples.files import read_toml_items
from qalada.features.news.editing import create_article
from qalada.features.news.schemas import NewsCreate
from qalada.runtime import Runtime


async def load_news(connection: AsyncConnection, runtime: Runtime, editor_id: UUID) -> None:
    for item in read_toml_items("news"):
        article = NewsCreate.model_validate(item)
        if "age_hours" in item:
            article.published_at = runtime.now - timedelta(hours=item["age_hours"])
        await create_article(connection, runtime, article, editor_id)
