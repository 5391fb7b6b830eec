"""A user's alerts: at most one for each symbol and window."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.pagination import Page
from qalada.features.accounts.locking import lock_account
from qalada.features.alerts.schemas import Alert, AlertInput
from qalada.models.alert import RateAlert
from qalada.models.quote import QuoteSymbol


async def list_alerts(connection: AsyncConnection, user_id: UUID) -> Page[Alert]:
    result = await connection.execute(select(RateAlert).where(RateAlert.user_id == user_id))
    alerts = [Alert.model_validate(row) for row in result.mappings()]
    alerts.sort(key=lambda alert: (list(QuoteSymbol).index(alert.symbol), alert.window))
    return Page(items=alerts)


async def save_alert(
    connection: AsyncConnection, user_id: UUID, alert_id: UUID, alert: AlertInput
) -> Alert:
    """Save under `alert_id`, or update the user's alert that has the same symbol and window."""
    await lock_account(connection, user_id, exclusive=True)
    owner_id = await connection.scalar(select(RateAlert.user_id).where(RateAlert.id == alert_id))
    if owner_id not in (None, user_id):
        raise NotFoundError
    matching_id = await connection.scalar(
        select(RateAlert.id).where(
            RateAlert.user_id == user_id,
            RateAlert.symbol == alert.symbol,
            RateAlert.window == alert.window,
        )
    )
    if owner_id and matching_id not in (None, alert_id):
        await delete_alert(connection, user_id, alert_id)

    values = alert.model_dump() | {"threshold_pct": alert.exact_threshold_pct}
    statement = (
        update(RateAlert).where(RateAlert.id == (matching_id or alert_id)).values(values)
        if owner_id or matching_id
        else insert(RateAlert)
        .values(id=alert_id, user_id=user_id, **values)
        .on_conflict_do_nothing()
    )
    row = (await connection.execute(statement.returning(RateAlert))).mappings().one_or_none()
    if row is None:
        # A parallel request deleted the alert, or another user has just taken `alert_id`.
        raise NotFoundError
    return Alert.model_validate(row)


async def delete_alert(connection: AsyncConnection, user_id: UUID, alert_id: UUID) -> None:
    result = await connection.execute(
        delete(RateAlert).where(RateAlert.id == alert_id, RateAlert.user_id == user_id)
    )
    if result.rowcount == 0:
        raise NotFoundError
