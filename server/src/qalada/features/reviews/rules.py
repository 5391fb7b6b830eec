from decimal import Decimal

from qalada.core.decimals import round_half_up

REPORT_THRESHOLD = 3


def format_rating_average(rating_sum: int, rating_count: int) -> str | None:
    if rating_count == 0:
        return None
    return str(round_half_up(Decimal(rating_sum) / rating_count, 1))
