from sqlalchemy import delete, select

from qalada.features.media.files import delete_item_files, delete_item_rows
from qalada.features.reviews.ratings import delete_user_reviews
from qalada.models.alert import PushTicket
from qalada.models.auth import SignInCode
from qalada.models.media import MediaItem
from qalada.models.user import User
from qalada.runtime import Runtime


async def delete_account(runtime: Runtime, email: str) -> None:
    """Delete the account of `email`, if there is one, with its rows and files.

    Foreign keys delete the remaining rows and clear the author of editorial content.
    """
    async with runtime.database.begin() as connection:
        # The lock waits for writes in progress and blocks new ones.
        result = await connection.execute(
            select(User.id, User.push_token).where(User.email == email).with_for_update()
        )
        user = result.one_or_none()
        if user is None:
            return
        await delete_user_reviews(connection, user.id)
        media_ids = await delete_item_rows(connection, MediaItem.user_id == user.id)
        await connection.execute(delete(PushTicket).where(PushTicket.push_token == user.push_token))
        await connection.execute(delete(SignInCode).where(SignInCode.email == email))
        await connection.execute(delete(User).where(User.id == user.id))
    await delete_item_files(runtime, media_ids)
