"""Translates opening hours as people write them into OpenStreetMap syntax."""

import re
from dataclasses import dataclass, field

DAY_PATTERNS = {
    "Mo": "понедельник[ау]?|пон|пнд?|дүйсенбі|дс|monday|mon?",
    "Tu": "вторник[ау]?|втр?|сейсенбі|сс|tuesday|tue?",
    "We": "сред[аыу]|срд?|сәрсенбі|wednesday|wed?",
    "Th": "четверг[ау]?|чтв?|бейсенбі|бс|thursday|thu?",
    "Fr": "пятниц[аыу]|птн?|жұма|жм|friday|fri?",
    "Sa": "суббот[аыу]|суб|сбт?|сенбі|сн|saturday|sat?",
    "Su": "воскресень[ея]|вос|вск?|жексенбі|жс|sunday|sun?",
}
HOUR = r"(2[0-4]|[01]?\d)(?:[:.-]([0-5]\d))?"

# Replaced in this order, as whole words.
PHRASES = {
    r"(?:без\s+|(?<=выходных\s)и\s+)(?:перерыв(?:а|ов)(?:\s+на\s+обед)?|обеда)|үзіліссіз": "",
    r"ежедневно|каждый\s+день|(?:без|и)\s+выходных|күн\s+сайын|демалыссыз": "Mo-Su",
    r"круглосуточно|24\s*часа|24/7|тәулік\s+бойы": "00:00-24:00",
    r"будние\s+дни|будни|будням|жұмыс\s+күндері": "Mo-Fr",
    r"выходн(?:ые|ым)(?:\s+дни)?(?=[\s:-]*\d)|демалыс\s+күндері(?=[\s:-]*\d)": "Sa-Su",
    r"выходн(?:ой|ые)(?:\s+(?:день|дни))?|вых|закрыто|демалыс(?:\s+күн(?:і|дері))?|жабық": "off",
    r"перерыв\s+на\s+обед|обеденный\s+перерыв|перерыв|обед|түскі\s+(?:ас|үзіліс)|үзіліс": "break",
    **{pattern: day for day, pattern in DAY_PATTERNS.items()},
}

DASHES = str.maketrans("‐‑‒–—−", "------")
TIME_RANGE = re.compile(rf"(?<!\d){HOUR}\s*(?:-|до)\s*{HOUR}(?!\d)(?:\s*(?:часов|ч)\b)?")
DAY = "|".join(DAY_PATTERNS)
DAY_RANGE = re.compile(rf"({DAY})[\s.]*(?:-|по)\s*({DAY})")
TOKEN = re.compile(
    rf"(?P<days>(?:{DAY})(?:-(?:{DAY}))?)|(?P<times>\d\d:\d\d-\d\d:\d\d)|(?P<keyword>off|break)"
    r"|(?P<separator>[;\n,])|[\s.:()-]|\b(?:с|со|в|по|и)\b|(?P<unknown>.)"
)


@dataclass
class Rule:
    days: list[str] = field(default_factory=list)
    times: list[str] = field(default_factory=list)
    keyword: str = ""
    # The days follow their schedule, as in `9-18 пн-пт` or `выходной вс`.
    has_trailing_days: bool = False

    @property
    def has_schedule(self) -> bool:
        return bool(self.times) or self.keyword == "off"

    def format(self) -> str:
        parts = (",".join(self.days), ",".join(self.times), "off" if self.keyword else "")
        return " ".join(part for part in parts if part)


def translate_written_hours(text: str) -> str | None:
    """Return `text` in OpenStreetMap syntax, or None if any part of it is not understood."""
    tokens = [token for token in TOKEN.finditer(translate_phrases(text)) if token.lastgroup]
    if any(token["unknown"] for token in tokens):
        return None
    rules = group_rules(tokens)
    assign_break_days(rules)
    # A later rule without days would replace everything before it.
    is_complete = all(rule.has_schedule for rule in rules) and all(
        rule.days or rule.keyword == "break" for rule in rules[1:]
    )
    return "; ".join(rule.format() for rule in rules) if is_complete else None


def translate_phrases(text: str) -> str:
    text = TIME_RANGE.sub(format_time_range, text.casefold().translate(DASHES))
    for pattern, replacement in PHRASES.items():
        text = re.sub(rf"(?<![^\W\d])(?:{pattern})(?![^\W\d])", f" {replacement} ", text)
    return DAY_RANGE.sub(r"\1-\2", text)


def format_time_range(match: re.Match[str]) -> str:
    open_hour, open_minute, close_hour, close_minute = match.groups(default="00")
    return f" {open_hour:0>2}:{open_minute}-{close_hour:0>2}:{close_minute} "


def group_rules(tokens: list[re.Match[str]]) -> list[Rule]:
    rules = [Rule()]
    separator = ""
    for token in tokens:
        if token["separator"]:
            separator = token["separator"]
            continue
        if rules[-1].has_schedule and starts_new_rule(rules[-1], token, separator):
            rules.append(Rule())
        rule, separator = rules[-1], ""
        if token["days"]:
            rule.has_trailing_days = rule.has_schedule
            rule.days.append(token["days"])
        elif token["times"]:
            rule.times.append(token["times"])
        else:
            rule.keyword = token["keyword"]
    # `9-18, пн-пт` and `9-18, обед 13-14, без выходных` end with the days of their first rule.
    if len(rules) > 1 and not rules[-1].has_schedule and rules[0].days in ([], rules[-1].days):
        rules[0].days = rules.pop().days
    return rules


def starts_new_rule(rule: Rule, token: re.Match[str], separator: str) -> bool:
    if token["keyword"] or separator not in ("", ","):
        return True
    if token["times"]:
        return rule.keyword == "off" or rule.has_trailing_days
    if rule.has_trailing_days:
        return False
    return bool(rule.days or separator) or rule.keyword == "break"


def assign_break_days(rules: list[Rule]) -> None:
    """Apply a break without days to the rules since the previous break."""
    days: list[str] = []
    for rule in rules:
        if rule.keyword == "break":
            rule.days, days = rule.days or days, []
        else:
            days += rule.days or ["Mo-Su"]
