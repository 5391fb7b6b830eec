from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, PrimaryKey, VersionColumn


class Tag(Base):
    __tablename__ = "tags"

    id: Mapped[PrimaryKey]
    label: Mapped[str] = mapped_column(unique=True)
    normalized_label: Mapped[str]
    # Unarchived organizations that carry the tag.
    usage_count: Mapped[int] = mapped_column(server_default="0")
    version: Mapped[VersionColumn]
