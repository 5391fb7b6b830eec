from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from qalada.features.alerts.jobs import send_pending_pushes
from qalada.features.quotes.jobs import record_values
from qalada.models.quote import QuoteSymbol
from tests.support.organizations import create_organization
from tests.support.responses import get_json

PUSH_TOKEN = "ExponentPushToken[first-phone]"


def build_entry(office, buy="468.00", sell="470.00", currency="USD", **fields):
    return {"organizationId": office["id"], "currency": currency, "buy": buy, "sell": sell} | fields


async def put_rates(editor, *entries):
    return await editor.put("/editor/office-rates", json={"items": entries})


async def create_office(editor, name="Обменник", buy="468.00", sell="470.00", **fields):
    """Create an exchange office with a dollar rate."""
    office = await create_organization(editor, name=name, isExchangeOffice=True, **fields)
    get_json(await put_rates(editor, build_entry(office, buy, sell)))
    return office


async def put_alert(user, alert_id=None, **fields):
    alert = {"symbol": "USDKZT", "thresholdPct": 1, "window": "1h", "enabled": True} | fields
    return await user.put(f"/alerts/{alert_id or uuid4()}", json=alert)


async def subscribe_user(user, push_token=PUSH_TOKEN, **fields):
    """Register a phone for `user`, and return a new alert."""
    get_json(await user.patch("/me", json={"pushToken": push_token}))
    return get_json(await put_alert(user, **fields))


async def record_quotes(runtime, values_by_minutes_ago, symbol=QuoteSymbol.USDKZT):
    values = {
        runtime.now - timedelta(minutes=minutes): Decimal(value)
        for minutes, value in values_by_minutes_ago.items()
    }
    await record_values(runtime, symbol, values)


async def record_quotes_and_push(runtime, values_by_minutes_ago):
    await record_quotes(runtime, values_by_minutes_ago)
    await send_pending_pushes(runtime)
