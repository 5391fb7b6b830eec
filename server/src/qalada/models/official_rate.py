from datetime import date
from decimal import Decimal

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base


class OfficialRate(Base):
    """The National Bank's price of `quant` units of `currency` on `rate_date`."""

    __tablename__ = "official_rates"
    __table_args__ = (CheckConstraint("rate_kzt > 0 AND quant > 0", name="positive"),)

    rate_date: Mapped[date] = mapped_column(primary_key=True)
    currency: Mapped[str] = mapped_column(primary_key=True)
    rate_kzt: Mapped[Decimal]
    quant: Mapped[int]
    # The bank's Russian name, shown for a currency that has no translation.
    name: Mapped[str]
