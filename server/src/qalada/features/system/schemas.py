from typing import Literal

from qalada.core.schemas import ResponseModel


class Health(ResponseModel):
    status: Literal["ok"]


class Position(ResponseModel):
    lat: float
    lng: float


class Bounds(ResponseModel):
    south: float
    north: float
    west: float
    east: float


class City(ResponseModel):
    name_ru: str
    name_kk: str
    center: Position
    bounds: Bounds
    utc_offset_minutes: int


class AppConfig(ResponseModel):
    city: City
    public_url: str
    contact_email: str
