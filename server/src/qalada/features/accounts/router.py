from fastapi import APIRouter

from qalada.features.accounts import service
from qalada.features.accounts.schemas import Account, AccountUpdate
from qalada.features.auth.dependencies import CurrentUser
from qalada.runtime import CurrentRuntime

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> Account:
    return user


@router.patch("")
async def update_account(
    body: AccountUpdate, user: CurrentUser, runtime: CurrentRuntime
) -> Account:
    async with runtime.database.begin() as connection:
        return await service.update_account(connection, user, body)
