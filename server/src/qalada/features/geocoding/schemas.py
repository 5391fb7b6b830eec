from enum import StrEnum

from pydantic import Field

from qalada.core.pagination import Page
from qalada.core.schemas import RequestModel, ResponseModel

MAX_ADDRESS_LENGTH = 500


class Precision(StrEnum):
    HOUSE = "house"
    STREET = "street"


class GeocodeQuery(RequestModel):
    address: str = Field(max_length=MAX_ADDRESS_LENGTH)


class GeocodeCandidate(ResponseModel):
    label: str
    lat: float
    lng: float
    precision: Precision


class GeocodeResults(Page[GeocodeCandidate]):
    is_address_table_empty: bool
