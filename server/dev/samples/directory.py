from collections import defaultdict
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from dev.samples.files import read_csv_rows, split_cell
from qalada.features.categories.schemas import CategoryCreate
from qalada.features.categories.service import create_category
from qalada.features.geocoding.service import AddressRecord, store_addresses
from qalada.features.organizations.hours import OpeningInterval
from qalada.features.organizations.indexing import OrganizationRecord
from qalada.features.organizations.schemas import OrganizationCreate
from qalada.features.organizations.storage import write_organizations
from qalada.runtime import Runtime


async def load_addresses(connection: AsyncConnection) -> None:
    """The streets are real; the house numbers and their positions are invented."""
    records = [
        AddressRecord(
            street=row["street"],
            street_aliases=split_cell(row["street_aliases"]),
            house=row["house"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
        )
        for row in read_csv_rows("addresses")
    ]
    await store_addresses(connection, records)


async def load_categories(connection: AsyncConnection) -> dict[str, UUID]:
    """Return the category IDs by Russian name."""
    category_ids: dict[str, UUID] = {}
    for row in read_csv_rows("categories"):
        parent_id = category_ids[row["parent"]] if row["parent"] else None
        category = CategoryCreate.model_validate(
            row | {"parent_id": parent_id, "icon": row["icon"] or None}
        )
        category_ids[category.name_ru] = (await create_category(connection, category)).id
    return category_ids


async def load_organizations(connection: AsyncConnection, runtime: Runtime) -> dict[str, UUID]:
    """Return the organization IDs by name."""
    category_ids = await load_categories(connection)
    schedules = read_schedules()
    records = []
    for row in read_csv_rows("organizations"):
        lists = {
            "category_ids": [category_ids[row["category"]]],
            "tags": split_cell(row["tags"]),
            "phones": split_cell(row["phones"]),
            "hours": schedules[row["schedule"]] if row["schedule"] else [],
        }
        records.append(OrganizationRecord(**dict(OrganizationCreate.model_validate(row | lists))))
    await write_organizations(connection, records, runtime.now)
    return {record.name: record.id for record in records}


def read_schedules() -> dict[str, list[OpeningInterval]]:
    schedules = defaultdict(list)
    for row in read_csv_rows("schedules"):
        for day in split_cell(row["days"]):
            schedules[row["schedule"]].append(OpeningInterval.model_validate(row | {"day": day}))
    return dict(schedules)
