from fastapi import APIRouter

from qalada.features.accounts import deletion, service, summary
from qalada.features.accounts.schemas import Account, AccountSummary, AccountUpdate
from qalada.features.auth.dependencies import CurrentUser
from qalada.runtime import CurrentRuntime

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> Account:
    return user


@router.get("/summary", tags=["summary"])
async def get_account_summary(user: CurrentUser, runtime: CurrentRuntime) -> AccountSummary:
    async with runtime.database.connect() as connection:
        return await summary.get_summary(connection, user.id)


@router.patch("", tags=["media", "reviews"])
async def update_account(
    body: AccountUpdate, user: CurrentUser, runtime: CurrentRuntime
) -> Account:
    async with runtime.database.begin() as connection:
        return await service.update_account(connection, user, body)


@router.delete("", status_code=204, tags=["media", "organizations", "reviews"])
async def delete_account(user: CurrentUser, runtime: CurrentRuntime) -> None:
    await deletion.delete_account(runtime, user.email)
