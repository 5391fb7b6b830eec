"""Chooses a position on each matched street and ranks the results."""

import math
import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Self

from qalada.features.geocoding.parsing import TokenKind, parse_address
from qalada.features.geocoding.schemas import Precision
from qalada.features.geocoding.streets import StreetMatch

EXACT_HOUSE_BONUS = 0.15
SAME_BASE_NUMBER_BONUS = 0.1
# Among streets of one name, people mean the long one more often.
STREET_LENGTH_BONUS = 0.02
MIN_CERTAIN_LEAD = 0.1
BASE_NUMBER = re.compile(r"\d{1,9}")


@dataclass(frozen=True, slots=True)
class House:
    label: str
    number: str
    base_number: int
    lat: float
    lng: float

    @classmethod
    def parse(cls, label: str, lat: float, lng: float) -> Self:
        tokens = parse_address(label)
        # A label such as `С2` is not house 2.
        number = tokens[0].text if tokens and tokens[0].kind is TokenKind.NUMBER else ""
        return cls(label, number, parse_base_number(number), lat, lng)


@dataclass(frozen=True)
class Location:
    label: str
    lat: float
    lng: float
    precision: Precision
    score: float
    # The street name matched letter for letter, next to the house number.
    is_exact: bool


def parse_base_number(house_number: str) -> int:
    """Return 12 for `12`, `12а` and `12/1`."""
    match = BASE_NUMBER.match(house_number)
    return int(match[0]) if match else 0


def rank_locations(
    matches: Sequence[StreetMatch], houses_by_street: Mapping[str, Sequence[House]]
) -> list[Location]:
    locations = [locate_match(match, houses_by_street[match.street]) for match in matches]
    return sorted(locations, key=lambda location: -location.score)


def is_certain(locations: Sequence[Location]) -> bool:
    """Return whether the first of the ranked `locations` is exact and has no close competitor."""
    best, *others = locations
    return best.is_exact and not any(
        other.precision is Precision.HOUSE and best.score - other.score < MIN_CERTAIN_LEAD
        for other in others
    )


def locate_match(match: StreetMatch, houses: Sequence[House]) -> Location:
    """Return the house that `match` names, else the street at the house with the closest number."""
    score = match.score + STREET_LENGTH_BONUS * math.log(len(houses))
    if match.house_number is None:
        house = sorted(houses, key=lambda house: house.base_number)[len(houses) // 2]
    else:
        house = find_closest_house(match.house_number, houses)
        if house.number == match.house_number:
            label = f"{match.street}, {house.label}"
            score += EXACT_HOUSE_BONUS
            return Location(label, house.lat, house.lng, Precision.HOUSE, score, match.is_exact)
        if house.base_number == parse_base_number(match.house_number):
            score += SAME_BASE_NUMBER_BONUS
    return Location(match.street, house.lat, house.lng, Precision.STREET, score, match.is_exact)


def find_closest_house(house_number: str, houses: Sequence[House]) -> House:
    base_number = parse_base_number(house_number)

    def compute_distance(house: House) -> tuple[bool, bool, int, int]:
        difference = abs(house.base_number - base_number)
        # Odd and even numbers run along opposite sides and drift apart.
        is_other_side = difference % 2 == 1
        return house.number != house_number, is_other_side, difference, len(house.label)

    return min(houses, key=compute_distance)
