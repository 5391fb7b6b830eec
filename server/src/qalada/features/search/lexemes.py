"""The contents of `Organization.search_vector`.

A lexeme is a normalized word or a marked stem. Its weight names its field, so one index serves
every mode.
"""

import re
from collections.abc import Iterable
from enum import StrEnum
from functools import lru_cache

from Stemmer import Stemmer

from qalada.core.text import split_words

# No word starts with it, so a prefix never matches a stem.
STEM_MARKER = "_"
LEXEME = re.compile(r"(\w+):")
# Shorter words have too many neighbours for a correction to be a good guess.
CORRECTABLE_WORD_LENGTHS = range(3, 31)


class FieldWeight(StrEnum):
    NAME = "A"
    ADDRESS = "B"
    CATEGORY = "C"
    TAG = "D"


STEMMED_FIELDS = (FieldWeight.CATEGORY, FieldWeight.TAG)


@lru_cache(maxsize=4096)
def stem_word(word: str) -> str:
    # A stemmer is stateful, so it is not shared between calls.
    stem: str = Stemmer("russian").stemWord(word)
    return stem


@lru_cache(maxsize=4096)
def format_field(weight: FieldWeight, text: str) -> str:
    lexemes = split_words(text)
    if weight in STEMMED_FIELDS:
        lexemes += [STEM_MARKER + stem_word(word) for word in lexemes]
    # A tsvector keeps one weight for each position, so each field has its own position.
    position = list(FieldWeight).index(weight) + 1
    return " ".join(f"{lexeme}:{position}{weight}" for lexeme in lexemes)


def build_search_vector(
    *, name: str, address: str, category_names: Iterable[str], tags: Iterable[str]
) -> str:
    """Return a tsvector literal."""
    fields = [
        format_field(FieldWeight.NAME, name),
        format_field(FieldWeight.ADDRESS, address),
        *(format_field(FieldWeight.CATEGORY, category_name) for category_name in category_names),
        *(format_field(FieldWeight.TAG, tag) for tag in tags),
    ]
    return " ".join(fields)


def is_correctable(word: str) -> bool:
    return len(word) in CORRECTABLE_WORD_LENGTHS and word.isalpha()


def extract_vocabulary(search_vectors: Iterable[str]) -> set[str]:
    lexemes = set(LEXEME.findall(" ".join(search_vectors)))
    return {lexeme for lexeme in lexemes if is_correctable(lexeme.removeprefix(STEM_MARKER))}
