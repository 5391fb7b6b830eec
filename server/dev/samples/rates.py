from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncConnection

from dev.samples.context import SampleContext
from dev.samples.files import read_csv_rows, read_toml_items
from qalada.features.alerts.schemas import AlertInput
from qalada.features.alerts.service import save_alert
from qalada.features.office_rates.editing import save_rates
from qalada.features.office_rates.schemas import OfficeRateEntry
from qalada.models.office_rate import OfficeCurrency


async def load_office_rates(connection: AsyncConnection, context: SampleContext) -> None:
    for row in read_csv_rows("office_rates"):
        entries = [
            OfficeRateEntry(
                organization_id=context.organization_ids[row["organization"]],
                currency=currency,
                buy=row[f"{currency}_buy"],
                sell=row[f"{currency}_sell"],
            )
            for currency in OfficeCurrency
        ]
        updated_at = context.get_past_time(float(row["age_hours"]))
        await save_rates(connection, entries, context.editor_id, updated_at)


async def load_alerts(connection: AsyncConnection, context: SampleContext) -> None:
    for item in read_toml_items("alerts"):
        user_id = context.accounts[item["email"]].id
        await save_alert(connection, user_id, uuid4(), AlertInput.model_validate(item))
