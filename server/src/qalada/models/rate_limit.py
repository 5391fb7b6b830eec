from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from qalada.models.base import Base, PrimaryKey


class RateLimitEvent(Base):
    """One action, counted against a limit until `expires_at`."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key", "expires_at"),)

    id: Mapped[PrimaryKey]
    # An HMAC of the limit's name and its subject, so no email or IP address is stored.
    key: Mapped[str]
    expires_at: Mapped[datetime]
