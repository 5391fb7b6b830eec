"""Weekly opening hours and the open status that follows from them."""

from bisect import bisect_right
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta, tzinfo
from enum import StrEnum
from functools import lru_cache
from typing import Self

from pydantic import ConfigDict, Field, model_validator

from qalada.core.errors import FieldValueError
from qalada.core.language import Message
from qalada.core.schemas import RequestModel, ResponseModel

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY

EMPTY_INTERVAL = Message(
    ru="Время открытия и закрытия совпадает. Для работы весь день укажите 00:00–24:00.",
    kk="Ашылу және жабылу уақыты бірдей. Тәулік бойы жұмыс үшін 00:00–24:00 көрсетіңіз.",
)


class OpeningInterval(RequestModel):
    """Day 0 is Monday. A `close` earlier than `open` falls on the next day."""

    day: int = Field(ge=0, le=6)
    open: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    close: str = Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")

    @model_validator(mode="after")
    def reject_empty_interval(self) -> Self:
        if self.open == self.close:
            raise FieldValueError(EMPTY_INTERVAL)
        return self


class OpenState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    UNKNOWN = "unknown"


class OpenStatus(ResponseModel):
    """`changesAt` is null when the hours are unknown or round the clock."""

    model_config = ConfigDict(frozen=True)

    state: OpenState
    changes_at: datetime | None


UNKNOWN_HOURS = OpenStatus(state=OpenState.UNKNOWN, changes_at=None)
ALWAYS_OPEN = OpenStatus(state=OpenState.OPEN, changes_at=None)


# The thousands of rows on a map share a few dozen statuses.
@lru_cache(maxsize=1024)
def create_open_status(week_start: datetime, change_minute: int, *, is_open: bool) -> OpenStatus:
    return OpenStatus(
        state=OpenState.OPEN if is_open else OpenState.CLOSED,
        changes_at=week_start + timedelta(minutes=change_minute),
    )


def parse_day_minute(time: str) -> int:
    return int(time[:2]) * 60 + int(time[3:])


def compute_open_bounds(hours: Iterable[OpeningInterval]) -> list[int]:
    """Return the ascending minutes of the week at which `hours` alternately open and close.

    Intervals that touch are merged; one that crosses Sunday midnight is split there.
    """
    ranges = []
    for interval in hours:
        start = interval.day * MINUTES_PER_DAY + parse_day_minute(interval.open)
        end = interval.day * MINUTES_PER_DAY + parse_day_minute(interval.close)
        if end < start:
            end += MINUTES_PER_DAY
        ranges.append((start, min(end, MINUTES_PER_WEEK)))
        if end > MINUTES_PER_WEEK:
            ranges.append((0, end - MINUTES_PER_WEEK))

    bounds: list[int] = []
    for start, end in sorted(ranges):
        if bounds and start <= bounds[-1]:
            bounds[-1] = max(bounds[-1], end)
        else:
            bounds += [start, end]
    return bounds


class WeekTime:
    """A moment as a minute of the city's week. One instance serves all rows of a response."""

    def __init__(self, now: datetime, city_timezone: tzinfo) -> None:
        city_time = now.astimezone(city_timezone).replace(second=0, microsecond=0)
        # Compare with `Organization.open_minutes.contains(minute)` to filter by "open now".
        self.minute = city_time.weekday() * MINUTES_PER_DAY + city_time.hour * 60 + city_time.minute
        self.week_start = city_time.astimezone(UTC) - timedelta(minutes=self.minute)

    def get_open_status(self, open_bounds: Sequence[int]) -> OpenStatus:
        """Return the status for a value of `Organization.open_bounds`."""
        if not open_bounds:
            return UNKNOWN_HOURS
        if open_bounds[0] == 0 and open_bounds[1] == MINUTES_PER_WEEK:
            return ALWAYS_OPEN

        index = bisect_right(open_bounds, self.minute)
        if index == len(open_bounds):
            change_minute = MINUTES_PER_WEEK + open_bounds[0]
        elif open_bounds[index] == MINUTES_PER_WEEK and open_bounds[0] == 0:
            change_minute = MINUTES_PER_WEEK + open_bounds[1]
        else:
            change_minute = open_bounds[index]
        return create_open_status(self.week_start, change_minute, is_open=index % 2 == 1)
