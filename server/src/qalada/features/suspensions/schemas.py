from datetime import datetime
from uuid import UUID

from qalada.core.pagination import PageQuery
from qalada.core.schemas import ResponseModel


class UserQuery(PageQuery):
    suspended: bool | None = None


class ModeratedUser(ResponseModel):
    id: UUID
    display_name: str
    is_suspended: bool
    created_at: datetime
