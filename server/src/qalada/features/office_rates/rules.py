import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from qalada.features.office_rates.schemas import OfficeRanking, RankedOffice
from qalada.features.organizations.hours import OpenState
from qalada.features.search.projection import compute_mercator_y

FRESH_DURATION = timedelta(hours=24)
RANKED_DURATION = timedelta(hours=72)
MAX_UNCONFIRMED_DEVIATION_PCT = 5


def is_unusual_price(price: Decimal, official_rate: Decimal) -> bool:
    return abs(price - official_rate) * 100 > official_rate * MAX_UNCONFIRMED_DEVIATION_PCT


def is_badge_candidate(office: RankedOffice, now: datetime) -> bool:
    return now <= office.stale_at and office.open_status.state is not OpenState.CLOSED


def create_ranking(offices: list[RankedOffice], now: datetime) -> OfficeRanking:
    """Flag the best rates. `offices` is ordered freshest first, which decides every tie."""
    if not offices:
        return OfficeRanking(items=[])
    candidates = [office for office in offices if is_badge_candidate(office, now)]
    best_buyer = max(candidates or offices, key=lambda office: office.buy)
    best_seller = min(candidates or offices, key=lambda office: office.sell)
    if candidates:
        best_buyer.is_best_buy = True
        best_seller.is_best_sell = True
    return OfficeRanking(items=offices, best_buy=best_buyer.buy, best_sell=best_seller.sell)


def sort_by_distance(offices: Sequence[RankedOffice], lat: float, lng: float) -> list[RankedOffice]:
    origin = (lng, compute_mercator_y(lat))
    return sorted(
        offices, key=lambda office: math.dist(origin, (office.lng, compute_mercator_y(office.lat)))
    )
