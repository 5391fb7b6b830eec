from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, EditorReference, PrimaryKey


class OfficeCurrency(StrEnum):
    USD = "USD"
    EUR = "EUR"
    RUB = "RUB"


class OfficeRate(Base):
    """The prices in tenge at which an exchange office buys and sells one unit of `currency`."""

    __tablename__ = "office_rates"
    __table_args__ = (
        UniqueConstraint("organization_id", "currency"),
        CheckConstraint("0 < buy AND buy <= sell", name="spread"),
        Index(None, "currency", "updated_at"),
    )

    id: Mapped[PrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="RESTRICT")
    )
    currency: Mapped[OfficeCurrency]
    buy: Mapped[Decimal]
    sell: Mapped[Decimal]
    updated_at: Mapped[datetime]
    entered_by: Mapped[EditorReference]
