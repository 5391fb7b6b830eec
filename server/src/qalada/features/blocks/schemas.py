from datetime import datetime
from uuid import UUID

from qalada.core.schemas import ResponseModel


class BlockedUser(ResponseModel):
    user_id: UUID
    display_name: str
    created_at: datetime
