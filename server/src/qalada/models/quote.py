from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base


class QuoteSymbol(StrEnum):
    USDKZT = "USDKZT"
    EURKZT = "EURKZT"
    RUBKZT = "RUBKZT"
    BRENT = "BRENT"
    XAU = "XAU"


class QuoteSample(Base):
    __tablename__ = "quote_samples"
    __table_args__ = (CheckConstraint("value > 0", name="value"),)

    symbol: Mapped[QuoteSymbol] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    value: Mapped[Decimal]
