from datetime import datetime, timedelta, timezone

import pytest
from hypothesis import given
from hypothesis import strategies as st

from qalada.features.imports.hours import format_time
from qalada.features.organizations.hours import (
    MINUTES_PER_DAY,
    MINUTES_PER_WEEK,
    OpeningInterval,
    WeekTime,
    compute_open_bounds,
)
from tests.support.organizations import ROUND_THE_CLOCK, create_organization
from tests.support.search import search_names

CITY_TIMEZONE = timezone(timedelta(hours=5))
MONDAY = datetime(2027, 1, 18, tzinfo=CITY_TIMEZONE)
SUNDAY_NIGHT = [{"day": 6, "open": "20:00", "close": "02:00"}]
LUNCH_BREAK = [
    {"day": 0, "open": "09:00", "close": "13:00"},
    {"day": 0, "open": "14:00", "close": "18:00"},
]


def get_open_status(hours, now):
    bounds = compute_open_bounds(OpeningInterval(**interval) for interval in hours)
    status = WeekTime(now, CITY_TIMEZONE).get_open_status(bounds)
    return status.state, status.changes_at


@pytest.mark.parametrize(
    ("hours", "hour", "expected_state", "expected_change_hour"),
    [
        (SUNDAY_NIGHT, 1, "open", 2),
        (SUNDAY_NIGHT, 2, "closed", 164),
        (SUNDAY_NIGHT, 145, "closed", 164),
        (SUNDAY_NIGHT, 164, "open", 170),
        (LUNCH_BREAK, 9, "open", 13),
        (LUNCH_BREAK, 13, "closed", 14),
        (LUNCH_BREAK, 18, "closed", 177),
        (ROUND_THE_CLOCK[:2], 5, "open", 48),
    ],
)
def test_status_names_the_next_change(hours, hour, expected_state, expected_change_hour):
    expected_change = MONDAY + timedelta(hours=expected_change_hour)

    assert get_open_status(hours, MONDAY + timedelta(hours=hour)) == (
        expected_state,
        expected_change,
    )


@pytest.mark.parametrize(("hours", "expected_state"), [(ROUND_THE_CLOCK, "open"), ([], "unknown")])
def test_constant_status_has_no_change(hours, expected_state):
    assert get_open_status(hours, MONDAY) == (expected_state, None)


@given(
    intervals=st.lists(
        st.tuples(st.integers(0, 6), st.integers(0, 1439), st.integers(1, 1439)),
        min_size=1,
        max_size=7,
    ),
    minute=st.integers(0, MINUTES_PER_WEEK - 1),
)
def test_status_equals_a_minute_by_minute_scan(intervals, minute):
    def is_open(at_minute):
        return any(
            (at_minute - day * MINUTES_PER_DAY - start) % MINUTES_PER_WEEK < duration
            for day, start, duration in intervals
        )

    hours = [
        {
            "day": day,
            "open": format_time(start),
            "close": format_time(start + duration),
        }
        for day, start, duration in intervals
    ]
    change_minute = minute
    while is_open(change_minute) == is_open(minute):
        change_minute += 1

    assert get_open_status(hours, MONDAY + timedelta(minutes=minute, seconds=30)) == (
        "open" if is_open(minute) else "closed",
        MONDAY + timedelta(minutes=change_minute),
    )


@pytest.mark.parametrize(("hour", "expected"), [(1, ["Бар"]), (2, []), (-23, [])])
async def test_open_now_follows_sunday_night_into_monday(editor, guest, clock, hour, expected):
    await create_organization(editor, name="Бар", hours=SUNDAY_NIGHT)
    clock.set_time(MONDAY + timedelta(hours=hour))

    assert await search_names(guest, openNow=True) == expected
