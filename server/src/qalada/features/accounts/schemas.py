from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from qalada.core.language import Language
from qalada.core.schemas import RequestModel, ResponseModel
from qalada.models.user import Role

DisplayName = Annotated[str, Field(min_length=1, max_length=50)]
# One malformed token would make Expo's SDK reject a whole batch.
PushToken = Annotated[str, Field(max_length=200, pattern=r"^ExponentPushToken\[[\w-]+\]$")]


class Account(ResponseModel):
    """A user's own data. It holds the email address, so other users never receive it."""

    id: UUID
    email: str
    display_name: str
    role: Role
    language: Language
    push_token: str | None
    is_suspended: bool
    created_at: datetime


class AccountSummary(ResponseModel):
    favorite_count: int
    review_count: int
    media_count: int
    alert_count: int
    block_count: int


class AccountUpdate(RequestModel):
    """An omitted field keeps its value; a null `pushToken` clears the token."""

    display_name: DisplayName | None = None
    language: Language | None = None
    push_token: PushToken | None = None
