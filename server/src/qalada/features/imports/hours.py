"""Converts between the text of an hours cell and a weekly schedule."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime
from functools import lru_cache
from itertools import groupby

from opening_hours import OpeningHours, validate

from qalada.features.imports.written_hours import DAY_PATTERNS, translate_written_hours
from qalada.features.organizations.hours import MINUTES_PER_DAY, OpeningInterval, parse_day_minute

MAX_TEXT_LENGTH = 2000
DAY_NAMES = list(DAY_PATTERNS)
# Monday to Sunday.
SAMPLE_WEEK = [datetime.fromisocalendar(2024, 1, weekday) for weekday in range(1, 8)]

# A rule as the library prints it, without the selectors that a weekly schedule cannot hold.
WEEKLY_RULE = re.compile(
    rf"(?P<days>24/7|(?:{'|'.join(DAY_NAMES)}|PH|[,-])+)? ?"
    r"(?P<times>(?:\d\d:\d\d-\d\d:\d\d,?)+)? ?"
    r"(?P<closed>closed)?"
)

# With the space, `Su, Tu-Fr 11:00-19:00` would mean that Sunday is open all day.
SPACED_DAY_LIST = re.compile(rf"(?<={'|'.join(DAY_NAMES)}|PH),\s+", re.IGNORECASE)

# Minutes since the midnight that starts the day; the end may lie in the next day.
Span = tuple[int, int]


@lru_cache(maxsize=4096)
def parse_hours(text: str) -> tuple[OpeningInterval, ...]:
    """Return the schedule in `text`; it is empty if `text` is unreadable or not weekly."""
    if len(text) > MAX_TEXT_LENGTH:
        return ()
    expression = parse_expression(SPACED_DAY_LIST.sub(",", text).rstrip("; ")) or parse_expression(
        translate_written_hours(text)
    )
    if expression is None:
        return ()
    spans_by_day: dict[int, list[Span]] = defaultdict(list)
    for separator, rule_text in re.findall(r"([;,]) (.+?)(?=[;,] |$)", f"; {expression}"):
        rule = WEEKLY_RULE.fullmatch(rule_text)
        if rule is None:
            return ()
        spans = parse_spans(rule["times"] or "00:00-24:00")
        # The library would end Thursday's night at midnight when a later rule names Friday.
        # Authors mean a night to belong to the day on which it starts, so rules combine here.
        for day in select_days(rule["days"] or "24/7"):
            if rule["closed"]:
                spans_by_day[day] = (
                    subtract_spans(spans_by_day[day], spans) if rule["times"] else []
                )
            else:
                spans_by_day[day] = spans_by_day[day] + spans if separator == "," else spans
    return tuple(build_intervals(spans_by_day))


def parse_expression(text: str | None) -> OpeningHours | None:
    return OpeningHours(text) if text and validate(text) else None


def select_days(selector: str) -> list[int]:
    expression = OpeningHours(selector)
    return [day for day, midnight in enumerate(SAMPLE_WEEK) if expression.is_open(midnight)]


def parse_spans(times: str) -> list[Span]:
    spans = []
    for time_range in times.split(","):
        start, end = map(parse_day_minute, time_range.split("-"))
        spans.append((start, end if end > start else end + MINUTES_PER_DAY))
    return spans


def subtract_spans(spans: list[Span], breaks: list[Span]) -> list[Span]:
    next_day_breaks = [(start + MINUTES_PER_DAY, end + MINUTES_PER_DAY) for start, end in breaks]
    for break_start, break_end in breaks + next_day_breaks:
        parts = [
            part
            for start, end in spans
            for part in ((start, min(end, break_start)), (max(start, break_end), end))
        ]
        spans = [(start, end) for start, end in parts if start < end]
    return spans


def build_intervals(spans_by_day: dict[int, list[Span]]) -> Iterator[OpeningInterval]:
    for day, spans in sorted(spans_by_day.items()):
        for start, end in sorted(set(spans)):
            # An interval cannot express 24 hours or more, except from midnight to midnight.
            is_split = end > MINUTES_PER_DAY and end - start >= MINUTES_PER_DAY
            parts = (
                [(start, MINUTES_PER_DAY), (MINUTES_PER_DAY, end)] if is_split else [(start, end)]
            )
            for part_start, part_end in parts:
                yield OpeningInterval(
                    day=(day + part_start // MINUTES_PER_DAY) % 7,
                    open=format_time(part_start),
                    close=format_time(part_end).replace("00:00", "24:00"),
                )


def format_time(minute: int) -> str:
    return f"{minute // 60 % 24:02}:{minute % 60:02}"


def format_hours(hours: Sequence[OpeningInterval]) -> str:
    """Return `hours` in OpenStreetMap syntax."""
    times_by_day = [
        ",".join(f"{interval.open}-{interval.close}" for interval in hours if interval.day == day)
        for day in range(7)
    ]
    rules = []
    for times, group in groupby(range(7), key=times_by_day.__getitem__):
        first_day, *other_days = (DAY_NAMES[day] for day in group)
        if times:
            rules.append(f"{'-'.join([first_day, *other_days[-1:]])} {times}")
    # After a semicolon, other readers of the syntax would drop the previous day's night.
    is_overnight = any(interval.close < interval.open for interval in hours)
    return (", " if is_overnight else "; ").join(rules)
