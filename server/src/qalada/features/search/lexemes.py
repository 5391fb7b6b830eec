"""The contents of `Organization.search_vector`.

A lexeme is a normalized word behind a marker of its field, so one index serves every mode.
"""

from collections.abc import Iterable
from enum import StrEnum
from functools import lru_cache

import snowballstemmer

from qalada.core.text import split_words

MARKER_LENGTH = 2
# Shorter words have too many neighbours for a correction to be a good guess.
CORRECTABLE_WORD_LENGTHS = range(3, 31)


class FieldMarker(StrEnum):
    NAME = "n_"
    ADDRESS = "a_"
    CATEGORY = "c_"
    TAG = "t_"


STEM_MARKERS = {FieldMarker.CATEGORY: "C_", FieldMarker.TAG: "T_"}


@lru_cache(maxsize=4096)
def stem_word(word: str) -> str:
    # A stemmer is stateful, so it is not shared between calls.
    stem: str = snowballstemmer.stemmer("russian").stemWord(word)
    return stem


@lru_cache(maxsize=4096)
def build_field_lexemes(marker: FieldMarker, text: str) -> tuple[str, ...]:
    words = split_words(text)
    lexemes = [marker + word for word in words]
    if marker in STEM_MARKERS:
        lexemes += [STEM_MARKERS[marker] + stem_word(word) for word in words]
    return tuple(lexemes)


def build_lexemes(
    *, name: str, address: str, category_names: Iterable[str], tags: Iterable[str]
) -> set[str]:
    lexemes = {
        *build_field_lexemes(FieldMarker.NAME, name),
        *build_field_lexemes(FieldMarker.ADDRESS, address),
    }
    for category_name in category_names:
        lexemes.update(build_field_lexemes(FieldMarker.CATEGORY, category_name))
    for tag in tags:
        lexemes.update(build_field_lexemes(FieldMarker.TAG, tag))
    return lexemes


def is_correctable(word: str) -> bool:
    return len(word) in CORRECTABLE_WORD_LENGTHS and word.isalpha()


def extract_vocabulary(search_vectors: Iterable[str]) -> set[str]:
    lexemes = {lexeme for search_vector in search_vectors for lexeme in search_vector.split()}
    return {word for lexeme in lexemes if is_correctable(word := lexeme[MARKER_LENGTH:])}
