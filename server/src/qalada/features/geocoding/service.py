from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from qalada.features.geocoding.parsing import parse_address
from qalada.features.geocoding.rules import House, Location, rank_locations
from qalada.features.geocoding.schemas import MAX_ADDRESS_LENGTH, GeocodeCandidate, GeocodeResults
from qalada.features.geocoding.streets import StreetIndex, build_street_index
from qalada.models.address import Address, Street

MAX_CANDIDATE_COUNT = 5


@dataclass(frozen=True)
class AddressRecord:
    street: str
    house: str
    lat: float
    lng: float
    street_aliases: Sequence[str] = ()


async def store_addresses(connection: AsyncConnection, records: Sequence[AddressRecord]) -> None:
    """Upsert `records` by street and house. New aliases join those that a street already has."""
    if not records:
        return
    aliases: dict[str, set[str]] = defaultdict(set)
    for record in records:
        aliases[record.street].update(record.street_aliases)
    for name, stored_aliases in await connection.execute(
        select(Street.name, Street.aliases).where(Street.name.in_(aliases))
    ):
        aliases[name].update(stored_aliases)
    streets = insert(Street)
    await connection.execute(
        streets.on_conflict_do_update(
            index_elements=[Street.name], set_={"aliases": streets.excluded.aliases}
        ),
        [{"name": name, "aliases": sorted(aliases[name])} for name in sorted(aliases)],
    )
    addresses = insert(Address)
    await connection.execute(
        addresses.on_conflict_do_update(
            index_elements=[Address.street, Address.house],
            set_={"lat": addresses.excluded.lat, "lng": addresses.excluded.lng},
        ),
        [
            {"street": record.street, "house": record.house, "lat": record.lat, "lng": record.lng}
            for record in records
        ],
    )


class Geocoder:
    """Finds addresses among the stored streets, loading the houses of each street once."""

    def __init__(self, street_index: StreetIndex) -> None:
        self.street_index = street_index
        self.houses_by_street: dict[str, list[House]] = {}

    @property
    def is_empty(self) -> bool:
        return not self.street_index.words

    async def find_locations(self, connection: AsyncConnection, address: str) -> list[Location]:
        """Return the locations that `address` may refer to, best first."""
        matches = self.street_index.find_matches(parse_address(address[:MAX_ADDRESS_LENGTH]))
        new_streets = {match.street for match in matches} - self.houses_by_street.keys()
        if new_streets:
            self.houses_by_street |= await load_houses(connection, new_streets)
        return rank_locations(matches, self.houses_by_street)[:MAX_CANDIDATE_COUNT]


async def load_houses(connection: AsyncConnection, streets: set[str]) -> dict[str, list[House]]:
    rows = await connection.execute(
        select(Address.street, Address.house, Address.lat, Address.lng)
        .where(Address.street.in_(streets))
        .order_by(Address.house)
    )
    houses_by_street: dict[str, list[House]] = {street: [] for street in streets}
    for street, house, lat, lng in rows:
        houses_by_street[street].append(House.parse(house, lat, lng))
    return houses_by_street


async def load_geocoder(connection: AsyncConnection) -> Geocoder:
    rows = await connection.execute(select(Street.name, Street.aliases).order_by(Street.name))
    return Geocoder(build_street_index(tuple((name, *aliases) for name, aliases in rows)))


async def geocode_address(connection: AsyncConnection, address: str) -> GeocodeResults:
    geocoder = await load_geocoder(connection)
    locations = await geocoder.find_locations(connection, address)
    return GeocodeResults(
        items=[GeocodeCandidate.model_validate(item, from_attributes=True) for item in locations],
        is_address_table_empty=geocoder.is_empty,
    )
