"""Other spellings of a query: another keyboard layout, another alphabet, or one typo undone."""

import re
from collections.abc import Iterator, Mapping
from itertools import islice
from string import ascii_lowercase

from qalada.core.text import CYRILLIC_LETTER

# Without the letters that the normalizer folds.
CYRILLIC_ALPHABET = "абвгдежзийклмнопрстуфхцчшщъыьэюя"
MAX_TRANSLITERATION_COUNT = 8

QWERTY_KEYS = "`qwertyuiop[]asdfghjkl;'zxcvbnm,.~{}:\"<>"
JCUKEN_KEYS = "ёйцукенгшщзхъфывапролджэячсмитьбюёхъжэбю"
LAYOUT_SWITCHES = (
    str.maketrans(QWERTY_KEYS, JCUKEN_KEYS),
    str.maketrans(JCUKEN_KEYS[::-1], QWERTY_KEYS[::-1]),
)

# Each value lists the readings, the likeliest first.
LATIN_TO_CYRILLIC = {
    "shch": ["щ"],
    "sch": ["щ", "ш"],
    "zh": ["ж"],
    "kh": ["х"],
    "ts": ["ц", "тс"],
    "ch": ["ч"],
    "sh": ["ш"],
    "ph": ["ф"],
    "ya": ["я", "ья"],
    "yu": ["ю", "ью"],
    "yo": ["е", "йо"],
    "ye": ["е", "ые"],
    "c": ["к", "ц", "с"],
    "i": ["и", "й"],
    "j": ["ж", "дж", "й"],
    "l": ["л", "ль"],
    "x": ["кс", "х"],
    "y": ["ы", "й", "и"],
    "e": ["е", "э"],
} | {
    latin: [cyrillic]
    for latin, cyrillic in zip("abdfghkmnopqrstuvwz", "абдфгхкмнопкрстуввз", strict=True)
}
CYRILLIC_TO_LATIN = {
    "кс": ["x", "ks"],
    "дж": ["j", "dzh"],
    "ж": ["zh", "j"],
    "и": ["i", "y"],
    "й": ["y", "i"],
    "к": ["k", "c", "q"],
    "в": ["v", "w"],
    "х": ["h", "kh"],
    "ц": ["ts", "c"],
    "ч": ["ch"],
    "ш": ["sh"],
    "щ": ["sch"],
    "ъ": [""],
    "ь": [""],
    "ю": ["yu", "u"],
    "я": ["ya", "ia"],
} | {
    cyrillic: [latin]
    for cyrillic, latin in zip("абгдезлмнопрстуфыэ", "abgdezlmnoprstufye", strict=True)
}


def switch_layouts(text: str) -> list[str]:
    """Takes the raw `text`, because some punctuation keys are letters in the other layout."""
    return [text.lower().translate(table) for table in LAYOUT_SWITCHES]


def transliterate_text(normalized_text: str) -> Iterator[str]:
    for readings in (LATIN_TO_CYRILLIC, CYRILLIC_TO_LATIN):
        yield from islice(generate_readings(normalized_text, readings), MAX_TRANSLITERATION_COUNT)


def generate_readings(text: str, readings: Mapping[str, list[str]]) -> Iterator[str]:
    """Yield the likeliest reading of `text`, then those that differ from it in one position."""
    options = [readings.get(part, [part]) for part in re.findall("|".join([*readings, "."]), text)]
    likeliest = [part_options[0] for part_options in options]
    yield "".join(likeliest)
    for index, part_options in enumerate(options):
        for option in part_options[1:]:
            yield "".join([*likeliest[:index], option, *likeliest[index + 1 :]])


def generate_edits(word: str) -> set[str]:
    """Return the words that are one insertion, deletion, replacement or swap away from `word`."""
    alphabet = CYRILLIC_ALPHABET if CYRILLIC_LETTER.search(word) else ascii_lowercase
    splits = [(word[:index], word[index:]) for index in range(len(word) + 1)]
    cuts = [(head, tail[1:]) for head, tail in splits]
    edits = {head + tail for head, tail in cuts}
    edits |= {head + tail[1:2] + tail[:1] + tail[2:] for head, tail in splits}
    edits |= {f"{head}{letter}{tail}" for head, tail in splits + cuts for letter in alphabet}
    edits.discard(word)
    return edits
