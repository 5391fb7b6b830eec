from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, PrimaryKey, VersionColumn


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    is_exchange_office: Mapped[bool] = mapped_column(server_default="false")
    is_archived: Mapped[bool] = mapped_column(server_default="false")
    updated_at: Mapped[datetime]
    version: Mapped[VersionColumn]
