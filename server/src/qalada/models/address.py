from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base


class Street(Base):
    __tablename__ = "streets"

    name: Mapped[str] = mapped_column(primary_key=True)
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text))


class Address(Base):
    __tablename__ = "addresses"

    street: Mapped[str] = mapped_column(ForeignKey("streets.name"), primary_key=True)
    house: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
