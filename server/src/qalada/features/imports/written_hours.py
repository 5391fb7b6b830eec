"""Translates opening hours written in Russian or Kazakh into OpenStreetMap syntax."""

import re
from dataclasses import dataclass, field
from itertools import pairwise

DAY_PATTERNS = {
    "Mo": "понедельник[ау]?|пон|пнд?|дүйсенбі|дс",
    "Tu": "вторник[ау]?|втр?|сейсенбі|сс",
    "We": "сред[аыу]|срд?|сәрсенбі",
    "Th": "четверг[ау]?|чтв?|бейсенбі|бс",
    "Fr": "пятниц[аыу]|птн?|жұма|жм",
    "Sa": "суббот[аыу]|суб|сбт?|сенбі|сб|сн",
    "Su": "воскресень[ея]|вос|вск?|жексенбі|жс",
}
PHRASES = {
    r"без\s+(?:перерыв(?:а|ов)(?:\s+на\s+обед)?|обеда)|үзіліссіз": "",
    r"ежедневно|каждый\s+день|(?:без|и)\s+выходных(?!\s*\d)|күн\s+сайын|демалыссыз": "Mo-Su",
    r"круглосуточно|24\s*часа|24/7|тәулік\s+бойы": "00:00-24:00",
    r"будние\s+дни|будни|будням|жұмыс\s+күндері": "Mo-Fr",
    r"выходн(?:ые|ым)(?:\s+дни)?(?=[\s:-]*\d)|демалыс\s+күндері(?=[\s:-]*\d)": "Sa-Su",
    r"выходн(?:ой|ые)(?:\s+(?:день|дни))?|вых|закрыто|демалыс(?:\s+күн(?:і|дері))?|жабық": "off",
    r"перерыв\s+на\s+обед|обеденный\s+перерыв|перерыв|обед|түскі\s+(?:ас|үзіліс)|үзіліс": "break",
    **{pattern: day for day, pattern in DAY_PATTERNS.items()},
}

DASHES = str.maketrans("‐‑‒–—−", "------")
TIME_RANGE = re.compile(
    r"(?:\bс\s*)?\b(\d{1,2})(?:[:.-](\d\d))?\s*(?:-|до)\s*(\d{1,2})(?:[:.-](\d\d))?"
    r"(?:\s*(?:часов|ч)\b)?"
)
DAY = "|".join(DAY_PATTERNS)
DAY_RANGE = re.compile(rf"({DAY})\.?\s*(?:-|по)\s*({DAY})")
TOKEN = re.compile(
    rf"(?P<days>(?:{DAY})(?:-(?:{DAY}))?)|(?P<times>\d\d:\d\d-\d\d:\d\d)|(?P<keyword>off|break)"
    r"|(?P<separator>[;\n])|[\s,.:()-]|\b(?:с|со|в|по|и)\b|(?P<unknown>.)"
)


@dataclass
class Rule:
    days: list[str] = field(default_factory=list)
    times: list[str] = field(default_factory=list)
    is_closed: bool = False
    is_break: bool = False
    starts_with_days: bool = False

    @property
    def has_schedule(self) -> bool:
        return bool(self.times) or self.is_closed

    def format(self) -> str:
        state = "off" if self.is_closed or self.is_break else ""
        return f"{','.join(self.days)} {','.join(self.times)} {state}".strip()


def translate_written_hours(text: str) -> str | None:
    """Return `text` in OpenStreetMap syntax, or None if any part of it is not understood."""
    rules = [Rule()]
    for token in TOKEN.finditer(translate_phrases(text)):
        if token["unknown"]:
            return None
        if starts_new_rule(rules[-1], token):
            rules.append(Rule())
        add_token(rules[-1], token)
    rules = [rule for rule in rules if rule != Rule()]
    # A break applies to the days just before it: `пн-пт 9-18, обед 13-14; сб 10-15`.
    for previous_rule, rule in pairwise(rules):
        if rule.is_break and not rule.days and not previous_rule.is_closed:
            rule.days = previous_rule.days
    if not all(rule.has_schedule or rule.days == ["Mo-Su"] for rule in rules):
        return None
    return "; ".join(rule.format() for rule in rules if rule.has_schedule)


def translate_phrases(text: str) -> str:
    text = TIME_RANGE.sub(format_time_range, text.casefold().translate(DASHES))
    for pattern, replacement in PHRASES.items():
        text = re.sub(rf"(?<![^\W\d])(?:{pattern})(?![^\W\d])", f" {replacement} ", text)
    return DAY_RANGE.sub(r"\1-\2", text)


def format_time_range(match: re.Match[str]) -> str:
    open_hour, open_minute, close_hour, close_minute = match.groups(default="00")
    return f" {open_hour:0>2}:{open_minute}-{close_hour:0>2}:{close_minute} "


def starts_new_rule(rule: Rule, token: re.Match[str]) -> bool:
    """Days may come before their times or after them, as in `9-18 пн-пт`."""
    if token["days"]:
        return rule.has_schedule and (rule.starts_with_days or rule.is_break)
    if token["times"]:
        return rule.is_closed or (bool(rule.days) and not rule.starts_with_days)
    return bool(token["separator"] or token["keyword"]) and rule.has_schedule


def add_token(rule: Rule, token: re.Match[str]) -> None:
    if token["days"]:
        rule.starts_with_days = not rule.has_schedule
        rule.days.append(token["days"])
    elif token["times"]:
        rule.times.append(token["times"])
    elif token["keyword"]:
        rule.is_closed = token["keyword"] == "off"
        rule.is_break = token["keyword"] == "break"
