from datetime import datetime
from uuid import UUID

from qalada.features.organizations.schemas import OrganizationSummary


class FavoriteOrganization(OrganizationSummary):
    organization_id: UUID
    created_at: datetime
