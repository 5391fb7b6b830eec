"""The check of a position that an editor or an import file supplies."""

from qalada.core.errors import FieldValueError, InvalidFieldsError
from qalada.core.language import Message
from qalada.core.settings import DatabaseSettings

# Latitude and longitude.
Position = tuple[float, float]

SWAPPED_POSITION = Message(
    ru="Широта и долгота перепутаны местами: {lat}, {lng}.",
    kk="Ендік пен бойлықтың орны ауысып кеткен: {lat}, {lng}.",
)
POSITION_OUTSIDE_CITY = Message(
    ru="Точка {lat}, {lng} находится за пределами города.",
    kk="{lat}, {lng} нүктесі қаладан тыс жатыр.",
)


def check_position(
    settings: DatabaseSettings, position: Position, stored_position: Position | None = None
) -> None:
    """Raise `FieldValueError` if `position` is new and outside the city.

    An unchanged position passes, so that a row stored outside the current bounds stays editable.
    """
    lat, lng = position
    if position == stored_position or settings.is_inside_city(lat, lng):
        return
    message = SWAPPED_POSITION if settings.is_inside_city(lng, lat) else POSITION_OUTSIDE_CITY
    raise FieldValueError(message.format(lat=round(lat, 6), lng=round(lng, 6)))


def check_position_fields(
    settings: DatabaseSettings, position: Position, stored_position: Position | None = None
) -> None:
    """Like `check_position`, but answer a request with an error in its field `lat`."""
    try:
        check_position(settings, position, stored_position)
    except FieldValueError as error:
        raise InvalidFieldsError({"lat": error.message}) from error
