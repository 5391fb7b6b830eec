import pytest
from hypothesis import given
from hypothesis import strategies as st

from qalada.features.imports.hours import format_hours, format_time, parse_hours
from qalada.features.organizations.hours import OpeningInterval, compute_open_bounds


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("24/7", "Mo-Su 00:00-24:00"),
        ("Mo-Su 08:00-00:00", "Mo-Su 08:00-24:00"),
        ("12:00 - 2:00", "Mo-Su 12:00-02:00"),
        ("Mo-Fr 09:00-18:00; Fr,Sa off", "Mo-Th 09:00-18:00"),
        ("Mo-Fr 09:00-18:00; PH off", "Mo-Fr 09:00-18:00"),
        ("Su, Tu-Fr 11:00-19:00", "Tu-Fr 11:00-19:00; Su 11:00-19:00"),
        ("Mo-Th 12:00-02:00; Fr 12:00-03:00", "Mo-Th 12:00-02:00, Fr 12:00-03:00"),
        ("Su 10:00-10:00", "Mo 00:00-10:00; Su 10:00-24:00"),
        ("Mo-Fr 9–18", "Mo-Fr 09:00-18:00"),
        ("пн-пт 9-18; сб 10:00–15:00", "Mo-Fr 09:00-18:00; Sa 10:00-15:00"),
        ("Пн.-Пт.: 9.00 - 18.00, Сб., Вс. - выходной", "Mo-Fr 09:00-18:00"),
        ("с понедельника по пятницу с 9-00 до 18-30", "Mo-Fr 09:00-18:30"),
        ("Круглосуточно", "Mo-Su 00:00-24:00"),
        ("с 9 до 21 без выходных", "Mo-Su 09:00-21:00"),
        ("9-18, выходной вс", "Mo-Sa 09:00-18:00"),
        ("9-18, вс 10-15", "Mo-Sa 09:00-18:00; Su 10:00-15:00"),
        ("9-18 пн-пт, 10-15 сб", "Mo-Fr 09:00-18:00; Sa 10:00-15:00"),
        ("будни 9-18, выходные 10-16", "Mo-Fr 09:00-18:00; Sa-Su 10:00-16:00"),
        ("пн-пт 9-18, обед 13-14; сб 10-15", "Mo-Fr 09:00-13:00,14:00-18:00; Sa 10:00-15:00"),
        ("пн 9-18, вт 9-18, обед 13-14", "Mo-Tu 09:00-13:00,14:00-18:00"),
        ("пт 20-06, перерыв 2-3", "Fr 20:00-02:00, Sa 03:00-06:00"),
        ("дс-жм 9-18, үзіліс 13-14", "Mo-Fr 09:00-13:00,14:00-18:00"),
        ("тәулік бойы", "Mo-Su 00:00-24:00"),
    ],
)
def test_spelling_gives_its_schedule(text, expected):
    assert format_hours(parse_hours(text)) == expected


@pytest.mark.parametrize(
    "text",
    [
        "по записи",
        "пн-пт",
        "пн-пт 9-18, летом до 20",
        "выходной: вс, пн-сб 9-18",
        "9-25",
        "2027-09-18",
        "closed",
        "Jun-Aug 10:00-20:00",
        "sunrise-sunset",
        "Mo[1] 10:00-12:00",
        "Mo 18:00+",
    ],
)
def test_unreadable_or_non_weekly_text_gives_no_schedule(text):
    assert parse_hours(text) == ()


@st.composite
def draw_interval(draw):
    start, end = draw(st.lists(st.integers(0, 1439), min_size=2, max_size=2, unique=True))
    close = draw(st.sampled_from([format_time(end), "24:00"]))
    return OpeningInterval(day=draw(st.integers(0, 6)), open=format_time(start), close=close)


@given(st.lists(draw_interval(), max_size=20))
def test_formatted_schedule_parses_to_the_same_minutes(hours):
    assert compute_open_bounds(parse_hours(format_hours(hours))) == compute_open_bounds(hours)


FRAGMENTS = ["Mo", "Su", "PH", "пн", "вс", "-", ",", "; ", " ", "off", "обед", "24/7", "9", "24:00"]
TIME_RANGES = ["00:00-00:00", "23:00-48:00", "24:00-24:00", "10:00-10:00", "00:00-48:00"]


@given(st.text() | st.lists(st.sampled_from(FRAGMENTS + TIME_RANGES)).map("".join))
def test_any_text_gives_a_schedule_that_formats_back(text):
    hours = parse_hours(text)

    assert compute_open_bounds(parse_hours(format_hours(hours))) == compute_open_bounds(hours)
