from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from qalada.models.base import Base, PrimaryKey, VersionColumn


class CategoryIcon(StrEnum):
    PHARMACY = "pharmacy"
    CLINIC = "clinic"
    DENTIST = "dentist"
    FOOD = "food"
    CAFE = "cafe"
    BAR = "bar"
    EXCHANGE = "exchange"
    BANK = "bank"
    SHOP = "shop"
    GROCERY = "grocery"
    CLOTHES = "clothes"
    ELECTRONICS = "electronics"
    FLOWERS = "flowers"
    HOME = "home"
    CAR = "car"
    FUEL = "fuel"
    TRANSPORT = "transport"
    BEAUTY = "beauty"
    EDUCATION = "education"
    SPORT = "sport"
    HOTEL = "hotel"
    CULTURE = "culture"
    LEISURE = "leisure"
    GOVERNMENT = "government"
    SERVICE = "service"
    OTHER = "other"


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[PrimaryKey]
    name_ru: Mapped[str]
    name_kk: Mapped[str]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"), index=True)
    # Null inherits the parent's icon.
    icon: Mapped[CategoryIcon | None]
    needs_translation: Mapped[bool] = mapped_column(server_default="false")
    # Unarchived organizations in the category or any of its descendants.
    organization_count: Mapped[int] = mapped_column(server_default="0")
    version: Mapped[VersionColumn]
