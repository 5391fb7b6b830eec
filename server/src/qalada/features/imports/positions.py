"""The check of a position against the city's bounds."""

from qalada.core.errors import FieldValueError
from qalada.core.settings import DatabaseSettings
from qalada.features.imports.messages import POSITION_OUTSIDE_CITY, SWAPPED_POSITION

# Latitude and longitude.
Position = tuple[float, float]


def check_position(
    settings: DatabaseSettings, position: Position, stored_position: Position | None = None
) -> None:
    """Raise `FieldValueError` if `position` is new and outside the city.

    An unchanged position passes, so that a pin that an editor placed out of town imports back.
    """
    lat, lng = position
    if position == stored_position or settings.is_inside_city(lat, lng):
        return
    message = SWAPPED_POSITION if settings.is_inside_city(lng, lat) else POSITION_OUTSIDE_CITY
    raise FieldValueError(message.format(lat=round(lat, 6), lng=round(lng, 6)))
