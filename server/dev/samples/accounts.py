from sqlalchemy.ext.asyncio import AsyncConnection

from dev.samples.context import SampleContext
from dev.samples.files import read_csv_rows
from qalada.core.language import Language
from qalada.features.accounts.schemas import Account, AccountUpdate
from qalada.features.accounts.service import get_or_create_account, update_account
from qalada.features.favorites.service import add_favorite
from qalada.runtime import Runtime


async def load_accounts(connection: AsyncConnection, runtime: Runtime) -> dict[str, Account]:
    """Return the accounts by email address."""
    accounts = {}
    for row in read_csv_rows("accounts"):
        account = await get_or_create_account(connection, row["email"], Language.RU, runtime.now)
        changes = AccountUpdate(display_name=row["display_name"])
        accounts[account.email] = await update_account(connection, account, changes)
    return accounts


async def load_favorites(connection: AsyncConnection, context: SampleContext) -> None:
    # Distinct times keep the list in the order of the file.
    for age_hours, row in enumerate(read_csv_rows("favorites")):
        await add_favorite(
            connection,
            context.create_past_runtime(age_hours),
            context.accounts[row["email"]].id,
            context.organization_ids[row["organization"]],
        )
