from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.database import acquire_transaction_lock


async def lock_directory(connection: AsyncConnection) -> None:
    """Serialize writes to organizations, categories and tags until the transaction ends.

    Organizations hold categories and tags in arrays, which no foreign key can protect. Take this
    lock before any row lock on those tables. Reads and reviews do not wait for it.
    """
    await acquire_transaction_lock(connection, "directory")
