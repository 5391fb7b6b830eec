from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from qalada.core.language import Language
from qalada.models.base import Base, PrimaryKey


class Role(StrEnum):
    USER = "user"
    EDITOR = "editor"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the user enters a name after the first sign-in.
    display_name: Mapped[str] = mapped_column(server_default="")
    role: Mapped[Role] = mapped_column(server_default=Role.USER.value)
    language: Mapped[Language] = mapped_column(server_default=Language.RU.value)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    is_suspended: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]


class UserBlock(Base):
    """`user_id` does not see the reviews and media of `blocked_user_id`."""

    __tablename__ = "user_blocks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
