from uuid import UUID

from fastapi import APIRouter

from qalada.core.pagination import Page
from qalada.features.alerts import service
from qalada.features.alerts.schemas import Alert, AlertInput
from qalada.features.auth.dependencies import CurrentUser
from qalada.runtime import CurrentRuntime

router = APIRouter(tags=["alerts"])


@router.get("/me/alerts")
async def list_alerts(user: CurrentUser, runtime: CurrentRuntime) -> Page[Alert]:
    async with runtime.database.connect() as connection:
        return await service.list_alerts(connection, user.id)


@router.put("/alerts/{id}", tags=["summary"])
async def save_alert(
    id: UUID, body: AlertInput, user: CurrentUser, runtime: CurrentRuntime
) -> Alert:
    """A second alert for a symbol and window updates the first, whose ID the response keeps."""
    async with runtime.database.begin() as connection:
        return await service.save_alert(connection, user.id, id, body)


@router.delete("/alerts/{id}", status_code=204, tags=["summary"])
async def delete_alert(id: UUID, user: CurrentUser, runtime: CurrentRuntime) -> None:
    async with runtime.database.begin() as connection:
        await service.delete_alert(connection, user.id, id)
