from datetime import datetime

import pytest

from tests.support.events import create_event
from tests.support.responses import get_item_values


def format_city_time(day_and_time):
    """January 2027: the 13th is a Wednesday and the 16th a Saturday."""
    return day_and_time and f"2027-01-{day_and_time}:00+05:00"


@pytest.mark.parametrize(
    ("now", "starts_at", "ends_at", "expected_periods"),
    [
        pytest.param("13T12:00", "01T10:00", "31T20:00", "any today weekend", id="all month"),
        pytest.param("13T12:00", "15T23:30", None, "any", id="Friday night without an end"),
        pytest.param("13T12:00", "15T23:30", "16T00:00", "any", id="ends as Saturday starts"),
        pytest.param("13T12:00", "15T23:30", "16T00:01", "any weekend", id="runs into Saturday"),
        pytest.param("13T12:00", "16T00:00", None, "any weekend", id="starts with Saturday"),
        pytest.param("13T12:00", "17T23:59", None, "any weekend", id="last minute of Sunday"),
        pytest.param("13T12:00", "18T00:00", None, "any", id="starts with Monday"),
        pytest.param("13T12:00", "13T23:59", None, "any today", id="last minute of today"),
        pytest.param("13T12:00", "14T00:00", None, "any", id="starts with tomorrow"),
        pytest.param("13T12:00", "13T00:30", None, "any today", id="started, without an end"),
        pytest.param("13T12:00", "13T10:00", "13T12:00", "", id="has just finished"),
        pytest.param("14T00:00", "13T23:30", None, "", id="yesterday, without an end"),
        pytest.param("14T02:00", "14T19:00", None, "any today", id="UTC date is still the 13th"),
        pytest.param("17T12:00", "16T19:00", None, "", id="Saturday, seen on Sunday"),
        pytest.param("17T12:00", "17T19:00", None, "any today weekend", id="rest of Sunday"),
        pytest.param("17T12:00", "23T19:00", None, "any", id="next weekend, seen on Sunday"),
        pytest.param("18T00:00", "23T19:00", None, "any weekend", id="next weekend, on Monday"),
    ],
)
async def test_event_is_listed_in_the_periods_that_it_overlaps(
    editor, guest, clock, now, starts_at, ends_at, expected_periods
):
    clock.set_time(datetime.fromisoformat(format_city_time(now)))
    await create_event(
        editor, startsAt=format_city_time(starts_at), endsAt=format_city_time(ends_at)
    )

    periods = [
        period
        for period in ("any", "today", "weekend")
        if get_item_values(await guest.get("/events", params={"period": period}), "id")
    ]

    assert periods == expected_periods.split()
