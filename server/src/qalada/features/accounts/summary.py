from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.features.accounts.schemas import AccountSummary
from qalada.models.alert import RateAlert
from qalada.models.favorite import Favorite
from qalada.models.media import MediaItem
from qalada.models.review import Review
from qalada.models.user import UserBlock

OWNER_COLUMNS = {
    "favorite_count": Favorite.user_id,
    "review_count": Review.user_id,
    "media_count": MediaItem.user_id,
    "alert_count": RateAlert.user_id,
    "block_count": UserBlock.user_id,
}
SUMMARY_STATEMENT = select(
    *(
        select(func.count()).where(column == bindparam("user_id")).label(name)
        for name, column in OWNER_COLUMNS.items()
    )
)


async def get_summary(connection: AsyncConnection, user_id: UUID) -> AccountSummary:
    result = await connection.execute(SUMMARY_STATEMENT, {"user_id": user_id})
    return AccountSummary.model_validate(result.mappings().one())
