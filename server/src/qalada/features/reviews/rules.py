from decimal import ROUND_HALF_UP, Decimal

REPORT_THRESHOLD = 3
RATING_PRECISION = Decimal("0.1")


def format_rating_average(rating_sum: int, rating_count: int) -> str | None:
    if rating_count == 0:
        return None
    return str((Decimal(rating_sum) / rating_count).quantize(RATING_PRECISION, ROUND_HALF_UP))
