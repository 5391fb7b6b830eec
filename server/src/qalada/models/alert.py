from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, PrimaryKey
from qalada.models.quote import QuoteSymbol


class AlertWindow(StrEnum):
    HOUR = "1h"
    DAY = "24h"


class RateAlert(Base):
    __tablename__ = "rate_alerts"
    __table_args__ = (
        UniqueConstraint("user_id", "symbol", "window"),
        CheckConstraint("threshold_pct BETWEEN 0.5 AND 20", name="threshold_pct"),
        Index(None, "symbol", "window", "threshold_pct"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    symbol: Mapped[QuoteSymbol]
    threshold_pct: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    window: Mapped[AlertWindow]
    enabled: Mapped[bool]
    last_fired_at: Mapped[datetime | None]


class PendingPush(Base):
    """The outbox. The token is read when sending, so a push never follows a signed-out phone."""

    __tablename__ = "pending_pushes"

    # Sequential, because one quote can insert a row for every alert and random keys scatter.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey("rate_alerts.id", ondelete="CASCADE"), index=True
    )
    symbol: Mapped[QuoteSymbol]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


class PushTicket(Base):
    """A push that Expo accepted and whose receipt has not been read yet."""

    __tablename__ = "push_tickets"

    id: Mapped[str] = mapped_column(primary_key=True)
    push_token: Mapped[str]
    sent_at: Mapped[datetime] = mapped_column(index=True)
