"""Turns a change of a quote into pushes in the outbox."""

from datetime import datetime, tzinfo

from sqlalchemy import ColumnElement, DateTime, case, insert, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.language import Language, Message
from qalada.features.alerts import rules
from qalada.features.quotes.schemas import QuoteChange
from qalada.features.quotes.service import find_change
from qalada.models.alert import AlertWindow, PendingPush, RateAlert
from qalada.models.quote import QuoteSymbol
from qalada.models.user import User


async def evaluate_alerts(
    connection: AsyncConnection, symbol: QuoteSymbol, now: datetime, city_timezone: tzinfo
) -> None:
    for window, duration in rules.WINDOW_DURATIONS.items():
        change = await find_change(connection, symbol, duration)
        if change is not None and now - change.latest.at <= duration:
            await fire_alerts(connection, change, window, now, city_timezone)


async def fire_alerts(
    connection: AsyncConnection,
    change: QuoteChange,
    window: AlertWindow,
    now: datetime,
    city_timezone: tzinfo,
) -> None:
    """Claim the alerts that `change` reaches and queue their pushes, in one statement.

    A concurrent evaluation waits for the row lock and then sees the new `last_fired_at`.
    """
    latest, reference = change.latest.value, change.reference.value
    claimed = (
        update(RateAlert)
        .where(
            RateAlert.symbol == change.symbol,
            RateAlert.window == window,
            RateAlert.enabled,
            # Unrounded: a change of 0.996% is displayed as 1.00% and does not reach 1%.
            RateAlert.threshold_pct <= literal(abs(latest - reference) * 100 / reference),
            or_(
                RateAlert.last_fired_at.is_(None),
                RateAlert.last_fired_at <= now - rules.WINDOW_DURATIONS[window],
            ),
            RateAlert.user_id == User.id,
            User.push_token.is_not(None),
        )
        .values(last_fired_at=now)
        .returning(RateAlert.id, RateAlert.symbol, User.language)
        .cte("claimed")
    )

    def translate_message(message: Message) -> ColumnElement[str]:
        texts = {language.value: message.translate(language) for language in Language}
        return case(texts, value=claimed.c.language)

    columns = {
        "alert_id": claimed.c.id,
        "symbol": claimed.c.symbol,
        "title": translate_message(rules.create_push_title(change)),
        "body": translate_message(rules.create_push_body(change, window, city_timezone)),
        "created_at": literal(now, DateTime(timezone=True)),
        "next_attempt_at": literal(now, DateTime(timezone=True)),
    }
    await connection.execute(
        insert(PendingPush).from_select(list(columns), select(*columns.values()))
    )
