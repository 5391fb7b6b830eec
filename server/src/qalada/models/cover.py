from datetime import datetime

from sqlalchemy.orm import Mapped

from qalada.models.base import Base, PrimaryKey


class Cover(Base):
    """An uploaded cover. The clean-up deletes only the files of covers that have a row."""

    __tablename__ = "covers"

    id: Mapped[PrimaryKey]
    # Null if the last clean-up found the cover in a news item or an event.
    unused_since: Mapped[datetime | None]
