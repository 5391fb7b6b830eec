"""Organizations as editors manage them."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.core.errors import NotFoundError
from qalada.core.keyset import fetch_keyset_rows
from qalada.core.pagination import Page, create_page
from qalada.core.versioning import lock_version
from qalada.features.organizations.errors import OrganizationInUseError
from qalada.features.organizations.indexing import OrganizationRecord
from qalada.features.organizations.locking import lock_directory
from qalada.features.organizations.schemas import (
    EditorOrganization,
    EditorOrganizationQuery,
    EditorOrganizationSummary,
    OrganizationCreate,
    OrganizationUpdate,
)
from qalada.features.organizations.service import (
    DETAIL_COLUMNS,
    SUMMARY_COLUMNS,
    add_computed_fields,
    get_week_time,
)
from qalada.features.organizations.storage import (
    USAGE_COLUMNS,
    update_usage_counts,
    write_organizations,
)
from qalada.features.search.conditions import matches_tsquery
from qalada.features.search.text_query import SearchMode, parse_text_query
from qalada.models.organization import Organization
from qalada.runtime import Runtime


async def list_organizations(
    connection: AsyncConnection, runtime: Runtime, query: EditorOrganizationQuery
) -> Page[EditorOrganizationSummary]:
    statement = select(*SUMMARY_COLUMNS, Organization.updated_at, Organization.version).where(
        Organization.is_archived == query.is_archived
    )
    if query.q:
        text_query = parse_text_query(query.q, SearchMode.ALL)
        statement = statement.where(matches_tsquery(text_query.prefix_tsquery))
    result = await fetch_keyset_rows(connection, statement, query, Organization.updated_at)
    week_time = get_week_time(runtime)
    items = [
        EditorOrganizationSummary.model_validate(add_computed_fields(row, week_time))
        for row in result
    ]
    return create_page(items, query, lambda item: (item.updated_at, item.id))


async def get_organization(
    connection: AsyncConnection, runtime: Runtime, organization_id: UUID
) -> EditorOrganization:
    result = await connection.execute(
        select(*DETAIL_COLUMNS, Organization.external_id, Organization.version).where(
            Organization.id == organization_id
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    return EditorOrganization.model_validate(add_computed_fields(row, get_week_time(runtime)))


async def create_organization(
    connection: AsyncConnection, runtime: Runtime, organization: OrganizationCreate
) -> EditorOrganization:
    record = OrganizationRecord(**dict(organization))
    await write_organizations(connection, [record], runtime.now)
    return await get_organization(connection, runtime, record.id)


async def update_organization(
    connection: AsyncConnection,
    runtime: Runtime,
    organization_id: UUID,
    organization: OrganizationUpdate,
) -> EditorOrganization:
    await lock_directory(connection)
    await lock_version(connection, Organization.version, organization_id, organization.version)
    stored = await get_organization(connection, runtime, organization_id)
    values = {name: value for name, value in organization if name != "version"}
    record = OrganizationRecord(id=organization_id, external_id=stored.external_id, **values)
    await write_organizations(connection, [record], runtime.now)
    return await get_organization(connection, runtime, organization_id)


async def delete_organization(connection: AsyncConnection, organization_id: UUID) -> None:
    await lock_directory(connection)
    try:
        result = await connection.execute(
            delete(Organization).where(Organization.id == organization_id).returning(*USAGE_COLUMNS)
        )
    except IntegrityError as error:
        raise OrganizationInUseError from error
    row = result.mappings().one_or_none()
    if row is None:
        raise NotFoundError
    await update_usage_counts(connection, removed=[row], added=[])
