import pytest
from hypothesis import given
from hypothesis import strategies as st

from qalada.core.text import normalize_text, split_words


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  БЕРЁЗКА ", ["березка"]),
        ("Бере\u0308зка", ["березка"]),
        ("Дәріхана «Шипа»", ["дарихана", "шипа"]),
        ("Алма-Фарм", ["алма", "фарм"]),
        ("Tom’s", ["toms"]),
        ("Школа №5", ["школа", "5"]),
        ("15a", ["15а"]),
        ("Aптекa", ["аптека"]),
        ("Coffee", ["coffee"]),
        ("%_:*&\0", []),
    ],
)
def test_text_is_split_into_normalized_words(text, expected):
    assert split_words(text) == expected


@given(st.text())
def test_words_hold_only_letters_and_digits(text):
    assert all(word.isalnum() for word in split_words(text))


@given(st.text(alphabet="абвёйӘғҚңөҰүһІabCex15 -'№"))
def test_normalization_is_idempotent(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)
